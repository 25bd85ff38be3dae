import type { Page } from '@playwright/test';

import { getButton, openTab } from './controls';

export async function signOut(page: Page): Promise<void> {
  await openTab(page, 'Profile');
  await getButton(page, 'Sign out').click();
  await getButton(page, 'Yes, sign out').click();
  await getButton(page, 'Continue with Google').waitFor();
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
