import { addPhotos, createPhoto, DAMAGE, expect, getButton, getVisibleText, silenceLiveEvents, test } from './support';
import { signOut } from './support/accounts';
import { addBackups, createStudio, dropNextJobResponse, fillJob, getDamageField } from './support/dispatch';

/** Opens the app on a connection where neither live events nor job lookups reveal that a job exists. */
async function openPhoneWithoutConfirmation(openPhone, admin) {
  const phone = await openPhone(admin);
  await phone.page.route(/\/jobs\/[0-9a-f-]{36}$/, (route) => route.abort());
  await silenceLiveEvents(phone);
  return phone;
}

test('the draft survives a restart with its photos and backups', async ({ arrange, browser, openPhone }) => {
  const { admin, building, ferri, russo } = await createStudio(arrange);
  const phone = await openPhone(admin);
  const { page } = phone;
  await fillJob(page);
  await addPhotos(page, [await createPhoto(browser)]);
  await addBackups(page, ['Tubi Russo']);

  await phone.restart();
  await getButton(page, 'New job').first().click();
  await expect(getDamageField(page)).toHaveValue(DAMAGE);
  await getButton(page, 'Send to Idraulica Ferri').click();

  await expect(getVisibleText(page, 'Waiting for a reply')).toBeVisible();
  const [{ id }] = (await ferri.api.get('/jobs')).items;
  expect(await admin.api.get(`/jobs/${id}`)).toMatchObject({
    buildingId: building.id,
    damageDescription: DAMAGE,
    fileKeys: [expect.any(String)],
    fallbackSuppliers: [{ id: russo.id }],
    offerTimeoutMinutes: 10,
  });
});

test('a send that fails offline keeps the draft, which goes out after a restart', async ({
  arrange,
  browser,
  openPhone,
}) => {
  const { admin, ferri } = await createStudio(arrange);
  const phone = await openPhone(admin);
  const { page } = phone;
  await fillJob(page);
  await addPhotos(page, [await createPhoto(browser)]);
  await phone.goOffline();

  await getButton(page, 'Send to Idraulica Ferri').click();
  await expect(page.getByRole('alert')).toContainText('Your draft is saved.');
  await phone.goOnline();
  await phone.restart();
  await getButton(page, 'New job').first().click();
  await getButton(page, 'Send to Idraulica Ferri').click();

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(getButton(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 480);
  expect((await ferri.api.get('/jobs')).items).toMatchObject([{ damageDescription: DAMAGE }]);
});

test('sending again after a lost response makes one job', async ({ arrange, openPhone }) => {
  const { admin } = await createStudio(arrange);
  const { page } = await openPhoneWithoutConfirmation(openPhone, admin);
  await fillJob(page);
  await dropNextJobResponse(page);
  await getButton(page, 'Send to Idraulica Ferri').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await getButton(page, 'Send to Idraulica Ferri').click();

  await expect(getVisibleText(page, 'Waiting for a reply')).toBeVisible();
  expect((await admin.api.get('/jobs')).items).toHaveLength(1);
});

test('an edit after a lost response is reported as not sent, and can become a second job', async ({
  arrange,
  openPhone,
}) => {
  const { admin } = await createStudio(arrange);
  const { page } = await openPhoneWithoutConfirmation(openPhone, admin);
  await fillJob(page);
  await dropNextJobResponse(page);
  await getButton(page, 'Send to Idraulica Ferri').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection');

  await getDamageField(page).fill('The boiler room is flooded too.');
  await getButton(page, 'Send to Idraulica Ferri').click();
  await expect(page.getByText('without the changes that you made afterwards')).toBeVisible();
  await getButton(page, 'Keep draft for a second job').click();
  await getButton(page, 'Send to Idraulica Ferri').click();

  await expect(page.getByRole('heading', { name: 'Job 2' })).toBeVisible();
  const { items } = await admin.api.get('/jobs');
  expect(items.map((job) => job.damageDescription).sort()).toEqual([DAMAGE, 'The boiler room is flooded too.']);
});

test('a draft whose building is deleted keeps its text and asks for a building', async ({ arrange, openPhone }) => {
  const { admin, building } = await createStudio(arrange);
  const { page } = await openPhone(admin);
  await fillJob(page);

  await admin.api.delete(`/buildings/${building.id}`);

  await expect(page.getByText('The building of this draft has been deleted')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Palazzo Saffi' })).not.toBeChecked();
  await expect(getDamageField(page)).toHaveValue(DAMAGE);
});

test('another administrator on the phone does not see the draft', async ({ arrange, openPhone }) => {
  const { admin } = await createStudio(arrange);
  const { admin: otherAdmin } = await createStudio(arrange);
  const phone = await openPhone(admin);
  const { page } = phone;
  await fillJob(page);
  await getButton(page, 'Close').click();
  await signOut(page);

  await phone.signIn(otherAdmin.email);
  await getButton(page, 'New job').first().click();

  await expect(getDamageField(page)).toHaveValue('');
});
