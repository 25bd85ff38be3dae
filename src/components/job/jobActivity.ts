import { isAfter } from 'date-fns';

import type { JobEventKind, JobSummary } from '../../types/api';
import { formatDuration, formatRelativeTime, formatTimestamp, getElapsedSeconds } from '../../utils/dates';
import { getPartyName } from '../../utils/jobs';
import { joinParts } from '../../utils/text';
import type { IconName, IconTextProps } from '../ui';

/** The events of an active job that supersede its acceptance and arrival estimate. */
const WORK_EVENTS: Partial<Record<JobEventKind, { icon: IconName; phrase: string }>> = {
  checked_out: { icon: 'exit-outline', phrase: 'checked out' },
  visit_auto_closed: { icon: 'timer-outline', phrase: 'was checked out automatically' },
  update_posted: { icon: 'chatbubble-outline', phrase: 'posted an update' },
  statement_returned: { icon: 'arrow-undo-outline', phrase: 'got the statement back' },
};

function describeOffer(job: JobSummary, supplierName: string, now: Date): IconTextProps {
  if (job.unansweredAt) {
    const waitingTime = formatDuration(getElapsedSeconds(job.createdAt, now));
    return { icon: 'alarm-outline', color: 'warning', text: `No reply from ${supplierName} for ${waitingTime}` };
  }
  return job.seenAt
    ? { icon: 'eye-outline', text: `Seen by ${supplierName} ${formatRelativeTime(job.seenAt, now)}` }
    : { icon: 'paper-plane-outline', text: `Sent to ${supplierName} ${formatRelativeTime(job.createdAt, now)}` };
}

function describeActiveJob(job: JobSummary, supplierName: string, now: Date): IconTextProps {
  if (job.onSiteSince) {
    return { icon: 'time-outline', text: `${supplierName}, since ${formatTimestamp(job.onSiteSince, now)}` };
  }
  const workEvent = job.lastEvent && WORK_EVENTS[job.lastEvent.kind];
  if (job.lastEvent && workEvent) {
    const eventTime = formatRelativeTime(job.lastEvent.createdAt, now);
    return { icon: workEvent.icon, text: `${supplierName} ${workEvent.phrase} ${eventTime}` };
  }
  if (job.arrivalAt && isAfter(job.arrivalAt, now)) {
    return { icon: 'car-outline', text: `${supplierName}, arriving by ${formatTimestamp(job.arrivalAt, now)}` };
  }
  return {
    icon: 'checkmark-circle-outline',
    text: `Accepted by ${supplierName} ${formatRelativeTime(job.acceptedAt ?? job.createdAt, now)}`,
  };
}

/** Returns the last line of an administrator's job card: what happened most recently. */
export function getAdminActivity(job: JobSummary, now: Date): IconTextProps {
  const supplierName = getPartyName(job.supplier);
  const closedTime = formatRelativeTime(job.closedAt ?? job.createdAt, now);
  switch (job.status) {
    case 'offered':
      return describeOffer(job, supplierName, now);
    case 'active':
      return describeActiveJob(job, supplierName, now);
    case 'submitted':
      return { icon: 'receipt-outline', text: `${supplierName} sent the final statement` };
    case 'declined':
      return { icon: 'close-circle-outline', color: 'danger', text: `${supplierName} declined: ${job.declineReason}` };
    case 'closed':
      return { icon: 'checkmark-done-outline', text: joinParts(`Closed ${closedTime}`, supplierName) };
    case 'cancelled':
      return { icon: 'ban-outline', text: joinParts(`Cancelled ${closedTime}`, supplierName) };
  }
}

function getSupplierDetail(job: JobSummary, now: Date): string | undefined {
  if (job.closedAt) {
    return `ended ${formatRelativeTime(job.closedAt, now)}`;
  }
  return job.status === 'submitted' ? 'awaiting approval' : undefined;
}

/** Returns the last line of a supplier's job card. */
export function getSupplierActivity(job: JobSummary, now: Date): IconTextProps {
  const adminName = getPartyName(job.admin);
  return job.status === 'active' && job.returnComment
    ? { icon: 'arrow-undo-outline', color: 'warning', text: `${adminName} returned your statement` }
    : { icon: 'person-outline', text: joinParts(`For ${adminName}`, getSupplierDetail(job, now)) };
}
