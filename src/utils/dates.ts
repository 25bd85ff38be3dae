import { differenceInCalendarDays, differenceInMinutes, format, isSameYear, parseISO } from 'date-fns';

/** An instant, or an ISO 8601 string. A string without a time is a day in the device's time zone. */
export type DateInput = Date | number | string;

const RELATIVE_DAY_NAMES: Record<number, string> = { [-1]: 'yesterday', 0: 'today', 1: 'tomorrow' };

function parseDate(value: DateInput): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Returns "22:08". */
export function formatTime(value: DateInput): string {
  return format(parseDate(value), 'HH:mm');
}

/** Returns "4 Jan 2027". */
export function formatDate(value: DateInput): string {
  return format(parseDate(value), 'd MMM yyyy');
}

/** Returns "4 Jan", with the year when it is not the year of `now`. */
export function formatShortDate(value: DateInput, now: Date = new Date()): string {
  const date = parseDate(value);
  return isSameYear(date, now) ? format(date, 'd MMM') : formatDate(date);
}

/** Returns "11 Jan, 09:15". */
export function formatDateTime(value: DateInput, now: Date = new Date()): string {
  return `${formatShortDate(value, now)}, ${formatTime(value)}`;
}

/** Returns "January 2027". */
export function formatMonth(value: DateInput): string {
  return format(parseDate(value), 'MMMM yyyy');
}

/** Returns "2027-01-04", the API's form of a day. */
export function formatIsoDay(value: DateInput): string {
  return format(parseDate(value), 'yyyy-MM-dd');
}

/** Returns "2027-01", the API's form of a month. */
export function formatIsoMonth(value: DateInput): string {
  return format(parseDate(value), 'yyyy-MM');
}

/** Returns "Today", "Yesterday", "Tomorrow" or "Mon 4 Jan". */
export function formatDay(value: DateInput, now: Date = new Date()): string {
  const date = parseDate(value);
  const dayName = RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)];
  return dayName
    ? dayName.charAt(0).toUpperCase() + dayName.slice(1)
    : `${format(date, 'EEE')} ${formatShortDate(date, now)}`;
}

/** Returns "22:08" on the day of `now`, and "9 Jan, 22:08" on any other. */
export function formatTimestamp(value: DateInput, now: Date = new Date()): string {
  const isSameDay = differenceInCalendarDays(parseDate(value), now) === 0;
  return isSameDay ? formatTime(value) : formatDateTime(value, now);
}

/** Returns "just now", "5 min ago", "3 h ago", "yesterday" or "on 4 Jan", to end a sentence. */
export function formatRelativeTime(value: DateInput, now: Date = new Date()): string {
  const date = parseDate(value);
  const minutes = differenceInMinutes(now, date);
  if (minutes < 1) {
    return 'just now';
  }
  if (minutes < 60) {
    return `${minutes} min ago`;
  }
  if (minutes < 24 * 60) {
    return `${Math.floor(minutes / 60)} h ago`;
  }
  return RELATIVE_DAY_NAMES[differenceInCalendarDays(date, now)] ?? `on ${formatShortDate(date, now)}`;
}

/** Returns the whole seconds from `start` to `end`, or 0 when `end` is earlier. */
export function getElapsedSeconds(start: DateInput, end: DateInput): number {
  return Math.max(Math.floor((parseDate(end).getTime() - parseDate(start).getTime()) / 1000), 0);
}

/** Returns "2 h 26 min", "3 h" or "45 min", rounded to the nearest minute. */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "01:24:07". */
export function formatTimer(seconds: number): string {
  return [seconds / 3600, (seconds / 60) % 60, seconds % 60]
    .map((part) => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

export function getGreeting(now: Date): string {
  const hour = now.getHours();
  if (hour >= 5 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 18 ? 'Good afternoon' : 'Good evening';
}
