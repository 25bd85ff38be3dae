import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, test, type Locator, type Page } from '@playwright/test';

import { getVisibleText } from './controls';
import { ROOT_DIRECTORY } from './paths';

// Longer than the app's longest transition. Animations that JavaScript drives cannot be observed from outside.
const TRANSITION_DURATION_MS = 400;

async function findSeriousViolations(page: Page): Promise<string[]> {
  // The app has no frames, so legacy mode checks the same content without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
}

/** Writes screenshots/<width>/<name>.png, and fails the test at its end on a serious or critical axe violation. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.waitForFunction(() => document.fonts.status === 'loaded');
  const variant = test.info().project.name.replace('screenshots-', '');
  await page.screenshot({ path: path.join(ROOT_DIRECTORY, 'screenshots', variant, `${name}.png`) });
  expect.soft(await findSeriousViolations(page), `Accessibility violations in ${name}`).toEqual([]);
}

export async function captureWhenVisible(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(getVisibleText(page, text).first()).toBeVisible();
  await captureScreen(page, name);
}

/** Scrolls `locator` to the position `block` of the screen, and captures the screen. */
export async function captureAt(
  locator: Locator,
  name: string,
  block: ScrollLogicalPosition = 'center',
): Promise<void> {
  await locator.evaluate((element, position) => element.scrollIntoView({ block: position }), block);
  await captureScreen(locator.page(), name);
}
