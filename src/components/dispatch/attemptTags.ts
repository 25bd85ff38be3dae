import type { JobAttempt } from '../../types/api';
import type { TagProps } from '../ui';

/** Returns what became of an earlier offer of the same job. */
export function getAttemptTag({ status, cancelCause, declineReason }: JobAttempt): TagProps {
  if (status === 'offered') {
    return { label: 'Has the offer now', icon: 'paper-plane', tone: 'info' };
  }
  if (status === 'active') {
    return { label: 'Has the job now', icon: 'construct', tone: 'active' };
  }
  if (declineReason !== null) {
    return { label: 'Declined this job', icon: 'close-circle', tone: 'neutral' };
  }
  return cancelCause === 'timeout'
    ? { label: 'Did not reply', icon: 'time', tone: 'neutral' }
    : { label: 'Asked earlier', icon: 'arrow-undo', tone: 'neutral' };
}
