import { addDays } from 'date-fns';

import { captureScreen, expect, test } from '../support';
import { fillFields, LONG_COMPANY_NAME, openTab } from '../support/accounts';

test('first supplier', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(await arrange.createAdmin());
  await openTab(page, 'Suppliers');
  await expect(page.getByText('No suppliers yet')).toBeVisible();
  await captureScreen(page, 'suppliers-empty');

  await page.getByRole('button', { name: 'Add supplier' }).click();
  await captureScreen(page, 'supplier-form');

  await page.getByRole('button', { name: 'Send invitation' }).click();
  await captureScreen(page, 'supplier-form-errors');

  await fillFields(page, { 'E-mail address': 'info@elettrica-riva.example.com' });
  await page.getByRole('radio', { name: 'Electrical' }).click();
  await page.getByRole('button', { name: 'Send invitation' }).click();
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
  await page.getByRole('button', { name: 'Clear search' }).click();

  await page.getByRole('button', { name: /Idraulica Ferri.*1 active job/ }).click();
  await captureScreen(page, 'supplier-detail');

  await page.getByRole('button', { name: 'Edit supplier' }).click();
  await captureScreen(page, 'supplier-form-edit');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Remove supplier' }).click();
  await page.getByRole('button', { name: 'Yes, remove' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'supplier-remove-refused');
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
