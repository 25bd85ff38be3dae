import { BuildingDetailScreen } from '../screens/admin/BuildingDetailScreen';
import { BuildingFormScreen } from '../screens/admin/BuildingFormScreen';
import { Stack, type FeatureScreens } from './stack';

export const buildingScreens: FeatureScreens = {
  admin: (
    <>
      <Stack.Screen name="BuildingDetail" component={BuildingDetailScreen} />
      <Stack.Screen name="BuildingForm" component={BuildingFormScreen} />
    </>
  ),
};
