import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import { useIsOnline } from './useIsOnline';

export interface Page<Item> {
  items: Item[];
  nextCursor?: string | null;
}

/** The cached shape of a list, for `getQueryData` and `setQueryData`. */
export type PagedData<Item> = InfiniteData<Page<Item>, string | null>;

interface PagedListOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined, signal: AbortSignal) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Shows the previous key's items until the new ones arrive, as while typing a search. */
  keepsPreviousItems?: boolean;
}

export interface PagedListResult<Item> {
  query: UseInfiniteQueryResult<PagedData<Item>>;
  /** The loaded pages, flattened. */
  items: Item[];
}

/** Reads a keyset-paged `{items, nextCursor}` route. */
export function usePagedList<Item>({
  queryKey,
  fetchPage,
  enabled,
  keepsPreviousItems,
}: PagedListOptions<Item>): PagedListResult<Item> {
  const isOnline = useIsOnline();
  const query = useInfiniteQuery<Page<Item>, Error, PagedData<Item>, QueryKey, string | null>({
    queryKey,
    queryFn: ({ pageParam, signal }) => fetchPage(pageParam ?? undefined, signal),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // Offline, the previous items would pass for the result of the new search.
    placeholderData: keepsPreviousItems && isOnline ? keepPreviousData : undefined,
    enabled,
  });
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);
  return { query, items };
}

/** Returns the item `id` from the most recently fetched list under `listsKey` that holds it. */
export function findListedItem<Item extends { id: string }>(
  queryClient: QueryClient,
  listsKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: listsKey })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap((query) => (query.state.data as PagedData<Item> | undefined)?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}
