import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { JobDraft } from '../../stores/jobDraftStore';
import type { RankedSupplier } from '../../types/api';
import { findWorkType } from '../../utils/workTypes';
import { useDebouncedSearch } from '../useDebouncedSearch';
import { findCachedSupplier, MAX_RANKING_LENGTH, useSupplierRanking, type RankingCriteria } from './useSupplierRanking';

export interface SupplierSelection {
  criteria: RankingCriteria;
  query: UseQueryResult<RankedSupplier[]>;
  /** Undefined until a ranking has loaded. */
  ranking: RankedSupplier[] | undefined;
  /** Whether `ranking` is ordered for the draft's type of work. */
  isRankingCurrent: boolean;
  /** The supplier whom the user chose or, without a choice, the best one. */
  supplier: RankedSupplier | undefined;
  backups: RankedSupplier[];
  isSupplierRemoved: boolean;
  isBackupRemoved: boolean;
}

/** Resolves the supplier IDs of `draft` against the server's ranking. */
export function useSupplierSelection(draft: JobDraft): SupplierSelection {
  const queryClient = useQueryClient();
  const typedWorkType = draft.workType.trim();
  const debouncedWorkType = useDebouncedSearch(typedWorkType);
  const criteria = {
    workType: findWorkType(typedWorkType) ? typedWorkType : debouncedWorkType,
    buildingId: draft.buildingId,
  };
  const query = useSupplierRanking(criteria);
  // Keeps the suppliers selectable when the request for `criteria` fails.
  const generalQuery = useSupplierRanking({ workType: '', buildingId: null });
  const ranking = query.data ?? generalQuery.data;
  const isLoaded = query.data !== undefined && !query.isPlaceholderData;
  const isRankingCurrent = isLoaded && typedWorkType !== '' && typedWorkType === criteria.workType;
  const isRankingComplete = isLoaded && query.data.length < MAX_RANKING_LENGTH;

  function findSupplier(supplierId: string): RankedSupplier | undefined {
    const rankedSupplier = ranking?.find((candidate) => candidate.supplierId === supplierId);
    return rankedSupplier ?? (isRankingComplete ? undefined : findCachedSupplier(queryClient, supplierId));
  }

  const bestSupplier = isRankingCurrent || ranking?.length === 1 ? ranking?.[0] : undefined;
  // A chosen supplier who has been removed is never replaced silently.
  const supplier = draft.supplierId === null ? bestSupplier : findSupplier(draft.supplierId);
  const backups = draft.fallbackSupplierIds.map(findSupplier).filter((backup) => backup !== undefined);
  return {
    criteria,
    query,
    ranking,
    isRankingCurrent,
    supplier,
    backups: backups.filter((backup) => backup.supplierId !== supplier?.supplierId),
    isSupplierRemoved: isLoaded && draft.supplierId !== null && supplier === undefined,
    isBackupRemoved: isLoaded && backups.length < draft.fallbackSupplierIds.length,
  };
}
