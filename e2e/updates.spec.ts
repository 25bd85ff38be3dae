import {
  addPhotos,
  chooseFiles,
  createPdf,
  createPhoto,
  expect,
  fillFields,
  getButton,
  getHeading,
  getNotification,
  getPhotos,
  getVisibleText,
  test,
} from './support';
import {
  createSilentScene,
  createUpdate,
  expectLoadedPhotos,
  listUpdates,
  openSection,
  postUpdate,
} from './support/work';

test('acceptance check 9: offline update', async ({ arrange, openPhone, browser }) => {
  const scene = await arrange.createAcceptedJob();
  const { page: adminPage } = await openPhone(scene.admin);
  await openSection(adminPage, 'Updates');
  const phone = await openPhone(scene.supplier);
  await openSection(phone.page, 'Updates');

  await phone.goOffline();
  await postUpdate(phone.page, 'The leak is stopped.', [await createPhoto(browser, 0), await createPhoto(browser, 1)]);
  await expect(getVisibleText(phone.page, /^Pending$/)).toBeVisible();
  await expectLoadedPhotos(phone.page, 2);
  expect(await listUpdates(scene)).toEqual([]);

  await phone.goOnline();
  await expect(getVisibleText(phone.page, /^Pending$/)).toBeHidden();
  await expect(getVisibleText(phone.page, 'Uploaded')).toBeVisible();
  await expectLoadedPhotos(phone.page, 2);
  await expect(adminPage.getByText('The leak is stopped.', { exact: true })).toBeVisible();
  await expectLoadedPhotos(adminPage, 2);
});

test('the administrator is notified of an update and reads its PDF in the app', async ({
  arrange,
  openPhone,
  browser,
}) => {
  const scene = await arrange.createAcceptedJob();
  const { page: adminPage } = await openPhone(scene.admin);
  await openSection(adminPage, 'Updates');
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Updates');

  await getButton(page, 'New update').click();
  await page.getByRole('radio', { name: 'Waiting for parts' }).click();
  await chooseFiles(getButton(page, 'Add documents'), [await createPdf(browser, 'Ordine n° 12.pdf')]);
  await expect(getButton(page, 'Open Ordine n° 12.pdf')).toBeVisible();
  await getButton(page, 'Post update').click();

  await expect(getNotification(adminPage)).toContainText('Waiting for parts');
  await getButton(adminPage, 'Open Ordine n° 12.pdf').click();
  await expect(adminPage.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible();
});

test('a deleted update disappears for the administrator too', async ({ arrange, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  await createUpdate(scene, { note: 'Posted on the wrong job.' });
  const { page: adminPage } = await openPhone(scene.admin);
  await openSection(adminPage, 'Updates');
  await expect(adminPage.getByText('Posted on the wrong job.', { exact: true })).toBeVisible();
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Updates');

  await getButton(page, 'Delete update').click();
  await getButton(page, 'Yes, delete').click();

  await expect(getHeading(page, 'No updates')).toBeVisible();
  await expect(getHeading(adminPage, 'No updates')).toBeVisible();
});

test('a draft keeps its status, note and photo across a restart', async ({ arrange, openPhone, browser }) => {
  const scene = await arrange.createAcceptedJob();
  const { page, restart } = await openPhone(scene.supplier);
  await openSection(page, 'Updates');
  await getButton(page, 'New update').click();
  await page.getByRole('radio', { name: 'Done' }).click();
  await fillFields(page, { 'Note (optional)': 'Tested under pressure' });
  await addPhotos(page, [await createPhoto(browser)]);

  await restart();
  await openSection(page, 'Updates');
  await getButton(page, 'Continue your draft').click();

  await expect(page.getByRole('radio', { name: 'Done' })).toBeChecked();
  await expect(page.getByRole('textbox', { name: 'Note (optional)' })).toHaveValue('Tested under pressure');
  await expectLoadedPhotos(page, 1);
});

test('an update whose document is refused can be sent without it', async ({ arrange, openPhone, browser }) => {
  const scene = await arrange.createAcceptedJob();
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Updates');
  await getButton(page, 'New update').click();
  await addPhotos(page, [await createPhoto(browser)]);
  const invalidPdf = { name: 'Quote.pdf', mimeType: 'application/pdf', buffer: Buffer.from('Plain text') };
  await chooseFiles(getButton(page, 'Add documents'), [invalidPdf]);
  await expect(getButton(page, 'Open Quote.pdf')).toBeVisible();
  await getButton(page, 'Post update').click();
  await expect(getVisibleText(page, /^Failed$/)).toBeVisible();

  await getButton(page, 'Send without that file').click();

  await expect.poll(() => listUpdates(scene)).toMatchObject([{ attachments: [{ kind: 'photo' }] }]);
});

test('a timeline of 300 updates renders a window of thumbnails and scrolls to its end', async ({
  arrange,
  openPhone,
  browser,
}) => {
  const scene = await createSilentScene(arrange);
  const fileKeys = [await arrange.uploadFile(scene.supplier, 'photo', await createPhoto(browser))];
  for (let number = 1; number <= 300; number += 1) {
    await createUpdate(scene, { note: `Entry ${number}`, fileKeys });
  }
  const { page } = await openPhone(scene.admin);
  const fileUrls = [];
  page.on('request', (request) => request.url().includes('/files/') && fileUrls.push(request.url()));

  await openSection(page, 'Updates');
  await page.getByText('Entry 300', { exact: true }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Entry 1', { exact: true })).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [100] });

  expect(await getPhotos(page).count()).toBeLessThan(150);
  expect(new Set(fileUrls.map((url) => new URL(url).search))).toEqual(new Set(['?thumbnail=true']));
});
