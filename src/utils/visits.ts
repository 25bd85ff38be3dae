import type { ScanAction, Visit } from '../types/api';
import { formatIsoDay, formatShortDate, formatTime } from './dates';

export const SCAN_ACTION_LABELS: Record<ScanAction, string> = {
  check_in: 'Scan to check in',
  check_out: 'Scan to check out',
};

/** Names the section of a job that lists its visits. */
export function getVisitsTitle(isSupplier: boolean): string {
  return isSupplier ? 'Check in/out' : 'Visits';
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
