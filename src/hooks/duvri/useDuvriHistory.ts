import { listDuvriAcknowledgements, listDuvriVersions } from '../../services/api/generated';
import type { DuvriAcknowledgement, DuvriVersion } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { usePagedList, type PagedListResult } from '../usePagedList';

/** Lists a building's DUVRI versions, newest first. */
export function useDuvriVersions(buildingId: string): PagedListResult<DuvriVersion> {
  return usePagedList({
    queryKey: queryKeys.buildings.duvriVersions(buildingId),
    fetchPage: async (cursor, signal) =>
      (await listDuvriVersions({ path: { buildingId }, query: { cursor }, signal })).data,
  });
}

/** Lists the acknowledgements of every version of a building's DUVRI, newest first. */
export function useDuvriAcknowledgements(buildingId: string): PagedListResult<DuvriAcknowledgement> {
  return usePagedList({
    queryKey: queryKeys.buildings.duvriAcknowledgements(buildingId),
    fetchPage: async (cursor, signal) =>
      (await listDuvriAcknowledgements({ path: { buildingId }, query: { cursor }, signal })).data,
  });
}
