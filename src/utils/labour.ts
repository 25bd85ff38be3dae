import { secondsInHour } from 'date-fns/constants';

import type { LineValues } from '../stores/queue/types';
import type { Visit } from '../types/api';

export const HOURS_STEP = 0.25;
export const MAX_HOURS = 24;

const SECONDS_PER_STEP = HOURS_STEP * secondsInHour;
const ROME_DAY_FORMAT = new Intl.DateTimeFormat('en-GB', {
  timeZone: 'Europe/Rome',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

interface VisitOffer {
  visit: Visit;
  date: string;
  hours: number;
}

/** Returns the day of `instant` in Rome as "2027-07-01". Labour may not be dated after the current one. */
export function getRomeDay(instant: Date): string {
  return ROME_DAY_FORMAT.format(instant).split('/').reverse().join('-');
}

export function clampHours(hours: number): number {
  return Math.min(Math.max(hours, HOURS_STEP), MAX_HOURS);
}

export function buildLabourLine(date: string, hours: LineValues['hours']): LineValues {
  return { kind: 'labour', date, hours, description: null, quantity: null, unit: null, unitPriceCents: null };
}

/**
 * Returns the finished `visits` that `lines` do not account for, each rounded to the nearest quarter hour.
 * A day that has hours matching no visit was entered by hand, so offering its visits would count them twice.
 * An auto-closed visit has no real duration.
 */
export function findVisitOffers(visits: Visit[], lines: Pick<LineValues, 'date' | 'hours'>[]): VisitOffer[] {
  const unmatchedLines = lines.filter(({ hours }) => hours !== null);
  const offers: VisitOffer[] = [];
  for (const visit of visits) {
    if (visit.durationSeconds !== null && !visit.autoClosed) {
      const date = getRomeDay(new Date(visit.checkInAt));
      const hours = clampHours(Math.round(visit.durationSeconds / SECONDS_PER_STEP) * HOURS_STEP);
      const lineIndex = unmatchedLines.findIndex((line) => line.date === date && line.hours === hours);
      if (lineIndex === -1) {
        offers.push({ visit, date, hours });
      } else {
        unmatchedLines.splice(lineIndex, 1);
      }
    }
  }
  return offers.filter(({ date }) => !unmatchedLines.some((line) => line.date === date));
}
