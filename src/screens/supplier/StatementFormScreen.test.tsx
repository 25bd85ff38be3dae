import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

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
import { pressButton, pressControl } from '../../testing/controls';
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

async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** The button is disabled while the report is being refetched. */
async function pressSubmit() {
  await userEvent.press(await screen.findByRole('button', { name: 'Submit statement', disabled: false }));
}

async function submit() {
  await pressSubmit();
  await pressButton('Submit and lock report');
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

  await fillField('Labour rate', '35,5');

  expect(screen.getByText('€126.25')).toBeOnTheScreen();
});

test('keeps a typed rate when the remembered one arrives later', async () => {
  const server = createServer();
  let sendDefaults;
  server.addRoute('GET', `${STATEMENT_ROUTE}/defaults`, () => new Promise((resolve) => (sendDefaults = resolve)));
  await openForm(server);
  await fillField('Labour rate', '55');

  await act(async () => sendDefaults({ labourRateCents: 4000, extraLines: [], notes: 'From the server' }));

  expect(await screen.findByDisplayValue('From the server')).toBeOnTheScreen();
  expect(screen.getByLabelText('Labour rate')).toHaveDisplayValue('55');
});

test('leads to the work report when time was scanned but no hours are billed', async () => {
  const server = createServer({ visits: { ...buildEditableJob().visits, count: 1, totalSeconds: 8760 } });
  server.records.reportLines = [];
  await openForm(server);

  await pressButton('Add your hours');

  expect(await screen.findByRole('button', { name: 'Add hours' })).toBeOnTheScreen();
});

test('asks for a missing rate instead of confirming', async () => {
  await openForm(createServer({}, { labourRateCents: null }));

  await pressSubmit();

  expect(screen.getAllByText('Enter your hourly rate.')).not.toHaveLength(0);
  expect(screen.queryByText('Submit the statement?')).toBeNull();
});

test('sends nothing before the confirmation', async () => {
  const { server } = await openForm();

  await pressSubmit();

  expect(await screen.findByText(/Submitting locks the work report/)).toBeOnTheScreen();
  expect(getSubmittedBodies(server)).toEqual([]);
});

test('submits the report revision, rate, extra lines and notes, and opens the statement', async () => {
  const { server, services } = await openForm();
  await pressButton('Add a charge or discount');
  await pressControl('radio', 'Discount');
  await fillField('Description', ' Agreed discount ');
  await fillField('Amount', '7,50');
  await pressButton('Add line');
  await fillField('Notes (optional)', 'Tested under pressure. ');

  await submit();

  await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith('Statement submitted'));
  expect(await screen.findByText('Job report')).toBeOnTheScreen();
  expect(getSubmittedBodies(server)).toEqual([
    {
      reportRevision: 2,
      previousRevision: 0,
      labourRateCents: 4000,
      extraLines: [{ description: 'Agreed discount', amountCents: -750 }],
      notes: 'Tested under pressure.',
    },
  ]);
});

test('edits an extra line', async () => {
  await openForm(createServer({}, { extraLines: [CALL_OUT] }));

  await pressButton('Edit Night call-out, €50.00');
  await fillField('Amount', '60');
  await pressButton('Save line');

  expect(await screen.findByText('€197.50')).toBeOnTheScreen();
});

test('removes only the chosen one of two equal extra lines', async () => {
  await openForm(createServer({}, { extraLines: [CALL_OUT, CALL_OUT] }));

  fireEvent.press((await screen.findAllByRole('button', { name: 'Edit Night call-out, €50.00' }))[0]);
  await pressButton('Remove');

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

  await pressSubmit();

  expect(screen.queryByText('Submit the statement?')).toBeNull();
});

test('keeps the draft across a restart', async () => {
  const { server, services } = await openForm();
  await fillField('Notes (optional)', 'Half written');

  await stopApp();
  await openForm(server, { services: { ...services, durableStorage: { ...services.durableStorage } } });

  expect(screen.getByDisplayValue('Half written')).toBeOnTheScreen();
});

test('says when the draft cannot be stored', async () => {
  const { services } = await openForm();
  jest.spyOn(services.durableStorage, 'setItem').mockRejectedValue(new Error('Disk full'));

  await fillField('Labour rate', '55');

  expect(await screen.findByText('Draft not saved. Free some space on this phone.')).toBeOnTheScreen();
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
  await fillField('Notes (optional)', 'Tested under pressure.');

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
  await pressButton('Edit work report');
  await pressButton('Add hours');
  await fillField('Hours', '1');
  await pressButton('Add to report');
  await pressButton('Back');

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Submit statement' })).toBeDisabled();
  await pressButton('Open work report');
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
