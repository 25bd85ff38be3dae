import type { Page } from '@playwright/test';

export const LONG_COMPANY_NAME =
  'Consorzio Artigiano Manutenzioni Idrauliche e Termotecniche dei Fratelli Ferri, Gallo e Conti di San Giovanni Valdarno';

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await page.getByRole('button', { name: 'Continue with Google' }).waitFor();
}

/** Revokes the app's session on the server, without the app taking part. */
export async function revokeSession(page: Page): Promise<void> {
  const requestPromise = page.waitForRequest('**/me');
  await page.reload();
  const request = await requestPromise;
  await page.request.post(new URL('/auth/sign-out', request.url()).href, {
    headers: { Authorization: request.headers().authorization ?? '' },
  });
}

/** Fills the text fields whose labels are the keys of `values`. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}
