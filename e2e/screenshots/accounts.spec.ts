import {
  captureScreen,
  expect,
  fillFields,
  getButton,
  getNotification,
  LONG_COMPANY_NAME,
  openTab,
  test,
} from '../support';
import { revokeSession } from '../support/accounts';

test('sign-in', async ({ openPhone }) => {
  const { page } = await openPhone();
  const signInButton = getButton(page, 'Continue with Google');
  await expect(signInButton).toBeVisible();
  await captureScreen(page, 'account-sign-in');

  await page.route('**/auth/google', (route) => route.abort());
  await signInButton.click();
  await fillFields(page, { 'Another e-mail address': 'giulia@example.com' });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'account-sign-in-unreachable');
});

test('ended session', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(await arrange.createAdmin());
  await revokeSession(page);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await captureScreen(page, 'account-sign-in-session-ended');
});

test('onboarding', async ({ arrange, openPhone }) => {
  const { page } = await openPhone({ email: arrange.createEmail('paolo.riva') });
  await captureScreen(page, 'account-onboarding');

  await page.getByRole('radio', { name: 'Administrator' }).click();
  await captureScreen(page, 'account-onboarding-administrator');

  await page.getByRole('radio', { name: 'Supplier' }).click();
  await getButton(page, 'Continue').click();
  await page.getByText('Choose your trade.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account-onboarding-supplier-errors');
});

test('administrator profile', async ({ arrange, openPhone }) => {
  const phone = await openPhone(await arrange.createAdmin());
  const { page } = phone;
  await openTab(page, 'Profile');
  await captureScreen(page, 'account-profile-administrator');

  await phone.goOffline();
  await expect(page.getByText(/^Offline\./).last()).toBeVisible();
  await captureScreen(page, 'account-profile-offline');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await captureScreen(page, 'account-sign-out');
});

test('supplier profile', async ({ arrange, openPhone }) => {
  const supplier = await arrange.createSupplier(await arrange.createAdmin());
  const otherAdmin = await arrange.createAdmin({ displayName: 'Davide Moretti', company: null });
  await otherAdmin.api.post('/suppliers', { email: supplier.email, trade: 'Plumbing' });
  const { page } = await openPhone(supplier);
  await openTab(page, 'Profile');
  await captureScreen(page, 'account-profile-supplier');

  await page.getByRole('button', { name: 'Availability' }).click();
  await captureScreen(page, 'account-availability');
  await page.getByRole('button', { name: 'For a week' }).click();
  await expect(page.getByText(/^Unavailable until \d/)).toBeVisible();
  await captureScreen(page, 'account-profile-unavailable');

  await page.getByRole('button', { name: 'Administrators' }).click();
  await expect(page.getByText('Studio Bianchi')).toBeVisible();
  await captureScreen(page, 'account-administrators');
  await page.getByRole('button', { name: 'Remove Studio Bianchi' }).click();
  await captureScreen(page, 'account-administrators-remove');
});

test('profile with long names', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(
    await arrange.createSupplier(null, { company: LONG_COMPANY_NAME, trade: 'Pest control' }),
  );
  await openTab(page, 'Profile');
  await captureScreen(page, 'account-profile-long-names');

  await page.getByRole('button', { name: 'Administrators' }).click();
  await expect(page.getByText('No administrators yet')).toBeVisible();
  await captureScreen(page, 'account-administrators-empty');

  await getButton(page, 'Back').click();
  await getButton(page, 'Edit profile').click();
  await captureScreen(page, 'account-edit-profile');
});

test('incoming notification', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const supplier = await arrange.createSupplier(admin);
  const { page, signInForPush } = await openPhone();
  await signInForPush(supplier.email);
  await openTab(page, 'Profile');
  await arrange.createOfferedJob({ admin, supplier });
  await expect(getNotification(page)).toBeVisible();
  await captureScreen(page, 'shell-incoming-notification');
});

test('render error', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(await arrange.createAdmin());
  await page.route('**/suppliers?*', (route) => route.fulfill({ json: { items: [{ id: '1' }], nextCursor: null } }));
  await openTab(page, 'Suppliers');
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await captureScreen(page, 'shell-recovery');
});
