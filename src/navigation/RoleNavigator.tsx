import { Fragment, type ReactElement } from 'react';

import { OfflineSupport } from '../components/queue/OfflineSupport';
import { IncomingBanner } from '../components/shell/IncomingBanner';
import { OfflineBanner } from '../components/shell/OfflineBanner';
import { ScreenBannerContext } from '../components/ui';
import { useAccountSync } from '../hooks/shell/useAccountSync';
import { useLiveEvents } from '../hooks/shell/useLiveEvents';
import type { Role } from '../types/api';
import { accountScreens } from './accountScreens';
import { AdminTabs } from './AdminTabs';
import { buildingScreens } from './buildingScreens';
import { dispatchScreens } from './dispatchScreens';
import { jobScreens } from './jobScreens';
import { siteScreens } from './siteScreens';
import { Stack } from './stack';
import { statementScreens } from './statementScreens';
import { supplierScreens } from './supplierScreens';
import { SupplierTabs } from './SupplierTabs';
import { workScreens } from './workScreens';

const FEATURES = {
  accountScreens,
  buildingScreens,
  supplierScreens,
  jobScreens,
  dispatchScreens,
  siteScreens,
  workScreens,
  statementScreens,
};

const SCREEN_BANNER = <OfflineBanner />;

interface RoleNavigatorProps {
  role: Role;
}

/** The signed-in app: the stack of `role`, and the background work that lasts as long as the session. */
export function RoleNavigator({ role }: RoleNavigatorProps): ReactElement {
  useLiveEvents();
  useAccountSync();

  return (
    <ScreenBannerContext value={SCREEN_BANNER}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={role === 'admin' ? AdminTabs : SupplierTabs} />
        {Object.entries(FEATURES).map(([featureName, screens]) => (
          <Fragment key={featureName}>
            {screens.shared}
            {screens[role]}
          </Fragment>
        ))}
      </Stack.Navigator>
      <IncomingBanner />
      {role === 'supplier' && <OfflineSupport />}
    </ScreenBannerContext>
  );
}
