import type { StoreApi } from 'zustand';

import { createUserStore } from '../userStore';
import type { QueueItem } from './types';

interface QueueState {
  /** In sending order. */
  items: QueueItem[];
  /** Applies `transform` at once, and resolves when the result is in durable storage. */
  changeItems: (transform: (items: QueueItem[]) => QueueItem[]) => Promise<void>;
}

export type QueueStore = StoreApi<QueueState>;

export const useQueueStore = createUserStore<QueueState, Pick<QueueState, 'items'>>(
  { name: 'offline-queue', version: 1, partialize: ({ items }) => ({ items }) },
  (set) => ({
    items: [],
    async changeItems(transform) {
      await set(({ items }) => ({ items: transform(items) }));
    },
  }),
);
