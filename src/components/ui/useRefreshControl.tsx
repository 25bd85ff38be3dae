import type { FetchStatus } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '../../theme';

export interface RefreshableQuery {
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

/** Returns a pull-to-refresh control that spins for a pull only, not for a background refetch. */
export function useRefreshControl(query: RefreshableQuery | undefined): ReactElement<RefreshControlProps> | undefined {
  const [isPulled, setIsPulled] = useState(false);
  if (!query) {
    return undefined;
  }
  return (
    <RefreshControl
      // Offline, the refetch is paused and its promise stays pending.
      refreshing={isPulled && query.fetchStatus !== 'paused'}
      onRefresh={() => {
        setIsPulled(true);
        void query.refetch().finally(() => setIsPulled(false));
      }}
      colors={[colors.primary]}
      tintColor={colors.primary}
    />
  );
}
