import { onlineManager, useQueryClient } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { RecoveryScreen } from '../screens/shared/RecoveryScreen';

interface RecoveryBoundaryProps {
  children: ReactNode;
}

export function RecoveryBoundary({ children }: RecoveryBoundaryProps): ReactElement {
  const queryClient = useQueryClient();

  // Cached data may have caused the error. Offline it is kept, since nothing could replace it.
  function discardCachedData(): void {
    if (onlineManager.isOnline()) {
      queryClient.clear();
    }
  }

  return (
    <ErrorBoundary FallbackComponent={RecoveryScreen} onReset={discardCachedData}>
      {children}
    </ErrorBoundary>
  );
}
