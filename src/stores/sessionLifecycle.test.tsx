import { act, cleanupAsync, screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildAdmin, buildBuilding, createMemoryServer, HttpError } from '../../dev/memoryServer';
import { createMemoryServices } from '../../dev/testing/memoryServices';
import { pressButton } from '../testing/controls';
import { renderApp, renderTab, stopApp } from '../testing/render';

const CACHE_KEY = `read-cache.${buildAdmin().id}`;
const UNREVOKED_TOKEN_KEY = 'session.unrevokedToken';

function rejectSession() {
  throw new HttpError(401, { code: 'invalid_session', message: 'Sign in.' });
}

async function startWithCachedBuilding() {
  const environment = await renderTab('Buildings', { server: createMemoryServer({ buildings: [buildBuilding()] }) });
  await waitFor(async () => expect(await environment.services.cacheStorage.getItem(CACHE_KEY)).toContain('Aurora'));
  return environment;
}

async function signOut() {
  await userEvent.press(screen.getByLabelText('Profile'));
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await screen.findByRole('button', { name: 'Continue with Google' });
}

test('after a restart offline the app opens signed in, with cached data and no request', async () => {
  const { services } = await startWithCachedBuilding();
  await stopApp();
  services.connectivity.setOnline(false);

  const { server } = await renderTab('Buildings', { services, signIn: false });

  expect(screen.getByText('Condominio Aurora')).toBeOnTheScreen();
  expect(screen.getByText(/^Offline\./)).toBeOnTheScreen();
  expect(server.getRequests()).toEqual([]);
});

test('sign-out revokes the session on the server', async () => {
  const { server } = await renderApp();

  await signOut();

  expect(server.getRequests('POST', '/auth/sign-out')).toMatchObject([{ authorization: 'Bearer session-token' }]);
});

test('sign-out erases the token and the read cache, also offline', async () => {
  const { services } = await startWithCachedBuilding();
  act(() => services.connectivity.setOnline(false));

  await signOut();

  expect(await services.secureStorage.getItem('session.token')).toBeNull();
  expect(await services.cacheStorage.getItem(CACHE_KEY)).toBeNull();
});

test('an offline sign-out revokes the session when the connection returns', async () => {
  const { server, services } = await renderApp();
  act(() => services.connectivity.setOnline(false));
  await signOut();

  act(() => services.connectivity.setOnline(true));

  await waitFor(async () => expect(await services.secureStorage.getItem(UNREVOKED_TOKEN_KEY)).toBeNull());
  expect(server.getRequests('POST', '/auth/sign-out')).toMatchObject([{ authorization: 'Bearer session-token' }]);
});

test('an offline sign-out revokes the session after a restart, which stays signed out', async () => {
  const { services } = await renderApp();
  act(() => services.connectivity.setOnline(false));
  await signOut();
  await stopApp();
  services.connectivity.setOnline(true);

  const { server } = await renderApp({ services, signIn: false });

  expect(server.getRequests()).toMatchObject([{ path: '/auth/sign-out', authorization: 'Bearer session-token' }]);
  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});

test('the token of a session that the server has already ended is erased', async () => {
  const { server, services } = await renderApp();
  server.addRoute('POST', '/auth/sign-out', rejectSession);

  await signOut();

  await waitFor(async () => expect(await services.secureStorage.getItem(UNREVOKED_TOKEN_KEY)).toBeNull());
  expect(server.getRequests('POST', '/auth/sign-out')).toHaveLength(1);
});

test('live updates continue after Android recreates the activity', async () => {
  const { server, services } = await startWithCachedBuilding();
  await cleanupAsync();
  await renderTab('Buildings', { server, services, signIn: false });
  server.records.buildings = [buildBuilding({ name: 'Palazzo Saffi' })];

  act(() => server.emit({ type: 'change', topics: ['buildings'] }));

  expect(await screen.findByText('Palazzo Saffi')).toBeOnTheScreen();
});

test('a 401 returns to Sign-in and says why', async () => {
  const server = createMemoryServer();
  server.addRoute('GET', '/me', rejectSession);

  const { services } = await renderApp({ server });

  expect(await screen.findByText(/^Your session has ended/)).toBeOnTheScreen();
  expect(await services.secureStorage.getItem('session.token')).toBeNull();
});

test('unreadable credentials lead to Sign-in', async () => {
  const services = createMemoryServices();
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Could not decrypt the value.'));

  await renderApp({ services, signIn: false });

  expect(screen.getByRole('button', { name: 'Continue with Google' })).toBeOnTheScreen();
});
