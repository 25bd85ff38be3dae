import { useMemo } from 'react';

import { getSyncStates, isFailed, isUpdateWrite } from '../../stores/queue/queueItems';
import type { QueueItem } from '../../stores/queue/types';
import { useQueueItems } from './useQueue';

/** Counts updates and report lines, however many writes each has queued. */
export interface PendingCount {
  pendingCount: number;
  failedCount: number;
  /** Pending and failed together. */
  totalCount: number;
}

export interface PendingCounts {
  all: PendingCount;
  updates: PendingCount;
  report: PendingCount;
}

function countTargets(items: QueueItem[]): PendingCount {
  const states = [...getSyncStates(items).values()];
  const failedCount = states.filter(({ status }) => status === 'failed').length;
  return { pendingCount: states.length - failedCount, failedCount, totalCount: states.length };
}

/** Counts what the offline queue holds for `jobId`, or for every job. */
export function usePendingCounts(jobId?: string): PendingCounts {
  const items = useQueueItems(jobId);
  return useMemo(
    () => ({
      all: countTargets(items),
      updates: countTargets(items.filter(isUpdateWrite)),
      report: countTargets(items.filter((item) => !isUpdateWrite(item))),
    }),
    [items],
  );
}

/** Returns the job of the oldest write that the server refused. */
export function useFirstFailedJobId(): string | undefined {
  return useQueueItems().find(isFailed)?.jobId;
}
