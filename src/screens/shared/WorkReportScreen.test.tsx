import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildEditableJob,
  buildHoursLine,
  buildMaterialLine,
  buildSupplier,
  buildVisit,
  createMemoryServer,
  HttpError,
} from '../../../dev/memoryServer';
import { pressButton } from '../../testing/controls';
import { renderScreen } from '../../testing/render';

const job = buildEditableJob();

function renderReport(records = {}) {
  const server = createMemoryServer({
    user: buildSupplier(),
    jobs: [job],
    reportLines: [buildMaterialLine(job), buildHoursLine(job)],
    ...records,
  });
  return renderScreen('WorkReport', { jobId: job.id }, { server });
}

async function changeQuantity(quantity) {
  await pressButton(/Copper elbow/);
  await userEvent.paste(await screen.findByLabelText('Quantity'), quantity);
  await pressButton('Save changes');
}

const findTotal = (materials, hours) =>
  screen.findByLabelText(`Running total: ${materials} materials, ${hours} labour`);

test('the running total includes a pending edit', async () => {
  const { services } = await renderReport();
  await findTotal('€37.50', '2.5 h');
  act(() => services.connectivity.setOnline(false));

  await changeQuantity('4');

  expect(await findTotal('€50.00', '2.5 h')).toBeOnTheScreen();
  expect(screen.getByText('Includes 1 pending change')).toBeOnTheScreen();
});

test('a pending deletion stays listed but leaves the total', async () => {
  const { services } = await renderReport();
  await pressButton(/Copper elbow/);
  act(() => services.connectivity.setOnline(false));

  await pressButton('Delete line');
  await pressButton('Yes, delete');

  expect(await findTotal('€0.00', '2.5 h')).toBeOnTheScreen();
  expect(screen.getByText('Copper elbow 22 mm')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a refused edit stays listed as Failed and does not count', async () => {
  const { server } = await renderReport();
  server.addRoute('PUT', '/jobs/{jobId}/report-lines/{id}', () => {
    throw new HttpError(409, { code: 'job_submitted', message: 'This job is locked.' });
  });

  await changeQuantity('4');

  expect(await screen.findByText('This job is locked.')).toBeOnTheScreen();
  expect(screen.getByText('4 pcs × €12.50')).toBeOnTheScreen();
  expect(await findTotal('€37.50', '2.5 h')).toBeOnTheScreen();
});

test('an acknowledged edit stays on screen while the refetch is outstanding', async () => {
  const { server } = await renderReport();
  await findTotal('€37.50', '2.5 h');
  server.addRoute('GET', '/jobs/{jobId}/report', () => new Promise(() => undefined));

  await changeQuantity('4');

  await screen.findByText('Labour is priced on the final statement');
  expect(server.records.reportLines[0].quantity).toBe(4);
  expect(await findTotal('€50.00', '2.5 h')).toBeOnTheScreen();
});

test('a finished visit is offered once, as labour on its own day', async () => {
  const { server } = await renderReport({ reportLines: [], visits: [buildVisit(job)] });

  await pressButton('Add as 2.5 h of labour');

  await waitFor(() => expect(server.records.reportLines).toMatchObject([{ date: '2027-01-05', hours: 2.5 }]));
  expect(screen.queryByRole('button', { name: 'Add as 2.5 h of labour' })).not.toBeOnTheScreen();
});

test('the report of a submitted job is read-only and says why', async () => {
  await renderReport({ jobs: [{ ...job, status: 'submitted', allowedActions: [] }] });

  expect(await screen.findByText('Locked while the final statement is being reviewed.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add |Copper elbow/ })).not.toBeOnTheScreen();
});
