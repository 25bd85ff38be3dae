import { expect, fillFields, getButton, getHeading, openTab, test } from './support';
import { revokeSession, signOut } from './support/accounts';

test('a new supplier chooses a role and stays signed in after a restart', async ({ arrange, openPhone }) => {
  const phone = await openPhone({ email: arrange.createEmail('paolo') });
  const { page } = phone;

  await page.getByRole('radio', { name: 'Supplier' }).click();
  await fillFields(page, { 'Your name': 'Paolo Riva', Company: 'Elettrica Riva' });
  await page.getByRole('radio', { name: 'Electrical' }).click();
  await getButton(page, 'Continue').click();
  await expect(page.getByText(/^No jobs yet/)).toBeVisible();
  await phone.restart();

  await openTab(page, 'Profile');
  await expect(page.getByText('Elettrica Riva')).toBeVisible();
});

test('an unreachable server shows the retry message, and retrying signs in', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const phone = await openPhone();
  const { page } = phone;
  await page.route('**/auth/google', (route) => route.abort(), { times: 1 });

  await getButton(page, 'Continue with Google').click();
  await fillFields(page, { 'Another e-mail address': admin.email });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again.');
  await phone.signIn(admin.email);

  await expect(getHeading(page, 'Jobs')).toBeVisible();
});

test('a 401 returns to Sign-in', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(await arrange.createAdmin());
  // A socket that never answers leaves the HTTP status as the only signal.
  await page.routeWebSocket('**/events', () => undefined);
  await revokeSession(page);

  await page.reload();

  await expect(getButton(page, 'Continue with Google')).toBeVisible();
});

test('sign-out revokes the session', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(await arrange.createAdmin());
  const responsePromise = page.waitForResponse('**/auth/sign-out');

  await signOut(page);

  const request = (await responsePromise).request();
  const profileResponse = await page.request.get(new URL('/me', request.url()).href, { headers: request.headers() });
  expect(profileResponse.status()).toBe(401);
});

test('the next account on the phone sees none of the cached data', async ({ arrange, openPhone }) => {
  const { admin } = await arrange.createOfferedJob();
  const phone = await openPhone(admin);
  const { page } = phone;
  await expect(page.getByText('Condominio Aurora')).toBeVisible();
  await signOut(page);
  await page.route('**/jobs?*', () => undefined);

  await phone.signIn((await arrange.createAdmin()).email);

  await expect(getHeading(page, 'Jobs')).toBeVisible();
  await expect(page.getByText('Condominio Aurora')).toBeHidden();
});

test('an edited profile is saved on the server', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  const { page } = await openPhone(admin);
  await openTab(page, 'Profile');

  await getButton(page, 'Edit profile').click();
  await fillFields(page, { 'Studio name (optional)': 'Studio Bianchi & Neri', 'Phone (optional)': '' });
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('No phone number yet')).toBeVisible();
  expect(await admin.api.get('/me')).toMatchObject({ company: 'Studio Bianchi & Neri', phone: null });
});

test('turning notifications off keeps the rest of the profile', async ({ arrange, openPhone }) => {
  const supplier = await arrange.createSupplier(null);
  const { page } = await openPhone(supplier);
  await openTab(page, 'Profile');

  await page.getByRole('switch', { name: 'Notifications' }).click();

  await expect
    .poll(() => supplier.api.get('/me'))
    .toMatchObject({ notificationsEnabled: false, company: 'Idraulica Ferri', phone: '+39 333 555 0101' });
});
