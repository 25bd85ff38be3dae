import { addDays } from 'date-fns';

import {
  captureScreen,
  captureWhenVisible,
  expect,
  fillFields,
  getButton,
  getCard,
  LONG_COMPANY_NAME,
  openTab,
  stallRequests,
  test,
} from '../support';

test('first supplier', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(await arrange.createAdmin());
  await openTab(page, 'Suppliers');
  await expect(page.getByText('No suppliers yet')).toBeVisible();
  await captureScreen(page, 'suppliers-empty');

  await getButton(page, 'Add supplier').click();
  await captureScreen(page, 'supplier-form');

  await getButton(page, 'Send invitation').click();
  await captureScreen(page, 'supplier-form-errors');

  await fillFields(page, { 'E-mail address': 'info@elettrica-riva.example.com' });
  await page.getByRole('radio', { name: 'Electrical' }).click();
  await getButton(page, 'Send invitation').click();
  await expect(page.getByText('Has not joined yet')).toBeVisible();
  await captureScreen(page, 'suppliers-invitation-sent');

  await page.getByText('Has not joined yet').click();
  await expect(page.getByText('Invitation sent', { exact: true })).toBeHidden();
  await captureScreen(page, 'supplier-detail-invited');
});

test('supplier list and detail', async ({ arrange, clock, openPhone }) => {
  const { admin } = await arrange.createAcceptedJob();
  await arrange.createSupplier(admin, {
    displayName: 'Luca Conti',
    company: 'Ascensori Conti',
    trade: 'Lift',
    unavailableUntil: addDays(await clock.getNow(), 3),
  });
  await admin.api.post('/suppliers', { email: 'info@elettrica-riva.example.com', trade: 'Electrical' });
  const { page } = await openPhone(admin);
  await openTab(page, 'Suppliers');
  await expect(page.getByText('Ascensori Conti')).toBeVisible();
  await captureScreen(page, 'suppliers-list');

  await page.getByRole('searchbox', { name: 'Search suppliers' }).fill('Rossi');
  await expect(page.getByText('No results')).toBeVisible();
  await captureScreen(page, 'suppliers-no-results');
  await getButton(page, 'Clear search').click();

  await page.getByRole('button', { name: /Idraulica Ferri.*1 active job/ }).click();
  await captureScreen(page, 'supplier-detail');

  await getButton(page, 'Edit supplier').click();
  await captureScreen(page, 'supplier-form-edit');
  await page.getByRole('button', { name: 'Close' }).click();

  await getButton(page, 'Remove supplier').click();
  await getButton(page, 'Yes, remove').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'supplier-remove-refused');
});

test('supplier who has left', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const supplier = await arrange.createSupplier(admin);
  const { page } = await openPhone(admin);
  await openTab(page, 'Suppliers');
  await getCard(page, 'Idraulica Ferri').click();
  const { items } = await supplier.api.get('/administrators');
  await supplier.api.delete(`/administrators/${items[0].id}`);
  await captureWhenVisible(page, 'No longer in your list', 'supplier-detail-removed');
});

test('supplier list while loading and after an error', async ({ arrange, openPhone }) => {
  const { page } = await openPhone((await arrange.createOfferedJob()).admin);
  const failRequests = await stallRequests(page, '**/suppliers?*');
  await openTab(page, 'Suppliers');
  await captureScreen(page, 'suppliers-loading');
  failRequests();
  await captureWhenVisible(page, 'Retry', 'suppliers-error');
});

test('supplier with long names', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  await arrange.createSupplier(admin, {
    displayName: 'Maria Vittoria Alessandra Della Rovere Sforza Visconti',
    company: LONG_COMPANY_NAME,
    trade: 'Restoration of historic façades, frescoes and wrought-iron balconies',
  });
  const { page } = await openPhone(admin);
  await openTab(page, 'Suppliers');
  await expect(page.getByText(LONG_COMPANY_NAME)).toBeVisible();
  await captureScreen(page, 'suppliers-long-names');
  await page.getByText(LONG_COMPANY_NAME).click();
  await captureScreen(page, 'supplier-detail-long-names');
});
