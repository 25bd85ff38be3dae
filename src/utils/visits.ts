import type { ScanAction, Visit } from '../types/api';
import { formatTimestamp } from './dates';

export const SCAN_ACTION_LABELS: Record<ScanAction, string> = {
  check_in: 'Scan to check in',
  check_out: 'Scan to check out',
};

/** Returns "10:41", with the date if the visit ended on a later day than it began, or null while it is open. */
export function formatCheckOut({ checkInAt, checkOutAt }: Visit): string | null {
  return checkOutAt && formatTimestamp(checkOutAt, new Date(checkInAt));
}
