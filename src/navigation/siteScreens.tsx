import { BuildingDuvriScreen } from '../screens/admin/BuildingDuvriScreen';
import { BuildingQrCodeScreen } from '../screens/admin/BuildingQrCodeScreen';
import { JobVisitsScreen } from '../screens/shared/JobVisitsScreen';
import { DuvriScreen } from '../screens/supplier/DuvriScreen';
import { ScannerScreen } from '../screens/supplier/ScannerScreen';
import { Stack, type FeatureScreens } from './stack';

export const siteScreens: FeatureScreens = {
  shared: <Stack.Screen name="JobVisits" component={JobVisitsScreen} />,
  admin: (
    <>
      <Stack.Screen name="BuildingQrCode" component={BuildingQrCodeScreen} />
      <Stack.Screen name="BuildingDuvri" component={BuildingDuvriScreen} />
    </>
  ),
  supplier: (
    <>
      <Stack.Screen name="Scanner" component={ScannerScreen} />
      <Stack.Screen name="Duvri" component={DuvriScreen} />
    </>
  ),
};
