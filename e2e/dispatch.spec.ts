import {
  addPhotos,
  createPhoto,
  DAMAGE,
  expect,
  fillFields,
  getButton,
  getCard,
  getNotification,
  getVisibleText,
  openTab,
  silenceLiveEvents,
  test,
} from './support';
import { addBackups, createStudio, fillJob, getDamageField } from './support/dispatch';
import { getJobCard } from './support/jobs';

const BUILDING_FIELDS = {
  Name: 'Condominio Aurora',
  'Street and number': 'Via Solferino 18',
  City: 'Milano',
  Postcode: '20121',
  Province: 'MI',
};

/** Counts in the page itself, so that no tap of the test goes unrecorded. */
async function recordInput(page) {
  await page.evaluate(() => {
    window.inputRecord = { tapCount: 0, typedFields: new Set() };
    document.addEventListener('pointerdown', () => (window.inputRecord.tapCount += 1), true);
    document.addEventListener('input', (event) => window.inputRecord.typedFields.add(event.target), true);
  });
  return () =>
    page.evaluate(() => ({
      tapCount: window.inputRecord.tapCount,
      typedFieldCount: window.inputRecord.typedFields.size,
    }));
}

test('a new administrator sends an urgent job, and the supplier accepts it, with no refresh', async ({
  arrange,
  openPhone,
}) => {
  const supplier = await arrange.createSupplier(null);
  const { page: supplierPage, signInForPush } = await openPhone();
  await signInForPush(supplier.email);
  const { page } = await openPhone({ email: arrange.createEmail('giulia') });

  await page.getByRole('radio', { name: 'Administrator' }).click();
  await fillFields(page, { 'Your name': 'Giulia Bianchi' });
  await getButton(page, 'Continue').click();

  await getButton(page, 'Add building').click();
  await fillFields(page, BUILDING_FIELDS);
  await getButton(page, 'Save building').click();
  await getButton(page, 'Back').click();

  await getButton(page, 'Add supplier').click();
  await fillFields(page, { 'E-mail address': supplier.email });
  await page.getByRole('radio', { name: 'Plumbing' }).click();
  await getButton(page, 'Send invitation').click();

  await getButton(page, 'New job').first().click();
  await page.getByRole('radio', { name: 'Plumbing', exact: true }).click();
  await getDamageField(page).fill(DAMAGE);
  await getButton(page, 'Send to Idraulica Ferri').click();

  await expect(getNotification(supplierPage)).toContainText('Urgent job: Plumbing');
  await expect(getVisibleText(page, 'Waiting for a reply')).toBeVisible();
  await expect(supplierPage.getByRole('heading', { name: 'Offered' })).toBeVisible();
  const card = getJobCard(supplierPage).filter({ hasText: DAMAGE });
  await expect(card).toContainText('Via Solferino 18, Milano');
  await expect(card).toContainText('Plumbing');
  await getButton(supplierPage, 'View offer').click();
  await getButton(supplierPage, 'Accept job').click();

  await expect(supplierPage.getByRole('heading', { name: 'Job accepted' })).toBeVisible();
  await expect(getVisibleText(page, /^Active$/)).toBeVisible();
});

test('on a Sunday night the first supplier times out, the second declines and the third accepts', async ({
  arrange,
  clock,
  openPhone,
  readMail,
}) => {
  const { admin, gallo, russo } = await createStudio(arrange);
  const { page } = await openPhone(admin);
  const { page: galloPage } = await openPhone(gallo);
  const { page: russoPage } = await openPhone(russo);
  await fillJob(page);
  await addBackups(page, ['Termoidraulica Gallo', 'Tubi Russo']);
  await page.getByRole('radio', { name: '5 min', exact: true }).click();
  await getButton(page, 'Send to Idraulica Ferri').click();
  await expect(getVisibleText(page, 'the offer passes to Termoidraulica Gallo')).toBeVisible();
  const getAdminInput = await recordInput(page);

  await clock.advance(5 * 60);
  await getButton(galloPage, 'View offer').click();
  await expect(getVisibleText(galloPage, /^Reply by /)).toBeVisible();
  await expect(getVisibleText(page, 'the offer passes to Tubi Russo')).toBeVisible();
  await getButton(galloPage, 'Decline').click();
  await galloPage.getByRole('radio', { name: 'Too far away' }).click();
  await getButton(galloPage, 'Decline job').click();

  await getButton(russoPage, 'View offer').click();
  await russoPage.getByRole('radio', { name: '30 min' }).click();
  await getButton(russoPage, 'Accept job').click();

  await expect(getVisibleText(page, /^Arriving by /)).toBeVisible();
  await expect(getVisibleText(page, 'Vito Russo · Plumbing')).toBeVisible();
  await expect(page.getByRole('listitem', { name: /^No reply/ })).toBeVisible();
  await expect(page.getByRole('listitem', { name: /^Declined.*Too far away/ })).toBeVisible();
  expect(await getAdminInput()).toEqual({ tapCount: 0, typedFieldCount: 0 });
  await expect
    .poll(async () => (await readMail(admin.email)).map(({ subject }) => subject))
    .toEqual(expect.arrayContaining(['No reply from Idraulica Ferri on job 1', 'Termoidraulica Gallo declined job 1']));

  await expect(getNotification(page)).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getJobCard(page).filter({ hasText: 'Urgent' })).toHaveText([/Tubi Russo, arriving by/]);
});

test('assigning a job at a recent building takes five taps and one typed field', async ({ arrange, openPhone }) => {
  const { admin, building, ferri } = await createStudio(arrange);
  const { page } = await openPhone(admin);
  const getInput = await recordInput(page);

  await getButton(page, 'New job').first().tap();
  await page.getByRole('radio', { name: 'Condominio Aurora' }).tap();
  await page.getByRole('radio', { name: 'Plumbing', exact: true }).tap();
  await getDamageField(page).tap();
  await page.keyboard.type(DAMAGE);
  await getButton(page, 'Send to Idraulica Ferri').tap();

  await expect(getVisibleText(page, 'Waiting for a reply')).toBeVisible();
  expect(await getInput()).toEqual({ tapCount: 5, typedFieldCount: 1 });
  expect((await ferri.api.get('/jobs')).items).toMatchObject([
    { buildingId: building.id, workType: 'Plumbing', damageDescription: DAMAGE, urgency: 'urgent' },
  ]);
});

test('assigning a job through the building picker takes six taps', async ({ arrange, openPhone }) => {
  const { admin, ferri } = await createStudio(arrange);
  for (const name of ['Casa Navigli', 'Palazzo Verdi', 'Residenza dei Tigli']) {
    await arrange.createBuilding(admin, { name });
  }
  const { page } = await openPhone(admin);
  const getInput = await recordInput(page);

  await getButton(page, 'New job').first().tap();
  await getButton(page, 'See all buildings').tap();
  await page.getByRole('dialog').getByRole('radio', { name: 'Palazzo Saffi' }).tap();
  await page.getByRole('radio', { name: 'Plumbing', exact: true }).tap();
  await getDamageField(page).tap();
  await page.keyboard.type(DAMAGE);
  await getButton(page, 'Send to Idraulica Ferri').tap();

  await expect(getVisibleText(page, 'Waiting for a reply')).toBeVisible();
  expect(await getInput()).toEqual({ tapCount: 6, typedFieldCount: 1 });
  expect((await ferri.api.get('/jobs')).items).toMatchObject([{ building: { name: 'Palazzo Saffi' } }]);
});

test('reassigning a declined job takes two taps and no typing', async ({ arrange, openPhone }) => {
  const { admin, building, ferri, gallo } = await createStudio(arrange, false);
  const { job } = await arrange.createOfferedJob({ admin, building, supplier: ferri });
  await ferri.api.post(`/jobs/${job.id}/decline`, { reason: 'Too far away' });
  const { page } = await openPhone(admin);
  const getInput = await recordInput(page);

  await getButton(page, 'Offer to another supplier').tap();
  await getButton(page, 'Send to Termoidraulica Gallo').tap();

  await expect(getVisibleText(page, 'Waiting for a reply')).toBeVisible();
  expect(await getInput()).toEqual({ tapCount: 2, typedFieldCount: 0 });
  expect((await gallo.api.get('/jobs')).items).toMatchObject([
    { number: job.number, damageDescription: job.damageDescription, status: 'offered' },
  ]);
});

test('reassigning does not cancel an acceptance that the administrator has not seen', async ({
  arrange,
  openPhone,
}) => {
  const { admin, building, ferri } = await createStudio(arrange, false);
  const { job } = await arrange.createOfferedJob({ admin, building, supplier: ferri });
  const phone = await openPhone(admin);
  const { page } = phone;
  await silenceLiveEvents(phone);
  await getJobCard(page).click();
  await getButton(page, 'Offer to another supplier').click();
  await expect(getButton(page, 'Send to Termoidraulica Gallo')).toBeVisible();
  await ferri.api.post(`/jobs/${job.id}/accept`);

  await getButton(page, 'Send to Termoidraulica Gallo').click();

  await expect(page.getByRole('alert')).toContainText('has just accepted this job');
  expect((await ferri.api.get(`/jobs/${job.id}`)).status).toBe('active');
});

test('an urgent offer unanswered for ten minutes moves to Needs you, with Call and reassignment', async ({
  arrange,
  clock,
  openPhone,
  readMail,
}) => {
  const { admin, building, ferri } = await createStudio(arrange);
  await admin.api.put(`/suppliers/${(await admin.api.get('/suppliers?search=ferri')).items[0].id}`, {
    trade: 'Plumbing',
    phone: '+39 02 555 0199',
  });
  await arrange.createOfferedJob({ admin, building, supplier: ferri });
  const { page } = await openPhone(admin);
  await expect(getJobCard(page)).toContainText('Sent to Idraulica Ferri');

  await clock.advance(10 * 60);

  await page.getByRole('radio', { name: 'Needs you 1' }).click();
  await expect(getVisibleText(page, /^No reply from Idraulica Ferri for/)).toBeVisible();
  await expect(getButton(page, 'Offer to another supplier')).toBeVisible();
  await page.getByRole('button', { name: /^Call/ }).click();
  await expect(page.getByText('A phone calls')).toBeVisible();
  await expect
    .poll(async () => (await readMail(ferri.email)).map(({ subject }) => subject))
    .toContain('Reminder: Plumbing at Condominio Aurora');
});

test('an Accept that arrives after the timeout gets an explanation', async ({ arrange, clock, openPhone }) => {
  const { admin, building, ferri, gallo } = await createStudio(arrange, false);
  const { job } = await arrange.createOfferedJob({
    admin,
    building,
    supplier: ferri,
    job: { fallbackSupplierIds: [gallo.id], offerTimeoutMinutes: 5 },
  });
  const phone = await openPhone(ferri);
  const { page } = phone;
  await silenceLiveEvents(phone);
  await getButton(page, 'View offer').click();
  await expect.poll(async () => (await admin.api.get(`/jobs/${job.id}`)).seenAt).not.toBeNull();
  await clock.advance(5 * 60);
  await expect.poll(async () => (await gallo.api.get('/jobs')).items).toHaveLength(1);

  await getButton(page, 'Accept job').click();

  await expect(getVisibleText(page, 'The time to reply ran out, so the job went to another supplier.')).toBeVisible();
  await expect(getButton(page, 'Accept job')).toBeHidden();
});

test('damage photos reach the supplier as thumbnails that open at full size', async ({
  arrange,
  browser,
  openPhone,
}) => {
  const { admin, ferri } = await createStudio(arrange, false);
  const { page } = await openPhone(admin);
  await fillJob(page);
  await addPhotos(page, [await createPhoto(browser, 0), await createPhoto(browser, 1)]);
  await getButton(page, 'Send to Idraulica Ferri').click();
  const { page: supplierPage } = await openPhone(ferri);

  await getButton(supplierPage, 'View offer').click();
  const thumbnail = getButton(supplierPage, 'Photo 2 of 2');
  await expect(thumbnail.locator('img')).toHaveJSProperty('naturalWidth', 480);
  await thumbnail.click();

  const photo = supplierPage.getByRole('img', { name: 'Photo 2' });
  await expect(photo).toBeInViewport();
  await expect(photo.locator('img')).toHaveJSProperty('naturalWidth', 800);
  await getButton(supplierPage, 'Previous photo').click();
  await expect(supplierPage.getByText('1 of 2')).toBeVisible();
});

test('a job started from a supplier has that supplier and their trade', async ({ arrange, openPhone }) => {
  const { admin } = await createStudio(arrange);
  const { page } = await openPhone(admin);
  await openTab(page, 'Suppliers');
  await page.getByRole('button', { name: 'Tubi Russo' }).click();

  await getButton(page, 'New job').click();

  await expect(page.getByRole('radio', { name: 'Plumbing', exact: true })).toBeChecked();
  await expect(getButton(page, 'Send to Tubi Russo')).toBeVisible();
});

test('adding the first building from New job returns to the job', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  await arrange.createSupplier(admin);
  const { page } = await openPhone(admin);
  await openTab(page, 'Suppliers');
  await getCard(page, 'Idraulica Ferri').click();
  await getButton(page, 'New job').click();

  await getButton(page, 'Add building').click();
  await fillFields(page, BUILDING_FIELDS);
  await getButton(page, 'Save building').click();

  await expect(getCard(page, 'Condominio Aurora')).toContainText('Change');
  await expect(getButton(page, 'Send to Idraulica Ferri')).toBeVisible();
});
