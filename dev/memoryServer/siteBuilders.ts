import { randomUUID } from 'expo-crypto';

import type { Attendance, DuvriAcknowledgement, Job, Visit } from '../../src/types/api';
import { buildJob, CREATED_AT } from './builders';

/** Builds a visit to `job` on 5 January 2027, from 08:15 to 10:41 in Rome. */
export function buildVisit(job: Job = buildJob(), overrides: Partial<Visit> = {}): Visit {
  return {
    id: randomUUID(),
    jobId: job.id,
    jobNumber: job.number,
    workType: job.workType,
    supplierId: job.supplierId,
    buildingId: job.buildingId,
    buildingName: job.building.name,
    checkInAt: '2027-01-05T07:15:00Z',
    checkOutAt: '2027-01-05T09:41:00Z',
    durationSeconds: 8760,
    autoClosed: false,
    closedByCancellation: false,
    duvriOnFile: true,
    ...overrides,
  };
}

export function buildOpenVisit(job?: Job, overrides: Partial<Visit> = {}): Visit {
  return buildVisit(job, { checkOutAt: null, durationSeconds: null, ...overrides });
}

export function buildAttendance(overrides: Partial<Attendance> = {}): Attendance {
  return { month: '2027-01', items: [], days: [], totalSeconds: 0, autoClosedSeconds: 0, ...overrides };
}

export function buildDuvriAcknowledgement(overrides: Partial<DuvriAcknowledgement> = {}): DuvriAcknowledgement {
  const job = buildJob();
  return {
    id: randomUUID(),
    duvriVersionId: randomUUID(),
    versionUploadedAt: CREATED_AT,
    jobId: job.id,
    jobNumber: job.number,
    supplierId: job.supplierId,
    supplierName: job.supplier.displayName,
    supplierCompany: job.supplier.company,
    ackAt: '2027-01-05T07:10:00Z',
    ...overrides,
  };
}
