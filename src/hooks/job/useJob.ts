import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Job, JobSummary } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { findListedItem } from '../usePagedList';
import { getJobQueryOptions } from './jobCache';

/** A job whose detail fields are absent until its own request has completed. */
export type JobPreview = JobSummary & Partial<Job>;

export function useJob(jobId: string): UseQueryResult<Job> {
  return useQuery(getJobQueryOptions(jobId));
}

interface JobPreviewResult {
  query: UseQueryResult<Job>;
  job: JobPreview | undefined;
}

/** Like `useJob`, but `job` falls back to a cached list entry, so that a screen opens at once and offline. */
export function useJobPreview(jobId: string): JobPreviewResult {
  const queryClient = useQueryClient();
  const query = useJob(jobId);
  return { query, job: query.data ?? findListedItem<JobSummary>(queryClient, queryKeys.jobs.lists, jobId) };
}
