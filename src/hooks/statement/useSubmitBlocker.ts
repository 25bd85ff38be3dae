import { useNavigation } from '@react-navigation/native';

import type { NoticeProps } from '../../components/ui';
import type { JobSummary } from '../../types/api';
import { formatTimestamp } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { usePendingCounts, type PendingCount } from '../queue/usePendingCounts';
import { useIsOnline } from '../useIsOnline';

interface SubmitBlocker {
  /** The short form, for the line above the disabled button. */
  hint: string;
  notice: NoticeProps;
}

const OFFLINE_BLOCKER: SubmitBlocker = {
  hint: 'Connect to submit the statement.',
  notice: {
    tone: 'warning',
    icon: 'cloud-offline',
    title: 'Submitting needs a connection',
    message: 'You can fill it in now, and submit it when you have a signal.',
  },
};

function getQueueBlocker(count: PendingCount, itemName: string, action: NoticeProps['action']): SubmitBlocker {
  if (count.failedCount > 0) {
    const title = `${formatCount(count.failedCount, itemName)} could not be sent`;
    return {
      hint: 'Retry or discard what failed to send.',
      notice: { tone: 'danger', title, message: 'Retry or discard before you submit.', action },
    };
  }
  const title = `${formatCount(count.pendingCount, itemName)} still to send`;
  const message = 'You can submit once everything has reached the administrator.';
  return {
    hint: 'Wait for the pending items to send.',
    notice: { tone: 'warning', icon: 'cloud-upload', title, message, action },
  };
}

/** Returns the first reason why the job's statement cannot be submitted now, with its remedy, or null. */
export function useSubmitBlocker({ id: jobId, onSiteSince }: JobSummary): SubmitBlocker | null {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { report, updates } = usePendingCounts(jobId);
  if (!isOnline) {
    return OFFLINE_BLOCKER;
  }
  if (onSiteSince) {
    return {
      hint: 'Check out to submit the statement.',
      notice: {
        tone: 'warning',
        icon: 'location',
        title: 'You are still checked in',
        message: `On site since ${formatTimestamp(onSiteSince)}. Check out first, so that this visit counts.`,
        action: {
          label: 'Scan to check out',
          icon: 'qr-code',
          onPress: () => navigation.navigate('Scanner', { jobId }),
        },
      },
    };
  }
  if (report.totalCount > 0) {
    const action = { label: 'Open work report', onPress: () => navigation.navigate('WorkReport', { jobId }) };
    return getQueueBlocker(report, 'report line', action);
  }
  if (updates.totalCount > 0) {
    const action = { label: 'Open updates', onPress: () => navigation.navigate('Updates', { jobId }) };
    return getQueueBlocker(updates, 'update', action);
  }
  return null;
}
