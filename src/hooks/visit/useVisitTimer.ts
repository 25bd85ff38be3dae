import { isPastAutoClose } from '../../utils/autoClose';
import { formatTimer, getElapsedSeconds } from '../../utils/dates';
import { useNow } from '../useNow';
import { useOfflineNow } from './useOfflineNow';

const TICK_INTERVAL_MS = 1000;

/**
 * Returns the time since `checkInAt` as "01:24:07", updated every second.
 * Returns null past the auto-close time, since an offline phone still has the visit cached as open.
 */
export function useVisitTimer(checkInAt: string): string | null {
  const now = useNow(TICK_INTERVAL_MS);
  const offlineNow = useOfflineNow(TICK_INTERVAL_MS);
  return isPastAutoClose(checkInAt, offlineNow) ? null : formatTimer(getElapsedSeconds(checkInAt, now));
}
