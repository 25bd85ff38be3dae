import { readFile } from 'node:fs/promises';

import {
  captureScreen,
  chooseFiles,
  createPdf,
  expect,
  getButton,
  getCard,
  LONG_BUILDING_NAME,
  stallRequests,
  test,
} from '../support';
import { acknowledgeDuvri, openBuildingSection, openJob, shareFile } from '../support/site';

const A4_VIEWPORT = { width: 794, height: 1123 };

const BUILDINGS = {
  '': { name: 'Condominio Aurora' },
  '-long-name': {
    name: LONG_BUILDING_NAME,
    street: 'Viale dei Caduti della Liberazione e della Resistenza 118/B <interno>',
    city: 'San Valentino in Abruzzo Citeriore',
  },
};

for (const [suffix, fields] of Object.entries(BUILDINGS)) {
  test(`QR code${suffix}`, async ({ arrange, browser, openPhone }) => {
    const admin = await arrange.createAdmin();
    await arrange.createBuilding(admin, fields);
    const { page } = await openPhone(admin);
    await openBuildingSection(page, 'QR code', fields.name);
    await captureScreen(page, `qr-code${suffix}`);

    const download = await shareFile(getButton(page, 'Printable PDF'));
    const sheetPage = await browser.newPage({ viewport: A4_VIEWPORT, isMobile: false });
    await sheetPage.setContent(await readFile(await download.path(), 'utf8'));
    await captureScreen(sheetPage, `qr-sheet${suffix}`);
    expect((await sheetPage.pdf({ format: 'A4' })).toString('latin1')).toContain('/Count 1\n');
    await sheetPage.close();

    await getButton(page, 'Replace this code').click();
    await captureScreen(page, `qr-code-replace${suffix}`);
  });
}

test('first DUVRI', async ({ arrange, browser, openPhone }) => {
  const admin = await arrange.createAdmin();
  await arrange.createBuilding(admin);
  const { page } = await openPhone(admin);
  await openBuildingSection(page, 'DUVRI');
  await expect(page.getByText('No DUVRI on file')).toBeVisible();
  await captureScreen(page, 'duvri-empty');

  await chooseFiles(getButton(page, 'Upload DUVRI'), [
    { name: 'Valutazione rischi.pdf', mimeType: 'application/pdf', buffer: Buffer.from('PK\x03\x04') },
  ]);
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'duvri-refused');

  await chooseFiles(getButton(page, 'Choose another'), [await createPdf(browser, 'DUVRI Aurora 2027.pdf')]);
  await expect(getButton(page, 'Publish')).toBeVisible();
  await captureScreen(page, 'duvri-picked');

  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Network.enable');
  const conditions = { offline: false, latency: 0, downloadThroughput: -1 };
  await devTools.send('Network.emulateNetworkConditions', { ...conditions, uploadThroughput: 4000 });
  await getButton(page, 'Publish').click();
  await expect(page.getByRole('progressbar', { name: 'Upload progress' })).toBeVisible();
  await captureScreen(page, 'duvri-uploading');
  await devTools.send('Network.emulateNetworkConditions', { ...conditions, uploadThroughput: -1 });

  await page.getByRole('radio', { name: 'Read by' }).click();
  await captureScreen(page, 'duvri-unread');
});

test('DUVRI history', async ({ arrange, browser, clock, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  const { admin, building } = scene;
  const firstVersion = await arrange.publishDuvri(admin, building, await createPdf(browser, 'DUVRI Aurora.pdf'));
  await clock.advance(7200);
  await acknowledgeDuvri(scene, firstVersion.id);
  await clock.advance(6 * 86_400);
  const version = await arrange.publishDuvri(admin, building, await createPdf(browser, `${LONG_BUILDING_NAME}.pdf`));
  const supplier = await arrange.createSupplier(admin, { displayName: 'Sara Gallo', company: 'Termoidraulica Gallo' });
  await clock.advance(1500);
  await acknowledgeDuvri(await arrange.createAcceptedJob({ admin, supplier, building }), version.id);

  const { page } = await openPhone(admin);
  await openBuildingSection(page, 'DUVRI');
  await expect(getCard(page, 'DUVRI Aurora.pdf')).toBeVisible();
  await captureScreen(page, 'duvri-versions');
  await page.getByRole('radio', { name: 'Read by' }).click();
  await expect(getCard(page, 'Marco Ferri')).toBeVisible();
  await captureScreen(page, 'duvri-acknowledgements');
});

test('DUVRI viewer with a poor connection', async ({ arrange, browser, openPhone }) => {
  const { admin, supplier, building } = await arrange.createAcceptedJob();
  await arrange.publishDuvri(admin, building, await createPdf(browser));
  const phone = await openPhone();
  const { page } = phone;
  await page.route('**/files/*', (route) => route.abort());
  await phone.signIn(supplier.email);
  await openJob(page);
  await getButton(page, /^DUVRI/).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'duvri-viewer-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('img', { name: 'Page 1 of 2' })).toBeVisible();
  await phone.goOffline();
  await captureScreen(page, 'duvri-viewer-offline');
});

test('DUVRI history that does not load', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin();
  await arrange.createBuilding(admin);
  const { page } = await openPhone(admin);
  const failRequests = await stallRequests(page, '**/duvri-versions*');
  await openBuildingSection(page, 'DUVRI');
  await captureScreen(page, 'duvri-loading');
  failRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'duvri-error');
});
