import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { countSuppliers, getSupplier, listSuppliers } from '../../services/api/generated';
import type { LinkStatus, SupplierCounts, SupplierLink } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { findListedItem, usePagedList, type PagedListResult } from '../usePagedList';

interface SupplierFilters {
  search: string;
  status?: LinkStatus;
}

export function useSupplierList(filters: SupplierFilters): PagedListResult<SupplierLink> {
  return usePagedList({
    queryKey: queryKeys.suppliers.list(filters),
    fetchPage: async (cursor, signal) => (await listSuppliers({ query: { ...filters, cursor }, signal })).data,
    keepsPreviousItems: true,
  });
}

export function useSupplierCounts(): UseQueryResult<SupplierCounts> {
  return useQuery({
    queryKey: queryKeys.suppliers.counts,
    queryFn: async ({ signal }) => (await countSuppliers({ signal })).data,
  });
}

/** Starts from the link's entry in a cached list, so that it opens at once and offline. */
export function useSupplier(linkId: string): UseQueryResult<SupplierLink> {
  const queryClient = useQueryClient();
  return useQuery<SupplierLink>({
    queryKey: queryKeys.suppliers.detail(linkId),
    queryFn: async ({ signal }) => (await getSupplier({ path: { linkId }, signal })).data,
    initialData: () => findListedItem<SupplierLink>(queryClient, queryKeys.suppliers.lists, linkId),
    initialDataUpdatedAt: 0,
  });
}
