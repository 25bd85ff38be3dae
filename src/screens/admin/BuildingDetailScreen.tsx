import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BuildingOverview } from '../../components/building/BuildingOverview';
import { DeleteBuildingSheet } from '../../components/building/DeleteBuildingSheet';
import { JobHistoryList } from '../../components/job/JobHistoryList';
import {
  ActionBar,
  AppText,
  Button,
  DetailHeader,
  EmptyState,
  IconButton,
  QueryFallback,
  Screen,
  ScrollScreen,
} from '../../components/ui';
import { useBuilding, type BuildingView } from '../../hooks/building/useBuildings';
import type { RootStackScreenProps } from '../../navigation/types';
import { isNotFoundError } from '../../utils/errors';

interface BuildingDetailProps {
  building: BuildingView;
  onDelete: () => void;
}

function BuildingDetail({ building, onDelete }: BuildingDetailProps): ReactElement {
  const navigation = useNavigation();
  const buildingId = building.id;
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
        footer={
          building.hasJobs ? (
            <AppText variant="secondary" align="center">
              A building with jobs can’t be deleted.
            </AppText>
          ) : (
            <Button variant="dangerText" icon="trash-outline" label="Delete building" onPress={onDelete} />
          )
        }
      />
    </Screen>
  );
}

export function BuildingDetailScreen({ navigation, route }: RootStackScreenProps<'BuildingDetail'>): ReactElement {
  const query = useBuilding(route.params.buildingId);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const building = query.data;
  const isDeleted = isNotFoundError(query.error);

  // The sheet stays mounted, because the deletion's live event may arrive before the sheet has closed.
  return (
    <>
      {building && !isDeleted ? (
        <BuildingDetail building={building} onDelete={() => setIsSheetVisible(true)} />
      ) : (
        <ScrollScreen header={<DetailHeader title={building?.name ?? 'Building'} />}>
          {isDeleted ? (
            <EmptyState
              icon="business"
              tone="neutral"
              title="This building has been deleted"
              message="Its QR code no longer works."
              action={{ label: 'Go back', onPress: () => navigation.goBack() }}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollScreen>
      )}
      {building && (
        <DeleteBuildingSheet building={building} visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
