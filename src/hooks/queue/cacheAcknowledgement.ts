import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { isUpdateWrite } from '../../stores/queue/queueItems';
import type { Acknowledgement } from '../../stores/queue/sendItem';
import type { Report, ReportLine, Update } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { getReportTotals } from '../report/reportEntries';
import type { PagedData } from '../usePagedList';

function applyUpdate(data: PagedData<Update>, id: string, update: Update | null): PagedData<Update> {
  const isListed = data.pages.some((page) => page.items.some((item) => item.id === id));
  const pages = data.pages.map((page, index) => {
    if (update === null) {
      return { ...page, items: page.items.filter((item) => item.id !== id) };
    }
    return index === 0 && !isListed ? { ...page, items: [update, ...page.items] } : page;
  });
  return { ...data, pages };
}

/** `revision` is left as it is: only the refetch can tell whether another phone changed the report too. */
function applyLine(report: Report, id: string, line: ReportLine | null): Report {
  const linesById = new Map(report.lines.map((other) => [other.id, other]));
  if (line) {
    linesById.set(id, line);
  } else {
    linesById.delete(id);
  }
  const lines = [...linesById.values()];
  const { labourHours, materialsCents } = getReportTotals(lines);
  return { ...report, lines, labourHours, materialsCents };
}

/** Waits while a screen observes `queryKey` and has nothing to show yet. A live event may restart the fetch. */
async function waitForFirstResponse(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const query = queryClient.getQueryCache().find({ queryKey, type: 'active' });
  if (query?.state.status === 'pending') {
    await query.fetch().catch(() => waitForFirstResponse(queryClient, queryKey));
  }
}

/** Puts an acknowledged write into the read cache, so that it stays on screen when it leaves the queue. */
export async function cacheAcknowledgement(queryClient: QueryClient, { item, record }: Acknowledgement): Promise<void> {
  const { jobId, targetId } = item;
  const queryKey = isUpdateWrite(item) ? queryKeys.updates(jobId) : queryKeys.report(jobId);
  // A fetch that started before the write would overwrite its result.
  await queryClient.cancelQueries({ queryKey });
  if (isUpdateWrite(item)) {
    const update = record as Update | null;
    queryClient.setQueryData<PagedData<Update>>(queryKey, (data) => data && applyUpdate(data, targetId, update));
  } else {
    const line = record as ReportLine | null;
    queryClient.setQueryData<Report>(queryKey, (report) => report && applyLine(report, targetId, line));
  }
  void queryClient.invalidateQueries({ queryKey: queryKeys.job(jobId) });
  void queryClient.invalidateQueries({ queryKey });
  await waitForFirstResponse(queryClient, queryKey);
}
