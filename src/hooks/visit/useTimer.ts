import { formatTimer, getElapsedSeconds } from '../../utils/dates';
import { useNow } from '../useNow';

const TICK_INTERVAL_MS = 1000;

/** Returns the time since `startTime` as "01:24:07", updated every second. */
export function useTimer(startTime: string): string {
  return formatTimer(getElapsedSeconds(startTime, useNow(TICK_INTERVAL_MS)));
}
