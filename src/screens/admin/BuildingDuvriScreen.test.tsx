import { act, screen, waitFor } from '@testing-library/react-native';

import {
  buildBuilding,
  buildDuvriAcknowledgement,
  buildDuvriVersion,
  createMemoryServer,
  HttpError,
  NetworkError,
} from '../../../dev/memoryServer';
import { pressButton, pressControl } from '../../testing/controls';
import { renderScreen } from '../../testing/render';

const VERSIONS_ROUTE = '/buildings/{id}/duvri-versions';
const MAX_BYTES = 30 * 1024 * 1024;

async function renderDuvri(records = {}) {
  const building = buildBuilding();
  const server = createMemoryServer({ buildings: [building], ...records });
  server.addRoute('POST', '/files', () => ({}));
  return renderScreen('BuildingDuvri', { buildingId: building.id }, { server });
}

async function pickFile(services, sizeBytes = 1000) {
  services.pdfPicker.pickPdfs.mockResolvedValue([
    { uri: 'memory:picked', name: 'Risks.pdf', mimeType: 'application/pdf', sizeBytes },
  ]);
  await pressButton(/^Upload /);
  await screen.findByText('Risks.pdf');
}

test('a PDF of 30 MiB is published after a confirmation', async () => {
  const { server, services } = await renderDuvri();
  await screen.findByText('No DUVRI on file');
  await pickFile(services, MAX_BYTES);
  expect(server.getRequests('POST', '/files')).toEqual([]);

  await pressButton('Publish');

  expect(await screen.findByText('Current')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Upload new version' })).toBeOnTheScreen();
});

test('one byte more is refused without an upload', async () => {
  const { services } = await renderDuvri();

  await pickFile(services, MAX_BYTES + 1);

  expect(screen.getByText('A DUVRI can be at most 30 MB.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Publish' })).not.toBeOnTheScreen();
});

test('a refusal names its cause and leaves the current version', async () => {
  const { server, services } = await renderDuvri({ duvriVersions: [buildDuvriVersion()] });
  const message = 'This PDF is password-protected.';
  server.addRoute('POST', '/files', () => Promise.reject(new HttpError(422, { code: 'password_protected', message })));
  await pickFile(services);

  await pressButton('Publish');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'DUVRI Aurora.pdf' })).toHaveTextContent(/Current/);
  expect(server.getRequests('POST', VERSIONS_ROUTE)).toEqual([]);
});

test('a retry after a lost response names the same file', async () => {
  const { server, services } = await renderDuvri();
  const removeRoute = server.addRoute('POST', VERSIONS_ROUTE, () => Promise.reject(new NetworkError()));
  await pickFile(services);
  await pressButton('Publish');
  await screen.findByRole('button', { name: 'Retry' });
  removeRoute();

  await pressButton('Retry');

  await waitFor(() => expect(services.snackbar.show).toHaveBeenCalledWith('DUVRI published'));
  const [first, second] = server.getRequests('POST', VERSIONS_ROUTE);
  expect(second?.body).toEqual(first?.body);
});

test('cancelling during the upload publishes nothing', async () => {
  const { server, services } = await renderDuvri();
  let finishUpload;
  server.addRoute('POST', '/files', () => new Promise((resolve) => (finishUpload = resolve)));
  await pickFile(services);
  await pressButton('Publish');
  await screen.findByRole('progressbar', { name: 'Upload progress' });

  await pressButton('Cancel');
  await act(async () => finishUpload({}));

  expect(screen.getByRole('button', { name: 'Upload DUVRI' })).toBeOnTheScreen();
  expect(server.getRequests('POST', VERSIONS_ROUTE)).toEqual([]);
});

test('the history says who read which version and when', async () => {
  const oldVersion = buildDuvriVersion({ current: false });
  await renderDuvri({
    duvriVersions: [buildDuvriVersion({ uploadedAt: '2027-01-09T09:00:00Z' }), oldVersion],
    duvriAcknowledgements: [buildDuvriAcknowledgement({ duvriVersionId: oldVersion.id })],
  });

  await pressControl('radio', 'Read by');

  expect(await screen.findByRole('button', { name: 'Marco Ferri' })).toHaveTextContent(
    /Job 142.*Read on 5 Jan.*08:10.*Replaced version of 4 Jan.*10:00/,
  );
});
