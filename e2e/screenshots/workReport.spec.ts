import {
  captureScreen,
  captureWhenVisible,
  expect,
  fillFields,
  getButton,
  getCard,
  getVisibleText,
  stallRequests,
  test,
} from '../support';
import { recordVisit } from '../support/site';
import { addReportLines, SAMPLE_LABOUR, SAMPLE_MATERIAL, submitStatement } from '../support/statements';
import { addLine, COPPER_ELBOWS, createLine, createSilentScene, fillReport, openSection } from '../support/work';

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
  await recordVisit(arrange, clock, scene, 146);
  await getCard(page, 'Add as').waitFor();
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

  await getCard(page, 'Copper elbow').click();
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
  await getCard(page, 'Copper elbow').click();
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

  await phone.restart();
  await captureWhenVisible(page, '3 items could not be sent', 'jobs-supplier-failed-items');
});

test('a full report', async ({ arrange, openPhone }) => {
  const scene = await createSilentScene(arrange);
  await fillReport(scene);
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Work report');
  await captureWhenVisible(page, 'at most 500 lines', 'report-full');
});

test('a report that has not loaded, with an unsent line', async ({ arrange, openPhone }) => {
  const { supplier } = await createSilentScene(arrange);
  const phone = await openPhone();
  const { page } = phone;
  await page.route(/\/report(-lines\/.*)?$/, (route) => route.abort());
  await phone.signIn(supplier.email);
  await openSection(page, 'Work report');
  await addLine(page, 'material', COPPER_ELBOWS);
  await expect(page.getByText('Added to the work report')).toBeHidden();
  await captureWhenVisible(page, 'Only unsent entries are shown', 'report-unsent-only');
});

test('a line that is deleted on another phone, and a job that is cancelled, while the form is open', async ({
  arrange,
  openPhone,
}) => {
  const scene = await createSilentScene(arrange);
  const line = await createLine(scene, SAMPLE_MATERIAL);
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Work report');
  await getCard(page, 'Copper elbow').click();
  await scene.supplier.api.delete(`/jobs/${scene.job.id}/report-lines/${line.id}`);
  await captureWhenVisible(page, 'This line was deleted', 'report-line-deleted');

  await getButton(page, 'Close').click();
  await getButton(page, 'Add hours').click();
  await scene.admin.api.post(`/jobs/${scene.job.id}/cancel`);
  await captureWhenVisible(page, 'This job is no longer active', 'report-line-locked');
});

test('loading, error and locked', async ({ arrange, openPhone }) => {
  const scene = await createSilentScene(arrange);
  await addReportLines(scene, [SAMPLE_LABOUR, SAMPLE_MATERIAL]);
  await submitStatement(scene);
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
