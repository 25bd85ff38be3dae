import { useMutation, useQueryClient, type QueryClient, type UseMutationResult } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { createBuilding, deleteBuilding, updateBuilding } from '../../services/api/generated';
import type { Building, BuildingChanges } from '../../types/api';
import { queryKeys } from '../queryKeys';

function invalidateBuildingLists(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.buildings.lists });
  void queryClient.invalidateQueries({ queryKey: queryKeys.buildings.counts });
}

/** Updates the building `buildingId`, or creates a building if it is undefined. */
export function useSaveBuilding(buildingId: string | undefined): UseMutationResult<Building, Error, BuildingChanges> {
  const queryClient = useQueryClient();
  // Every attempt sends the same ID, so a retry after a lost response creates no second building.
  const [newBuildingId] = useState(() => randomUUID());

  return useMutation({
    async mutationFn(changes) {
      const { data } = await (buildingId
        ? updateBuilding({ path: { buildingId }, body: changes })
        : createBuilding({ body: { ...changes, id: newBuildingId } }));
      return data;
    },
    onSuccess(building) {
      queryClient.setQueryData(queryKeys.buildings.detail(building.id), building);
      invalidateBuildingLists(queryClient);
    },
  });
}

export function useDeleteBuilding(buildingId: string): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteBuilding({ path: { buildingId } }),
    onSuccess: () => invalidateBuildingLists(queryClient),
  });
}
