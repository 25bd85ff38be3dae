import { expect, fillFields, getButton, getCard, getHeading, getVisibleText, test } from './support';
import { recordVisit } from './support/site';
import { addLine, COPPER_ELBOWS, createLine, fillReport, openSection } from './support/work';

const getRunningTotal = (page) => page.getByRole('group', { name: 'Running total' });
const getReport = ({ admin, job }) => admin.api.get(`/jobs/${job.id}/report`);

test('acceptance check 8: invalid hours', async ({ arrange, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Work report');
  await getButton(page, 'Add hours').click();

  await fillFields(page, { Hours: '0.1' });
  await getButton(page, 'Add to report').click();

  await expect(page.getByText('Hours must be between 0.25 and 24, in steps of 0.25.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Hours' })).toHaveValue('0.1');
  expect((await getReport(scene)).lines).toEqual([]);
});

test('the administrator follows lines live as they are added, edited and deleted', async ({ arrange, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  const { page: adminPage } = await openPhone(scene.admin);
  await openSection(adminPage, 'Work report');
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Work report');

  await addLine(page, 'material', COPPER_ELBOWS);
  await addLine(page, 'hours', { Hours: '2.5' });
  await expect(getRunningTotal(adminPage)).toHaveAccessibleName(/€37\.50 materials, 2\.5 h labour/);

  await getCard(page, 'Copper elbow 22 mm').click();
  await fillFields(page, { Quantity: '4' });
  await getButton(page, 'Save changes').click();
  await expect(getRunningTotal(adminPage)).toContainText('€50.00');

  await getCard(page, 'Copper elbow 22 mm').click();
  await fillFields(page, { Quantity: '5' });
  await getButton(page, 'Delete line').click();
  await getButton(page, 'Yes, delete').click();
  await expect(getRunningTotal(adminPage)).toContainText('€0.00');
  await expect(getRunningTotal(page)).toContainText('€0.00');
});

test('an Italian phone types and shows decimal commas, offline too', async ({ arrange, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  const { page, goOffline, goOnline } = await openPhone(scene.supplier, { locale: 'it-IT' });
  await openSection(page, 'Work report');
  await expect(getHeading(page, 'No hours or materials')).toBeVisible();
  await goOffline();

  await addLine(page, 'material', { Description: 'Tubo di rame', Quantity: '1,005', 'Unit price': '1,00' });
  await expect(getRunningTotal(page)).toContainText('1,01 €');
  await expect(getVisibleText(page, /^Pending$/)).toBeVisible();

  await goOnline();
  await expect(getVisibleText(page, /^Pending$/)).toBeHidden();
  expect(await getReport(scene)).toMatchObject({ materialsCents: 101, lines: [{ quantity: 1.005 }] });
});

test('a finished visit becomes a labour line with one tap', async ({ arrange, openPhone, clock }) => {
  const scene = await arrange.createAcceptedJob();
  await recordVisit(arrange, clock, scene, 146);
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Work report');

  await getButton(page, 'Add as 2.5 h of labour').click();

  await expect(getButton(page, 'Add as 2.5 h of labour')).toBeHidden();
  await expect.poll(() => getReport(scene)).toMatchObject({ labourHours: 2.5 });
});

test('a material from another job is suggested with its unit and last price', async ({ arrange, openPhone }) => {
  const earlierScene = await arrange.createAcceptedJob();
  await createLine(earlierScene, { description: 'Copper pipe 22 mm', quantity: 2, unit: 'm', unitPriceCents: 890 });
  const { admin, supplier } = earlierScene;
  const building = await arrange.createBuilding(admin, { name: 'Casa Navigli' });
  await arrange.createAcceptedJob({ admin, supplier, building });
  const { page } = await openPhone(supplier);
  await openSection(page, 'Work report', 'Casa Navigli');
  await getButton(page, 'Add material').click();

  await fillFields(page, { Description: 'pipe' });
  await getCard(page, 'Copper pipe 22 mm').click();

  await expect(page.getByRole('textbox', { name: 'Unit', exact: true })).toHaveValue('m');
  await expect(page.getByRole('textbox', { name: 'Unit price' })).toHaveValue('8.90');
});

test('a report of 500 lines renders a window of them and names the limit', async ({ arrange, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  await fillReport(scene);
  const { page } = await openPhone(scene.supplier);

  await openSection(page, 'Work report');

  await expect(getRunningTotal(page)).toContainText('€500.00');
  await expect(page.getByText('A work report can have at most 500 lines.')).toBeVisible();
  await expect(getButton(page, 'Add material')).toBeDisabled();
  expect(await getCard(page, /^Part \d+/).count()).toBeLessThan(250);
});
