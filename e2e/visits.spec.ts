import { readFile } from 'node:fs/promises';

import type { Visit } from '../src/types/api';
import {
  createPdf,
  expect,
  getButton,
  getCard,
  getHeading,
  getVisibleText,
  openTab,
  test,
  type JobScene,
} from './support';
import {
  advanceToNextMorning,
  getCodeText,
  openBuildingSection,
  openJob,
  openScanner,
  shareFile,
} from './support/site';

const VISIT_SECONDS = 2 * 3600 + 26 * 60;
const TIME_FORMAT = new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone: 'Europe/Rome' });

function formatTime(time: string | null | undefined) {
  return TIME_FORMAT.format(new Date(time ?? Number.NaN));
}

async function listVisits({ admin, job }: JobScene) {
  return (await admin.api.get<{ items: Visit[] }>(`/jobs/${job.id}/visits`)).items;
}

test('acceptance check 4: DUVRI gate', async ({ arrange, browser, camera, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  await arrange.publishDuvri(scene.admin, scene.building, await createPdf(browser));
  const { page } = await openPhone(scene.supplier);
  await camera.showQrCode(getCodeText(scene.building));
  await openJob(page);
  await openScanner(page);

  await expect(getHeading(page, 'Read the DUVRI first')).toBeVisible();
  expect(await listVisits(scene)).toEqual([]);

  await getButton(page, 'Read the DUVRI').click();
  await expect(page.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible();
  await getButton(page, 'I have read this document').click();

  await expect(getHeading(page, 'Checked in')).toBeVisible();
  expect(await listVisits(scene)).toMatchObject([{ checkOutAt: null, duvriOnFile: true }]);
});

test('acceptance check 5: wrong building', async ({ arrange, camera, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  const otherBuilding = await arrange.createBuilding(scene.admin, { name: 'Casa Navigli' });
  const { page } = await openPhone(scene.supplier);
  await camera.showQrCode(getCodeText(otherBuilding));

  await openJob(page);
  await openScanner(page);

  await expect(getHeading(page, 'This code belongs to another building')).toBeVisible();
  expect(await listVisits(scene)).toEqual([]);
});

test('acceptance check 6: check in and out, with the QR code that the app drew', async ({
  arrange,
  camera,
  clock,
  openPhone,
}) => {
  await advanceToNextMorning(clock);
  const scene = await arrange.createAcceptedJob();
  const { page: adminPage } = await openPhone(scene.admin);
  await openBuildingSection(adminPage, 'QR code');
  const image = await shareFile(getButton(adminPage, 'Share image'));
  await camera.showImage(await readFile(await image.path()));
  const { page } = await openPhone(scene.supplier);
  await openJob(page);

  await openScanner(page);
  await expect(getHeading(page, 'Checked in')).toBeVisible();
  await expect(page.getByRole('timer')).toContainText('On site since');
  const [openVisit] = await listVisits(scene);
  await clock.advance(VISIT_SECONDS);
  await getButton(page, 'Scan to check out').click();
  await expect(getHeading(page, 'Checked out')).toBeVisible();
  await expect(getButton(page, 'Scan to check in')).toBeVisible();

  const [visit] = await listVisits(scene);
  const [checkIn, checkOut] = [formatTime(openVisit?.checkInAt), formatTime(visit?.checkOutAt)];
  const duration = `2 h ${Math.round((Date.parse(`${visit?.checkOutAt}`) - Date.parse(`${visit?.checkInAt}`)) / 60_000) - 120} min`;
  expect(visit?.durationSeconds).toBeGreaterThanOrEqual(VISIT_SECONDS);
  await getButton(page, 'Back').click();
  await openTab(page, 'Attendance');
  await expect(getVisibleText(page, '1 visit on 1 day')).toBeVisible();
  await expect(getCard(page, `${checkIn} – ${checkOut}`)).toContainText(duration);
  await expect(page.getByLabel(`Monthly total: ${duration}`)).toBeVisible();

  await adminPage.reload();
  await openJob(adminPage);
  await getButton(adminPage, /^Visits/).click();
  await expect(adminPage.getByLabel(`Check-in: ${checkIn}`)).toBeVisible();
  await expect(adminPage.getByLabel(`Check-out: ${checkOut}`)).toBeVisible();
});

test('acceptance check 11: camera denied', async ({ arrange, openPhone }) => {
  const { supplier } = await arrange.createAcceptedJob();
  const { page } = await openPhone(supplier, { isCameraAllowed: false });

  await openJob(page);
  await openScanner(page);

  await expect(getHeading(page, 'Portone needs the camera')).toBeVisible();
  await expect(page.getByText(/by scanning the building’s QR code/)).toBeVisible();
  await getButton(page, 'Open settings').click();
  await expect(page.getByText('A phone opens its settings')).toBeVisible();
});

test('a check-in whose response was lost stays a check-in when retried two minutes later', async ({
  arrange,
  camera,
  clock,
  openPhone,
}) => {
  const scene = await arrange.createAcceptedJob();
  const { page } = await openPhone(scene.supplier);
  await page.route(
    (url) => url.pathname.endsWith('/visits'),
    async (route) => {
      if (route.request().method() !== 'POST') {
        return route.fallback();
      }
      await route.fetch();
      return route.abort();
    },
  );
  await camera.showQrCode(getCodeText(scene.building));
  await openJob(page);
  await openScanner(page);
  await expect(getButton(page, 'Try again')).toBeVisible();

  await page.unrouteAll({ behavior: 'wait' });
  await clock.advance(120);
  await getButton(page, 'Try again').click();

  await expect(getHeading(page, 'Checked in')).toBeVisible();
  expect(await listVisits(scene)).toMatchObject([{ checkOutAt: null }]);
});

test('the scanner waits for a connection and then checks in', async ({ arrange, camera, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  const phone = await openPhone(scene.supplier);
  await camera.showQrCode(getCodeText(scene.building));
  await openJob(phone.page);
  await phone.goOffline();

  await openScanner(phone.page);
  await expect(getHeading(phone.page, 'Connect to record your arrival')).toBeVisible();
  expect(await listVisits(scene)).toEqual([]);

  await phone.goOnline();
  await expect(getHeading(phone.page, 'Checked in')).toBeVisible();
});

test('the administrator sees a check-in live', async ({ arrange, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  const { page } = await openPhone(scene.admin);
  await openJob(page);
  await expect(getButton(page, /^Visits/)).toContainText('None yet');

  await arrange.scanQrCode(scene);

  await expect(page.getByRole('timer')).toContainText('On site since');
});

test('the On site banner is on every tab until the job is cancelled', async ({ arrange, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  await arrange.scanQrCode(scene);
  const { page } = await openPhone(scene.supplier);
  const banner = getCard(page, 'On site at Condominio Aurora');

  for (const tab of ['Jobs', 'Attendance', 'Profile']) {
    await openTab(page, tab);
    await expect(banner).toBeVisible();
  }
  await scene.admin.api.post(`/jobs/${scene.job.id}/cancel`);

  await expect(banner).toBeHidden();
});

test('the exported CSV keeps its byte order mark and accents', async ({ arrange, clock, openPhone }) => {
  await advanceToNextMorning(clock);
  const admin = await arrange.createAdmin();
  const building = await arrange.createBuilding(admin, { name: '=Libertà' });
  const scene = await arrange.createAcceptedJob({ admin, building });
  await arrange.scanQrCode(scene);
  const { page } = await openPhone(scene.supplier);
  await openTab(page, 'Attendance');

  const download = await shareFile(getButton(page, 'Export CSV'));

  expect(download.suggestedFilename()).toMatch(/^Attendance \w+ \d{4}\.csv$/);
  expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFBuilding;.*\r\n'=Libertà;1;Plumbing;/);
});
