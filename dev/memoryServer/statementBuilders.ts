import type { Job, Statement } from '../../src/types/api';
import { CREATED_AT } from './builders';
import { buildHoursLine, buildMaterialLine } from './workBuilders';

/** A first submission of €137.50: 2.5 hours at €40.00, and 3 × €12.50. */
export function buildStatement(job: Job, overrides: Partial<Statement> = {}): Statement {
  return {
    jobId: job.id,
    revision: 1,
    reportRevision: 2,
    state: 'submitted',
    lines: [buildHoursLine(job), buildMaterialLine(job)],
    labourHours: 2.5,
    labourRateCents: 4000,
    labourCents: 10000,
    materialsCents: 3750,
    extraLines: [],
    totalCents: 13750,
    notes: null,
    returnComment: null,
    submittedAt: CREATED_AT,
    decidedAt: null,
    scannedSeconds: 146 * 60,
    visitCount: 1,
    autoClosedVisitCount: 0,
    hoursDiffer: false,
    earlierSubmissions: [],
    ...overrides,
  };
}
