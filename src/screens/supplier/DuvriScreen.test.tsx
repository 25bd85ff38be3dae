import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildDuvriVersion, buildJob, buildSupplier, createMemoryServer, HttpError } from '../../../dev/memoryServer';
import { createMemoryServices } from '../../../dev/testing/memoryServices';
import { renderScreen, renderTab } from '../../testing/render';

const ACKNOWLEDGEMENT_ROUTE = '/jobs/{id}/duvri-acknowledgements';

function buildDuvri(overrides = {}) {
  return { ...buildDuvriVersion(), ackAt: null, ...overrides };
}

function createServer(duvri) {
  const job = buildJob({ status: 'active', allowedActions: ['acknowledge_duvri'], duvri });
  return { job, server: createMemoryServer({ user: buildSupplier(), jobs: [job] }) };
}

async function renderDuvri(duvri) {
  const { job, server } = createServer(duvri);
  return { job, ...(await renderScreen('Duvri', { jobId: job.id }, { server })) };
}

async function loadPages() {
  fireEvent(await screen.findByLabelText('PDF pages'), 'load', 2);
}

function getConfirmButton() {
  return screen.getByRole('button', { name: 'I have read this document' });
}

test('the version on screen is acknowledged', async () => {
  const duvri = buildDuvri();
  const { server, services } = await renderDuvri(duvri);
  await loadPages();
  expect(screen.getByText(/Version of 4 Jan 2027/)).toBeOnTheScreen();

  await userEvent.press(getConfirmButton());

  await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith('DUVRI marked as read'));
  expect(server.getRequests('POST', ACKNOWLEDGEMENT_ROUTE)[0]?.body).toEqual({ duvriVersionId: duvri.id });
});

test('a document cannot be acknowledged before its pages are shown', async () => {
  await renderDuvri(buildDuvri());
  await screen.findByLabelText('PDF pages');

  expect(getConfirmButton()).toBeDisabled();
});

test('a stale version is refused, and the new one has to be shown first', async () => {
  const { job, server } = await renderDuvri(buildDuvri());
  await loadPages();
  const message = 'The DUVRI has been replaced. Read the new version.';
  server.addRoute('POST', ACKNOWLEDGEMENT_ROUTE, () => {
    job.duvri = buildDuvri({ uploadedAt: '2027-01-09T09:00:00Z' });
    throw new HttpError(409, { code: 'stale_duvri', message });
  });

  await userEvent.press(getConfirmButton());

  expect(await screen.findByText(/Version of 9 Jan 2027/)).toBeOnTheScreen();
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

test('offline, the document stays readable and confirming waits for a connection', async () => {
  const { services } = await renderDuvri(buildDuvri());
  await loadPages();

  act(() => services.connectivity.setOnline(false));

  expect(screen.getByLabelText('PDF pages')).toBeOnTheScreen();
  expect(getConfirmButton()).toBeDisabled();
});

test('an acknowledged version says when it was read', async () => {
  await renderDuvri(buildDuvri({ ackAt: '2026-12-05T07:10:00Z' }));

  expect(await screen.findByText(/You read this version on 5 Dec.*, 08:10/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'I have read this document' })).not.toBeOnTheScreen();
});

test('a building without a DUVRI says so', async () => {
  await renderDuvri(null);

  expect(await screen.findByText('No DUVRI on file')).toBeOnTheScreen();
});

test('each new version of an active job is downloaded without being opened', async () => {
  const [firstVersion, secondVersion] = [buildDuvri(), buildDuvri()];
  const { job, server } = createServer(firstVersion);
  const services = createMemoryServices();
  const download = jest.spyOn(services.files, 'download');
  await renderTab('Profile', { server, services });
  await waitFor(() => expect(download).toHaveBeenCalledTimes(1));

  job.duvri = secondVersion;
  await act(async () => server.emit({ type: 'change', topics: ['job'], jobId: job.id }));

  await waitFor(() =>
    expect(download.mock.calls.map(([{ url }]) => url)).toEqual(
      [firstVersion, secondVersion].map(({ fileKey }) => `${services.apiUrl}/files/${fileKey}`),
    ),
  );
});
