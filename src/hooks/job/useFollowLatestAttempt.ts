import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { RootStackScreenProps } from '../../navigation/types';
import { getJobQueryOptions } from './jobCache';
import type { JobPreview } from './useJob';

/** Points the JobDetail route at the latest offer of the chain whenever `job` has been replaced. */
export function useFollowLatestAttempt(job: JobPreview | undefined): void {
  const queryClient = useQueryClient();
  const navigation = useNavigation<RootStackScreenProps<'JobDetail'>['navigation']>();
  const latestJobId = job?.attempts?.at(-1)?.id;
  const replacementJobId = latestJobId === job?.id ? undefined : latestJobId;
  useEffect(() => {
    if (replacementJobId) {
      // Fetching first keeps the replaced offer on screen instead of a skeleton.
      void queryClient
        .prefetchQuery(getJobQueryOptions(replacementJobId))
        .then(() => navigation.setParams({ jobId: replacementJobId }));
    }
  }, [queryClient, navigation, replacementJobId]);
}
