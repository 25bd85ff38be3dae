import { expect, type Locator, type Page } from '@playwright/test';

import { chooseFiles, type SampleFile } from './sampleFiles';

/** A string matches the whole name. A card or a row, whose name is all of its text, needs `getCard`. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** The tappable card or row that contains `text`, not the notification that may also quote it. */
export function getCard(page: Page, text: string | RegExp): Locator {
  return page.getByRole('button', { name: text }).and(page.locator(':not([aria-label="New notification"] *)'));
}

export function getHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

/** Text on the screen in front. The screens behind it stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true });
}

export function getNotification(page: Page): Locator {
  return page.getByRole('status', { name: 'New notification' });
}

/** The thumbnails on the screen in front. */
export function getPhotos(page: Page): Locator {
  return page.getByRole('button', { name: /^Photo \d+ of/ });
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

/** Fills the text fields whose labels are the keys of `values`. */
export async function fillFields(page: Page, values: Record<string, string>): Promise<void> {
  for (const [name, value] of Object.entries(values)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

/** Adds `photos` from the gallery to a form that has none yet. */
export async function addPhotos(page: Page, photos: SampleFile[]): Promise<void> {
  await getButton(page, 'Add photos').click();
  await chooseFiles(getCard(page, 'Choose from gallery'), photos);
  await expect(getPhotos(page)).toHaveCount(photos.length);
}
