import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildEditableJob,
  buildHoursLine,
  buildMaterialLine,
  buildStatement,
  buildSupplier,
  createMemoryServer,
  HttpError,
  NetworkError,
} from '../../../dev/memoryServer';
import { renderScreen, stopApp } from '../../testing/render';

const STATEMENT_ROUTE = '/jobs/{jobId}/statement';
const CALL_OUT = { description: 'Night call-out', amountCents: 5000 };

function createServer(jobOverrides = {}, defaults = {}) {
  const job = buildEditableJob({ allowedActions: ['edit_report', 'submit_statement'], ...jobOverrides });
  return createMemoryServer({
    user: buildSupplier(),
    jobs: [job],
    reportLines: [buildHoursLine(job), buildMaterialLine(job)],
    reportRevision: 2,
    statementDefaults: { labourRateCents: 4000, extraLines: [], notes: null, ...defaults },
  });
}

function renderForm(server, options = {}) {
  return renderScreen('StatementForm', { jobId: server.records.jobs[0].id }, { server, ...options });
}

async function openForm(server = createServer(), options = {}) {
  const environment = await renderForm(server, options);
  await screen.findByText('From the work report');
  return environment;
}

async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

async function submit() {
  await press('Submit statement');
  await press('Submit and lock report');
}

function getSubmittedBodies(server) {
  return server.getRequests('POST', STATEMENT_ROUTE).map(({ body }) => body);
}

test('fills in the remembered rate', async () => {
  await openForm();

  expect(await screen.findByDisplayValue('40.00')).toBeOnTheScreen();
  expect(screen.getByText('€137.50')).toBeOnTheScreen();
});

test('updates the total while the rate is typed', async () => {
  await openForm();

  await type('Labour rate', '35,5');

  expect(screen.getByText('€126.25')).toBeOnTheScreen();
});

test('keeps a typed rate when the remembered one arrives later', async () => {
  const server = createServer();
  let sendDefaults;
  server.addRoute('GET', `${STATEMENT_ROUTE}/defaults`, () => new Promise((resolve) => (sendDefaults = resolve)));
  await openForm(server);
  await type('Labour rate', '55');

  await act(async () => sendDefaults({ labourRateCents: 4000, extraLines: [], notes: 'From the server' }));

  expect(await screen.findByDisplayValue('From the server')).toBeOnTheScreen();
  expect(screen.getByLabelText('Labour rate')).toHaveDisplayValue('55');
});

test('asks for a missing rate instead of confirming', async () => {
  await openForm(createServer({}, { labourRateCents: null }));

  await press('Submit statement');

  expect(screen.getAllByText('Enter your hourly rate.')).not.toHaveLength(0);
  expect(screen.queryByText('Submit the statement?')).toBeNull();
});

test('sends nothing before the confirmation', async () => {
  const { server } = await openForm();

  await press('Submit statement');

  expect(await screen.findByText(/Submitting locks the work report/)).toBeOnTheScreen();
  expect(getSubmittedBodies(server)).toEqual([]);
});

test('submits the report revision, rate, extra lines and notes, and opens the statement', async () => {
  const { server, services } = await openForm();
  await press('Add a charge or discount');
  await press('Discount', 'radio');
  await type('Description', ' Agreed discount ');
  await type('Amount', '7,50');
  await press('Add line');
  await type('Notes (optional)', 'Tested under pressure. ');

  await submit();

  await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith('Statement submitted'));
  expect(await screen.findByText('Job report')).toBeOnTheScreen();
  expect(getSubmittedBodies(server)).toEqual([
    {
      reportRevision: 2,
      labourRateCents: 4000,
      extraLines: [{ description: 'Agreed discount', amountCents: -750 }],
      notes: 'Tested under pressure.',
    },
  ]);
});

test('edits an extra line', async () => {
  await openForm(createServer({}, { extraLines: [CALL_OUT] }));

  await press('Edit Night call-out, €50.00');
  await type('Amount', '60');
  await press('Save line');

  expect(await screen.findByText('€197.50')).toBeOnTheScreen();
});

test('removes only the chosen one of two equal extra lines', async () => {
  await openForm(createServer({}, { extraLines: [CALL_OUT, CALL_OUT] }));

  fireEvent.press((await screen.findAllByRole('button', { name: 'Edit Night call-out, €50.00' }))[0]);
  await press('Remove');

  expect(await screen.findByText('€187.50')).toBeOnTheScreen();
});

test('names the limit of 50 extra lines', async () => {
  await openForm(createServer({}, { extraLines: Array(50).fill(CALL_OUT) }));

  expect(await screen.findByText('A statement can have at most 50 extra lines.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a charge or discount')).toBeDisabled();
});

test('does not confirm a negative total', async () => {
  await openForm(createServer({}, { extraLines: [{ description: 'Discount', amountCents: -20000 }] }));
  await screen.findByText('The total cannot be negative. Reduce the discount.');

  await press('Submit statement');

  expect(screen.queryByText('Submit the statement?')).toBeNull();
});

test('keeps the draft across a restart', async () => {
  const { server, services } = await openForm();
  await type('Notes (optional)', 'Half written');

  await stopApp();
  await openForm(server, { services: { ...services, durableStorage: { ...services.durableStorage } } });

  expect(screen.getByDisplayValue('Half written')).toBeOnTheScreen();
});

test('shows the new total after the server refuses a stale revision', async () => {
  const { server } = await openForm();
  server.addRoute('POST', STATEMENT_ROUTE, () => {
    server.records.reportLines.push(buildMaterialLine(server.records.jobs[0]));
    throw new HttpError(409, { code: 'stale_revision', message: 'The work report has changed.' });
  });

  await submit();

  expect(await screen.findByText('The work report has changed.')).toBeOnTheScreen();
  expect(await screen.findByText('€175.00')).toBeOnTheScreen();
});

test('keeps what was typed after a network failure', async () => {
  const { server } = await openForm();
  server.addRoute('POST', STATEMENT_ROUTE, () => {
    throw new NetworkError();
  });
  await type('Notes (optional)', 'Tested under pressure.');

  await submit();

  expect(await screen.findByText(/can’t be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Tested under pressure.')).toBeOnTheScreen();
});

test('says that submitting needs a connection', async () => {
  const { services } = await openForm();

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByText('Submitting needs a connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit statement' })).toBeDisabled();
});

test('offers the check-out while a visit is open', async () => {
  await openForm(createServer({ onSiteSince: new Date().toISOString() }));

  expect(screen.getByRole('button', { name: 'Scan to check out' })).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Submit statement' })).toBeDisabled();
});

test.each([
  ['pending', new NetworkError(), '1 report line still to send'],
  ['failed', new HttpError(422, { code: 'future_date', message: 'Refused.' }), '1 report line could not be sent'],
])('a %s report line blocks the submission and leads to the report', async (_state, error, expectedTitle) => {
  const { server } = await openForm();
  server.addRoute('PUT', '/jobs/{jobId}/report-lines/{id}', () => {
    throw error;
  });
  await press('Edit work report');
  await press('Add hours');
  await type('Hours', '1');
  await press('Add to report');
  await press('Back');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit statement' })).toBeDisabled();
  await press('Open work report');
  expect(await screen.findByRole('heading', { name: 'Work report' })).toBeOnTheScreen();
});

describe('after a return', () => {
  function createReturnedServer() {
    const server = createServer({ returnComment: 'Check hours' }, { extraLines: [CALL_OUT] });
    const [job] = server.records.jobs;
    job.statement = buildStatement(job, { state: 'returned' });
    return server;
  }

  test('shows the comment and the previous extra lines', async () => {
    await openForm(createReturnedServer());

    expect(screen.getByText('Check hours')).toBeOnTheScreen();
    expect(screen.getByText('Night call-out')).toBeOnTheScreen();
  });

  test('shows no form if the previous values fail to load', async () => {
    const server = createReturnedServer();
    server.addRoute('GET', `${STATEMENT_ROUTE}/defaults`, () => {
      throw new HttpError(404, { code: 'not_found', message: 'This job is not available.' });
    });

    await renderForm(server);

    expect(await screen.findByText('This job is not available.')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Labour rate')).toBeNull();
  });
});

test('shows no form for a cancelled job', async () => {
  await renderForm(createServer({ status: 'cancelled', allowedActions: [] }));

  expect(await screen.findByText('This job is not active')).toBeOnTheScreen();
});
