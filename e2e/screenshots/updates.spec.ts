import {
  addPhotos,
  captureScreen,
  captureWhenVisible,
  chooseFiles,
  createPdf,
  createPhoto,
  expect,
  fillFields,
  getButton,
  getPhotos,
  getVisibleText,
  LONG_BUILDING_NAME,
  stallRequests,
  test,
} from '../support';
import { createSilentScene, createUpdate, openSection, postUpdate } from '../support/work';

const createPhotos = (browser, count) =>
  Promise.all(Array.from({ length: count }, (_, index) => createPhoto(browser, index)));

test('timeline', async ({ arrange, openPhone, browser }) => {
  const scene = await createSilentScene(arrange);
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Updates');
  await captureScreen(page, 'updates-empty');

  const photos = await createPhotos(browser, 3);
  const photoKeys = await Promise.all(photos.map((photo) => arrange.uploadFile(scene.supplier, 'photo', photo)));
  const pdfKey = await arrange.uploadFile(scene.supplier, 'document', await createPdf(browser, 'Order 2291.pdf'));
  await createUpdate(scene, { note: 'Main valve closed. Pumping out the lift pit.' });
  await createUpdate(scene, { status: 'waiting_parts', note: 'The new valve arrives at 9.', fileKeys: [pdfKey] });
  await createUpdate(scene, { status: 'in_progress', note: 'The split section is out.', fileKeys: photoKeys });
  await expect(getPhotos(page)).toHaveCount(3);
  await captureScreen(page, 'updates-supplier');
  await getButton(page, 'Delete update').first().click();
  await captureScreen(page, 'updates-delete');

  const { page: adminPage } = await openPhone(scene.admin);
  await openSection(adminPage, 'Updates');
  await expect(getPhotos(adminPage)).toHaveCount(3);
  await captureScreen(adminPage, 'updates-admin');
  await getPhotos(adminPage).first().click();
  await captureScreen(adminPage, 'updates-photo-viewer');
});

test('composer', async ({ arrange, openPhone, browser }) => {
  const scene = await createSilentScene(arrange, { name: LONG_BUILDING_NAME });
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Updates', LONG_BUILDING_NAME);
  await getButton(page, 'New update').click();
  await captureScreen(page, 'updates-composer-empty');

  await page.getByRole('radio', { name: 'Waiting for parts' }).click();
  await fillFields(page, { 'Note (optional)': 'The valve is seized. A new one arrives tomorrow at 9.' });
  await addPhotos(page, await createPhotos(browser, 2));
  await captureScreen(page, 'updates-composer-filled');

  await chooseFiles(getButton(page, 'Add documents'), [
    await createPdf(browser, `${LONG_BUILDING_NAME.slice(0, 100)}.pdf`),
    { name: 'Manual.pdf', mimeType: 'application/pdf', buffer: Buffer.alloc(21 * 1024 * 1024) },
  ]);
  await expect(page.getByText('at most 20 MB')).toBeVisible();
  await getButton(page, 'Add documents').scrollIntoViewIfNeeded();
  await captureScreen(page, 'updates-composer-documents');

  await fillFields(page, { 'Note (optional)': 'The valve is seized. '.repeat(50) });
  await getButton(page, 'Post update').click();
  await captureScreen(page, 'updates-composer-invalid');

  await scene.admin.api.post(`/jobs/${scene.job.id}/cancel`);
  await page.getByText('This job is no longer active').scrollIntoViewIfNeeded();
  await captureScreen(page, 'updates-composer-locked');
});

test('composer on a full phone', async ({ arrange, openPhone }) => {
  const { page } = await openPhone((await createSilentScene(arrange)).supplier);
  await openSection(page, 'Updates');
  await getButton(page, 'New update').click();
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Storage is full', 'QuotaExceededError');
    };
  });
  await fillFields(page, { 'Note (optional)': 'The valve is seized.' });
  await captureWhenVisible(page, 'Draft not saved', 'updates-composer-not-saved');
});

test('pending, uploading, retrying and failed', async ({ arrange, openPhone, browser }) => {
  const scene = await createSilentScene(arrange);
  await createUpdate(scene, { note: 'Posted on the wrong job.' });
  const phone = await openPhone(scene.supplier);
  const { page } = phone;
  await openSection(page, 'Updates');
  await getButton(page, 'Delete update').waitFor();
  await phone.goOffline();
  await postUpdate(page, 'The leak is stopped.', await createPhotos(browser, 3));
  await getButton(page, 'Delete update').last().click();
  await getButton(page, 'Yes, delete').click();
  await expect(page.getByText('Deletes when you reconnect')).toBeVisible();
  await captureScreen(page, 'updates-pending');

  const uploads = [];
  await page.route('**/files', (route) => (uploads.push(route) === 1 ? route.fallback() : undefined));
  await phone.goOnline();
  await expect.poll(() => uploads.length).toBe(2);
  await captureScreen(page, 'updates-uploading');

  await page.route('**/files', (route) => route.abort());
  await uploads[1].abort();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'updates-retrying');

  await scene.admin.api.post(`/jobs/${scene.job.id}/cancel`);
  await page.unrouteAll();
  await expect(getVisibleText(page, /^Failed$/)).toHaveCount(2);
  await captureScreen(page, 'updates-failed');
  await getButton(page, 'Discard').first().click();
  await captureScreen(page, 'updates-discard');
});

test('refused document', async ({ arrange, openPhone }) => {
  const { page } = await openPhone((await createSilentScene(arrange)).supplier);
  await openSection(page, 'Updates');
  await getButton(page, 'New update').click();
  const invalidPdf = { name: 'Quote.pdf', mimeType: 'application/pdf', buffer: Buffer.from('Plain text') };
  await chooseFiles(getButton(page, 'Add documents'), [invalidPdf]);
  await getButton(page, 'Open Quote.pdf').waitFor();
  await getButton(page, 'Post update').click();
  await getButton(page, 'Send without that file').waitFor();
  await captureScreen(page, 'updates-file-refused');
});

test('loading and error', async ({ arrange, openPhone }) => {
  const { page } = await openPhone((await createSilentScene(arrange)).admin);
  const failRequests = await stallRequests(page, '**/updates*');
  await openSection(page, 'Updates');
  await captureScreen(page, 'updates-loading');

  failRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'updates-error');
});
