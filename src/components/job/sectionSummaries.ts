import type { Job, JobDuvri, JobSummary, ReportTotals, StatementState, UpdateTotals } from '../../types/api';
import { formatDate, formatDuration } from '../../utils/dates';
import type { Formatters } from '../../utils/numbers';
import { PROGRESS_STATUS_LABELS } from '../../utils/progressStatus';
import { formatCount, joinParts } from '../../utils/text';

const STATEMENT_STATE_LABELS: Record<StatementState, string> = {
  submitted: 'Awaiting approval',
  approved: 'Approved',
  returned: 'Returned',
};

/** Adds "yet" to `text` unless the job has ended. */
function describeAbsence(text: string, closedAt: string | null): string {
  return closedAt === null ? `${text} yet` : text;
}

export function describeDuvri(duvri: JobDuvri | null): string {
  if (duvri === null) {
    return 'None on file for this building';
  }
  return joinParts(duvri.ackAt ? 'Read' : 'Not read yet', `version of ${formatDate(duvri.uploadedAt)}`);
}

export function describeVisits({ visits, onSiteSince, closedAt }: Job): string {
  if (visits.count === 0) {
    return describeAbsence('None', closedAt);
  }
  return joinParts(
    formatCount(visits.count, 'visit'),
    visits.totalSeconds > 0 && formatDuration(visits.totalSeconds),
    onSiteSince && 'on site now',
    visits.autoClosedCount > 0 && `${visits.autoClosedCount} auto-closed`,
  );
}

export function describeUpdates({ lastStatus, photoCount }: UpdateTotals, { closedAt }: JobSummary): string {
  return lastStatus
    ? joinParts(PROGRESS_STATUS_LABELS[lastStatus], photoCount > 0 && formatCount(photoCount, 'photo'))
    : describeAbsence('None', closedAt);
}

export function describeReport(
  report: ReportTotals,
  { closedAt }: JobSummary,
  { formatHours, formatMoney }: Formatters,
): string {
  return report.lineCount === 0
    ? describeAbsence('No hours or materials', closedAt)
    : joinParts(formatHours(report.labourHours), `${formatMoney(report.materialsCents)} materials`);
}

export function describeStatement(job: Job, { formatMoney }: Formatters): string {
  if (job.statement) {
    return joinParts(STATEMENT_STATE_LABELS[job.statement.state], formatMoney(job.statement.totalCents));
  }
  if (!job.allowedActions.includes('submit_statement')) {
    return 'Not submitted';
  }
  return job.onSiteSince ? 'Submit after you check out' : 'Submit when the work is done';
}
