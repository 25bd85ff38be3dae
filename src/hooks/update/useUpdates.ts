import { useMemo } from 'react';

import { listUpdates } from '../../services/api/generated';
import type { Update } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { useQueueItems } from '../queue/useQueue';
import { usePagedList, type PagedListResult } from '../usePagedList';
import { buildUpdateEntries, type UpdateEntry } from './updateEntries';

interface Timeline {
  query: PagedListResult<Update>['query'];
  entries: UpdateEntry[];
}

/** Reads the updates of `jobId`, newest first, including those in the offline queue. */
export function useUpdates(jobId: string): Timeline {
  const { query, items: updates } = usePagedList({
    queryKey: queryKeys.updates(jobId),
    fetchPage: async (cursor, signal) => (await listUpdates({ path: { jobId }, query: { cursor }, signal })).data,
  });
  const queueItems = useQueueItems(jobId);
  return { query, entries: useMemo(() => buildUpdateEntries(updates, queueItems), [updates, queueItems]) };
}
