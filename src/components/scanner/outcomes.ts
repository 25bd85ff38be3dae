import type { ApiError, JobSummary, ScanAction, Visit } from '../../types/api';
import { formatTime } from '../../utils/dates';
import type { ButtonAction } from '../ui';
import type { OutcomeContent } from './ScanOutcome';

const OFFLINE_TITLES: Record<ScanAction, string> = {
  check_in: 'Connect to record your arrival',
  check_out: 'Connect to record your departure',
};

export const INACTIVE_JOB_OUTCOME: OutcomeContent = {
  tone: 'neutral',
  icon: 'lock-closed',
  title: 'This job is not active',
  message: 'You can check in and out only while a job is active.',
};

function createScanAgainAction(onPress: () => void): ButtonAction {
  return { label: 'Scan again', icon: 'qr-code', onPress };
}

export function getOfflineOutcome(action: ScanAction): OutcomeContent {
  return {
    tone: 'warning',
    icon: 'cloud-offline',
    title: OFFLINE_TITLES[action],
    message: 'The time comes from Portone, not from your phone. The scanner opens as soon as you have a signal.',
  };
}

export function getCameraDeniedOutcome(openSettings: () => void, askAgain: (() => void) | undefined): OutcomeContent {
  return {
    tone: 'info',
    icon: 'camera',
    title: 'Portone needs the camera',
    message:
      'You record your arrival and departure by scanning the building’s QR code. Allow camera access in your phone’s settings.',
    action: { label: 'Open settings', icon: 'settings', onPress: openSettings },
    secondaryAction: askAgain && { label: 'Ask me again', onPress: askAgain },
  };
}

export function getCameraErrorOutcome(restartCamera: () => void): OutcomeContent {
  return {
    tone: 'danger',
    icon: 'camera',
    title: 'The camera did not start',
    message: 'Close any other app that is using it, then try again.',
    action: { label: 'Try again', icon: 'refresh', onPress: restartCamera },
  };
}

export function getIgnoredOutcome({ checkInAt, checkOutAt }: Visit): OutcomeContent {
  const lastScan = checkOutAt ? `out at ${formatTime(checkOutAt)}` : `in at ${formatTime(checkInAt)}`;
  return {
    tone: 'info',
    icon: 'repeat',
    title: 'Repeat scan ignored',
    message: `You checked ${lastScan}. A second scan within a minute changes nothing.`,
  };
}

interface RefusalHandlers {
  scanAgain: () => void;
  retry: () => void;
  readDuvri: () => void;
  /** Opens the job of the supplier's open visit. Undefined while that is unknown. */
  openVisitJob: (() => void) | undefined;
}

/** A refusal's title is the server's message, as given. */
export function getErrorOutcome(
  error: ApiError,
  job: JobSummary,
  action: ScanAction,
  handlers: RefusalHandlers,
): OutcomeContent {
  if (error.isRetryable) {
    return {
      tone: 'warning',
      icon: 'cloud-offline',
      title: error.code === 'unreachable' ? OFFLINE_TITLES[action] : 'Scan not confirmed',
      message: `${error.message} The same scan is never recorded twice.`,
      action: { label: 'Try again', icon: 'refresh', onPress: handlers.retry },
    };
  }

  const refusal = { title: error.message, action: createScanAgainAction(handlers.scanAgain) };
  switch (error.code) {
    case 'wrong_building':
      return {
        ...refusal,
        tone: 'danger',
        icon: 'business',
        message: `This job is at ${job.building.street}. If you are there, ask the administrator whether the code was replaced.`,
      };
    case 'unknown_code':
      return {
        ...refusal,
        tone: 'danger',
        icon: 'qr-code',
        message: 'Look for the Portone sheet above the nameplate.',
      };
    case 'checked_in_elsewhere':
      return {
        ...refusal,
        tone: 'warning',
        icon: 'location',
        message: 'You can be on site at one building at a time.',
        action: handlers.openVisitJob && {
          label: 'Go to that job',
          icon: 'arrow-forward',
          onPress: handlers.openVisitJob,
        },
      };
    case 'duvri_not_acknowledged':
      return {
        ...refusal,
        tone: 'warning',
        icon: 'shield',
        message: 'It lists the risks in this building. Confirm that you have read it, and the scanner opens again.',
        action: { label: 'Read the DUVRI', icon: 'document-text', onPress: handlers.readDuvri },
      };
    default:
      return {
        ...refusal,
        tone: 'warning',
        icon: 'alert',
        message: 'This scan changed nothing.',
        action: job.allowedActions.includes('scan') ? refusal.action : undefined,
      };
  }
}
