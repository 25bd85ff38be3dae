import type { Page } from '@playwright/test';

import type { Report, ReportLineInput, Statement, StatementInput } from '../../src/types/api';
import type { JobScene } from './arrange';
import { getCard } from './controls';
import { getJobCard } from './jobs';
import { createLine } from './work';

type LineFields = Omit<ReportLineInput, 'date'>;

export const SAMPLE_LABOUR: LineFields = { kind: 'labour', hours: 2.5 };
export const SAMPLE_MATERIAL: LineFields = {
  kind: 'material',
  description: 'Copper elbow 22 mm',
  quantity: 3,
  unit: 'pcs',
  unitPriceCents: 1250,
};

export async function addReportLines(scene: JobScene, lines: LineFields[]): Promise<void> {
  for (const line of lines) {
    await createLine(scene, line);
  }
}

/** Submits the current report, at €40.00 an hour unless `fields` says otherwise. */
export async function submitStatement(
  { supplier, job }: JobScene,
  fields: Partial<StatementInput> = {},
): Promise<Statement> {
  const { revision } = await supplier.api.get<Report>(`/jobs/${job.id}/report`);
  return supplier.api.post(`/jobs/${job.id}/statement`, { reportRevision: revision, labourRateCents: 4000, ...fields });
}

export function returnStatement({ admin, job }: JobScene, revision: number, comment: string): Promise<Statement> {
  return admin.api.post(`/jobs/${job.id}/statement/return`, { revision, comment });
}

/** Goes from a Jobs tab to the statement or its form. */
export async function openStatement(page: Page, buildingName?: string): Promise<void> {
  await getJobCard(page, buildingName).click();
  await getCard(page, /^Final statement/).click();
}
