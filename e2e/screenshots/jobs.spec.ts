import { randomUUID } from 'node:crypto';

import {
  captureAt,
  captureScreen,
  captureWhenVisible,
  createPdf,
  createPhoto,
  expect,
  getButton,
  getVisibleText,
  LONG_BUILDING_NAME,
  LONG_COMPANY_NAME,
  stallRequests,
  test,
  WITHOUT_NOTIFICATIONS,
} from '../support';
import { getJobCard } from '../support/jobs';
import { addReportLines, SAMPLE_LABOUR, SAMPLE_MATERIAL, submitStatement } from '../support/statements';

/** Submits a statement of €137.50. */
async function submitSampleStatement(scene) {
  await addReportLines(scene, [SAMPLE_LABOUR, SAMPLE_MATERIAL]);
  return submitStatement(scene);
}

/** One administrator and one supplier with a closed, a submitted, an on-site and an offered job. */
async function createJobsInEachStatus(arrange) {
  const admin = await arrange.createAdmin(WITHOUT_NOTIFICATIONS);
  const supplier = await arrange.createSupplier(admin, WITHOUT_NOTIFICATIONS);
  async function createAcceptedJob(buildingFields, job) {
    const building = await arrange.createBuilding(admin, buildingFields);
    return arrange.createAcceptedJob({ admin, supplier, building, job });
  }

  const closed = await createAcceptedJob({ name: 'Casa Navigli' }, { workType: 'Heating', urgency: 'normal' });
  await admin.api.post(`/jobs/${closed.job.id}/statement/approve`, {
    revision: (await submitSampleStatement(closed)).revision,
  });
  const submitted = await createAcceptedJob({ name: 'Palazzo Verdi' }, { workType: 'Electrical', urgency: 'normal' });
  await submitSampleStatement(submitted);
  const onSite = await createAcceptedJob(
    { name: 'Residenza dei Tigli' },
    { workType: 'Lift', urgency: 'normal', damageDescription: 'The lift stops between the second and third floors.' },
  );
  await arrange.scanQrCode(onSite);
  await supplier.api.post(`/jobs/${onSite.job.id}/updates`, { id: randomUUID(), status: 'in_progress' });
  const offered = await arrange.createOfferedJob({ admin, supplier });
  await supplier.api.post(`/jobs/${offered.job.id}/seen`);
  return { admin, supplier, submitted };
}

test('administrator: first run', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin(WITHOUT_NOTIFICATIONS);
  const { page } = await openPhone(admin);
  await captureWhenVisible(page, 'Add building', 'jobs-admin-first-run');

  await arrange.createBuilding(admin);
  await admin.api.post('/suppliers', { email: arrange.createEmail(), trade: 'Plumbing' });
  await captureWhenVisible(page, 'Add another supplier', 'jobs-admin-first-run-invited');
});

test('administrator: lists and details', async ({ arrange, openPhone }) => {
  const { admin } = await createJobsInEachStatus(arrange);
  const { page } = await openPhone(admin);
  await captureWhenVisible(page, 'Seen by', 'jobs-admin-open');

  await getJobCard(page, 'Palazzo Verdi').click();
  await captureWhenVisible(page, 'Statement sent', 'job-admin-submitted');
  await getButton(page, 'Back').click();

  await getButton(page, 'On site: 1').click();
  await captureWhenVisible(page, 'Show all', 'jobs-admin-on-site');
  await getJobCard(page, 'Residenza dei Tigli').click();
  await captureWhenVisible(page, 'on site now', 'job-admin-on-site');
  await captureAt(getButton(page, 'Cancel job'), 'job-admin-on-site-actions', 'start');
  await getButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'Done' }).click();
  await captureWhenVisible(page, 'Casa Navigli', 'jobs-admin-done');
  await getJobCard(page, 'Casa Navigli').click();
  await captureWhenVisible(page, 'Statement sent', 'job-admin-closed');
  await getButton(page, 'Back').click();

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox').fill('garibaldi');
  await captureWhenVisible(page, 'No results', 'jobs-admin-no-results');
});

test('administrator: an offer and its backups', async ({ arrange, openPhone, clock }) => {
  const admin = await arrange.createAdmin(WITHOUT_NOTIFICATIONS);
  const backup = await arrange.createSupplier(admin, { displayName: 'Sara Gallo', company: 'Termoidraulica Gallo' });
  const { supplier, job } = await arrange.createOfferedJob({ admin, job: { fallbackSupplierIds: [backup.id] } });
  const { page } = await openPhone(admin);
  await page.getByRole('radio', { name: 'Needs you' }).click();
  await captureWhenVisible(page, 'Nothing needs you', 'jobs-admin-nothing-needed');
  await page.getByRole('radio', { name: 'Open' }).click();
  await getJobCard(page).click();
  await captureWhenVisible(page, 'Backup suppliers', 'job-admin-offered');

  await supplier.api.post(`/jobs/${job.id}/decline`, { reason: 'Busy on another job' });
  await expect(page.getByRole('heading', { name: 'Earlier offers' })).toBeVisible();
  await clock.advance(11 * 60);
  await captureWhenVisible(page, /^No reply for/, 'job-admin-unanswered');
  await captureAt(page.getByRole('heading', { name: 'Earlier offers' }), 'job-admin-earlier-offers', 'start');

  const { items } = await backup.api.get('/jobs');
  await backup.api.post(`/jobs/${items[0].id}/accept`, { arrivalMinutes: 30 });
  await captureWhenVisible(page, /^Arriving by/, 'job-admin-accepted');

  await getButton(page, 'Cancel job').click();
  await captureWhenVisible(page, 'Cancel this job?', 'job-admin-cancel-sheet');
  await page.getByRole('radio', { name: 'Solved another way' }).click();
  await getButton(page, 'Yes, cancel job').click();
  await captureWhenVisible(page, 'Job cancelled', 'job-admin-cancelled');
});

test('administrator: declined and unanswered offers', async ({ arrange, openPhone, clock }) => {
  const admin = await arrange.createAdmin(WITHOUT_NOTIFICATIONS);
  const supplier = await arrange.createSupplier(null);
  await admin.api.post('/suppliers', { email: supplier.email, trade: 'Plumbing', phone: '+39 333 555 0101' });
  const building = await arrange.createBuilding(admin, { name: 'Palazzo Verdi' });
  await arrange.createOfferedJob({ admin, supplier, building });
  const { job } = await arrange.createOfferedJob({ admin, supplier });
  await supplier.api.post(`/jobs/${job.id}/decline`, { reason: 'Busy on another job' });
  await clock.advance(12 * 60);
  await expect.poll(async () => (await admin.api.get('/jobs/counts')).needsAttention).toBe(2);
  const { page } = await openPhone(admin);

  await page.getByRole('radio', { name: 'Needs you' }).click();
  await captureWhenVisible(page, 'No reply from', 'jobs-admin-needs-you');
  await getJobCard(page).click();
  await captureWhenVisible(page, 'Offer declined', 'job-admin-declined');
});

test('administrator: offline', async ({ arrange, openPhone }) => {
  const phone = await openPhone(
    (await arrange.createAcceptedJob({ admin: await arrange.createAdmin(WITHOUT_NOTIFICATIONS) })).admin,
  );
  await expect(getJobCard(phone.page)).toBeVisible();
  await phone.goOffline();
  await captureWhenVisible(phone.page, /^Offline/, 'jobs-admin-offline');
  await getJobCard(phone.page).click();
  await captureWhenVisible(phone.page, 'Job accepted', 'job-admin-offline');
});

test('supplier: no jobs', async ({ arrange, openPhone }) => {
  const { page } = await openPhone(await arrange.createSupplier(null));
  await captureWhenVisible(page, 'No jobs yet', 'jobs-supplier-empty');
});

test('supplier: lists and details', async ({ arrange, openPhone }) => {
  const { admin, supplier, submitted } = await createJobsInEachStatus(arrange);
  const phone = await openPhone(supplier);
  const { page } = phone;
  await captureWhenVisible(page, 'View offer', 'jobs-supplier');
  await captureAt(page.getByRole('heading', { name: 'Completed' }), 'jobs-supplier-completed', 'start');

  await getJobCard(page, 'Casa Navigli').click();
  await captureWhenVisible(page, /^Approved · /, 'job-supplier-closed');
  await getButton(page, 'Back').click();

  await getJobCard(page, 'Palazzo Verdi').click();
  await captureWhenVisible(page, 'Access notes', 'job-supplier-submitted');
  await admin.api.post(`/jobs/${submitted.job.id}/statement/return`, {
    revision: 1,
    comment: 'Please list the cable by the metre.',
  });
  await captureWhenVisible(page, 'Scan to check in', 'job-supplier-returned');
  await getButton(page, 'Back').click();

  await getJobCard(page, 'Residenza dei Tigli').last().click();
  await expect(getVisibleText(page, 'on site now')).toBeVisible();
  await phone.goOffline();
  await captureWhenVisible(page, /^Offline/, 'job-supplier-on-site-offline');
});

test('supplier: from offer to active job', async ({ arrange, openPhone, browser }) => {
  const admin = await arrange.createAdmin(WITHOUT_NOTIFICATIONS);
  const fileKeys = [
    await arrange.uploadFile(admin, 'photo', await createPhoto(browser, 0)),
    await arrange.uploadFile(admin, 'photo', await createPhoto(browser, 1)),
  ];
  const { supplier, building } = await arrange.createOfferedJob({
    admin,
    job: { fileKeys, adminNotes: 'The porter has closed the main valve.' },
  });
  await arrange.publishDuvri(admin, building, await createPdf(browser));
  const { page } = await openPhone(supplier);
  await getButton(page, 'View offer').click();
  await captureWhenVisible(page, 'Open in maps', 'job-supplier-offer');

  await getButton(page, 'Decline').click();
  await captureWhenVisible(page, 'Decline this job?', 'job-supplier-decline-sheet');
  await getButton(page, 'Close').click();

  await page.getByRole('radio', { name: '30 min' }).click();
  await getButton(page, 'Accept job').click();
  await captureWhenVisible(page, 'The job is yours', 'job-supplier-accepted');

  await getButton(page, 'Go to job').click();
  await captureWhenVisible(page, 'Scan to check in', 'job-supplier-active');
  await captureAt(page.getByRole('button', { name: 'Work report' }), 'job-supplier-active-sections', 'start');
  await page.getByRole('button', { name: 'Arriving by' }).click();
  await captureWhenVisible(page, 'Update estimate', 'job-supplier-arrival-sheet');
});

test('supplier: an offer with a deadline', async ({ arrange, openPhone, clock }) => {
  const admin = await arrange.createAdmin(WITHOUT_NOTIFICATIONS);
  const backup = await arrange.createSupplier(admin, { company: 'Termoidraulica Gallo' });
  const { supplier } = await arrange.createOfferedJob({
    admin,
    job: { fallbackSupplierIds: [backup.id], offerTimeoutMinutes: 5 },
  });
  const phone = await openPhone(supplier);
  const { page } = phone;
  await getButton(page, 'View offer').click();
  await captureWhenVisible(page, 'or it goes to another supplier', 'job-supplier-offer-deadline');

  await phone.goOffline();
  await getButton(page, 'Accept job').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'job-supplier-accept-offline');

  await clock.advance(6 * 60);
  await phone.goOnline();
  await captureWhenVisible(page, 'Offer expired', 'job-supplier-expired');
});

test('long names', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin({ displayName: LONG_BUILDING_NAME, company: LONG_COMPANY_NAME });
  const supplier = await arrange.createSupplier(admin, { displayName: LONG_BUILDING_NAME, company: LONG_COMPANY_NAME });
  const building = await arrange.createBuilding(admin, { name: LONG_BUILDING_NAME, street: LONG_BUILDING_NAME });
  await arrange.createOfferedJob({ admin, supplier, building, job: { workType: LONG_COMPANY_NAME } });

  const { page: adminPage } = await openPhone(admin);
  await captureWhenVisible(adminPage, 'Sent to', 'jobs-admin-long-names');
  await getJobCard(adminPage, LONG_BUILDING_NAME).click();
  await captureWhenVisible(adminPage, 'Waiting for a reply', 'job-admin-long-names');

  const { page } = await openPhone(supplier);
  await captureWhenVisible(page, 'View offer', 'jobs-supplier-long-names');
  await getButton(page, 'View offer').click();
  await captureWhenVisible(page, 'Open in maps', 'job-supplier-offer-long-names');
  await getButton(page, 'Accept job').click();
  await getButton(page, 'Go to job').click();
  await captureWhenVisible(page, 'Scan to check in', 'job-supplier-active-long-names');
});

test('loading and error', async ({ arrange, openPhone }) => {
  const admin = await arrange.createAdmin(WITHOUT_NOTIFICATIONS);
  const phone = await openPhone();
  const { page } = phone;
  const failRequests = await stallRequests(page, /\/jobs(\?|\/counts)/);

  await phone.signIn(admin.email);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen(page, 'jobs-loading');

  failRequests();
  await captureWhenVisible(page, 'Retry', 'jobs-error');
});
