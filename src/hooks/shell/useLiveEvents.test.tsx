import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildBuilding, createMemoryServer, NetworkError } from '../../../dev/memoryServer';
import { renderTab } from '../../testing/render';

async function renderEmptyBuildingList(server = createMemoryServer()) {
  const environment = await renderTab('Buildings', { server });
  await screen.findByText('No buildings yet');
  return environment;
}

afterEach(() => focusManager.setFocused(undefined));

test('a change refetches only the queries of its topics', async () => {
  const { server } = await renderEmptyBuildingList();
  const earlierRequestCount = server.getRequests().length;
  server.records.buildings.push(buildBuilding());

  act(() => server.emit({ type: 'change', topics: ['buildings'], jobId: null }));

  await screen.findByText('Condominio Aurora');
  const paths = server
    .getRequests()
    .slice(earlierRequestCount)
    .map(({ path }) => path);
  expect(paths.sort()).toEqual(['/buildings', '/buildings/counts']);
});

test('a change during the first fetch replaces its outdated response', async () => {
  const server = createMemoryServer({ buildings: [buildBuilding()] });
  const removeStall = server.addRoute('GET', '/buildings', () => new Promise(() => undefined));
  await renderTab('Buildings', { server });
  await waitFor(() => expect(server.getRequests('GET', '/buildings')).toHaveLength(1));
  removeStall();

  act(() => server.emit({ type: 'change', topics: ['buildings'], jobId: null }));

  expect(await screen.findByText('Condominio Aurora')).toBeOnTheScreen();
});

test('ready refetches what may have been missed', async () => {
  const { server } = await renderEmptyBuildingList();
  server.records.buildings.push(buildBuilding());

  act(() => server.emit({ type: 'ready' }));

  expect(await screen.findByText('Condominio Aurora')).toBeOnTheScreen();
});

test('ready retries a failed push token registration', async () => {
  const server = createMemoryServer();
  const removeFailure = server.addRoute('PUT', '/me/push-token', () => Promise.reject(new NetworkError()));
  const { services } = await renderEmptyBuildingList(server);
  await waitFor(() => expect(server.getRequests('PUT', '/me/push-token')).toHaveLength(2));
  removeFailure();

  act(() => server.emit({ type: 'ready' }));

  const pushToken = await services.push.getToken();
  await waitFor(() => expect(server.records.user.pushToken).toBe(pushToken));
});

test('the socket is replaced when the network returns', async () => {
  const { server, services } = await renderEmptyBuildingList();

  act(() => services.connectivity.setOnline(false));
  await act(async () => services.connectivity.setOnline(true));

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('the socket is replaced on return from the background', async () => {
  const { server } = await renderEmptyBuildingList();

  act(() => focusManager.setFocused(false));
  await act(async () => focusManager.setFocused(true));

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('close code 4401 returns to Sign-in', async () => {
  const { server } = await renderEmptyBuildingList();

  await act(async () => server.closeSockets(4401));

  expect(await screen.findByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});
