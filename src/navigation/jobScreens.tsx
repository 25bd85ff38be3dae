import { AdminJobDetailScreen } from '../screens/admin/AdminJobDetailScreen';
import { JobAcceptedScreen } from '../screens/supplier/JobAcceptedScreen';
import { SupplierJobDetailScreen } from '../screens/supplier/SupplierJobDetailScreen';
import { Stack, type FeatureScreens } from './stack';

export const jobScreens: FeatureScreens = {
  admin: <Stack.Screen name="JobDetail" component={AdminJobDetailScreen} />,
  supplier: (
    <>
      <Stack.Screen name="JobDetail" component={SupplierJobDetailScreen} />
      <Stack.Screen name="JobAccepted" component={JobAcceptedScreen} />
    </>
  ),
};
