import { screen } from '@testing-library/react-native';

import { buildJob, createMemoryServer, NetworkError } from '../../../dev/memoryServer';
import { pressButton } from '../../testing/controls';
import { buildStudioRecords } from '../../testing/dispatch';
import { renderScreen } from '../../testing/render';

const DECLINED = { status: 'declined', declineReason: 'Too far away' };
const TIMED_OUT = { status: 'cancelled', cancelCause: 'timeout' };

/** Opens the screen for the attempt at `index` of a chain. Each attempt overrides fields of an offered job. */
async function renderReassignment(attemptFields, index = attemptFields.length - 1) {
  const attempts = attemptFields.map((fields) => ({
    ...buildJob(fields),
    supplierName: fields.supplierId,
    supplierCompany: null,
  }));
  const job = { ...attempts[index], attempts, allowedActions: index === attempts.length - 1 ? ['reassign'] : [] };
  const server = createMemoryServer({ ...buildStudioRecords(), jobs: [job] });
  await renderScreen('ReassignJob', { jobId: job.id }, { server });
  return server;
}

const getReassignments = (server) => server.getRequests('POST', '/jobs/{id}/reassign').map(({ body }) => body);

test('the best untried supplier is preselected, and earlier attempts are marked', async () => {
  await renderReassignment([
    { supplierId: 'ferri', ...TIMED_OUT },
    { supplierId: 'gallo', ...DECLINED },
  ]);

  expect(await screen.findByRole('radio', { name: /Tubi Russo/ })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Did not reply' })).toHaveTextContent(/Idraulica Ferri/);
  expect(screen.getByRole('radio', { name: 'Declined this job' })).toHaveTextContent(/Termoidraulica Gallo/);
});

test('sending opens the tracking of the new offer', async () => {
  const server = await renderReassignment([{ supplierId: 'ferri', ...DECLINED }]);

  await pressButton('Send to Termoidraulica Gallo');

  expect(await screen.findByText('Waiting for a reply')).toBeOnTheScreen();
  expect(getReassignments(server)).toMatchObject([{ supplierId: 'gallo', expectedStatus: 'declined' }]);
});

test('the supplier who holds the offer cannot be chosen', async () => {
  await renderReassignment([{ supplierId: 'ferri' }]);

  expect(await screen.findByRole('radio', { name: 'Has the offer now' })).toBeDisabled();
});

test('when every supplier has been asked, nobody is preselected', async () => {
  await renderReassignment(['ferri', 'gallo', 'russo'].map((supplierId) => ({ supplierId, ...DECLINED })));

  expect(await screen.findByRole('button', { name: 'Add supplier' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose a supplier' })).toBeDisabled();
});

test('an accepted job is reassigned only after confirmation', async () => {
  const server = await renderReassignment([{ supplierId: 'ferri', status: 'active' }]);
  await pressButton('Send to Termoidraulica Gallo');
  expect(getReassignments(server)).toEqual([]);

  await pressButton('Cancel and offer again');

  expect(await screen.findByText('Waiting for a reply')).toBeOnTheScreen();
});

test('a retry repeats the ID of the failed request', async () => {
  const server = await renderReassignment([{ supplierId: 'ferri', ...DECLINED }]);
  const restoreRoute = server.addRoute('POST', '/jobs/{id}/reassign', () => {
    throw new NetworkError();
  });
  await pressButton('Send to Termoidraulica Gallo');
  await screen.findByText(/Check your connection/);
  restoreRoute();

  await pressButton('Send to Termoidraulica Gallo');

  await screen.findByText('Waiting for a reply');
  const [firstBody, secondBody] = getReassignments(server);
  expect(secondBody).toEqual(firstBody);
});

test('an offer that a backup has taken over names that supplier', async () => {
  await renderReassignment([{ supplierId: 'ferri', ...TIMED_OUT }, { supplierId: 'gallo' }], 0);

  expect(await screen.findByText('It has already been offered to gallo.')).toBeOnTheScreen();
});
