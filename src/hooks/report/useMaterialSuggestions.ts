import { useQuery } from '@tanstack/react-query';

import { listMaterialSuggestions } from '../../services/api/generated';
import type { MaterialSuggestion } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { useQueueItems } from '../queue/useQueue';

/** Returns the materials that the supplier used before, latest first, including those in the offline queue. */
export function useMaterialSuggestions(): MaterialSuggestion[] {
  const { data: sentMaterials = [] } = useQuery({
    queryKey: queryKeys.materialSuggestions,
    queryFn: async ({ signal }) => (await listMaterialSuggestions({ signal })).data.items,
  });
  const queuedMaterials = useQueueItems()
    .flatMap((item) => ('line' in item ? [item.line] : []))
    .flatMap(({ description, unit, unitPriceCents }) =>
      description !== null && unit !== null && unitPriceCents !== null ? [{ description, unit, unitPriceCents }] : [],
    )
    .reverse();

  const materialsByKey = new Map<string, MaterialSuggestion>();
  for (const material of [...queuedMaterials, ...sentMaterials]) {
    const key = material.description.toLowerCase();
    materialsByKey.set(key, materialsByKey.get(key) ?? material);
  }
  return [...materialsByKey.values()];
}
