import type { JobPreview } from '../../hooks/job/useJob';
import type { CancelCause, JobAttempt } from '../../types/api';
import { formatTimestamp } from '../../utils/dates';
import type { Step } from '../ui';

type OfferProgress = Omit<JobAttempt, 'supplierName' | 'supplierCompany'>;

const CANCEL_LABELS: Record<CancelCause, string> = {
  admin: 'Cancelled',
  reassigned: 'Withdrawn',
  timeout: 'No reply in time',
};

/** Returns a done step if `time` is known, else an upcoming one if it can still happen, else no step. */
function createMilestone(label: string, time: string | null | undefined, isExpected: boolean, now: Date): Step[] {
  if (time) {
    return [{ label, state: 'done', time: formatTimestamp(time, now) }];
  }
  return isExpected ? [{ label, state: 'upcoming' }] : [];
}

function getReplySteps(offer: OfferProgress, now: Date): Step[] {
  const isOffered = offer.status === 'offered';
  return [
    ...createMilestone('Sent', offer.createdAt, true, now),
    ...createMilestone('Seen', offer.seenAt, isOffered, now),
    ...createMilestone('Accepted', offer.acceptedAt, isOffered, now),
  ];
}

function getWorkSteps(job: JobPreview, now: Date): Step[] {
  const isActive = job.status === 'active';
  const checkInSteps = createMilestone(
    'Check-in',
    job.visits?.firstCheckInAt,
    isActive && job.visits !== undefined,
    now,
  );
  const expectedTime = job.arrivalAt ? `expected ${formatTimestamp(job.arrivalAt, now)}` : undefined;
  return [
    ...createMilestone('DUVRI read', job.duvri?.ackAt, isActive && Boolean(job.duvri), now),
    ...checkInSteps.map((step) => ({ time: expectedTime, ...step })),
    ...createMilestone('Statement sent', job.statement?.submittedAt, false, now),
  ];
}

function getEndSteps({ status, closedAt, declineReason, cancelCause }: OfferProgress, now: Date): Step[] {
  const time = closedAt ? formatTimestamp(closedAt, now) : undefined;
  const steps: Step[] = [];
  if (declineReason) {
    // If the declined job was cancelled afterwards, `closedAt` is the time of the cancellation.
    steps.push({ label: 'Declined', state: 'failed', time: cancelCause ? undefined : time, detail: declineReason });
  }
  if (cancelCause) {
    steps.push({ label: CANCEL_LABELS[cancelCause], state: 'stopped', time });
  }
  if (status === 'closed') {
    steps.push({ label: 'Closed', state: 'done', time });
  }
  return steps;
}

/** Returns the history and the next steps of the offer in force. */
export function getJobSteps(job: JobPreview, now: Date): Step[] {
  return [...getReplySteps(job, now), ...getWorkSteps(job, now), ...getEndSteps(job, now)];
}

/** Returns the history of an offer that has been replaced. */
export function getAttemptSteps(attempt: JobAttempt, now: Date): Step[] {
  return [...getReplySteps(attempt, now), ...getEndSteps(attempt, now)];
}
