import type { ReactElement } from 'react';

import { AdminJobsScreen } from '../screens/admin/AdminJobsScreen';
import { BuildingsScreen } from '../screens/admin/BuildingsScreen';
import { SuppliersScreen } from '../screens/admin/SuppliersScreen';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { Tab, useTabOptions } from './tabs';

export function AdminTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Jobs" component={AdminJobsScreen} />
      <Tab.Screen name="Buildings" component={BuildingsScreen} />
      <Tab.Screen name="Suppliers" component={SuppliersScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
