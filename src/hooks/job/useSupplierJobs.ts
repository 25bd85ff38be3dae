import type { PagedQuery } from '../../components/ui';
import type { JobSummary } from '../../types/api';
import { useJobList, useRefetchJobs } from './useJobList';

export type SupplierJobGroup = 'offered' | 'active' | 'completed';

export interface SupplierJobRow {
  group: SupplierJobGroup;
  job: JobSummary;
  isFirstInGroup: boolean;
}

interface SupplierJobs {
  query: PagedQuery;
  items: SupplierJobRow[];
}

/** Concatenates the supplier's three groups, or reads only `selectedGroup`, as one paged list. */
export function useSupplierJobs(selectedGroup: SupplierJobGroup | undefined, search: string): SupplierJobs {
  const refetch = useRefetchJobs();
  const searchFilter = search ? { search } : {};
  const lists = [
    { group: 'offered' as const, ...useJobList({ group: 'offered', ...searchFilter }) },
    { group: 'active' as const, ...useJobList({ group: 'active', ...searchFilter }) },
    { group: 'completed' as const, ...useJobList({ group: 'completed', ...searchFilter }) },
  ].filter(({ group }) => selectedGroup === undefined || group === selectedGroup);

  // A group is shown only after every page of the groups above it, so that paging only ever appends.
  const incompleteList = lists.find(({ query }) => query.hasNextPage);
  const visibleLists = incompleteList ? lists.slice(0, lists.indexOf(incompleteList) + 1) : lists;
  const items = visibleLists.flatMap(({ group, items: jobs }) =>
    jobs.map((job, index) => ({ group, job, isFirstInGroup: index === 0 })),
  );

  // A list without data decides the loading, offline or error state; then the one that pages; then any in flight.
  const leadingList =
    lists.find(({ query }) => query.data === undefined) ??
    incompleteList ??
    lists.find(({ query }) => query.fetchStatus !== 'idle');
  return {
    items,
    query: {
      ...(leadingList?.query ?? { data: items, error: null, fetchStatus: 'idle' }),
      refetch,
    },
  };
}
