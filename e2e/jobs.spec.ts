import {
  DAMAGE,
  expect,
  fillFields,
  getButton,
  getNotification,
  getVisibleText,
  test,
  waitUntilCached,
} from './support';
import { getJobCard } from './support/jobs';

test('acceptance check 2, job offer: the supplier is notified and sees the job under Offered', async ({
  arrange,
  openPhone,
}) => {
  const admin = await arrange.createAdmin();
  const supplier = await arrange.createSupplier(admin);
  const { page, signInForPush } = await openPhone();
  await signInForPush(supplier.email);
  await expect(page.getByText('No jobs yet – administrators will assign them here')).toBeVisible();

  await arrange.createOfferedJob({ admin, supplier });

  await expect(getNotification(page)).toContainText(/urgent/i);
  await expect(page.getByRole('heading', { name: 'Offered' })).toBeVisible();
  const card = getJobCard(page).filter({ hasText: 'Via Saragozza 42, Bologna' });
  await expect(card).toContainText(DAMAGE);
  await expect(card).toContainText('Plumbing');
  await expect(card).toContainText('Urgent');
});

test('acceptance check 3, decline without reason: submitting is blocked and the job stays offered', async ({
  arrange,
  openPhone,
}) => {
  const { supplier, job } = await arrange.createOfferedJob();
  const { page } = await openPhone(supplier);
  await getButton(page, 'View offer').click();

  await getButton(page, 'Decline').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('   ');

  await expect(getButton(page, 'Decline job')).toBeDisabled();
  await getButton(page, 'Close').click();
  await expect(getButton(page, 'Accept job')).toBeEnabled();
  expect((await supplier.api.get(`/jobs/${job.id}`)).status).toBe('offered');
});

test('the administrator follows an offer live from sent to accepted', async ({ arrange, openPhone }) => {
  const { admin, supplier } = await arrange.createOfferedJob();
  const { page: adminPage } = await openPhone(admin);
  const { page: supplierPage } = await openPhone(supplier);
  await getJobCard(adminPage).click();
  await expect(adminPage.getByRole('listitem', { name: 'Seen, not yet' })).toBeVisible();

  await getButton(supplierPage, 'View offer').click();
  await expect(adminPage.getByRole('listitem', { name: 'Seen, done' })).toBeVisible();

  await supplierPage.getByRole('radio', { name: '30 min' }).click();
  await getButton(supplierPage, 'Accept job').click();
  await expect(adminPage.getByRole('listitem', { name: 'Accepted, done' })).toBeVisible();
  await expect(getVisibleText(adminPage, /^Arriving by/)).toBeVisible();
});

test('accepting shows the address, damage, type of work and access notes', async ({ arrange, openPhone }) => {
  const { supplier } = await arrange.createOfferedJob();
  const { page } = await openPhone(supplier);
  await getButton(page, 'View offer').click();

  await getButton(page, 'Accept job').click();

  await expect(page.getByRole('heading', { name: 'Job accepted' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Plumbing' })).toBeVisible();
  for (const text of ['Via Saragozza 42', '40123 Bologna (BO)', DAMAGE, 'Keys with the caretaker']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
});

test('a declined job stays at the top of the administrator’s list with its reason', async ({ arrange, openPhone }) => {
  const { admin, supplier } = await arrange.createOfferedJob();
  const { page: adminPage } = await openPhone(admin);
  const { page: supplierPage } = await openPhone(supplier);
  await getButton(supplierPage, 'View offer').click();

  await getButton(supplierPage, 'Decline').click();
  await supplierPage.getByRole('radio', { name: 'Too far away' }).click();
  await getButton(supplierPage, 'Decline job').click();

  await expect(supplierPage.getByRole('heading', { name: 'Completed' })).toBeVisible();
  await expect(adminPage.getByText('Idraulica Ferri declined: Too far away')).toBeVisible();
  await expect(adminPage.getByRole('radio', { name: 'Needs you 1' })).toBeVisible();
  await expect(getButton(adminPage, 'Offer to another supplier')).toBeVisible();
});

test('cancelling a job explains itself on the supplier’s open offer', async ({ arrange, openPhone }) => {
  const { admin, supplier } = await arrange.createOfferedJob();
  const { page: adminPage } = await openPhone(admin);
  const { page: supplierPage } = await openPhone(supplier);
  await getButton(supplierPage, 'View offer').click();
  await getJobCard(adminPage).click();

  await getButton(adminPage, 'Cancel job').click();
  await adminPage.getByRole('radio', { name: 'Solved another way' }).click();
  await getButton(adminPage, 'Yes, cancel job').click();

  await expect(getVisibleText(adminPage, 'Job cancelled')).toBeVisible();
  await expect(supplierPage.getByText('The administrator cancelled this job: Solved another way')).toBeVisible();
  await expect(getButton(supplierPage, 'Accept job')).toBeHidden();
});

test('the administrator’s open job moves on to the backup supplier', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const backup = await arrange.createSupplier(admin, { displayName: 'Sara Gallo', company: 'Termoidraulica Gallo' });
  const { supplier, job } = await arrange.createOfferedJob({ admin, job: { fallbackSupplierIds: [backup.id] } });
  const { page } = await openPhone(admin);
  await getJobCard(page).click();
  await expect(page.getByText('the offer passes to Termoidraulica Gallo')).toBeVisible();

  await supplier.api.post(`/jobs/${job.id}/decline`, { reason: 'Too far away' });

  await expect(page.getByRole('heading', { name: 'Earlier offers' })).toBeVisible();
  await expect(page.getByRole('listitem', { name: /^Declined.*Too far away/ })).toBeVisible();
  await expect(page.getByText('Sara Gallo · Plumbing')).toBeVisible();
});

test('search ignores accents and covers finished jobs', async ({ arrange, openPhone }) => {
  const { admin, supplier } = await arrange.createOfferedJob();
  const building = await arrange.createBuilding(admin, { name: 'Palazzo Saffi', city: 'Forlì', province: 'FC' });
  const { job } = await arrange.createOfferedJob({ admin, supplier, building });
  await admin.api.post(`/jobs/${job.id}/cancel`);
  const { page } = await openPhone(admin);

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox', { name: 'Search jobs' }).fill('forli');

  await expect(getJobCard(page, 'Palazzo Saffi')).toBeVisible();
  await expect(getJobCard(page, 'Condominio Aurora')).toBeHidden();
});

test('cached jobs open after an offline restart', async ({ arrange, openPhone }) => {
  const { supplier } = await arrange.createAcceptedJob();
  const phone = await openPhone(supplier);
  const { page } = phone;
  await getJobCard(page).click();
  await expect(page.getByText('Keys with the caretaker')).toBeVisible();
  await waitUntilCached(page, 'Keys with the caretaker');

  await phone.goOffline();
  await phone.restart();
  await getJobCard(page).click();

  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await expect(page.getByText(DAMAGE)).toBeVisible();
  await expect(page.getByText('Keys with the caretaker')).toBeVisible();
});

test('a phone number added from a waiting offer can be called at once', async ({ arrange, openPhone }) => {
  const { page } = await openPhone((await arrange.createOfferedJob()).admin);
  await getJobCard(page).click();

  await getButton(page, 'Add phone number').click();
  await fillFields(page, { 'Phone (optional)': '051 555 0199' });
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Call Idraulica Ferri').click();

  await expect(page.getByText(/^A phone calls 051 ?555 ?0199/)).toBeVisible();
});
