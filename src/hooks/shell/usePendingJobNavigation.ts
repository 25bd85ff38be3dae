import { StackActions, type NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import type { RootStackParamList } from '../../navigation/types';
import { setPendingJobId, usePendingJobStore } from '../../stores/pendingJobStore';

/** Opens the pending job, unless it is already on screen. `navigation` is null until a role's stack is ready. */
export function usePendingJobNavigation(navigation: NavigationContainerRef<RootStackParamList> | null): void {
  const jobId = usePendingJobStore((state) => state.jobId);

  useEffect(() => {
    if (navigation === null || jobId === null) {
      return;
    }
    setPendingJobId(null);
    const route = navigation.getCurrentRoute();
    if (route?.name !== 'JobDetail' || route.params.jobId !== jobId) {
      navigation.dispatch(StackActions.push('JobDetail', { jobId }));
    }
  }, [navigation, jobId]);
}
