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

export function isPastAutoClose(checkInAt: string, now: Date): boolean {
  return now > getAutoCloseTime(checkInAt);
}

export function applyVisitAutoClose(visit: Visit, now: Date): Visit {
  if (visit.checkOutAt !== null || !isPastAutoClose(visit.checkInAt, now)) {
    return visit;
  }
  const checkOutAt = getAutoCloseTime(visit.checkInAt).toISOString();
  return { ...visit, checkOutAt, durationSeconds: AUTO_CLOSE_SECONDS, autoClosed: true };
}

export function applyJobAutoClose<CachedJob extends JobWithVisits>(job: CachedJob, now: Date): CachedJob {
  const { onSiteSince, visits } = job;
  if (onSiteSince === null || !isPastAutoClose(onSiteSince, now)) {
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

export function applyAttendanceAutoClose(attendance: Attendance, now: Date): Attendance {
  const openVisit = attendance.items.find((visit) => visit.checkOutAt === null);
  if (!openVisit || !isPastAutoClose(openVisit.checkInAt, now)) {
    return attendance;
  }
  const checkInDate = formatIsoDay(openVisit.checkInAt);
  return {
    ...attendance,
    items: attendance.items.map((visit) => applyVisitAutoClose(visit, now)),
    days: attendance.days.map((day) =>
      day.date === checkInDate ? { ...day, totalSeconds: day.totalSeconds + AUTO_CLOSE_SECONDS } : day,
    ),
    totalSeconds: attendance.totalSeconds + AUTO_CLOSE_SECONDS,
    autoClosedSeconds: attendance.autoClosedSeconds + AUTO_CLOSE_SECONDS,
  };
}
