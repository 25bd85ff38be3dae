import type { Tone } from '../../theme';
import type { ProgressStatus } from '../../types/api';
import type { IconName } from '../ui';

/** In the order that the composer offers them. */
export const PROGRESS_APPEARANCES: Record<ProgressStatus, { icon: IconName; tone: Tone }> = {
  started: { icon: 'play-circle', tone: 'info' },
  in_progress: { icon: 'sync-circle', tone: 'active' },
  waiting_parts: { icon: 'pause-circle', tone: 'warning' },
  done: { icon: 'checkmark-circle', tone: 'success' },
};
