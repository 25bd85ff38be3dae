import { screen, userEvent, within } from '@testing-library/react-native';

import { buildJob, CREATED_AT, createMemoryServer } from '../../../dev/memoryServer';
import { pressButton } from '../../testing/controls';
import { renderScreen } from '../../testing/render';

const ACCEPTED = { status: 'active', seenAt: CREATED_AT, acceptedAt: '2027-01-04T09:02:00Z' };

async function renderJob(job, otherJobs = []) {
  const environment = await renderScreen(
    'JobDetail',
    { jobId: job.id },
    { server: createMemoryServer({ jobs: [job, ...otherJobs] }) },
  );
  await screen.findByText(job.damageDescription);
  return environment;
}

function buildAttempt(job) {
  return { ...job, supplierName: job.supplier.displayName, supplierCompany: job.supplier.company };
}

test('an offer shows which steps are done', async () => {
  await renderJob(buildJob({ seenAt: CREATED_AT }));

  expect(screen.getByRole('listitem', { name: /^Seen, done, .*10:00$/ })).toBeOnTheScreen();
  expect(screen.getByRole('listitem', { name: 'Accepted, not yet' })).toBeOnTheScreen();
});

test('an offer with a backup names who is next and when', async () => {
  const fallbackSuppliers = [{ id: 'supplier-2', displayName: 'Sara Gallo', company: 'Termoidraulica Gallo' }];
  await renderJob(buildJob({ fallbackSuppliers, offerTimeoutMinutes: 10, offerExpiresAt: '2027-01-04T09:10:00Z' }));

  expect(screen.getByText(/10:10 the offer passes to Termoidraulica Gallo/)).toBeOnTheScreen();
});

test('a replaced offer moves on to the latest one and keeps the history', async () => {
  const firstJob = buildJob({ status: 'cancelled', cancelCause: 'timeout', closedAt: CREATED_AT });
  const secondJob = buildJob({ supplier: { displayName: 'Sara Gallo', company: null, phone: null } });
  const attempts = [firstJob, secondJob].map(buildAttempt);
  await renderJob({ ...firstJob, attempts }, [{ ...secondJob, attempts }]);

  expect(await screen.findByText('Sara Gallo')).toBeOnTheScreen();
  expect(screen.getByText('Earlier offers')).toBeOnTheScreen();
  expect(screen.getByRole('listitem', { name: /^No reply in time/ })).toBeOnTheScreen();
});

test('a future arrival estimate leads the screen', async () => {
  await renderJob(buildJob({ ...ACCEPTED, arrivalAt: new Date(Date.now() + 1_800_000).toISOString() }));

  expect(screen.getByText(/^Arriving by/)).toBeOnTheScreen();
  expect(screen.getByText('Accepted in 2 min')).toBeOnTheScreen();
});

test('a missed arrival estimate is pointed out', async () => {
  await renderJob(buildJob({ ...ACCEPTED, arrivalAt: new Date(Date.now() - 60_000).toISOString() }));

  expect(screen.getByText('The supplier has not checked in yet.')).toBeOnTheScreen();
});

test('an open visit shows the on-site indicator', async () => {
  await renderJob(buildJob({ ...ACCEPTED, onSiteSince: new Date().toISOString() }));

  expect(screen.getByText(/^On site since /)).toBeOnTheScreen();
});

test('Close job is disabled with its reason before a statement exists', async () => {
  await renderJob(buildJob(ACCEPTED));

  expect(screen.getByRole('button', { name: 'Close job' })).toBeDisabled();
  expect(screen.getByText(/once the supplier submits the final statement/)).toBeOnTheScreen();
});

test('cancelling sends the reason and shows the cancelled job', async () => {
  const { server } = await renderJob(buildJob({ allowedActions: ['cancel'] }));

  await pressButton('Cancel job');
  await userEvent.press(screen.getByRole('radio', { name: 'Sent by mistake' }));
  await pressButton('Yes, cancel job');

  expect(await screen.findByText('Job cancelled')).toBeOnTheScreen();
  expect(server.getRequests('POST', '/jobs/{id}/cancel')).toMatchObject([{ body: { reason: 'Sent by mistake' } }]);
});

test('a closed job offers no action', async () => {
  await renderJob(buildJob({ ...ACCEPTED, status: 'closed', closedAt: CREATED_AT }));

  expect(screen.getByText('Job closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Close job|Cancel job|Offer to another supplier/ })).toBeNull();
});

test('an unknown job shows the server’s message', async () => {
  await renderScreen('JobDetail', { jobId: 'unknown' });

  expect(await screen.findByText('This no longer exists.')).toBeOnTheScreen();
});

test('Close job shows the total before it approves the statement', async () => {
  const statement = { revision: 1, state: 'submitted', totalCents: 13750, submittedAt: CREATED_AT };
  const { server } = await renderJob(
    buildJob({ ...ACCEPTED, status: 'submitted', statement, allowedActions: ['approve_statement'] }),
  );

  await pressButton('Close job');

  expect(screen.getByRole('button', { name: 'Approve and close' })).toBeOnTheScreen();
  const [sheet] = screen.getAllByLabelText('Close this job?');
  expect(within(sheet).getByText('€137.50')).toBeOnTheScreen();
  expect(server.getRequests('POST', '/jobs/{id}/statement/approve')).toEqual([]);
});

test('a declined job that still needs a supplier offers no job report', async () => {
  await renderJob(buildJob({ status: 'declined', declineReason: 'Too far away', closedAt: CREATED_AT }));

  expect(screen.getByText('Offer declined')).toBeOnTheScreen();
  expect(screen.queryByText('Job report')).toBeNull();
});
