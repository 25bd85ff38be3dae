import type { ReactElement } from 'react';

import { usePendingCounts } from '../../hooks/queue/usePendingCounts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui';

export function OfflineBanner(): ReactElement | null {
  const isOnline = useIsOnline();
  const { pendingCount } = usePendingCounts().all;
  if (isOnline) {
    return null;
  }
  const detail =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'item')} will send when you reconnect.`
      : 'Showing what is saved on this phone.';
  return <Banner tone="warning" icon="cloud-offline" message={`Offline. ${detail}`} />;
}
