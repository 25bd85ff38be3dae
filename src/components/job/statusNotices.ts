import { isAfter } from 'date-fns';

import type { JobPreview } from '../../hooks/job/useJob';
import {
  formatDuration,
  formatRelativeTime,
  formatShortDate,
  formatTimestamp,
  getElapsedSeconds,
} from '../../utils/dates';
import { getPartyName } from '../../utils/jobs';
import type { Formatters } from '../../utils/numbers';
import { joinParts } from '../../utils/text';
import type { NoticeProps } from '../ui';
import { describeUpdates } from './sectionSummaries';

function formatTotal({ statement }: JobPreview, { formatMoney }: Formatters): string | undefined {
  return statement ? formatMoney(statement.totalCents) : undefined;
}

function getClosedNotice(job: JobPreview, now: Date, formatters: Formatters): NoticeProps {
  const approvalDate = formatShortDate(job.closedAt ?? now, now);
  return {
    tone: 'success',
    title: 'Job closed',
    message: `${formatTotal(job, formatters) ?? 'Statement'} approved on ${approvalDate}`,
  };
}

function getReturnedNotice(comment: string): NoticeProps {
  return { tone: 'warning', icon: 'arrow-undo', title: 'Statement returned', message: comment };
}

function getOfferNotice(job: JobPreview, now: Date): NoticeProps {
  const [nextSupplier] = job.fallbackSuppliers ?? [];
  const handover =
    nextSupplier &&
    job.offerExpiresAt &&
    `At ${formatTimestamp(job.offerExpiresAt, now)} the offer passes to ${getPartyName(nextSupplier)}.`;
  if (job.unansweredAt) {
    return {
      tone: 'warning',
      icon: 'alarm',
      title: `No reply for ${formatDuration(getElapsedSeconds(job.createdAt, now))}`,
      message: handover ?? 'The offer stays open until you pass it on or cancel the job.',
    };
  }
  const lastEvent = job.seenAt
    ? `Seen ${formatRelativeTime(job.seenAt, now)}`
    : `Sent ${formatRelativeTime(job.createdAt, now)}, not seen yet`;
  return { tone: 'info', icon: 'hourglass', title: 'Waiting for a reply', message: handover ?? lastEvent };
}

function getActiveNotice(job: JobPreview, now: Date): NoticeProps {
  if (job.returnComment) {
    return getReturnedNotice(job.returnComment);
  }
  if (job.visits?.count) {
    const message = job.updates?.count
      ? `Last update: ${describeUpdates(job.updates, job)}`
      : 'Not on site at the moment';
    return { tone: 'active', title: 'Work under way', message };
  }
  const replySeconds = getElapsedSeconds(job.createdAt, job.acceptedAt ?? now);
  const replyTime = `Accepted in ${replySeconds < 60 ? 'under a minute' : formatDuration(replySeconds)}`;
  if (job.arrivalAt && isAfter(job.arrivalAt, now)) {
    return { tone: 'success', title: `Arriving by ${formatTimestamp(job.arrivalAt, now)}`, message: replyTime };
  }
  // Without `visits`, it is not yet known whether the supplier has been there.
  if (job.arrivalAt && job.visits) {
    const title = `Expected by ${formatTimestamp(job.arrivalAt, now)}`;
    return { tone: 'warning', icon: 'time', title, message: 'The supplier has not checked in yet.' };
  }
  return { tone: 'success', title: 'Job accepted', message: replyTime };
}

/** Returns the notice at the top of the administrator's job detail: where the job stands. */
export function getAdminNotice(job: JobPreview, now: Date, formatters: Formatters): NoticeProps {
  switch (job.status) {
    case 'offered':
      return getOfferNotice(job, now);
    case 'active':
      return getActiveNotice(job, now);
    case 'submitted':
      return { tone: 'warning', icon: 'receipt', title: 'Statement to approve', message: formatTotal(job, formatters) };
    case 'closed':
      return getClosedNotice(job, now, formatters);
    case 'declined':
      return { tone: 'danger', icon: 'close-circle', title: 'Offer declined', message: 'Nobody has this job yet.' };
    case 'cancelled':
      return job.cancelCause === 'admin'
        ? { tone: 'neutral', icon: 'ban', title: 'Job cancelled', message: job.cancelReason }
        : { tone: 'neutral', icon: 'swap-horizontal', title: 'Offered to another supplier' };
  }
}

function getCancelledNotice({ cancelCause, cancelReason }: JobPreview): NoticeProps {
  const notice = { tone: 'neutral', icon: 'swap-horizontal' } as const;
  switch (cancelCause) {
    case 'timeout':
      return {
        ...notice,
        title: 'Offer expired',
        message: 'The time to reply ran out, so the job went to another supplier.',
      };
    case 'reassigned':
      return { ...notice, title: 'Job withdrawn', message: 'The administrator offered this job to another supplier.' };
    default:
      return {
        ...notice,
        icon: 'ban',
        title: 'Job cancelled',
        message: `The administrator cancelled this job${cancelReason ? `: ${cancelReason}` : '.'}`,
      };
  }
}

/** Returns the notice at the top of the supplier's job detail, if there is something to explain. */
export function getSupplierNotice(job: JobPreview, now: Date, formatters: Formatters): NoticeProps | null {
  switch (job.status) {
    case 'offered':
      return null;
    case 'active':
      return job.returnComment ? getReturnedNotice(job.returnComment) : null;
    case 'submitted':
      return {
        tone: 'warning',
        icon: 'hourglass',
        title: 'Awaiting approval',
        message: joinParts(formatTotal(job, formatters), 'The work report is locked'),
      };
    case 'closed':
      return getClosedNotice(job, now, formatters);
    case 'declined':
      return { tone: 'neutral', icon: 'close-circle', title: 'You declined this job', message: job.declineReason };
    case 'cancelled':
      return getCancelledNotice(job);
  }
}
