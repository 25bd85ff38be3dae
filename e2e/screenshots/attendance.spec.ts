import {
  captureAt,
  captureScreen,
  captureWhenVisible,
  createPdf,
  expect,
  getButton,
  getCard,
  getVisibleText,
  LONG_BUILDING_NAME,
  openTab,
  stallRequests,
  test,
  waitUntilCached,
} from '../support';
import { acknowledgeDuvri, advanceClockTo, openJob, recordVisit } from '../support/site';
import { createSilentScene } from '../support/work';

const MINUTES_BY_DAY = { 2: 146, 3: 410, 4: 95, 5: 300, 8: 465, 9: 220, 10: 380, 11: 130, 12: 255, 15: 340 };

test('a month of visits', async ({ arrange, browser, clock, openPhone }) => {
  const now = await clock.getNow();
  const advanceToDay = (day: number, hour = 7) =>
    advanceClockTo(clock, Date.UTC(now.getUTCFullYear(), now.getUTCMonth() + 1, day, hour, 15));

  await advanceToDay(1);
  const scene = await arrange.createAcceptedJob();
  const { admin, supplier } = scene;
  await acknowledgeDuvri(scene, (await arrange.publishDuvri(admin, scene.building, await createPdf(browser))).id);
  const building = await arrange.createBuilding(admin, { name: LONG_BUILDING_NAME });
  const cancelledScene = await arrange.createAcceptedJob({ admin, supplier, building, job: { workType: 'Heating' } });
  for (const [day, minutes] of Object.entries(MINUTES_BY_DAY)) {
    await advanceToDay(Number(day));
    await recordVisit(arrange, clock, scene, minutes);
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
  await captureAt(page.getByText('Auto-closed after 14 h'), 'attendance-flags', 'end');

  const { page: adminPage } = await openPhone(admin);
  await openJob(adminPage);
  await expect(adminPage.getByRole('timer')).toBeVisible();
  await captureScreen(adminPage, 'visit-admin-job-on-site');
  await getButton(adminPage, /^Visits/).click();
  await expect(adminPage.getByText('Auto-closed after 14 h')).toBeVisible();
  await captureScreen(adminPage, 'visits');
  await captureAt(adminPage.getByText('Auto-closed after 14 h'), 'visits-flags');
});

test('an open visit that reaches 14 hours offline', async ({ arrange, clock, openPhone }) => {
  const scene = await createSilentScene(arrange);
  await arrange.scanQrCode(scene);
  const phone = await openPhone(scene.supplier);
  const { page } = phone;
  await waitUntilCached(page, `["visits","${scene.job.id}"]`);
  await phone.goOffline();
  await clock.advance(15 * 3600);
  await captureWhenVisible(page, 'Visit auto-closed at', 'visit-banner-auto-closed');
  await getCard(page, 'Visit auto-closed at').click();
  await captureWhenVisible(page, 'With no check-out', 'visit-job-auto-closed');
});

test('no visits', async ({ arrange, openPhone }) => {
  const { supplier } = await arrange.createAcceptedJob();
  const phone = await openPhone(supplier);
  const { page } = phone;
  await openJob(page);
  await getButton(page, /^Check in\/out/).click();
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
