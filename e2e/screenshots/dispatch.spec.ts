import {
  addPhotos,
  captureAt,
  captureScreen,
  captureWhenVisible,
  createPdf,
  createPhoto,
  expect,
  getButton,
  getVisibleText,
  LONG_BUILDING_NAME,
  LONG_COMPANY_NAME,
  openTab,
  stallRequests,
  test,
  WITHOUT_NOTIFICATIONS,
} from '../support';
import { addBackups, createStudio, dropNextJobResponse, fillJob, getDamageField } from '../support/dispatch';
import { getJobCard } from '../support/jobs';

/** A studio in which two plumbers have a reply history, and the third is unavailable. */
async function createStudioWithHistory({ arrange, browser, clock }) {
  const studio = await createStudio(arrange, false);
  const { admin, building, ferri, gallo, russo } = studio;
  await arrange.createBuilding(admin, { name: 'Casa Navigli', street: 'Via Vigevano 9', city: 'Milano' });
  const otherBuilding = await arrange.createBuilding(admin, { name: 'Residenza dei Tigli', street: 'Via Emilia 120' });
  const galloScene = await arrange.createOfferedJob({ admin, building: otherBuilding, supplier: gallo });
  await clock.advance(5 * 60);
  const ferriScene = await arrange.createOfferedJob({ admin, building, supplier: ferri });
  await clock.advance(3 * 60);
  await ferri.api.post(`/jobs/${ferriScene.job.id}/accept`);
  await gallo.api.post(`/jobs/${galloScene.job.id}/accept`);
  await admin.api.post(`/jobs/${ferriScene.job.id}/cancel`);
  const unavailableUntil = new Date((await clock.getNow()).getTime() + 3 * 24 * 3600 * 1000).toISOString();
  await russo.api.put('/me', { ...(await russo.api.get('/me')), unavailableUntil });
  await arrange.publishDuvri(admin, building, await createPdf(browser));
  return studio;
}

test('new job', async ({ arrange, browser, clock, openPhone }) => {
  const { page } = await openPhone((await createStudioWithHistory({ arrange, browser, clock })).admin);
  await getButton(page, 'New job').click();
  await expect(page.getByRole('radio', { name: 'Condominio Aurora' })).toBeVisible();
  await captureScreen(page, 'new-job-blank');
  await getButton(page, 'Send job').click();
  await captureScreen(page, 'new-job-errors');
  await getButton(page, 'See all buildings').click();
  await captureScreen(page, 'new-job-building-picker');
  await page.getByRole('searchbox').fill('torre');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'new-job-building-picker-no-results');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Close').click();

  await fillJob(page);
  await getDamageField(page).blur();
  await captureAt(page.getByRole('radio', { name: 'Urgent' }), 'new-job');
  await getButton(page, 'See all suppliers').click();
  await captureScreen(page, 'new-job-supplier-picker');
  await page.getByRole('dialog').getByRole('radio', { name: 'Idraulica Ferri' }).click();
  await addBackups(page, ['Termoidraulica Gallo', 'Tubi Russo']);
  await captureAt(page.getByRole('radio', { name: '5 min' }), 'new-job-backups');
  await getButton(page, 'Change backup suppliers').click();
  await captureScreen(page, 'new-job-backup-picker');
  await getButton(page, 'Done').click();
  await getButton(page, 'Discard draft').click();
  await captureScreen(page, 'new-job-discard');
});

test('new job while photos are being added', async ({ arrange, openPhone }) => {
  const { admin } = await createStudio(arrange, false);
  const { page } = await openPhone(admin);
  await fillJob(page);
  await getButton(page, 'Add photos').click();
  await Promise.all([page.waitForEvent('filechooser'), getButton(page, /Choose from gallery/).click()]);
  await expect(page.getByText('Adding your photos…')).toBeVisible();
  await captureScreen(page, 'new-job-adding-photos');
});

test('new job with photos', async ({ arrange, browser, openPhone }) => {
  const { admin } = await createStudio(arrange, false);
  const phone = await openPhone(admin);
  const { page } = phone;
  await fillJob(page);
  await getButton(page, 'Add photos').click();
  await captureScreen(page, 'photos-source');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await addPhotos(page, await Promise.all([0, 1, 2, 3].map((index) => createPhoto(browser, index))));
  await captureAt(getButton(page, 'Photo 2 of 4'), 'new-job-photos');
  await getButton(page, 'Photo 2 of 4').click();
  await captureScreen(page, 'photos-viewer');
  await page.getByRole('img', { name: 'Photo 2' }).dblclick({ delay: 20 });
  await expect(getButton(page, 'Next photo')).toBeHidden();
  await captureScreen(page, 'photos-viewer-zoomed');
  await getButton(page, 'Close photos').click();

  await page.route('**/files', () => undefined);
  await getButton(page, 'Send to Idraulica Ferri').click();
  await captureScreen(page, 'new-job-sending');
  await getButton(page, 'Stop').click();
  await phone.goOffline();
  await getButton(page, 'Send to Idraulica Ferri').click();
  await captureScreen(page, 'new-job-offline');
});

test('new job with a stored draft', async ({ arrange, openPhone }) => {
  const { admin } = await createStudio(arrange, false);
  const { page } = await openPhone(admin);
  await fillJob(page);
  await getButton(page, 'Close').click();
  await captureScreen(page, 'new-job-unsent-banner');
  await openTab(page, 'Buildings');
  await page.getByRole('button', { name: 'Palazzo Saffi' }).click();
  await getButton(page, 'New job').click();
  await captureScreen(page, 'new-job-draft-conflict');
  await getButton(page, 'Continue draft').click();
  await captureScreen(page, 'new-job-draft-restored');
  await dropNextJobResponse(page);
  await getButton(page, 'Send to Idraulica Ferri').click();
  await expect(page.getByText('Job 1 was sent')).toBeVisible();
  await captureScreen(page, 'new-job-already-sent');
});

test('new job on a full disk', async ({ arrange, openPhone }) => {
  const { page } = await openPhone((await createStudio(arrange, false)).admin);
  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key.includes('job-draft')) {
        throw new DOMException('The storage quota is exceeded.', 'QuotaExceededError');
      }
      setItem.call(this, key, value);
    };
  });
  await fillJob(page);
  await captureWhenVisible(page, 'Draft not saved', 'new-job-not-saved');
});

test('new job before its data exists', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  await arrange.createBuilding(admin);
  await admin.api.post('/suppliers', { email: arrange.createEmail('paolo'), trade: 'Lift' });
  const { page } = await openPhone(admin);
  await openTab(page, 'Buildings');
  await page.getByRole('button', { name: 'Condominio Aurora' }).click();
  const failRanking = await stallRequests(page, '**/suppliers/ranking*');

  await getButton(page, 'New job').click();
  await captureAt(page.getByRole('progressbar'), 'new-job-loading');
  failRanking();
  await captureAt(getButton(page, 'Retry'), 'new-job-error');
  await page.unroute('**/suppliers/ranking*');
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No supplier has joined yet')).toBeVisible();
  await captureScreen(page, 'new-job-no-supplier');
});

test('reassign', async ({ arrange, browser, clock, openPhone }) => {
  const { admin, ferri, gallo } = await createStudioWithHistory({ arrange, browser, clock });
  await arrange.createSupplier(admin, { displayName: 'Nina Conti', company: 'Pronto Acqua Conti' });
  const building = await arrange.createBuilding(admin, { name: 'Palazzo Verdi' });
  const { job } = await arrange.createOfferedJob({
    admin,
    building,
    supplier: ferri,
    job: { fallbackSupplierIds: [gallo.id], offerTimeoutMinutes: 5 },
  });
  await ferri.api.post(`/jobs/${job.id}/decline`, { reason: 'Too far away' });
  await clock.advance(5 * 60);
  const { page } = await openPhone(admin);
  await getButton(page, 'Offer to another supplier').click();
  await expect(getButton(page, 'Send to Pronto Acqua Conti')).toBeVisible();
  await captureScreen(page, 'reassign');

  const latestJobId = (await admin.api.get(`/jobs/${job.id}`)).attempts.at(-1).id;
  await gallo.api.post(`/jobs/${latestJobId}/accept`);
  await expect(getVisibleText(page, 'has accepted this job')).toBeVisible();
  await getButton(page, 'Send to Pronto Acqua Conti').click();
  await captureScreen(page, 'reassign-accepted');
  await getButton(page, 'Leave it with them').click();
  await admin.api.post(`/jobs/${latestJobId}/reassign`, { supplierId: ferri.id });
  await expect(page.getByText('This job has moved on')).toBeVisible();
  await captureScreen(page, 'reassign-replaced');
});

test('long names', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin(WITHOUT_NOTIFICATIONS);
  const supplier = await arrange.createSupplier(admin, { company: LONG_COMPANY_NAME });
  await arrange.createSupplier(admin, { company: `Nuova ${LONG_COMPANY_NAME}`.slice(0, 120), trade: 'Heating' });
  await arrange.createBuilding(admin);
  await arrange.createBuilding(admin, {
    name: LONG_BUILDING_NAME,
    street: 'Viale Papa Giovanni Ventitreesimo 128/bis',
  });
  const { page } = await openPhone(admin);
  await fillJob(page, LONG_BUILDING_NAME);
  await captureAt(page.getByRole('radio', { name: 'Urgent' }), 'new-job-long-names');
  await addBackups(page, ['Nuova Impresa']);
  await captureAt(page.getByRole('radio', { name: '5 min' }), 'new-job-long-names-backups');
  await page.getByRole('button', { name: /^Remove Nuova/ }).click();
  await getButton(page, /^Send to /).click();
  await expect(getVisibleText(page, 'Waiting for a reply')).toBeVisible();

  const [job] = (await supplier.api.get('/jobs')).items;
  await supplier.api.post(`/jobs/${job.id}/decline`, { reason: 'Too far away' });
  await expect(getVisibleText(page, 'Offer declined')).toBeVisible();
  await expect(page.getByText(/^Job 1 sent/)).toBeHidden();
  await getButton(page, 'Offer to another supplier').click();
  await expect(getButton(page, /^Send to /)).toBeVisible();
  await captureScreen(page, 'reassign-long-names');
});

test('document viewer', async ({ arrange, browser, openPhone }) => {
  const { admin, supplier, job } = await arrange.createAcceptedJob({
    admin: await arrange.createAdmin(WITHOUT_NOTIFICATIONS),
  });
  const fileKey = await arrange.uploadFile(supplier, 'document', await createPdf(browser, 'Safety notes.pdf'));
  await supplier.api.post(`/jobs/${job.id}/updates`, {
    id: crypto.randomUUID(),
    status: 'started',
    fileKeys: [fileKey],
  });
  const { page } = await openPhone(admin);
  await getJobCard(page).click();
  await page.getByRole('button', { name: /^Updates/ }).click();
  await page.route(`**/files/${fileKey}`, (route) => route.abort(), { times: 1 });

  await page.getByRole('button', { name: 'Safety notes.pdf' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'document-error');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible();
  await captureScreen(page, 'document');
});
