import { captureScreen, createPdf, expect, test, type JobScene } from '../support';
import { openTab } from '../support/accounts';
import { getVisibleText } from '../support/jobs';
import {
  acknowledgeDuvri,
  advanceClockTo,
  getButton,
  LONG_BUILDING_NAME,
  openJob,
  stallRequests,
} from '../support/site';

const MINUTES_BY_DAY = { 2: 146, 3: 410, 4: 95, 5: 300, 8: 465, 9: 220, 10: 380, 11: 130, 12: 255, 15: 340 };

test('a month of visits', async ({ arrange, browser, clock, openPhone }) => {
  const now = await clock.getNow();
  const advanceToDay = (day: number, hour = 7) =>
    advanceClockTo(clock, Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, day, hour, 15));

  async function recordVisit(scene: JobScene, minutes: number) {
    await arrange.scanQrCode(scene);
    await clock.advance(minutes * 60);
    await arrange.scanQrCode(scene);
  }

  await advanceToDay(1);
  const scene = await arrange.createAcceptedJob();
  const { admin, supplier } = scene;
  await acknowledgeDuvri(scene, (await arrange.publishDuvri(admin, scene.building, await createPdf(browser))).id);
  const building = await arrange.createBuilding(admin, { name: LONG_BUILDING_NAME });
  const cancelledScene = await arrange.createAcceptedJob({ admin, supplier, building, job: { workType: 'Heating' } });
  for (const [day, minutes] of Object.entries(MINUTES_BY_DAY)) {
    await advanceToDay(Number(day));
    await recordVisit(scene, minutes);
  }
  await advanceToDay(16, 13);
  await arrange.scanQrCode(scene);
  await advanceToDay(18);
  await arrange.scanQrCode(cancelledScene);
  await clock.advance(50 * 60);
  await admin.api.post(`/jobs/${cancelledScene.job.id}/cancel`);
  await advanceToDay(18, 10);
  await arrange.scanQrCode(scene);
  await clock.advance(5047);

  const { page } = await openPhone(supplier);
  await openTab(page, 'Attendance');
  await expect(page.getByText('Monthly total')).toBeVisible();
  await captureScreen(page, 'attendance');
  await page.getByText('Auto-closed after 14 h').evaluate((element) => element.scrollIntoView({ block: 'end' }));
  await captureScreen(page, 'attendance-flags');

  const { page: adminPage } = await openPhone(admin);
  await openJob(adminPage);
  await expect(adminPage.getByRole('timer')).toBeVisible();
  await captureScreen(adminPage, 'visit-admin-job-on-site');
  await getButton(adminPage, /^Visits/).click();
  await expect(adminPage.getByText('Auto-closed after 14 h')).toBeVisible();
  await captureScreen(adminPage, 'visits');
  await adminPage
    .getByText('Auto-closed after 14 h')
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(adminPage, 'visits-flags');
});

test('no visits', async ({ arrange, openPhone }) => {
  const { supplier } = await arrange.createAcceptedJob();
  const phone = await openPhone(supplier);
  const { page } = phone;
  await openJob(page);
  await getButton(page, /^Visits/).click();
  await expect(page.getByText('No visits recorded')).toBeVisible();
  await captureScreen(page, 'visits-empty');

  await phone.restart();
  await openTab(page, 'Attendance');
  await expect(page.getByText(/^No visits in/)).toBeVisible();
  await captureScreen(page, 'attendance-empty');

  const failRequests = await stallRequests(page, '**/attendance?*');
  await getButton(page, 'Previous month').click();
  await captureScreen(page, 'attendance-loading');
  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'attendance-error');

  await phone.goOffline();
  await getButton(page, 'Previous month').click();
  await expect(getVisibleText(page, 'You are offline')).toBeVisible();
  await captureScreen(page, 'attendance-offline');
});

test('visits that do not load', async ({ arrange, openPhone }) => {
  const { admin } = await arrange.createAcceptedJob();
  const { page } = await openPhone(admin);
  const failRequests = await stallRequests(page, '**/visits*');
  await openJob(page);
  await getButton(page, /^Visits/).click();
  await captureScreen(page, 'visits-loading');
  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'visits-error');
});
