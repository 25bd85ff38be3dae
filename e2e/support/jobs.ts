import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import type { JobScene } from './arrange';

/** The card in a Jobs tab that opens the job at `buildingName`, not the notification that also names it. */
export function getJobCard(page: Page, buildingName = 'Condominio Aurora'): Locator {
  return page.getByRole('button', { name: buildingName }).and(page.locator(':not([aria-label="New notification"] *)'));
}

/** Text on the screen in front. The screens behind it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

/** Records 2.5 hours and €37.50 of materials on an accepted job, and submits a statement of €137.50. */
export async function submitSampleStatement({ supplier, job }: JobScene): Promise<{ revision: number }> {
  const jobPath = `/jobs/${job.id}`;
  const date = '2025-01-10';
  await supplier.api.put(`${jobPath}/report-lines/${randomUUID()}`, { kind: 'labour', date, hours: 2.5 });
  await supplier.api.put(`${jobPath}/report-lines/${randomUUID()}`, {
    kind: 'material',
    date,
    description: 'Copper elbow 22 mm',
    quantity: 3,
    unit: 'pcs',
    unitPriceCents: 1250,
  });
  const { revision } = await supplier.api.get<{ revision: number }>(`${jobPath}/report`);
  return supplier.api.post(`${jobPath}/statement`, { reportRevision: revision, labourRateCents: 4000 });
}
