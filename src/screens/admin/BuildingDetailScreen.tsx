import type { ReactElement } from 'react';

import { BuildingOverview } from '../../components/building/BuildingOverview';
import { DeleteBuildingButton } from '../../components/building/DeleteBuildingButton';
import { JobHistoryList } from '../../components/job/JobHistoryList';
import { ActionBar, Button, DetailHeader, IconButton, QueryFallback, Screen, ScrollScreen } from '../../components/ui';
import { useBuilding } from '../../hooks/building/useBuildings';
import type { RootStackScreenProps } from '../../navigation/types';

export function BuildingDetailScreen({ navigation, route }: RootStackScreenProps<'BuildingDetail'>): ReactElement {
  const { buildingId } = route.params;
  const query = useBuilding(buildingId);
  const building = query.data;

  if (!building) {
    return (
      <ScrollScreen header={<DetailHeader title="Building" />}>
        <QueryFallback query={query} />
      </ScrollScreen>
    );
  }

  return (
    <Screen
      header={
        <DetailHeader
          title={building.name}
          subtitle={building.city}
          right={
            <IconButton
              icon="create-outline"
              color="primary"
              label="Edit building"
              onPress={() => navigation.navigate('BuildingForm', { buildingId })}
            />
          }
        />
      }
      footer={
        <ActionBar>
          <Button icon="add" label="New job" onPress={() => navigation.navigate('NewJob', { buildingId })} />
        </ActionBar>
      }
    >
      <JobHistoryList
        filters={{ buildingId }}
        header={<BuildingOverview building={building} />}
        emptyMessage="Jobs at this building will appear here."
        footer={<DeleteBuildingButton building={building} />}
      />
    </Screen>
  );
}
