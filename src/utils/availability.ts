import { isAfter } from 'date-fns';

import { formatTimestamp } from './dates';

/** Returns "Unavailable until 15 Jan, 08:00", or null if `unavailableUntil` is unset or has passed. */
export function formatUnavailability(unavailableUntil: string | null | undefined, now: Date): string | null {
  return unavailableUntil && isAfter(unavailableUntil, now)
    ? `Unavailable until ${formatTimestamp(unavailableUntil, now)}`
    : null;
}
