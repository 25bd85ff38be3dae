import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { countJobs, listJobs } from '../../services/api/generated';
import type { JobCounts, JobGroup, JobSummary } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { usePagedList, type PagedListResult } from '../usePagedList';

export interface JobFilters {
  group?: JobGroup;
  buildingId?: string;
  supplierId?: string;
  search?: string;
}

/** Lists the user's jobs, newest first, with one entry per chain of offers. */
export function useJobList(filters: JobFilters): PagedListResult<JobSummary> {
  return usePagedList({
    queryKey: queryKeys.jobs.list(filters),
    fetchPage: async (cursor, signal) => (await listJobs({ query: { ...filters, cursor }, signal })).data,
    keepsPreviousItems: Boolean(filters.search),
  });
}

export function useJobCounts(): UseQueryResult<JobCounts> {
  return useQuery({
    queryKey: queryKeys.jobs.counts,
    queryFn: async ({ signal }) => (await countJobs({ signal })).data,
  });
}

/** Returns a function that refetches every mounted job list and the counts. */
export function useRefetchJobs(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ queryKey: queryKeys.jobs.all, type: 'active' });
}
