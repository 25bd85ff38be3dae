import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { countBuildings, getBuilding, listBuildings } from '../../services/api/generated';
import type { Building, BuildingCounts, BuildingOrder, BuildingSummary } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { findListedItem, usePagedList, type PagedListResult } from '../usePagedList';

interface BuildingFilters {
  search?: string;
  order?: BuildingOrder;
  withoutDuvri?: boolean;
}

/** A building whose detail-only fields are missing while it is known only from a list. */
export type BuildingView = BuildingSummary & Partial<Building>;

export function useBuildingList({
  search = '',
  order = 'name',
  withoutDuvri = false,
}: BuildingFilters = {}): PagedListResult<BuildingSummary> {
  const filters = { search, order, withoutDuvri };
  return usePagedList({
    queryKey: queryKeys.buildings.list(filters),
    fetchPage: async (cursor, signal) => (await listBuildings({ query: { ...filters, cursor }, signal })).data,
    keepsPreviousItems: true,
  });
}

export function useBuildingCounts(): UseQueryResult<BuildingCounts> {
  return useQuery({
    queryKey: queryKeys.buildings.counts,
    queryFn: async ({ signal }) => (await countBuildings({ signal })).data,
  });
}

/** Starts from the building's entry in a cached list, so that it opens at once and offline. */
export function useBuilding(buildingId: string): UseQueryResult<BuildingView> {
  const queryClient = useQueryClient();
  return useQuery<BuildingView>({
    queryKey: queryKeys.buildings.detail(buildingId),
    queryFn: async ({ signal }) => (await getBuilding({ path: { buildingId }, signal })).data,
    initialData: () => findListedItem<BuildingSummary>(queryClient, queryKeys.buildings.lists, buildingId),
    initialDataUpdatedAt: 0,
  });
}
