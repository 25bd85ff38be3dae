import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '../../context/ServicesContext';
import { acceptJob, cancelJob, declineJob, setJobArrival } from '../../services/api/generated';
import type { Job } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { storeJob } from './jobCache';

export type JobMutation<Input> = UseMutationResult<Job, Error, Input>;

export function useJobMutation<Input>(
  jobId: string,
  sendRequest: (input: Input) => Promise<{ data: Job }>,
): JobMutation<Input> {
  const queryClient = useQueryClient();
  const { haptics } = useServices();
  return useMutation({
    mutationFn: async (input: Input) => (await sendRequest(input)).data,
    onSuccess: (job) => {
      haptics.play('success');
      return storeJob(queryClient, job);
    },
    onError: () => {
      haptics.play('error');
      // The usual cause of a refusal is that the other party changed the job first.
      void queryClient.invalidateQueries({ queryKey: queryKeys.job(jobId) });
      void queryClient.invalidateQueries({ queryKey: queryKeys.jobs.all });
    },
  });
}

/** Takes the minutes until arrival, or null for no estimate. */
export function useAcceptJob(jobId: string): JobMutation<number | null> {
  return useJobMutation(jobId, (arrivalMinutes) => acceptJob({ path: { jobId }, body: { arrivalMinutes } }));
}

/** Takes the minutes until arrival, or null to remove the estimate. */
export function useSetArrival(jobId: string): JobMutation<number | null> {
  return useJobMutation(jobId, (arrivalMinutes) => setJobArrival({ path: { jobId }, body: { arrivalMinutes } }));
}

export function useDeclineJob(jobId: string): JobMutation<string> {
  return useJobMutation(jobId, (reason) => declineJob({ path: { jobId }, body: { reason } }));
}

export function useCancelJob(jobId: string): JobMutation<string> {
  return useJobMutation(jobId, (reason) => cancelJob({ path: { jobId }, body: { reason: reason || null } }));
}
