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

function hasValues(building: Building, changes: BuildingChanges): boolean {
  return (Object.keys(changes) as (keyof BuildingChanges)[]).every((name) => building[name] === changes[name]);
}

/** Updates the building `buildingId`, or creates a building if it is undefined. */
export function useSaveBuilding(buildingId: string | undefined): UseMutationResult<Building, Error, BuildingChanges> {
  const queryClient = useQueryClient();
  // Every attempt sends the same ID, so a retry after a lost response creates no second building.
  const [newBuildingId] = useState(() => randomUUID());

  return useMutation({
    async mutationFn(changes) {
      if (buildingId === undefined) {
        const { data: building } = await createBuilding({ body: { ...changes, id: newBuildingId } });
        // A repeated request returns the first attempt's values, which the user may have corrected since.
        if (hasValues(building, changes)) {
          return building;
        }
      }
      return (await updateBuilding({ path: { buildingId: buildingId ?? newBuildingId }, body: changes })).data;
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
