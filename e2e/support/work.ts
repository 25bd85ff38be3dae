import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { BuildingInput, ReportLine, ReportLineInput, Update, UpdateInput } from '../../src/types/api';
import { WITHOUT_NOTIFICATIONS, type Arranger, type JobScene } from './arrange';
import { addPhotos, fillFields, getButton, getCard, getHeading, getPhotos } from './controls';
import { getJobCard } from './jobs';
import type { SampleFile } from './sampleFiles';

export const COPPER_ELBOWS = { Description: 'Copper elbow 22 mm', Quantity: '3', 'Unit price': '12.50' };

/** Waits until `count` thumbnails show a decoded picture. */
export async function expectLoadedPhotos(page: Page, count: number): Promise<void> {
  const countLoadedImages = (): Promise<number> =>
    getPhotos(page)
      .locator('img')
      .evaluateAll((images: HTMLImageElement[]) => images.filter((image) => image.naturalWidth > 0).length);
  await expect.poll(countLoadedImages).toBe(count);
}

/** Goes from the Jobs tab to a section of the job at `buildingName`. */
export async function openSection(page: Page, title: 'Updates' | 'Work report', buildingName?: string): Promise<void> {
  await getJobCard(page, buildingName).click();
  await getCard(page, title).click();
  await expect(getHeading(page, title)).toBeVisible();
}

/** Goes from a section of a job back to the Jobs tab. */
export async function leaveSection(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await getCard(page, 'Work report').waitFor();
  await getButton(page, 'Back').click();
}

/** Posts from the Updates screen. */
export async function postUpdate(page: Page, note: string, photos: SampleFile[] = []): Promise<void> {
  await getButton(page, 'New update').click();
  await fillFields(page, { 'Note (optional)': note });
  if (photos.length > 0) {
    await addPhotos(page, photos);
  }
  await getButton(page, 'Post update').click();
  await expect(getButton(page, 'New update')).toBeVisible();
}

/** Adds a line from the Work report screen. The keys of `fields` are labels. */
export async function addLine(page: Page, kind: 'hours' | 'material', fields: Record<string, string>): Promise<void> {
  await getButton(page, `Add ${kind}`).click();
  await fillFields(page, fields);
  await getButton(page, 'Add to report').click();
  await expect(getButton(page, `Add ${kind}`)).toBeVisible();
}

export function createUpdate({ supplier, job }: JobScene, fields: Partial<UpdateInput> = {}): Promise<Update> {
  return supplier.api.post(`/jobs/${job.id}/updates`, { status: 'started', ...fields });
}

/** Defaults to a material dated 10 January 2025. */
export function createLine({ supplier, job }: JobScene, fields: Partial<ReportLineInput>): Promise<ReportLine> {
  const line = { kind: 'material', date: '2025-01-10', unit: 'pcs', ...fields };
  return supplier.api.put(`/jobs/${job.id}/report-lines/${randomUUID()}`, line);
}

/** Adds the 500 lines that a report can hold, at €1.00 each. */
export async function fillReport(scene: JobScene): Promise<void> {
  for (let number = 1; number <= 500; number += 1) {
    await createLine(scene, { description: `Part ${number}`, quantity: 1, unitPriceCents: 100 });
  }
}

/** Returns the updates that the server holds, newest first. */
export async function listUpdates({ admin, job }: JobScene): Promise<Update[]> {
  return (await admin.api.get<{ items: Update[] }>(`/jobs/${job.id}/updates`)).items;
}

/** An accepted job whose users get no notifications, which would cover the header of a screenshot. */
export async function createSilentScene(arrange: Arranger, fields: Partial<BuildingInput> = {}): Promise<JobScene> {
  const admin = await arrange.createAdmin(WITHOUT_NOTIFICATIONS);
  const supplier = await arrange.createSupplier(admin, WITHOUT_NOTIFICATIONS);
  return arrange.createAcceptedJob({ admin, supplier, building: await arrange.createBuilding(admin, fields) });
}
