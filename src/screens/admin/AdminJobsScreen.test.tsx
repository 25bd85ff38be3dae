import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildBuilding,
  buildInvitedLink,
  buildJob,
  buildSupplierLink,
  CREATED_AT,
  createMemoryServer,
  HttpError,
} from '../../../dev/memoryServer';
import { renderTab } from '../../testing/render';

const SUPPLIER = { displayName: 'Marco Ferri', company: 'Idraulica Ferri', phone: '+39 333 555 0101' };

function buildJobAt(name, number, overrides = {}) {
  return buildJob({ number, building: { ...buildJob().building, name }, supplier: SUPPLIER, ...overrides });
}

const offeredJob = buildJobAt('Condominio Aurora', 4, { allowedActions: ['cancel', 'reassign'] });
const onSiteJob = buildJobAt('Residenza dei Tigli', 3, {
  status: 'active',
  acceptedAt: CREATED_AT,
  onSiteSince: CREATED_AT,
});
const declinedJob = buildJobAt('Palazzo Verdi', 2, {
  status: 'declined',
  closedAt: CREATED_AT,
  declineReason: 'Too far away',
  allowedActions: ['cancel', 'reassign'],
});
const closedJob = buildJobAt('Casa Navigli', 1, { status: 'closed', closedAt: CREATED_AT });

const renderJobsTab = (records) => renderTab('Jobs', { server: createMemoryServer(records) });

const getBuildingNames = () =>
  screen.queryAllByText(/^(Condominio|Residenza|Palazzo|Casa) /).map((element) => element.props.children);

const expectBuildingNames = (expectedNames) => waitFor(() => expect(getBuildingNames()).toEqual(expectedNames));

test('Open lists a declined job first and leaves out closed ones', async () => {
  await renderJobsTab({ jobs: [offeredJob, onSiteJob, declinedJob, closedJob] });

  await expectBuildingNames(['Palazzo Verdi', 'Condominio Aurora', 'Residenza dei Tigli']);
  expect(screen.getByRole('radio', { name: 'Open 3' })).toBeChecked();
});

test('an unanswered offer is listed once, with a way to pass it on', async () => {
  await renderJobsTab({ jobs: [{ ...offeredJob, unansweredAt: CREATED_AT }] });

  expect(await screen.findByRole('button', { name: 'Offer to another supplier' })).toBeOnTheScreen();
  expect(screen.getByText(/^No reply from Idraulica Ferri for/)).toBeOnTheScreen();
  expect(getBuildingNames()).toEqual(['Condominio Aurora']);
});

test('Needs you lists only the jobs that wait for the administrator', async () => {
  await renderJobsTab({ jobs: [offeredJob, declinedJob] });

  await userEvent.press(await screen.findByRole('radio', { name: 'Needs you 1' }));

  await expectBuildingNames(['Palazzo Verdi']);
});

test('a count tile filters the list', async () => {
  await renderJobsTab({ jobs: [offeredJob, onSiteJob] });

  await userEvent.press(await screen.findByRole('button', { name: 'On site: 1' }));

  await expectBuildingNames(['Residenza dei Tigli']);
});

test('search covers finished jobs', async () => {
  await renderJobsTab({ jobs: [offeredJob, closedJob] });

  await userEvent.press(screen.getByRole('button', { name: 'Search' }));
  await userEvent.paste(screen.getByLabelText('Search jobs'), 'navigli');

  await expectBuildingNames(['Casa Navigli']);
});

test('a card calls the supplier in one tap', async () => {
  const { services } = await renderJobsTab({ jobs: [declinedJob] });

  await userEvent.press(await screen.findByRole('button', { name: 'Call Idraulica Ferri' }));

  expect(services.links.openDialer).toHaveBeenCalledWith('+39 333 555 0101');
});

test('a check-out replaces an arrival estimate that is still in the future', async () => {
  const arrivalAt = new Date(Date.now() + 1_800_000).toISOString();
  const lastEvent = { kind: 'checked_out', createdAt: new Date().toISOString() };
  await renderJobsTab({ jobs: [{ ...onSiteJob, onSiteSince: null, arrivalAt, lastEvent }] });

  expect(await screen.findByText('Idraulica Ferri checked out just now')).toBeOnTheScreen();
});

test('offline, the card of a visit older than 14 hours reports the automatic check-out', async () => {
  const { services } = await renderJobsTab({ jobs: [onSiteJob] });
  await screen.findByText(/^Idraulica Ferri, since/);

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByText(/^Idraulica Ferri was checked out automatically/)).toBeOnTheScreen();
});

test('a live event updates the card', async () => {
  const { server } = await renderJobsTab({ jobs: [offeredJob] });
  await screen.findByText(/^Sent to Idraulica Ferri/);

  server.records.jobs = [{ ...offeredJob, seenAt: new Date().toISOString() }];
  act(() => server.emit({ type: 'change', topics: ['jobs'] }));

  expect(await screen.findByText('Seen by Idraulica Ferri just now')).toBeOnTheScreen();
});

test('a job opens from its list entry even if its own request fails', async () => {
  const { server } = await renderJobsTab({ jobs: [offeredJob] });
  server.addRoute('GET', `/jobs/${offeredJob.id}`, () =>
    Promise.reject(new HttpError(400, { code: 'failed', message: 'Try again shortly.' })),
  );

  await userEvent.press(await screen.findByText('Condominio Aurora'));

  expect(screen.getByText(offeredJob.damageDescription)).toBeOnTheScreen();
  expect(await screen.findByText('Some details did not load')).toBeOnTheScreen();
});

test.each([
  ['Add building', {}],
  ['Add supplier', { buildings: [buildBuilding()] }],
  ['Add another supplier', { buildings: [buildBuilding()], suppliers: [buildInvitedLink()] }],
  ['New job', { buildings: [buildBuilding()], suppliers: [buildSupplierLink()] }],
])('the first-run checklist leads to "%s"', async (expectedAction, records) => {
  await renderJobsTab(records);

  await screen.findByText('Welcome to Portone');

  expect(screen.getByRole('button', { name: expectedAction })).toBeOnTheScreen();
});
