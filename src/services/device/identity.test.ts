import { createHash } from 'node:crypto';

import { openAuthSessionAsync } from 'expo-web-browser';

import { createGoogleIdentity } from './identity';

jest.mock('expo-application', () => ({ applicationId: 'it.portone.app' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text) => crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const identity = createGoogleIdentity('client-id');

function getAuthorizationParameters() {
  return Object.fromEntries(new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams);
}

function mockRedirect(parameters) {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => {
    const { state } = getAuthorizationParameters();
    return { type: 'success', url: `${redirectUri}?${new URLSearchParams({ state, ...parameters })}` };
  });
}

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => ({
    headers: new Map(),
    json: async () => ({ access_token: 'access-token', id_token: 'id-token' }),
  }));
});

test("asks Google for a code, redirecting to the application ID's scheme", async () => {
  mockRedirect({ code: 'code' });

  await identity.requestIdToken();

  expect(openAuthSessionAsync.mock.lastCall[0]).toMatch(/^https:\/\/accounts\.google\.com\//);
  expect(getAuthorizationParameters()).toMatchObject({
    client_id: 'client-id',
    redirect_uri: 'it.portone.app:/oauthredirect',
    response_type: 'code',
    scope: 'openid profile email',
    prompt: 'select_account',
  });
});

test('exchanges the code and its PKCE verifier for the ID token', async () => {
  mockRedirect({ code: 'code' });

  expect(await identity.requestIdToken()).toBe('id-token');

  const body = new URLSearchParams(fetch.mock.lastCall[1].body);
  const challenge = createHash('sha256').update(body.get('code_verifier')).digest('base64url');
  expect(body.get('code')).toBe('code');
  expect(challenge).toBe(getAuthorizationParameters().code_challenge);
});

test.each(['cancel', 'dismiss'])('resolves to null when the browser result is %s', async (type) => {
  openAuthSessionAsync.mockResolvedValue({ type });

  expect(await identity.requestIdToken()).toBeNull();
});

test("resolves to null when the user declines on Google's consent page", async () => {
  mockRedirect({ error: 'access_denied' });

  expect(await identity.requestIdToken()).toBeNull();
});

test('rejects a redirect with another state without exchanging its code', async () => {
  mockRedirect({ code: 'code', state: 'another-state' });

  await expect(identity.requestIdToken()).rejects.toThrow('state_mismatch');
  expect(fetch).not.toHaveBeenCalled();
});
