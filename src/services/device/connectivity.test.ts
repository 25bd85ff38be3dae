import { waitFor } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

jest.mock('@react-native-community/netinfo', () => jest.requireActual('@react-native-community/netinfo'));

// Android reports the internet as reachable by its own test, whatever the state of the server.
const CONNECTED = { type: 'wifi', isConnected: true, isInternetReachable: true };
const DISCONNECTED = { type: 'none', isConnected: false, isInternetReachable: false };

Object.assign(NativeModules.RNCNetInfo, {
  configure: jest.fn(),
  getCurrentState: async () => CONNECTED,
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});
const { createConnectivity } = jest.requireActual('./connectivity');

function subscribe(healthStatus) {
  globalThis.fetch = jest.fn(async () => ({ ok: healthStatus === 200 }));
  const listener = jest.fn();
  createConnectivity('https://portone.test').subscribe(listener);
  return listener;
}

beforeEach(() => jest.useFakeTimers());

test("checks the server's health route and no other host", async () => {
  const listener = subscribe(200);

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  expect(new Set(fetch.mock.calls.map(([url]) => url))).toEqual(new Set(['https://portone.test/health']));
});

test('is offline while the server is unavailable, and online once it answers', async () => {
  const listener = subscribe(503);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(false));

  fetch.mockResolvedValue({ ok: true });
  await jest.advanceTimersByTimeAsync(5000);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('is offline as soon as the network disconnects', async () => {
  const listener = subscribe(200);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', DISCONNECTED);

  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reads the network state again on return from the background', async () => {
  const listener = subscribe(200);
  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', DISCONNECTED);
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;

  handleAppState('active');

  await waitFor(() => expect(listener).toHaveBeenLastCalledWith(true));
});
