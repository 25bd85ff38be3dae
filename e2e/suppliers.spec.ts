import { expect, fillFields, getButton, openTab, test } from './support';

async function inviteSupplier(page, email, trade) {
  await openTab(page, 'Suppliers');
  await getButton(page, 'Add supplier').click();
  await fillFields(page, { 'E-mail address': email });
  await page.getByRole('radio', { name: trade }).click();
  await getButton(page, 'Send invitation').click();
}

test('an invited supplier becomes active, without a refresh, on joining', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(await arrange.createAdmin());
  const email = arrange.createEmail('paolo');
  await inviteSupplier(page, email.toUpperCase(), 'Electrical');
  await expect(page.getByRole('button', { name: email })).toContainText('Invited');

  const supplier = await arrange.signIn(email);
  await supplier.api.put('/me', {
    role: 'supplier',
    displayName: 'Paolo Riva',
    company: 'Elettrica Riva',
    trade: 'Electrical',
  });

  await expect(page.getByRole('button', { name: 'Elettrica Riva' })).toContainText('No active jobs');
});

test('inviting a listed supplier again is refused under the address', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const supplier = await arrange.createSupplier(admin);
  const { page } = await openPhone(admin);

  await inviteSupplier(page, supplier.email, 'Lift');

  await expect(page.getByText('This supplier is already in your list.')).toBeVisible();
});

test('the active job count rises when the supplier accepts', async ({ arrange, openPhone }) => {
  const { admin, supplier, job } = await arrange.createOfferedJob();
  const { page } = await openPhone(admin);
  await openTab(page, 'Suppliers');
  await expect(page.getByText('No active jobs')).toBeVisible();

  await supplier.api.post(`/jobs/${job.id}/accept`);

  await expect(page.getByText('1 active job')).toBeVisible();
});

test('the administrator sees until when a supplier is unavailable', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const { page: supplierPage } = await openPhone(await arrange.createSupplier(admin));
  const { page: adminPage } = await openPhone(admin);
  await openTab(adminPage, 'Suppliers');

  await openTab(supplierPage, 'Profile');
  await supplierPage.getByRole('button', { name: 'Availability' }).click();
  await supplierPage.getByRole('button', { name: 'Until tomorrow morning' }).click();

  await expect(adminPage.getByText(/^Unavailable until .*08:00$/)).toBeVisible();
});

test('a supplier with an open job cannot be removed', async ({ arrange, openPhone }) => {
  const { page } = await openPhone((await arrange.createAcceptedJob()).admin);
  await openTab(page, 'Suppliers');
  await page.getByText('1 active job').click();

  await getButton(page, 'Remove supplier').click();
  await getButton(page, 'Yes, remove').click();

  await expect(page.getByRole('alert')).toContainText('You still have an open job together.');
});

test('a supplier removes an administrator', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const { page } = await openPhone(await arrange.createSupplier(admin));
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Administrators' }).click();

  await page.getByRole('button', { name: 'Remove Studio Bianchi' }).click();
  await getButton(page, 'Yes, remove').click();

  await expect(page.getByText('No administrators yet')).toBeVisible();
  expect(await admin.api.get('/suppliers')).toMatchObject({ items: [] });
});
