import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BuildingFields } from '../../components/building/BuildingFields';
import {
  buildBuildingChanges,
  buildingSchema,
  getBuildingFormValues,
  type BuildingFormValues,
} from '../../components/building/buildingForm';
import { ApiForm } from '../../components/form/ApiForm';
import { FormDiscardGuard } from '../../components/form/FormDiscardGuard';
import { SubmitBar } from '../../components/form/SubmitBar';
import { DetailHeader, FormScreen, QueryFallback, ScrollScreen } from '../../components/ui';
import { useSaveBuilding } from '../../hooks/building/useBuildingMutations';
import { useBuilding } from '../../hooks/building/useBuildings';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { RootStackScreenProps } from '../../navigation/types';
import type { BuildingSummary } from '../../types/api';

interface BuildingFormProps {
  /** The building to edit. Without one, the form creates a building. */
  building?: BuildingSummary;
  closesOnSave?: boolean;
}

function BuildingForm({ building, closesOnSave }: BuildingFormProps): ReactElement {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const saveBuilding = useSaveBuilding(building?.id);

  async function submitValues(values: BuildingFormValues): Promise<void> {
    const { id } = await saveBuilding.mutateAsync(buildBuildingChanges(values));
    if (closesOnSave) {
      closeScreen('Building saved');
    } else if (navigation.isFocused()) {
      navigation.dispatch(StackActions.replace('BuildingDetail', { buildingId: id }));
    }
  }

  return (
    <ApiForm initialValues={getBuildingFormValues(building)} validationSchema={buildingSchema} onSubmit={submitValues}>
      <FormScreen
        header={
          <DetailHeader
            title={building ? 'Edit building' : 'New building'}
            subtitle={building?.name}
            leftButton="close"
          />
        }
        footer={<SubmitBar label={building ? 'Save changes' : 'Save building'} icon="checkmark" />}
      >
        <BuildingFields />
      </FormScreen>
      <FormDiscardGuard />
    </ApiForm>
  );
}

interface ExistingBuildingFormProps {
  buildingId: string;
}

function ExistingBuildingForm({ buildingId }: ExistingBuildingFormProps): ReactElement {
  const query = useBuilding(buildingId);
  return query.data ? (
    <BuildingForm building={query.data} closesOnSave />
  ) : (
    <ScrollScreen header={<DetailHeader title="Edit building" leftButton="close" />}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}

export function BuildingFormScreen({ route }: RootStackScreenProps<'BuildingForm'>): ReactElement {
  const buildingId = route.params?.buildingId;
  return buildingId ? (
    <ExistingBuildingForm buildingId={buildingId} />
  ) : (
    <BuildingForm closesOnSave={route.params?.closesOnSave} />
  );
}
