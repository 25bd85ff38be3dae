import { randomUUID } from 'expo-crypto';

import type { Attachment, Job, ReportLine, Update } from '../../src/types/api';
import { buildJob, CREATED_AT } from './builders';

/** A job on which the supplier may post updates and edit the report. */
export function buildEditableJob(overrides: Partial<Job> = {}): Job {
  return buildJob({
    status: 'active',
    acceptedAt: CREATED_AT,
    allowedActions: ['edit_updates', 'edit_report'],
    ...overrides,
  });
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    fileKey: randomUUID(),
    kind: 'photo',
    fileName: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: 2048,
    ...overrides,
  };
}

export function buildUpdate(job: Job, overrides: Partial<Update> = {}): Update {
  return {
    id: randomUUID(),
    jobId: job.id,
    authorId: job.supplierId,
    status: 'started',
    note: 'The main valve is closed.',
    attachments: [],
    createdAt: CREATED_AT,
    deletedAt: null,
    ...overrides,
  };
}

/** 3 × €12.50. */
export function buildMaterialLine(job: Job, overrides: Partial<ReportLine> = {}): ReportLine {
  return {
    id: randomUUID(),
    jobId: job.id,
    kind: 'material',
    date: '2027-01-04',
    hours: null,
    description: 'Copper elbow 22 mm',
    quantity: 3,
    unit: 'pcs',
    unitPriceCents: 1250,
    totalCents: 3750,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    deletedAt: null,
    ...overrides,
  };
}

/** 2.5 hours. */
export function buildHoursLine(job: Job, overrides: Partial<ReportLine> = {}): ReportLine {
  const emptyMaterial = { description: null, quantity: null, unit: null, unitPriceCents: null, totalCents: null };
  return buildMaterialLine(job, { ...emptyMaterial, kind: 'labour', hours: 2.5, ...overrides });
}
