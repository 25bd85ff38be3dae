import type { QueryClient, UseQueryOptions } from '@tanstack/react-query';

import { getJob } from '../../services/api/generated';
import type { Job } from '../../types/api';
import { queryKeys } from '../queryKeys';

export function getJobQueryOptions(jobId: string): UseQueryOptions<Job> {
  return {
    queryKey: queryKeys.job(jobId),
    queryFn: async ({ signal }) => (await getJob({ path: { jobId }, signal })).data,
  };
}

/** Caches a job that a mutation returned, and invalidates the lists and counts that include it. */
export async function storeJob(queryClient: QueryClient, job: Job): Promise<void> {
  // A fetch that started before the mutation would overwrite its result.
  await queryClient.cancelQueries({ queryKey: queryKeys.job(job.id) });
  queryClient.setQueryData(queryKeys.job(job.id), job);
  for (const queryKey of [queryKeys.jobs.all, queryKeys.buildings.all, queryKeys.suppliers.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}
