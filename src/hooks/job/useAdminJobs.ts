import type { PagedQuery } from '../../components/ui';
import type { JobCounts, JobGroup, JobSummary } from '../../types/api';
import { needsAnotherSupplier } from '../../utils/jobs';
import { useJobCounts, useJobList, useRefetchJobs } from './useJobList';

interface AdminJobs {
  query: PagedQuery;
  items: JobSummary[];
  counts: JobCounts | undefined;
  /** True once it is known that the administrator has never created a job. */
  hasNoJobs: boolean;
}

/** Reads the administrator's Jobs tab. A non-empty `search` covers every group. */
export function useAdminJobs(group: JobGroup, search: string): AdminJobs {
  const refetch = useRefetchJobs();
  const { data: counts } = useJobCounts();
  // These three stay mounted, so that they are cached for offline use and switching between them is instant.
  const open = useJobList({ group: 'open' });
  const needsAttention = useJobList({ group: 'needs_attention' });
  const completed = useJobList({ group: 'completed' });
  const selected = useJobList(search ? { search } : { group });

  // A declined job is not in the server's `open` group, but must not disappear from the default view.
  const stalledJobs = needsAttention.items.filter(needsAnotherSupplier);
  const stalledJobNumbers = new Set(stalledJobs.map((job) => job.number));
  const declinedJobCount = stalledJobs.filter((job) => job.status === 'declined').length;
  const items =
    group === 'open' && !search
      ? [...stalledJobs, ...open.items.filter((job) => !stalledJobNumbers.has(job.number))]
      : selected.items;

  return {
    query: { ...selected.query, refetch },
    items,
    counts: counts && { ...counts, open: counts.open + declinedJobCount },
    hasNoJobs: [open, completed].every((list) => list.query.data !== undefined && list.items.length === 0),
  };
}
