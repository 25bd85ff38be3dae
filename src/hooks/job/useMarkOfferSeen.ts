import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { markJobSeen } from '../../services/api/generated';
import type { JobSummary } from '../../types/api';
import { useIsOnline } from '../useIsOnline';

const RETRY_COUNT = 2;

/** Tells the server that an offer is on screen, as soon as there is a connection. */
export function useMarkOfferSeen(job: JobSummary | undefined): void {
  const isOnline = useIsOnline();
  // The response is not cached: it could arrive after the response to Accept and overwrite it.
  const { mutate } = useMutation({
    mutationFn: (jobId: string) => markJobSeen({ path: { jobId } }),
    retry: RETRY_COUNT,
  });
  const unseenJobId = job?.status === 'offered' && job.seenAt === null ? job.id : undefined;
  useEffect(() => {
    if (unseenJobId && isOnline) {
      mutate(unseenJobId);
    }
  }, [unseenJobId, isOnline, mutate]);
}
