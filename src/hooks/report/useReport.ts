import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getReport } from '../../services/api/generated';
import type { Report, ReportTotals } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { useQueueItems } from '../queue/useQueue';
import { buildReportEntries, getEffectiveLines, getReportTotals, type Line, type ReportEntry } from './reportEntries';

export interface WorkReport {
  /** The server's report. After the queue empties, its `revision` is current once `isFetching` is false. */
  query: UseQueryResult<Report>;
  /** Everything to show, including failed writes and pending deletions. */
  entries: ReportEntry[];
  /** The server's lines with the pending writes applied. */
  lines: Line[];
  /** The totals of `lines`. */
  totals: ReportTotals;
}

/** Reads the work report of `jobId`, including the writes in the offline queue. */
export function useReport(jobId: string): WorkReport {
  const query = useQuery({
    queryKey: queryKeys.report(jobId),
    queryFn: async ({ signal }) => (await getReport({ path: { jobId }, signal })).data,
  });
  const items = useQueueItems(jobId);
  const serverLines = query.data?.lines;
  const report = useMemo(() => {
    const lines = getEffectiveLines(serverLines ?? [], items);
    return { entries: buildReportEntries(serverLines ?? [], items), lines, totals: getReportTotals(lines) };
  }, [serverLines, items]);
  return { query, ...report };
}
