import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFirstFailedJobId, usePendingCounts } from '../../hooks/queue/usePendingCounts';
import { formatCount } from '../../utils/text';
import { Banner } from '../ui';

/** Leads to the job of a refused write, which may be far down the list of completed jobs. */
export function FailedItemsBanner(): ReactElement | null {
  const navigation = useNavigation();
  const { failedCount } = usePendingCounts().all;
  const jobId = useFirstFailedJobId();
  if (jobId === undefined) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={`${formatCount(failedCount, 'item')} could not be sent`}
      onPress={() => navigation.navigate('JobDetail', { jobId })}
    />
  );
}
