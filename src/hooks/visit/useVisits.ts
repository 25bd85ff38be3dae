import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getOpenVisit, listVisits } from '../../services/api/generated';
import type { JobSummary, ScanAction, Visit } from '../../types/api';
import { isPastAutoClose } from '../../utils/autoClose';
import { queryKeys } from '../queryKeys';
import { usePagedList, type PagedListResult } from '../usePagedList';
import { useOfflineNow } from './useOfflineNow';

/** Lists a job's visits, newest first. */
export function useJobVisits(jobId: string): PagedListResult<Visit> {
  return usePagedList({
    queryKey: queryKeys.visits(jobId),
    fetchPage: async (cursor, signal) => (await listVisits({ path: { jobId }, query: { cursor }, signal })).data,
  });
}

/** Reads the supplier's open visit across all jobs. The data is null when there is none. */
export function useOpenVisit(): UseQueryResult<Visit | null> {
  return useQuery({
    queryKey: queryKeys.openVisit,
    queryFn: async ({ signal }) => (await getOpenVisit({ signal })).data.visit,
  });
}

/** Returns what a scan from `job` does: it closes an open visit in the same building, whichever job that belongs to. */
export function useScanAction(job: JobSummary): ScanAction {
  const { data: openVisit } = useOpenVisit();
  const offlineNow = useOfflineNow();
  const buildingVisit = openVisit?.buildingId === job.buildingId ? openVisit : null;
  const checkInAt = openVisit === undefined ? job.onSiteSince : buildingVisit?.checkInAt;
  return checkInAt && !isPastAutoClose(checkInAt, offlineNow) ? 'check_out' : 'check_in';
}
