import { keepPreviousData, useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';

import { rankSuppliers } from '../../services/api/generated';
import type { RankedSupplier, SupplierLink } from '../../types/api';
import { MAX_NAME_LENGTH } from '../../utils/validation';
import { queryKeys } from '../queryKeys';
import { useIsOnline } from '../useIsOnline';

/** The server returns only the best suppliers; a search reaches the others. */
export const MAX_RANKING_LENGTH = 100;

export interface RankingCriteria {
  workType: string;
  buildingId: string | null;
}

/** Ranks the active suppliers, best first. While `isPlaceholderData` is true, the order is that of earlier criteria. */
export function useSupplierRanking(
  { workType, buildingId }: RankingCriteria,
  search = '',
): UseQueryResult<RankedSupplier[]> {
  const isOnline = useIsOnline();
  const filters = { workType: workType.trim().slice(0, MAX_NAME_LENGTH), buildingId, search };
  return useQuery({
    queryKey: queryKeys.suppliers.ranking(filters),
    queryFn: async ({ signal }) =>
      (await rankSuppliers({ query: { ...filters, limit: MAX_RANKING_LENGTH }, signal })).data.items,
    // Offline, the previous suppliers would pass for the result of the search.
    placeholderData: isOnline || !search ? keepPreviousData : undefined,
    // A supplier's availability and reply times change without an event.
    refetchOnMount: 'always',
  });
}

/** Returns the supplier from any cached ranking or supplier detail, without the reasons that applied there. */
export function findCachedSupplier(queryClient: QueryClient, supplierId: string): RankedSupplier | undefined {
  const link = [queryKeys.suppliers.detail(''), queryKeys.suppliers.ranking({})]
    .flatMap((key) => queryClient.getQueriesData<SupplierLink | SupplierLink[]>({ queryKey: key.slice(0, -1) }))
    .flatMap(([, data]) => data ?? [])
    .find((candidate) => candidate.supplierId === supplierId);
  return link && { ...link, supplierId, displayName: link.displayName ?? link.email, matchesTrade: false, reasons: [] };
}
