import type { ReactElement } from 'react';

import { FailedItemsBanner } from '../components/queue/FailedItemsBanner';
import { OfflineBanner } from '../components/shell/OfflineBanner';
import { ScreenBannerContext } from '../components/ui';
import { OnSiteBanner } from '../components/visit/OnSiteBanner';
import { ProfileScreen } from '../screens/shared/ProfileScreen';
import { AttendanceScreen } from '../screens/supplier/AttendanceScreen';
import { SupplierJobsScreen } from '../screens/supplier/SupplierJobsScreen';
import { Tab, useTabOptions } from './tabs';

const TAB_BANNERS = (
  <>
    <OfflineBanner />
    <FailedItemsBanner />
    <OnSiteBanner />
  </>
);

export function SupplierTabs(): ReactElement {
  return (
    <ScreenBannerContext value={TAB_BANNERS}>
      <Tab.Navigator screenOptions={useTabOptions()}>
        <Tab.Screen name="Jobs" component={SupplierJobsScreen} />
        <Tab.Screen name="Attendance" component={AttendanceScreen} />
        <Tab.Screen name="Profile" component={ProfileScreen} />
      </Tab.Navigator>
    </ScreenBannerContext>
  );
}
