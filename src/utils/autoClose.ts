/** The server closes a visit after 14 hours. These functions apply that to what an offline phone has cached. */
import { addHours } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';

import type { Attendance, Job, JobSummary, Visit } from '../types/api';
import { formatIsoDay } from './dates';

export const AUTO_CLOSE_HOURS = 14;
const AUTO_CLOSE_SECONDS = AUTO_CLOSE_HOURS * secondsInHour;

export type JobWithVisits = JobSummary & Partial<Pick<Job, 'visits'>>;

/** Returns when the server closes a visit that began at `checkInAt`, unless a scan closes it first. */
export function getAutoCloseTime(checkInAt: string): Date {
  return addHours(checkInAt, AUTO_CLOSE_HOURS);
}

export function isPastAutoClose(checkInAt: string, offlineNow: Date | null): boolean {
  return offlineNow !== null && offlineNow > getAutoCloseTime(checkInAt);
}

export function applyVisitAutoClose(visit: Visit, offlineNow: Date | null): Visit {
  if (visit.checkOutAt !== null || !isPastAutoClose(visit.checkInAt, offlineNow)) {
    return visit;
  }
  const checkOutAt = getAutoCloseTime(visit.checkInAt).toISOString();
  return { ...visit, checkOutAt, durationSeconds: AUTO_CLOSE_SECONDS, autoClosed: true };
}

export function applyJobAutoClose<CachedJob extends JobWithVisits>(job: CachedJob, offlineNow: Date | null): CachedJob {
  const { onSiteSince, visits } = job;
  if (onSiteSince === null || !isPastAutoClose(onSiteSince, offlineNow)) {
    return job;
  }
  return {
    ...job,
    onSiteSince: null,
    lastEvent: { kind: 'visit_auto_closed', createdAt: getAutoCloseTime(onSiteSince).toISOString() },
    visits: visits && {
      ...visits,
      totalSeconds: visits.totalSeconds + AUTO_CLOSE_SECONDS,
      autoClosedCount: visits.autoClosedCount + 1,
    },
  };
}

export function applyAttendanceAutoClose(attendance: Attendance, offlineNow: Date | null): Attendance {
  const openVisit = attendance.items.find((visit) => visit.checkOutAt === null);
  if (!openVisit || !isPastAutoClose(openVisit.checkInAt, offlineNow)) {
    return attendance;
  }
  const checkInDate = formatIsoDay(openVisit.checkInAt);
  return {
    ...attendance,
    items: attendance.items.map((visit) => applyVisitAutoClose(visit, offlineNow)),
    days: attendance.days.map((day) =>
      day.date === checkInDate ? { ...day, totalSeconds: day.totalSeconds + AUTO_CLOSE_SECONDS } : day,
    ),
    totalSeconds: attendance.totalSeconds + AUTO_CLOSE_SECONDS,
    autoClosedSeconds: attendance.autoClosedSeconds + AUTO_CLOSE_SECONDS,
  };
}
