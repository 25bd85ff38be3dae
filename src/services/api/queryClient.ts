import { QueryClient } from '@tanstack/react-query';

import { ApiError } from './apiError';

/** Live events invalidate what changes, so this only bounds staleness while the socket is down. */
const STALE_TIME_MS = 30_000;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  return failureCount < 1 && error instanceof ApiError && error.isRetryable;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Garbage collection would also drop a query from the persisted cache, which has its own size limit.
        gcTime: Infinity,
        retry: shouldRetryQuery,
      },
      // Offline, a mutation fails at once instead of pausing and running at an unexpected time.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
