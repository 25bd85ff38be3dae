import {
  captureScreen,
  captureWhenVisible,
  expect,
  getButton,
  getCard,
  getVisibleText,
  stallRequests,
  test,
  WITHOUT_NOTIFICATIONS,
} from '../support';
import { getJobCard } from '../support/jobs';
import { recordVisit } from '../support/site';
import {
  addReportLines,
  openStatement,
  returnStatement,
  SAMPLE_LABOUR,
  SAMPLE_MATERIAL,
  submitStatement,
} from '../support/statements';
import { addLine } from '../support/work';

const LONG_NAME =
  'Impresa Termoidraulica Fratelli Castelnuovo-Tedeschi di Gianfrancesco e Pierdomenico Castelnuovo-Tedeschi & C. S.n.c.';
const NOTES = 'Replaced the split section and tested it under pressure.';
const COMMENT = 'We agreed €35 an hour, and the call-out is in the yearly contract.';

async function captureBottom(page, name) {
  await getVisibleText(page, 'not a tax invoice').scrollIntoViewIfNeeded();
  await captureScreen(page, name);
}

/** Notifications are off, because their banner would cover the header. */
async function createJob(arrange, profile = {}) {
  const admin = await arrange.createAdmin({ ...WITHOUT_NOTIFICATIONS, ...profile });
  const supplier = await arrange.createSupplier(admin, { ...WITHOUT_NOTIFICATIONS, ...profile });
  return arrange.createAcceptedJob({ admin, supplier });
}

async function createWorkedJob(arrange, clock) {
  const scene = await createJob(arrange);
  await recordVisit(arrange, clock, scene, 146);
  await addReportLines(scene, [SAMPLE_LABOUR, SAMPLE_MATERIAL]);
  return scene;
}

test('supplier: writing and submitting', async ({ arrange, clock, openPhone }) => {
  const { supplier } = await createWorkedJob(arrange, clock);
  const { page } = await openPhone(supplier);
  await openStatement(page);
  await captureWhenVisible(page, 'Needs your rate', 'statement-form');

  await getButton(page, 'Submit statement').click();
  await captureWhenVisible(page, 'Enter your hourly rate.', 'statement-form-invalid');

  await page.getByLabel('Labour rate').fill('40');
  await getButton(page, 'Add a charge or discount').click();
  await getButton(page, 'Add line').click();
  await captureWhenVisible(page, 'Enter the amount.', 'statement-extra-line-invalid');
  await page.getByLabel('Description').fill('Night call-out');
  await page.getByLabel('Amount').fill('50');
  await getButton(page, 'Add line').click();
  await expect(getButton(page, 'Add line')).toBeHidden();
  await getButton(page, 'Add a charge or discount').click();
  await page.getByRole('radio', { name: 'Discount' }).click();
  await page.getByLabel('Description').fill('Agreed discount');
  await page.getByLabel('Amount').fill('500');
  await getButton(page, 'Add line').click();
  await captureWhenVisible(page, 'The total cannot be negative', 'statement-form-negative');

  await getCard(page, 'Edit Agreed discount').click();
  await page.getByLabel('Amount').fill('7,50');
  await captureScreen(page, 'statement-extra-line-edit');
  await getButton(page, 'Save line').click();
  await expect(getButton(page, 'Save line')).toBeHidden();
  await page.getByLabel('Notes (optional)').fill(NOTES);
  await captureBottom(page, 'statement-form-filled');

  await getButton(page, 'Submit statement').click();
  await captureWhenVisible(page, 'Submitting locks the work report', 'statement-confirm');
  await getButton(page, 'Submit and lock report').click();
  await captureWhenVisible(page, 'Statement submitted', 'statement-supplier-submitted');
});

test('supplier: blocked, empty and no longer active', async ({ arrange, openPhone }) => {
  const scene = await createJob(arrange);
  const phone = await openPhone(scene.supplier);
  const { page } = phone;
  await openStatement(page);
  await captureWhenVisible(page, 'The report is empty', 'statement-form-empty-report');

  await phone.goOffline();
  await captureWhenVisible(page, 'Submitting needs a connection', 'statement-form-offline');
  await phone.goOnline();

  await arrange.scanQrCode(scene);
  await captureWhenVisible(page, 'You are still checked in', 'statement-form-on-site');

  await scene.admin.api.post(`/jobs/${scene.job.id}/cancel`);
  await captureWhenVisible(page, 'This job is not active', 'statement-form-cancelled');
});

test('supplier: time on site without hours', async ({ arrange, clock, openPhone }) => {
  const scene = await createJob(arrange);
  await recordVisit(arrange, clock, scene, 146);
  await addReportLines(scene, [SAMPLE_MATERIAL]);
  const { page } = await openPhone(scene.supplier);
  await openStatement(page);
  await captureWhenVisible(page, 'Your time on site is not billed', 'statement-form-unbilled');
});

test('supplier: pending items and a stale report', async ({ arrange, clock, openPhone }) => {
  const scene = await createWorkedJob(arrange, clock);
  const { page } = await openPhone(scene.supplier);
  await openStatement(page);
  await page.getByLabel('Labour rate').fill('40');
  await getButton(page, 'Submit statement').click();
  await addReportLines(scene, [SAMPLE_MATERIAL]);
  await getButton(page, 'Submit and lock report').click();
  await captureWhenVisible(page, 'The work report has changed', 'statement-form-stale');

  await page.route('**/report-lines/*', (route) => route.abort());
  await getButton(page, 'Edit work report').click();
  await addLine(page, 'hours', { Hours: '1' });
  await getButton(page, 'Back').click();
  await getVisibleText(page, '1 report line still to send').scrollIntoViewIfNeeded();
  await expect(getVisibleText(page, 'Added to the work report')).toBeHidden();
  await captureScreen(page, 'statement-form-pending');
});

test('supplier: returned', async ({ arrange, clock, openPhone }) => {
  const scene = await createWorkedJob(arrange, clock);
  await submitStatement(scene, { extraLines: [{ description: 'Night call-out', amountCents: 5000 }] });
  const { page } = await openPhone(scene.supplier);
  await openStatement(page);
  await expect(getVisibleText(page, 'Night call-out')).toBeVisible();

  await returnStatement(scene, 1, COMMENT);
  await captureWhenVisible(page, 'Edit statement', 'statement-supplier-returned');
  await getButton(page, 'Edit statement').click();
  await captureWhenVisible(page, 'From the work report', 'statement-form-returned');
});

test('administrator: review, return and approval', async ({ arrange, clock, openPhone }) => {
  const scene = await createWorkedJob(arrange, clock);
  await submitStatement(scene, { notes: NOTES });
  const phone = await openPhone(scene.admin);
  const { page } = phone;
  await openStatement(page);
  await captureWhenVisible(page, 'Copper elbow 22 mm', 'statement-review');

  await phone.goOffline();
  await captureWhenVisible(page, 'Connect to approve', 'statement-review-offline');
  await phone.goOnline();

  await getButton(page, 'Return').click();
  await captureWhenVisible(page, 'Return this statement?', 'statement-return');
  await page.getByLabel('Comment').fill(COMMENT);
  await getButton(page, 'Return statement').click();
  await captureWhenVisible(page, 'Statement returned to the supplier', 'statement-review-returned');

  await addReportLines(scene, [SAMPLE_LABOUR]);
  await submitStatement(scene, { labourRateCents: 3500, extraLines: [{ description: 'Discount', amountCents: -750 }] });
  await expect(getVisibleText(page, 'Statement returned to the supplier')).toBeHidden();
  await captureWhenVisible(page, 'Previous total', 'statement-review-resubmitted');
  await captureBottom(page, 'statement-review-resubmitted-bottom');

  await getButton(page, 'Approve statement').click();
  await captureWhenVisible(page, 'Close this job?', 'statement-approve');
  await returnStatement(scene, 2, 'Check the hours');
  await submitStatement(scene);
  await getButton(page, 'Approve and close').click();
  await captureWhenVisible(page, 'newer statement', 'statement-approve-stale');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Approve statement').click();
  await getButton(page, 'Approve and close').click();
  await captureWhenVisible(page, 'Statement approved', 'statement-review-approved');
});

test('administrator: long names and large amounts', async ({ arrange, openPhone }) => {
  const scene = await createJob(arrange, { company: LONG_NAME });
  await addReportLines(scene, [
    { kind: 'labour', hours: 23.75 },
    { ...SAMPLE_MATERIAL, description: LONG_NAME, quantity: 250.125, unitPriceCents: 999_999_99 },
    ...Array.from({ length: 30 }, (_, index) => ({ ...SAMPLE_MATERIAL, description: `Copper pipe ${index + 10} mm` })),
  ]);
  await submitStatement(scene);
  await returnStatement(scene, 1, COMMENT);
  await submitStatement(scene, { extraLines: [{ description: LONG_NAME, amountCents: -1_000_000_00 }] });
  const { page } = await openPhone(scene.admin);
  await openStatement(page);
  await captureWhenVisible(page, 'Previous total', 'statement-review-long');
  await getButton(page, 'Show all 31 materials').click();
  await captureWhenVisible(page, 'Copper pipe 16 mm', 'statement-materials');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureBottom(page, 'statement-review-long-bottom');
  await getButton(page, 'Approve statement').click();
  await captureWhenVisible(page, 'Close this job?', 'statement-approve-long');
});

test('administrator: loading, error and cancelled', async ({ arrange, clock, openPhone }) => {
  const scene = await createWorkedJob(arrange, clock);
  await submitStatement(scene);
  const { page } = await openPhone(scene.admin);
  const failRequests = await stallRequests(page, '**/jobs/*/statement');
  await getJobCard(page).click();
  await getButton(page, 'Review statement').click();
  await captureScreen(page, 'statement-loading');
  failRequests();
  await captureWhenVisible(page, 'This did not load', 'statement-error');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await scene.admin.api.post(`/jobs/${scene.job.id}/cancel`);
  await captureWhenVisible(page, 'This statement was not approved.', 'statement-review-cancelled');
});
