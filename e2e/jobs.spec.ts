import { expect, test } from './support';
import { getJobCard, getVisibleText } from './support/jobs';

const DAMAGE = 'Burst pipe in the cellar. Water is reaching the lift shaft.';

test('acceptance check 2, job offer: the supplier is notified and sees the job under Offered', async ({
  arrange,
  openPhone,
}) => {
  const admin = await arrange.createAdmin();
  const supplier = await arrange.createSupplier(admin);
  const { page, signIn } = await openPhone();
  await Promise.all([page.waitForResponse('**/me/push-token'), signIn(supplier.email)]);
  await expect(page.getByText('No jobs yet – administrators will assign them here')).toBeVisible();

  await arrange.createOfferedJob({ admin, supplier });

  await expect(page.getByRole('status', { name: 'New notification' })).toContainText(/urgent/i);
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
  await page.getByRole('button', { name: 'View offer' }).click();

  await page.getByRole('button', { name: 'Decline', exact: true }).click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('   ');

  await expect(page.getByRole('button', { name: 'Decline job' })).toBeDisabled();
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Accept job' })).toBeEnabled();
  expect((await supplier.api.get(`/jobs/${job.id}`)).status).toBe('offered');
});

test('the administrator follows an offer live from sent to accepted', async ({ arrange, openPhone }) => {
  const { admin, supplier } = await arrange.createOfferedJob();
  const { page: adminPage } = await openPhone(admin);
  const { page: supplierPage } = await openPhone(supplier);
  await getJobCard(adminPage).click();
  await expect(adminPage.getByRole('listitem', { name: 'Seen, not yet' })).toBeVisible();

  await supplierPage.getByRole('button', { name: 'View offer' }).click();
  await expect(adminPage.getByRole('listitem', { name: 'Seen, done' })).toBeVisible();

  await supplierPage.getByRole('radio', { name: '30 min' }).click();
  await supplierPage.getByRole('button', { name: 'Accept job' }).click();
  await expect(adminPage.getByRole('listitem', { name: 'Accepted, done' })).toBeVisible();
  await expect(getVisibleText(adminPage, /^Arriving by/)).toBeVisible();
});

test('accepting shows the address, damage, type of work and access notes', async ({ arrange, openPhone }) => {
  const { supplier } = await arrange.createOfferedJob();
  const { page } = await openPhone(supplier);
  await page.getByRole('button', { name: 'View offer' }).click();

  await page.getByRole('button', { name: 'Accept job' }).click();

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
  await supplierPage.getByRole('button', { name: 'View offer' }).click();

  await supplierPage.getByRole('button', { name: 'Decline', exact: true }).click();
  await supplierPage.getByRole('radio', { name: 'Too far away' }).click();
  await supplierPage.getByRole('button', { name: 'Decline job' }).click();

  await expect(supplierPage.getByRole('heading', { name: 'Completed' })).toBeVisible();
  await expect(adminPage.getByText('Idraulica Ferri declined: Too far away')).toBeVisible();
  await expect(adminPage.getByRole('radio', { name: 'Needs you 1' })).toBeVisible();
  await expect(adminPage.getByRole('button', { name: 'Offer to another supplier' })).toBeVisible();
});

test('cancelling a job explains itself on the supplier’s open offer', async ({ arrange, openPhone }) => {
  const { admin, supplier } = await arrange.createOfferedJob();
  const { page: adminPage } = await openPhone(admin);
  const { page: supplierPage } = await openPhone(supplier);
  await supplierPage.getByRole('button', { name: 'View offer' }).click();
  await getJobCard(adminPage).click();

  await adminPage.getByRole('button', { name: 'Cancel job' }).click();
  await adminPage.getByRole('radio', { name: 'Solved another way' }).click();
  await adminPage.getByRole('button', { name: 'Yes, cancel job' }).click();

  await expect(getVisibleText(adminPage, 'Job cancelled')).toBeVisible();
  await expect(supplierPage.getByText('The administrator cancelled this job: Solved another way')).toBeVisible();
  await expect(supplierPage.getByRole('button', { name: 'Accept job' })).toBeHidden();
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

  await page.getByRole('button', { name: 'Search', exact: true }).click();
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
  // The read cache is written at most once a second.
  await page.waitForFunction(() => Object.values(localStorage).join().includes('Keys with the caretaker'));

  await phone.goOffline();
  await phone.restart();
  await getJobCard(page).click();

  await expect(getVisibleText(page, /^Offline/)).toBeVisible();
  await expect(page.getByText(DAMAGE)).toBeVisible();
  await expect(page.getByText('Keys with the caretaker')).toBeVisible();
});
