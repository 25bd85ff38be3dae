import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  buildAdmin,
  buildAttachment,
  buildEditableJob,
  buildSupplier,
  buildUpdate,
  createMemoryServer,
  HttpError,
} from '../../../dev/memoryServer';
import { pressButton } from '../../testing/controls';
import { renderScreen } from '../../testing/render';

const UPDATES_ROUTE = '/jobs/{jobId}/updates';
const NOTE = 'The main valve is closed.';
const job = buildEditableJob();

const createServer = (records = {}) => createMemoryServer({ user: buildSupplier(), jobs: [job], ...records });
const renderUpdates = (server) => renderScreen('Updates', { jobId: job.id }, { server });
const neverRespond = () => new Promise(() => undefined);

async function postUpdate(note) {
  await pressButton('New update');
  await userEvent.paste(await screen.findByLabelText('Note (optional)'), note);
  await pressButton('Post update');
  await screen.findByRole('button', { name: 'New update' });
}

test('the administrator sees a new update live, and cannot change it', async () => {
  const server = createServer({ user: buildAdmin(), jobs: [{ ...job, allowedActions: [] }] });
  await renderUpdates(server);
  await screen.findByText('No updates');
  const attachments = [buildAttachment(), buildAttachment({ kind: 'document', fileName: 'Order.pdf' })];

  server.records.updates.push(buildUpdate(job, { status: 'waiting_parts', attachments }));
  act(() => server.emit({ type: 'change', topics: ['updates'], jobId: job.id }));

  expect(await screen.findByText('Waiting for parts')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Order.pdf' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /New update|Delete update/ })).not.toBeOnTheScreen();
});

test('an update posted offline is Pending until the connection returns', async () => {
  const { server, services } = await renderUpdates(createServer());
  await screen.findByText('No updates');
  act(() => services.connectivity.setOnline(false));

  await postUpdate(NOTE);
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  act(() => services.connectivity.setOnline(true));

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  expect(server.records.updates).toMatchObject([{ status: 'started', note: NOTE }]);
});

test('an acknowledged update stays on screen while the refetch is outstanding', async () => {
  const { server } = await renderUpdates(createServer());
  await screen.findByText('No updates');
  server.addRoute('GET', UPDATES_ROUTE, neverRespond);

  await postUpdate(NOTE);

  await screen.findByText('Uploaded');
  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});

test('an acknowledged update stays on screen while the timeline has never loaded', async () => {
  const server = createServer();
  const removeRoute = server.addRoute('GET', UPDATES_ROUTE, neverRespond);
  await renderUpdates(server);

  await postUpdate(NOTE);
  await waitFor(() => expect(server.records.updates).toHaveLength(1));
  await act(async () => server.emit({ type: 'change', topics: ['updates'], jobId: job.id }));
  expect(screen.getByText(NOTE)).toBeOnTheScreen();

  removeRoute();
  act(() => server.emit({ type: 'ready' }));
  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

test('a deletion made offline is Pending until the connection returns', async () => {
  const { server, services } = await renderUpdates(createServer({ updates: [buildUpdate(job)] }));
  await screen.findByText(NOTE);
  act(() => services.connectivity.setOnline(false));

  await pressButton('Delete update');
  await pressButton('Yes, delete');
  await screen.findByText('Deletes when you reconnect');
  act(() => services.connectivity.setOnline(true));

  expect(await screen.findByText('No updates')).toBeOnTheScreen();
  expect(server.records.updates).toEqual([]);
});

describe('a refused update', () => {
  async function renderRefusedUpdate() {
    const server = createServer();
    const removeRefusal = server.addRoute('POST', UPDATES_ROUTE, () => {
      throw new HttpError(409, { code: 'job_submitted', message: 'This job is locked.' });
    });
    await renderUpdates(server);
    await postUpdate(NOTE);
    await screen.findByText('This job is locked.');
    return removeRefusal;
  }

  test('is sent by Retry', async () => {
    const removeRefusal = await renderRefusedUpdate();
    removeRefusal();

    await pressButton('Retry');

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });

  test('is removed by Discard, after a question', async () => {
    await renderRefusedUpdate();

    await pressButton('Discard');
    await pressButton('Yes, discard');

    expect(await screen.findByText('No updates')).toBeOnTheScreen();
  });
});

test('a timeline that did not load says that it shows only unsent entries', async () => {
  const server = createServer();
  server.addRoute('GET', UPDATES_ROUTE, () => {
    throw new HttpError(400, { code: 'invalid', message: 'Update the app.' });
  });
  const { services } = await renderUpdates(server);
  await screen.findByText('Update the app.');
  act(() => services.connectivity.setOnline(false));

  await postUpdate(NOTE);

  expect(screen.getByText('Only unsent entries are shown')).toBeOnTheScreen();
});
