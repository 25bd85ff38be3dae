import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';

import type { BuildingInput, ReportLine, ReportLineInput, Update, UpdateInput } from '../../src/types/api';
import { fillFields } from './accounts';
import type { Arranger, JobScene } from './arrange';
import { getJobCard } from './jobs';
import { chooseFiles, type SampleFile } from './sampleFiles';

export const COPPER_ELBOWS = { Description: 'Copper elbow 22 mm', Quantity: '3', 'Unit price': '12.50' };

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** The thumbnails on the screen in front. */
export function getPhotos(page: Page): Locator {
  return page.getByRole('button', { name: /^Photo \d+ of/ });
}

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
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

/** Goes from a section of a job back to the Jobs tab. */
export async function leaveSection(page: Page): Promise<void> {
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: 'Work report' }).waitFor();
  await getButton(page, 'Back').click();
}

/** Adds `photos` from the gallery to the open composer. */
export async function addPhotos(page: Page, photos: SampleFile[]): Promise<void> {
  await getButton(page, 'Add photos').click();
  await chooseFiles(page.getByRole('button', { name: 'Choose from gallery' }), photos);
  await expect(getPhotos(page)).toHaveCount(photos.length);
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

/** Returns the updates that the server holds, newest first. */
export async function listUpdates({ admin, job }: JobScene): Promise<Update[]> {
  return (await admin.api.get<{ items: Update[] }>(`/jobs/${job.id}/updates`)).items;
}

/** An accepted job whose users get no notifications, which would cover the header of a screenshot. */
export async function createSilentScene(arrange: Arranger, fields: Partial<BuildingInput> = {}): Promise<JobScene> {
  const admin = await arrange.createAdmin({ notificationsEnabled: false });
  const supplier = await arrange.createSupplier(admin, { notificationsEnabled: false });
  return arrange.createAcceptedJob({ admin, supplier, building: await arrange.createBuilding(admin, fields) });
}
