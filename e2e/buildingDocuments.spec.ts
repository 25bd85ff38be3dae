import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import {
  chooseFiles,
  createPdf,
  expect,
  fillFields,
  getButton,
  getCard,
  getHeading,
  getVisibleText,
  openTab,
  test,
  waitUntilCached,
} from './support';
import { acknowledgeDuvri, openBuildingSection, openJob, openScanner, shareFile } from './support/site';

/** Lists the paths in the browser's stand-in for the phone's file store. */
function listStoredFiles(page: Page) {
  return page.evaluate(
    () =>
      new Promise<IDBValidKey[]>((resolve) => {
        const database = indexedDB.open('portone-files');
        database.onupgradeneeded = () => database.result.createObjectStore('files');
        database.onsuccess = () => {
          const keys = database.result.transaction('files').objectStore('files').getAllKeys();
          keys.onsuccess = () => resolve(keys.result);
        };
      }),
  );
}

test('acceptance check 1: new building', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(await arrange.createAdmin());
  await openTab(page, 'Buildings');
  await expect(page.getByText('No buildings yet')).toBeVisible();

  await getButton(page, 'Add building').click();
  await fillFields(page, {
    Name: 'Condominio Aurora',
    'Street and number': 'Via Solferino 18',
    City: 'Milano',
    Postcode: '20121',
    Province: 'mi',
  });
  await getButton(page, 'Save building').click();
  await getButton(page, 'Back').click();
  await openBuildingSection(page, 'QR code');

  await expect(page.getByRole('img', { name: 'QR code of Condominio Aurora' })).toBeVisible();
  const image = await shareFile(getButton(page, 'Share image'));
  expect(image.suggestedFilename()).toBe('QR code Condominio Aurora.png');
  expect((await readFile(await image.path())).toString('latin1', 1, 4)).toBe('PNG');
  const sheet = await shareFile(getButton(page, 'Printable PDF'));
  expect(await readFile(await sheet.path(), 'utf8')).toContain('Via Solferino 18, 20121 Milano (MI)');
});

test('after a replacement, the old sheet is refused and the new sheet checks in', async ({
  arrange,
  browser,
  camera,
  openPhone,
}) => {
  const { admin, supplier } = await arrange.createAcceptedJob();
  const { page: adminPage } = await openPhone(admin);
  await openBuildingSection(adminPage, 'QR code');

  async function photographSheet() {
    const download = await shareFile(getButton(adminPage, 'Printable PDF'));
    const sheetPage = await browser.newPage();
    await sheetPage.setContent(await readFile(await download.path(), 'utf8'));
    const png = await sheetPage.locator('.code').screenshot();
    await sheetPage.close();
    return png;
  }

  await camera.showImage(await photographSheet());
  await getButton(adminPage, 'Replace this code').click();
  await getButton(adminPage, 'Replace code').click();
  await expect(adminPage.getByText('New code ready.')).toBeVisible();
  const { page } = await openPhone(supplier);
  await openJob(page);
  await openScanner(page);
  await expect(getHeading(page, 'This code belongs to another building')).toBeVisible();

  await camera.showImage(await photographSheet());
  await getButton(page, 'Scan again').click();
  await expect(getHeading(page, 'Checked in')).toBeVisible();
});

test('a renamed Word file is refused, and the next PDF becomes the current version', async ({
  arrange,
  browser,
  openPhone,
}) => {
  const scene = await arrange.createAcceptedJob();
  const version = await arrange.publishDuvri(scene.admin, scene.building, await createPdf(browser, 'First.pdf'));
  await acknowledgeDuvri(scene, version.id);
  const { page } = await openPhone(scene.admin);
  await openBuildingSection(page, 'DUVRI');

  await chooseFiles(getButton(page, 'Upload new version'), [
    { name: 'Word.pdf', mimeType: 'application/pdf', buffer: Buffer.from('PK\x03\x04word/document.xml') },
  ]);
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toContainText('This file is not a PDF');
  await expect(getCard(page, 'First.pdf')).toContainText('Current');

  await chooseFiles(getButton(page, 'Choose another'), [await createPdf(browser, 'DUVRI Forlì.pdf')]);
  await getButton(page, 'Publish').click();
  await expect(getCard(page, 'DUVRI Forlì.pdf')).toContainText('Current');
  await expect(getCard(page, 'First.pdf')).toContainText('Replaced');

  await page.getByRole('radio', { name: 'Read by' }).click();
  await expect(getCard(page, 'Marco Ferri')).toContainText(/Read on .*Replaced version of/);
});

test('the DUVRI downloads on acceptance and opens offline after a restart', async ({ arrange, browser, openPhone }) => {
  const { admin, supplier, building } = await arrange.createOfferedJob();
  const { fileKey } = await arrange.publishDuvri(admin, building, await createPdf(browser));
  const phone = await openPhone(supplier);
  const { page } = phone;
  await getButton(page, 'View offer').click();
  await getButton(page, 'Accept job').click();
  await expect.poll(() => listStoredFiles(page)).toContain(`downloads/${fileKey}/DUVRI.pdf`);
  await waitUntilCached(page, fileKey);

  await phone.goOffline();
  await phone.restart();
  await openJob(page);
  await getButton(page, /^DUVRI/).click();

  await expect(page.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible();
  await expect(getVisibleText(page, 'You can read it now. Connect to confirm.')).toBeVisible();
});
