import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import { nativeBuildVersion } from 'expo-application';

import type { KeyValueStorage } from '../device/types';
import { createQueryClient } from './queryClient';

/** At two bytes per character this stays under Android's limit of about 2 MB per storage entry. */
export const MAX_CACHE_LENGTH = 900_000;

export interface ReadCache {
  queryClient: QueryClient;
  /** Cancels the running queries and removes the cached data from memory and storage. */
  erase: () => Promise<void>;
}

function isSearchFilter(keySegment: unknown): boolean {
  return typeof keySegment === 'object' && keySegment !== null && 'search' in keySegment && Boolean(keySegment.search);
}

/**
 * Skips searches and queries with `meta: { isPersisted: false }`.
 * Unlike the library's default, it keeps the data of a query whose latest refetch failed.
 */
function shouldPersistQuery(query: Query): boolean {
  return query.state.data !== undefined && query.meta?.isPersisted !== false && !query.queryKey.some(isSearchFilter);
}

/** Serializes the most recently updated queries that fit in `MAX_CACHE_LENGTH`. */
function serializeWithinLimit(persistedClient: PersistedClient): string {
  const newestFirst = [...persistedClient.clientState.queries].sort(
    (first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt,
  );
  const queries: DehydratedState['queries'] = [];
  let remainingLength = MAX_CACHE_LENGTH;
  for (const query of newestFirst) {
    const state = { ...query.state, status: 'success' as const, error: null, fetchFailureReason: null };
    const length = JSON.stringify({ ...query, state }).length;
    if (length <= remainingLength) {
      queries.push({ ...query, state });
      remainingLength -= length;
    }
  }
  return JSON.stringify({ ...persistedClient, clientState: { mutations: [], queries } });
}

/** Restores the cached reads of `userId` into a new query client, and persists its later changes. */
export async function openReadCache(userId: string, storage: KeyValueStorage): Promise<ReadCache> {
  const queryClient = createQueryClient();
  const persister = createAsyncStoragePersister({
    storage,
    key: `read-cache.${userId}`,
    serialize: serializeWithinLimit,
  });
  // Another build of the app may have cached responses of another shape.
  const options = { queryClient, persister, buster: nativeBuildVersion ?? '' };

  // The library discards an unreadable cache before it rejects; the queries then fetch their data again.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => undefined);
  const unsubscribe = persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
  });

  return {
    queryClient,
    async erase() {
      unsubscribe();
      queryClient.clear();
      await persister.removeClient();
    },
  };
}
