import { readFile } from 'node:fs/promises';

import {
  createPdf,
  createPhoto,
  expect,
  fillFields,
  getButton,
  getCard,
  getHeading,
  getNotification,
  getVisibleText,
  openTab,
  test,
  WITHOUT_NOTIFICATIONS,
} from './support';
import { fillJob } from './support/dispatch';
import { getJobCard } from './support/jobs';
import { getCodeText, openScanner, shareFile } from './support/site';
import {
  addReportLines,
  openStatement,
  returnStatement,
  SAMPLE_LABOUR,
  SAMPLE_MATERIAL,
  submitStatement,
} from './support/statements';
import { addLine, COPPER_ELBOWS, createSilentScene, openSection, postUpdate } from './support/work';

const COMMENT = 'We agreed €35 an hour.';

const getRateField = (page) => page.getByRole('textbox', { name: 'Labour rate' });
const getStatement = ({ admin, job }) => admin.api.get(`/jobs/${job.id}/statement`);

/** Notifications are off, because their banner covers the Back button and quotes the screen's text. */
async function createWorkedJob(arrange) {
  const scene = await createSilentScene(arrange);
  await addReportLines(scene, [SAMPLE_LABOUR, SAMPLE_MATERIAL]);
  return scene;
}

async function submitForm(page) {
  await getButton(page, 'Submit statement').click();
  await getButton(page, 'Submit and lock report').click();
  await expect(getVisibleText(page, /^Submitted \d/)).toBeVisible();
}

async function scanCode(page, outcome) {
  await openScanner(page);
  await expect(getHeading(page, outcome)).toBeVisible();
  await expect(getHeading(page, outcome)).toBeHidden({ timeout: 15_000 });
}

test('acceptance check 7: report total', async ({ arrange, openPhone }) => {
  const scene = await arrange.createAcceptedJob();
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Work report');
  await addLine(page, 'material', COPPER_ELBOWS);
  await addLine(page, 'hours', { Hours: '2.5' });
  await getButton(page, 'Back').click();
  await getCard(page, /^Final statement/).click();

  await getRateField(page).fill('40.00');

  await expect(getVisibleText(page, /^Total\s*€137\.50$/)).toBeVisible();
  await submitForm(page);
  expect(await getStatement(scene)).toMatchObject({ totalCents: 13750 });
});

test('acceptance check 10: statement returned', async ({ arrange, openPhone }) => {
  const scene = await arrange.createAcceptedJob({ admin: await arrange.createAdmin(WITHOUT_NOTIFICATIONS) });
  await addReportLines(scene, [SAMPLE_LABOUR, SAMPLE_MATERIAL]);
  await submitStatement(scene);
  const { page } = await openPhone(scene.supplier);
  await openSection(page, 'Work report');
  await expect(getVisibleText(page, 'Copper elbow 22 mm')).toBeVisible();
  await expect(getButton(page, 'Add hours')).toBeHidden();
  const { page: adminPage } = await openPhone(scene.admin);
  await openStatement(adminPage);

  await getButton(adminPage, 'Return').click();
  await expect(getButton(adminPage, 'Return statement')).toBeDisabled();
  await fillFields(adminPage, { Comment: COMMENT });
  await getButton(adminPage, 'Return statement').click();

  const notification = getNotification(page);
  await expect(notification).toContainText(COMMENT);
  await expect(notification).toBeHidden();
  await addLine(page, 'hours', { Hours: '1' });
  await expect
    .poll(() => scene.admin.api.get(`/jobs/${scene.job.id}`))
    .toMatchObject({ status: 'active', report: { labourHours: 3.5 } });
  await getButton(page, 'Back').click();
  await expect(page.getByText(COMMENT, { exact: true })).toBeInViewport();
});

test('a job runs from offer to closed through both roles’ screens', async ({
  arrange,
  browser,
  camera,
  clock,
  openPhone,
}) => {
  test.slow();
  const admin = await arrange.createAdmin(WITHOUT_NOTIFICATIONS);
  const supplier = await arrange.createSupplier(admin, WITHOUT_NOTIFICATIONS);
  const building = await arrange.createBuilding(admin);
  await arrange.createBuilding(admin, { name: 'Palazzo Saffi' });
  await arrange.publishDuvri(admin, building, await createPdf(browser));
  await camera.showQrCode(getCodeText(building));
  const { page: adminPage } = await openPhone(admin);
  const { page } = await openPhone(supplier);

  await test.step('the administrator offers the job, and the supplier accepts', async () => {
    await fillJob(adminPage);
    await getButton(adminPage, 'Send to Idraulica Ferri').click();
    await getCard(page, 'View offer').click();
    await getButton(page, 'Accept job').click();
    await getButton(page, 'Go to job').click();
  });

  await test.step('the supplier reads the DUVRI and checks in', async () => {
    await getCard(page, /^DUVRI/).click();
    await getButton(page, 'I have read this document').click();
    await scanCode(page, 'Checked in');
    await expect(getVisibleText(adminPage, /On site since/)).toBeVisible();
  });

  await test.step('the supplier records the work', async () => {
    await getCard(page, /^Updates/).click();
    await postUpdate(page, 'The joint is replaced.', [await createPhoto(browser, 0)]);
    await getButton(page, 'Back').click();
    await getCard(page, /^Work report/).click();
    await addLine(page, 'material', COPPER_ELBOWS);
    await addLine(page, 'hours', { Hours: '2.5' });
    await getButton(page, 'Back').click();
    await expect(getCard(adminPage, /^Work report/)).toContainText('2.5 h');
  });

  await test.step('the statement leads to the check-out, and is then submitted', async () => {
    await clock.advance(146 * 60);
    await getCard(page, /^Final statement/).click();
    await getRateField(page).fill('40');
    await expect(getButton(page, 'Submit statement')).toBeDisabled();
    await scanCode(page, 'Checked out');
    await submitForm(page);
  });

  await test.step('the administrator approves it', async () => {
    await getButton(adminPage, 'Review statement').click();
    await expect(getVisibleText(adminPage, /2 h \d+ min on site, 1 visit/)).toBeVisible();
    await getButton(adminPage, 'Approve statement').click();
    await expect(adminPage.getByRole('dialog')).toContainText('€137.50');
    await getButton(adminPage, 'Approve and close').click();
  });

  for (const eachPage of [adminPage, page]) {
    await expect(getVisibleText(eachPage, /^Approved \d/)).toBeVisible();
    await expect(getVisibleText(eachPage, /^Closed$/)).toBeVisible();
  }
});

test('a resubmission keeps the rate and extra lines, and shows both totals', async ({ arrange, openPhone }) => {
  const scene = await createWorkedJob(arrange);
  await submitStatement(scene, { extraLines: [{ description: 'Night call-out', amountCents: 5000 }] });
  await returnStatement(scene, 1, COMMENT);
  const { page } = await openPhone(scene.supplier, { locale: 'it-IT' });
  await openStatement(page);
  await expect(getRateField(page)).toHaveValue('40,00');
  await expect(getCard(page, /^Edit Night call-out/)).toBeVisible();

  await getRateField(page).fill('35,00');
  await submitForm(page);

  const { page: adminPage } = await openPhone(scene.admin);
  await openStatement(adminPage);
  await expect(getVisibleText(adminPage, /^Total\s*€175\.00$/).first()).toBeVisible();
  await expect(getVisibleText(adminPage, 'Previous total €187.50')).toBeVisible();
});

test('a statement drafted offline survives a restart and is submitted after reconnecting', async ({
  arrange,
  openPhone,
}) => {
  const scene = await createWorkedJob(arrange);
  const { page, goOffline, goOnline, restart } = await openPhone(scene.supplier);
  await openStatement(page);
  await expect(getButton(page, 'Submit statement')).toBeEnabled();
  await goOffline();
  await getRateField(page).fill('40');
  await getButton(page, 'Add a charge or discount').click();
  await page.getByRole('radio', { name: 'Discount' }).click();
  await fillFields(page, { Description: 'Agreed discount', Amount: '7,50' });
  await getButton(page, 'Add line').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, 'Submit statement')).toBeDisabled();

  await goOnline();
  await restart();
  await openStatement(page);
  await submitForm(page);

  expect(await getStatement(scene)).toMatchObject({ totalCents: 13000, extraLines: [{ amountCents: -750 }] });
});

test('Close job shows the total, which then counts for the building', async ({ arrange, openPhone }) => {
  const scene = await createWorkedJob(arrange);
  await submitStatement(scene);
  const { page } = await openPhone(scene.admin);
  await getJobCard(page).click();

  await getButton(page, 'Close job').click();
  await expect(page.getByRole('dialog')).toContainText('€137.50');
  await getButton(page, 'Approve and close').click();

  await expect(getVisibleText(page, /^Job closed$/)).toBeVisible();
  await getButton(page, 'Back').click();
  await openTab(page, 'Buildings');
  await getCard(page, 'Condominio Aurora').filter({ hasText: 'DUVRI' }).click();
  await expect(getVisibleText(page, /^€137\.50$/)).toBeVisible();
});

for (const role of ['admin', 'supplier']) {
  test(`the ${role} shares the job report with one tap`, async ({ arrange, openPhone }) => {
    const scene = await createWorkedJob(arrange);
    await submitStatement(scene);
    const { page } = await openPhone(scene[role]);
    await getJobCard(page).click();

    const file = await shareFile(getCard(page, /^Job report/));

    expect(file.suggestedFilename()).toBe('Job 1 report.pdf');
    expect(await readFile(await file.path(), 'latin1')).toMatch(/^%PDF-.*%%EOF\s*$/s);
  });
}
