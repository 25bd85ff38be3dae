import type { ReactElement } from 'react';

import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { SupplierJobsScreen } from '../screens/supplier/SupplierJobsScreen';
import { Tab, useTabOptions } from './tabs';

export function SupplierTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Jobs" component={SupplierJobsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
