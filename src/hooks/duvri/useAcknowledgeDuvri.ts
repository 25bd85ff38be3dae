import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { acknowledgeDuvri } from '../../services/api/generated';
import type { DuvriAcknowledgement, Job } from '../../types/api';
import { queryKeys } from '../queryKeys';

/** Takes the ID of the version on screen. */
export function useAcknowledgeDuvri(jobId: string): UseMutationResult<DuvriAcknowledgement, Error, string> {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  const queryKey = queryKeys.job(jobId);
  return useMutation({
    mutationFn: async (duvriVersionId: string) =>
      (await acknowledgeDuvri({ path: { jobId }, body: { duvriVersionId } })).data,
    onSuccess({ duvriVersionId, ackAt }) {
      haptics.play('success');
      queryClient.setQueryData<Job>(queryKey, (job) =>
        job?.duvri?.id === duvriVersionId ? { ...job, duvri: { ...job.duvri, ackAt } } : job,
      );
    },
    onError: () => haptics.play('error'),
    // After a refusal for a stale version, the refetch brings the current one.
    onSettled: () => void queryClient.invalidateQueries({ queryKey }),
  });
}
