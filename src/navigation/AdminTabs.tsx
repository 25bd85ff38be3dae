import type { ReactElement } from 'react';

import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { Tab, useTabOptions } from './tabs';

export function AdminTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={useTabOptions()}>
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
