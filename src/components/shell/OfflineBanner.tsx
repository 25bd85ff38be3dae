import type { ReactElement } from 'react';

import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner } from '../ui';

export function OfflineBanner(): ReactElement | null {
  if (useIsOnline()) {
    return null;
  }
  return <Banner tone="warning" icon="cloud-offline" message="Offline. Showing what is saved on this phone." />;
}
