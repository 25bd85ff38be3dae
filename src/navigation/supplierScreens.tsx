import { SupplierDetailScreen } from '../screens/admin/SupplierDetailScreen';
import { SupplierFormScreen } from '../screens/admin/SupplierFormScreen';
import { Stack, type FeatureScreens } from './stack';

export const supplierScreens: FeatureScreens = {
  admin: (
    <>
      <Stack.Screen name="SupplierDetail" component={SupplierDetailScreen} />
      <Stack.Screen name="SupplierForm" component={SupplierFormScreen} />
    </>
  ),
};
