import { once } from 'node:events';

import type { Page } from '@playwright/test';

import type { Phone } from './phone';

/** Stalls the requests that match `url`, and returns a function that fails them, and any later ones, with 504. */
export async function stallRequests(page: Page, url: string | RegExp): Promise<() => void> {
  const controller = new AbortController();
  const aborted = once(controller.signal, 'abort');
  await page.route(url, (route) => aborted.then(() => route.fulfill({ status: 504 })));
  return () => controller.abort();
}

/** Restarts the app on a socket that never answers, so that its screens go stale. */
export async function silenceLiveEvents(phone: Phone): Promise<void> {
  await phone.page.routeWebSocket('**/events', () => undefined);
  await phone.restart();
}

/** Waits until the persisted read cache, which is written at most once a second, contains `text`. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await page.waitForFunction((expectedText) => Object.values(localStorage).join().includes(expectedText), text);
}
