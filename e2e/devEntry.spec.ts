import { DEMO_ACCOUNTS } from '../dev/standIns/demoAccounts';
import { expect, test } from './support';

test.use({ hasDemoData: true });

test('every account in the chooser exists in the demo data', async ({ arrange }) => {
  for (const { email, name } of DEMO_ACCOUNTS) {
    const { api } = await arrange.signIn(email);

    expect(await api.get('/me')).toMatchObject({ displayName: name, role: expect.any(String) });
  }
});

test('the account chooser signs in to a demo account', async ({ openPhone }) => {
  const { page } = await openPhone();

  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'Marco Ferri' }).click();
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByText('marco.ferri@example.com')).toBeVisible();
});
