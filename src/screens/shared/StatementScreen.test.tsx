import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildAdmin,
  buildJob,
  buildMaterialLine,
  buildStatement,
  buildSupplier,
  createMemoryServer,
  HttpError,
} from '../../../dev/memoryServer';
import { pressButton, pressControl } from '../../testing/controls';
import { renderScreen } from '../../testing/render';

const APPROVE_ROUTE = '/jobs/{jobId}/statement/approve';
const RETURN_ROUTE = '/jobs/{jobId}/statement/return';

async function openStatement({ user = buildAdmin(), job: jobOverrides = {}, statement: overrides = {} } = {}) {
  const allowedActions = user.role === 'admin' ? ['approve_statement', 'return_statement'] : [];
  const job = buildJob({ status: 'submitted', allowedActions, ...jobOverrides });
  job.statement = buildStatement(job, overrides);
  const server = createMemoryServer({ user, jobs: [job], statements: [job.statement] });
  const environment = await renderScreen('Statement', { jobId: job.id }, { server });
  await screen.findByText('Labour');
  return { ...environment, job };
}

function getBodies(server, route) {
  return server.getRequests('POST', route).map(({ body }) => body);
}

test('shows the breakdown, with scanned time beside billed time', async () => {
  await openStatement({ statement: { extraLines: [{ description: 'Discount', amountCents: -750 }] } });

  for (const text of ['2.5 h × €40.00', '2 h 26 min on site, 1 visit', '3 pcs × €12.50', '-€7.50']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.queryByText(/Hours differ/)).toBeNull();
});

test('says that it is not a tax invoice', async () => {
  await openStatement();

  expect(screen.getByText('This statement is not a tax invoice.')).toBeOnTheScreen();
});

test('marks hours that differ from the scans', async () => {
  await openStatement({ statement: { labourHours: 5, hoursDiffer: true } });

  expect(screen.getByText('Hours differ by 2 h 34 min')).toBeOnTheScreen();
  expect(screen.getByText('5 h billed, 2 h 26 min scanned on site.')).toBeOnTheScreen();
});

test('shows the previous total beside a resubmission', async () => {
  const earlier = { revision: 1, totalCents: 15000, submittedAt: '2027-01-04T09:00:00Z', returnComment: 'Check rate' };
  await openStatement({ statement: { revision: 2, earlierSubmissions: [earlier] } });

  for (const text of ['Previous total €150.00', '€12.50 less', 'Returned: Check rate']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('renders only a window of 500 lines', async () => {
  const job = buildJob();
  await openStatement({ statement: { lines: Array.from({ length: 500 }, () => buildMaterialLine(job)) } });
  expect(screen.getAllByText('Copper elbow 22 mm')).toHaveLength(6);

  await pressButton('Show all 500 materials');

  const renderedLineCount = screen.getAllByText('Copper elbow 22 mm', { includeHiddenElements: true }).length;
  expect(renderedLineCount).toBeGreaterThan(6);
  expect(renderedLineCount).toBeLessThan(50);
});

test('approves the revision after a confirmation', async () => {
  const { server, services } = await openStatement({ statement: { revision: 3 } });
  await pressButton('Approve statement');
  expect(getBodies(server, APPROVE_ROUTE)).toEqual([]);

  await pressButton('Approve and close');

  await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith('Statement approved'));
  expect(getBodies(server, APPROVE_ROUTE)).toEqual([{ revision: 3 }]);
  expect(await screen.findByText('Closed')).toBeOnTheScreen();
});

test('does not approve a revision that arrives while the confirmation is open', async () => {
  const { server, job } = await openStatement();
  await pressButton('Approve statement');
  Object.assign(job.statement, { revision: 2, totalCents: 99900 });
  act(() => server.emit({ type: 'change', topics: ['job', 'statement'], jobId: job.id }));
  await screen.findAllByText('€999.00', { includeHiddenElements: true });

  await pressButton('Approve and close');

  expect(getBodies(server, APPROVE_ROUTE)).toEqual([{ revision: 1 }]);
});

test('shows why an approval was refused, and does not offer to repeat it', async () => {
  const { server } = await openStatement();
  server.addRoute('POST', APPROVE_ROUTE, () => {
    throw new HttpError(409, { code: 'stale_revision', message: 'The supplier has sent a newer statement.' });
  });
  await pressButton('Approve statement');

  await pressButton('Approve and close');

  expect(await screen.findByText('The supplier has sent a newer statement.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Approve and close' })).toBeDisabled();
});

test('does not return a statement without a comment', async () => {
  await openStatement();

  await pressButton('Return');

  expect(screen.getByRole('button', { name: 'Return statement' })).toBeDisabled();
});

test('returns the statement with the comment', async () => {
  const { server } = await openStatement();
  await pressButton('Return');
  await pressControl('radio', 'Check rate');
  fireEvent.changeText(screen.getByLabelText('Comment'), 'We agreed €35.');

  await pressButton('Return statement');

  expect(await screen.findByText('Statement returned')).toBeOnTheScreen();
  expect(getBodies(server, RETURN_ROUTE)).toEqual([{ revision: 1, comment: 'Check rate. We agreed €35.' }]);
});

test('disables both decisions offline', async () => {
  const { services } = await openStatement();

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Approve statement' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Return' })).toBeDisabled();
});

test('offers the supplier no decision', async () => {
  await openStatement({ user: buildSupplier() });

  expect(screen.queryByRole('button', { name: /Approve|Return/ })).toBeNull();
});

test('leads the supplier from a returned statement to the form', async () => {
  await openStatement({
    user: buildSupplier(),
    job: { status: 'active', allowedActions: ['submit_statement'] },
    statement: { state: 'returned', returnComment: 'Check hours' },
  });

  await pressButton('Edit statement');

  expect(await screen.findByText('From the work report')).toBeOnTheScreen();
});

test('says that the statement of a cancelled job was not approved', async () => {
  await openStatement({ job: { status: 'cancelled', allowedActions: [] } });

  expect(screen.getByText('This statement was not approved.')).toBeOnTheScreen();
});

test('says when a job has no statement', async () => {
  const job = buildJob({ status: 'active' });

  await renderScreen('Statement', { jobId: job.id }, { server: createMemoryServer({ jobs: [job] }) });

  expect(await screen.findByText('No statement')).toBeOnTheScreen();
});

test('shares the job report, downloaded with the session token', async () => {
  const { services, job } = await openStatement();
  const download = jest.spyOn(services.files, 'download');

  await pressButton(/Job report/);

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith(expect.objectContaining({ name: 'Job 142 report.pdf' })),
  );
  expect(download.mock.calls[0][0]).toEqual({
    url: `http://portone.test/jobs/${job.id}/report.pdf`,
    headers: { Authorization: 'Bearer session-token' },
  });
});

test('says when the job report cannot be downloaded', async () => {
  const { services } = await openStatement();
  jest.spyOn(services.files, 'download').mockRejectedValue(new Error('Network request failed'));

  await pressButton(/Job report/);

  await waitFor(() =>
    expect(services.snackbar.show).toHaveBeenCalledWith(expect.stringContaining('could not be shared')),
  );
});
