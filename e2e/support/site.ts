import { expect, type Download, type Locator, type Page } from '@playwright/test';

import type { Building } from '../../src/types/api';
import type { Arranger, JobScene } from './arrange';
import { getButton, getCard, getHeading, openTab } from './controls';
import type { TestClock } from './fixtures';
import { getJobCard } from './jobs';

export function getCodeText(building: Building): string {
  return `b1:${building.qrToken}`;
}

/** Opens the job at `buildingName` from the Jobs tab. */
export async function openJob(page: Page, buildingName = 'Condominio Aurora'): Promise<void> {
  await getJobCard(page, buildingName).filter({ hasNotText: 'On site at' }).first().click();
}

export async function openScanner(page: Page): Promise<void> {
  await getButton(page, /^Scan to check/).click();
}

/** Opens the "QR code" or "DUVRI" screen of the administrator's building `buildingName`. */
export async function openBuildingSection(
  page: Page,
  section: 'QR code' | 'DUVRI',
  buildingName = 'Condominio Aurora',
): Promise<void> {
  await openTab(page, 'Buildings');
  await getCard(page, buildingName).filter({ hasText: 'DUVRI' }).click();
  await getButton(page, new RegExp(`^${section}`)).click();
  await expect(getHeading(page, section)).toBeVisible();
}

/** Presses `control`, and resolves to the file that it shares. */
export async function shareFile(control: Locator): Promise<Download> {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return download;
}

export async function acknowledgeDuvri({ supplier, job }: JobScene, duvriVersionId: string): Promise<void> {
  await supplier.api.post(`/jobs/${job.id}/duvri-acknowledgements`, { duvriVersionId });
}

/** Checks in, moves the clock by `minutes`, and checks out. */
export async function recordVisit(
  arrange: Arranger,
  clock: TestClock,
  scene: JobScene,
  minutes: number,
): Promise<void> {
  await arrange.scanQrCode(scene);
  await clock.advance(minutes * 60);
  await arrange.scanQrCode(scene);
}

export async function advanceClockTo(clock: TestClock, time: Date | number): Promise<void> {
  await clock.advance(Math.round((Number(time) - Number(await clock.getNow())) / 1000));
}

/** Moves to tomorrow morning in Rome, so that a test's visits share one day and one month. */
export async function advanceToNextMorning(clock: TestClock): Promise<void> {
  const now = await clock.getNow();
  await advanceClockTo(clock, Date.UTC(now.getUTCFullYear(), now.getUTCMonth(), now.getUTCDate() + 1, 7, 15));
}
