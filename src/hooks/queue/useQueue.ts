import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../../context/ServicesContext';
import type { Queue } from '../../stores/queue/queueActions';
import { useQueueStore } from '../../stores/queue/queueStore';
import type { QueueItem } from '../../stores/queue/types';

/** Returns the signed-in user's queue, which stays bound to that user. */
export function useQueue(): Queue {
  const { files } = useServices();
  return useMemo(() => ({ store: useQueueStore.getStore(), files }), [files]);
}

/** Returns the queued writes of `jobId`, or of every job, in sending order. */
export function useQueueItems(jobId?: string): QueueItem[] {
  return useQueueStore(useShallow(({ items }) => items.filter((item) => jobId === undefined || item.jobId === jobId)));
}
