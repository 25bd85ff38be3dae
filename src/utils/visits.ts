import { addHours } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';

import type { ScanAction, Visit } from '../types/api';
import { formatIsoDay, formatShortDate, formatTime } from './dates';

export const AUTO_CLOSE_HOURS = 14;

export const SCAN_ACTION_LABELS: Record<ScanAction, string> = {
  check_in: 'Scan to check in',
  check_out: 'Scan to check out',
};

/** Returns when the server closes a visit that began at `checkInAt`, unless a scan closes it first. */
export function getAutoCloseTime(checkInAt: string): Date {
  return addHours(checkInAt, AUTO_CLOSE_HOURS);
}

/** Returns `visit` as the server holds it at `now`, for an offline phone that has it cached as open. */
export function applyAutoClose(visit: Visit, now: Date): Visit {
  const autoCloseTime = getAutoCloseTime(visit.checkInAt);
  if (visit.checkOutAt !== null || now <= autoCloseTime) {
    return visit;
  }
  const durationSeconds = AUTO_CLOSE_HOURS * secondsInHour;
  return { ...visit, checkOutAt: autoCloseTime.toISOString(), durationSeconds, autoClosed: true };
}

/** Returns "7 Jan" if the visit ended on a later day than it began, and null otherwise. */
export function formatLaterCheckOutDate({ checkInAt, checkOutAt }: Visit): string | null {
  return checkOutAt && formatIsoDay(checkOutAt) !== formatIsoDay(checkInAt) ? formatShortDate(checkOutAt) : null;
}

/** Returns "08:15 – 10:41", "14:00 – 04:00 on 7 Jan" or "Since 08:15". */
export function formatVisitTimes(visit: Visit): string {
  if (visit.checkOutAt === null) {
    return `Since ${formatTime(visit.checkInAt)}`;
  }
  const times = `${formatTime(visit.checkInAt)} – ${formatTime(visit.checkOutAt)}`;
  const date = formatLaterCheckOutDate(visit);
  return date ? `${times} on ${date}` : times;
}
