import { captureScreen, expect, test } from '../support';
import { fillFields } from '../support/accounts';
import { getVisibleText, submitSampleStatement } from '../support/jobs';
import { stallRequests } from '../support/site';
import { addLine, createLine, createSilentScene, getButton, openSection } from '../support/work';

const LONG_DESCRIPTION =
  'Gruppo di pressurizzazione a due pompe centrifughe multistadio con inverter, collettori inox e quadro elettrico trifase';

async function createSampleLines(scene) {
  await createLine(scene, { kind: 'labour', hours: 1.75 });
  await createLine(scene, { description: 'Copper pipe 22 mm', quantity: 1.5, unit: 'm', unitPriceCents: 890 });
  await createLine(scene, { description: 'Copper elbow 22 mm', quantity: 3, unitPriceCents: 1250 });
}

test('report', async ({ arrange, openPhone, clock }) => {
  const scene = await createSilentScene(arrange);
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Work report');
  await captureScreen(page, 'report-empty');

  await createSampleLines(scene);
  await arrange.scanQrCode(scene);
  await clock.advance(146 * 60);
  await arrange.scanQrCode(scene);
  await page.getByRole('button', { name: 'Add as' }).waitFor();
  await captureScreen(page, 'report-supplier');

  const { page: adminPage } = await openPhone(scene.admin);
  await openSection(adminPage, 'Work report');
  await captureScreen(adminPage, 'report-admin');

  await createLine(scene, { description: LONG_DESCRIPTION, quantity: 999.125, unitPriceCents: 98765432 });
  await expect(adminPage.getByText(LONG_DESCRIPTION)).toBeAttached();
  await captureScreen(adminPage, 'report-long-values');
});

test('line forms', async ({ arrange, openPhone }) => {
  const scene = await createSilentScene(arrange);
  await createLine(scene, { description: LONG_DESCRIPTION, quantity: 1, unitPriceCents: 348000 });
  await createSampleLines(scene);
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Work report');

  await getButton(page, 'Add hours').click();
  await fillFields(page, { Hours: '2' });
  await getButton(page, '15 minutes more').click();
  await captureScreen(page, 'report-hours');
  await fillFields(page, { Hours: '0.1' });
  await getButton(page, 'Add to report').click();
  await captureScreen(page, 'report-hours-invalid');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await getButton(page, 'Add material').click();
  await captureScreen(page, 'report-material-suggestions');
  await fillFields(page, { Description: 'Solder', Quantity: '0', 'Unit price': '12abc' });
  await getButton(page, 'Add to report').click();
  await captureScreen(page, 'report-material-invalid');
  await getButton(page, 'Close').click();
  await getButton(page, 'Discard').click();

  await page.getByRole('button', { name: 'Copper elbow' }).click();
  await captureScreen(page, 'report-material-edit');
  await getButton(page, 'Delete line').click();
  await captureScreen(page, 'report-delete');
});

test('pending and failed lines', async ({ arrange, openPhone }) => {
  const scene = await createSilentScene(arrange);
  await createLine(scene, { description: 'Copper elbow 22 mm', quantity: 3, unitPriceCents: 1250 });
  const phone = await openPhone(scene.supplier);
  const { page } = phone;
  await openSection(page, 'Work report');
  await page.getByRole('button', { name: 'Copper elbow' }).click();
  await phone.goOffline();
  await getButton(page, 'Delete line').click();
  await getButton(page, 'Yes, delete').click();
  await addLine(page, 'hours', { Hours: '2,5' });
  await addLine(page, 'material', { Description: 'Ball valve ¾″', 'Unit price': '18,90' });
  await expect(page.getByText('Added to the work report')).toBeHidden();
  await captureScreen(page, 'report-pending');

  await scene.admin.api.post(`/jobs/${scene.job.id}/cancel`);
  await phone.goOnline();
  await expect(getVisibleText(page, /^Failed$/)).toHaveCount(3);
  await captureScreen(page, 'report-failed');
});

test('loading, error and locked', async ({ arrange, openPhone }) => {
  const scene = await createSilentScene(arrange);
  await submitSampleStatement(scene);
  const { page } = await openPhone(scene.admin);
  const failRequests = await stallRequests(page, '**/report');
  await openSection(page, 'Work report');
  await captureScreen(page, 'report-loading');

  failRequests();
  await getButton(page, 'Retry').waitFor();
  await captureScreen(page, 'report-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await page.getByText('Locked while').waitFor();
  await captureScreen(page, 'report-locked');
});
