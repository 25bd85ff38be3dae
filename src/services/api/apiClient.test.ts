import { AxiosError } from 'axios';

import { createRouter, HttpError, NetworkError } from '../../../dev/memoryServer/router';
import { apiClient, configureApiClient } from './apiClient';
import { ApiError } from './apiError';
import { getProfile, signOut } from './generated';

const INVALID_SESSION = new HttpError(401, { code: 'invalid_session', message: 'Sign in again.' });

function configureClient() {
  const router = createRouter();
  const state = { token: 'first', isOnline: true };
  const onSessionExpired = jest.fn();
  apiClient.defaults.adapter = router.adapter;
  configureApiClient({
    baseUrl: 'http://portone.test',
    getToken: () => state.token,
    isOnline: () => state.isOnline,
    onSessionExpired,
  });
  return { router, state, onSessionExpired };
}

test('sends the bearer token', async () => {
  const { router } = configureClient();
  router.addRoute('GET', '/me', () => ({}));

  await getProfile();

  expect(router.getRequests()).toMatchObject([{ authorization: 'Bearer first' }]);
});

test('rejects with the code, message, fields and status of the server', async () => {
  const body = { code: 'invalid_input', message: 'Name: This is required.', fields: { name: 'This is required.' } };
  configureClient().router.addRoute('GET', '/me', () => Promise.reject(new HttpError(422, body)));

  await expect(getProfile()).rejects.toMatchObject({ ...body, name: 'ApiError', status: 422 });
});

test('does not show the error page of a proxy', async () => {
  configureClient().router.addRoute('GET', '/me', () => Promise.reject(new HttpError(502, '<h1>Bad Gateway</h1>')));

  await expect(getProfile()).rejects.toMatchObject({ code: 'unexpected_response', status: 502 });
});

test('reports an unreachable server', async () => {
  configureClient().router.addRoute('GET', '/me', () => Promise.reject(new NetworkError()));

  await expect(getProfile()).rejects.toMatchObject({ code: 'unreachable', status: null });
});

test('reports a timeout', async () => {
  configureClient();
  apiClient.defaults.adapter = (config) => Promise.reject(new AxiosError('timeout', AxiosError.ECONNABORTED, config));

  await expect(getProfile()).rejects.toMatchObject({ code: 'timeout', status: null });
});

test('refuses a write offline without sending it', async () => {
  const { router, state } = configureClient();
  state.isOnline = false;

  await expect(signOut()).rejects.toMatchObject({ code: 'unreachable' });
  expect(router.getRequests()).toEqual([]);
});

test('a 401 for the current token ends the session', async () => {
  const { router, onSessionExpired } = configureClient();
  router.addRoute('GET', '/me', () => Promise.reject(INVALID_SESSION));

  await expect(getProfile()).rejects.toMatchObject({ status: 401 });
  expect(onSessionExpired).toHaveBeenCalledTimes(1);
});

test('a 401 for an earlier token leaves the current session alone', async () => {
  const { router, state, onSessionExpired } = configureClient();
  router.addRoute('GET', '/me', () => {
    state.token = 'second';
    throw INVALID_SESSION;
  });

  await expect(getProfile()).rejects.toMatchObject({ status: 401 });
  expect(onSessionExpired).not.toHaveBeenCalled();
});

test.each([
  [undefined, true],
  [408, true],
  [429, true],
  [503, true],
  [401, false],
  [409, false],
])('isRetryable for status %s is %s', (status, expected) => {
  expect(new ApiError({ code: 'code', message: 'message', status }).isRetryable).toBe(expected);
});
