import {
  captureScreen,
  createPdf,
  expect,
  getButton,
  getHeading,
  LONG_BUILDING_NAME,
  stallRequests,
  test,
} from '../support';
import { getCodeText, openJob, openScanner } from '../support/site';
import { createSilentScene } from '../support/work';

test('scanner from refusals to check-out', async ({ arrange, browser, camera, clock, openPhone }) => {
  const { admin, supplier, building } = await arrange.createAcceptedJob();
  const otherBuilding = await arrange.createBuilding(admin, { name: 'Casa Navigli' });
  await arrange.publishDuvri(admin, building, await createPdf(browser));
  const { page } = await openPhone(supplier);

  async function captureOutcome(heading: string, name: string) {
    await expect(getHeading(page, heading)).toBeVisible();
    await captureScreen(page, name);
  }

  await openJob(page);
  await openScanner(page);
  await captureOutcome('Scan to check in', 'scanner');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await captureScreen(page, 'scanner-torch');

  await camera.showQrCode('https://example.com/menu');
  await captureOutcome('This is not a Portone code', 'scanner-unknown-code');
  await camera.showQrCode(getCodeText(otherBuilding));
  await getButton(page, 'Scan again').click();
  await captureOutcome('This code belongs to another building', 'scanner-wrong-building');
  await camera.showQrCode(getCodeText(building));
  await getButton(page, 'Scan again').click();
  await captureOutcome('Read the DUVRI first', 'scanner-duvri-required');

  await getButton(page, 'Read the DUVRI').click();
  await expect(getButton(page, 'I have read this document')).toBeEnabled();
  await captureScreen(page, 'duvri-viewer');
  await getButton(page, 'I have read this document').click();
  await captureOutcome('Checked in', 'scanner-checked-in');

  await openScanner(page);
  await captureOutcome('Repeat scan ignored', 'scanner-ignored');
  await getButton(page, 'Back to job').click();
  await clock.advance(5047);
  await captureScreen(page, 'visit-job-on-site');
  await openScanner(page);
  await captureOutcome('Checked out', 'scanner-checked-out');

  await getButton(page, /^DUVRI/).click();
  await expect(page.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible();
  await captureScreen(page, 'duvri-viewer-read');
});

test('scanner with an open visit elsewhere', async ({ arrange, camera, openPhone }) => {
  const { admin, supplier, building } = await arrange.createAcceptedJob();
  const otherBuilding = await arrange.createBuilding(admin, { name: LONG_BUILDING_NAME });
  await arrange.scanQrCode(await arrange.createAcceptedJob({ admin, supplier, building: otherBuilding }));
  const { page } = await openPhone(supplier);
  await expect(getButton(page, /^On site at/)).toBeVisible();
  await captureScreen(page, 'visit-banner-long-name');

  await camera.showQrCode(getCodeText(building));
  await openJob(page);
  await openScanner(page);
  await expect(getButton(page, 'Go to that job')).toBeVisible();
  await captureScreen(page, 'scanner-elsewhere');

  await camera.clear();
  await getButton(page, 'Go to that job').click();
  await openScanner(page);
  await captureScreen(page, 'scanner-long-name');
});

test('scanner closing the visit of another job', async ({ arrange, camera, clock, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  await arrange.scanQrCode(scene);
  await clock.advance(2700);
  await arrange.createAcceptedJob({ ...scene, job: { workType: 'Heating' } });
  const { page } = await openPhone(scene.supplier);
  await camera.showQrCode(getCodeText(scene.building));
  await openJob(page, 'Heating');
  await openScanner(page);
  await expect(page.getByText(/This visit belongs to Job 1/)).toBeVisible();
  await captureScreen(page, 'scanner-checked-out-other-job');
});

test('scanner with a poor connection', async ({ arrange, camera, openPhone }) => {
  const { admin, supplier, building, job } = await createSilentScene(arrange);
  const phone = await openPhone(supplier);
  const { page } = phone;
  await openJob(page);
  await phone.goOffline();
  await openScanner(page);
  await captureScreen(page, 'scanner-offline');

  await phone.goOnline();
  const failRequests = await stallRequests(page, '**/visits');
  await camera.showQrCode(getCodeText(building));
  await expect(page.getByText('Recording the time…')).toBeVisible();
  await captureScreen(page, 'scanner-recording');
  failRequests();
  await expect(getHeading(page, 'Scan not confirmed')).toBeVisible();
  await captureScreen(page, 'scanner-not-confirmed');

  await page.unrouteAll();
  await admin.api.post(`/jobs/${job.id}/cancel`);
  await getButton(page, 'Try again').click();
  await expect(page.getByText('This scan changed nothing.')).toBeVisible();
  await captureScreen(page, 'scanner-job-cancelled');
});

test('scanner without camera permission', async ({ arrange, openPhone }) => {
  const { supplier } = await arrange.createAcceptedJob();
  const { page } = await openPhone(supplier, { isCameraAllowed: false });
  await openJob(page);
  await openScanner(page);
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureScreen(page, 'scanner-camera-denied');
});

test('scanner with a busy camera and then a cancelled job', async ({ arrange, openPhone }) => {
  const { admin, supplier, job } = await createSilentScene(arrange);
  const { page } = await openPhone(supplier);
  await page.evaluate(() => {
    // The permission request, `{ video: true }`, succeeds. The preview's request fails.
    navigator.mediaDevices.getUserMedia = async (constraints) =>
      constraints?.video === true ? new MediaStream() : Promise.reject(new DOMException('In use', 'NotReadableError'));
  });
  await openJob(page);
  await openScanner(page);
  await expect(getHeading(page, 'The camera did not start')).toBeVisible();
  await captureScreen(page, 'scanner-camera-error');

  await admin.api.post(`/jobs/${job.id}/cancel`);
  await expect(getHeading(page, 'This job is not active')).toBeVisible();
  await captureScreen(page, 'scanner-inactive-job');
});
