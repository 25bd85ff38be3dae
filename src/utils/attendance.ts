import { eachDayOfInterval, endOfMonth, parseISO } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';

import type { Attendance, Visit } from '../types/api';
import { formatIsoDay } from './dates';

export interface CalendarDay {
  /** YYYY-MM-DD. */
  date: string;
  /** The visits that began on this day, newest first. */
  visits: Visit[];
  totalSeconds: number;
  /** The part of `totalSeconds` from auto-closed visits. */
  autoClosedSeconds: number;
}

/** Returns every day of the month of `attendance` in order, including the days without a visit. */
export function buildCalendarDays({ month, items, days }: Attendance): CalendarDay[] {
  const start = parseISO(month);
  const checkInDates = items.map((visit) => formatIsoDay(visit.checkInAt));
  return eachDayOfInterval({ start, end: endOfMonth(start) }).map((day) => {
    const date = formatIsoDay(day);
    const visits = items.filter((_, index) => checkInDates[index] === date);
    return {
      date,
      visits,
      totalSeconds: days.find((total) => total.date === date)?.totalSeconds ?? 0,
      autoClosedSeconds: visits
        .filter((visit) => visit.autoClosed)
        .reduce((sum, visit) => sum + (visit.durationSeconds ?? 0), 0),
    };
  });
}

/** Returns the top of the chart's axis: the longest day rounded up to an even number of hours, at least 2. */
export function getAxisSeconds(days: CalendarDay[]): number {
  const stepSeconds = 2 * secondsInHour;
  return Math.max(1, ...days.map((day) => Math.ceil(day.totalSeconds / stepSeconds))) * stepSeconds;
}
