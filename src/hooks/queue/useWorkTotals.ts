import type { Job } from '../../types/api';
import { sumValues } from '../../utils/money';
import { useReport } from '../report/useReport';
import { useUpdates } from '../update/useUpdates';

type WorkTotals = Partial<Pick<Job, 'updates' | 'report'>>;

/** Returns the `updates` and `report` totals of `job`, including the supplier's pending writes. */
export function useWorkTotals(job: { id: string } & WorkTotals): WorkTotals {
  const report = useReport(job.id);
  const { query, entries } = useUpdates(job.id);
  const updates = entries.filter(({ sync }) =>
    sync?.isDeletion ? sync.status === 'failed' : sync?.status !== 'failed',
  );

  // While pages are missing from the list, the server's totals stand in for the updates that were sent.
  const isListComplete = query.data !== undefined && !query.hasNextPage;
  const serverTotals = isListComplete ? undefined : job.updates;
  const countedUpdates = isListComplete ? updates : updates.filter(({ sync }) => sync !== null);
  const photoCounts = countedUpdates.map(({ files }) => files.filter(({ kind }) => kind === 'photo').length);

  return {
    report: report.query.data ? report.totals : job.report,
    updates:
      isListComplete || serverTotals
        ? {
            count: (serverTotals?.count ?? 0) + countedUpdates.length,
            photoCount: (serverTotals?.photoCount ?? 0) + sumValues(photoCounts),
            lastStatus: updates[0]?.status ?? serverTotals?.lastStatus ?? null,
            lastCreatedAt: updates[0]?.createdAt ?? serverTotals?.lastCreatedAt ?? null,
          }
        : undefined,
  };
}
