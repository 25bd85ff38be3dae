import { AppState, DeviceEventEmitter, Platform } from 'react-native';

import { createMemoryStorage } from '../../../dev/testing/memoryServices';
import { installNativeModule } from '../../../dev/testing/nativeModules';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const permissions = installNativeModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
});
const scheduler = installNativeModule('ExpoNotificationScheduler', { scheduleNotificationAsync: jest.fn() });
const channels = installNativeModule('ExpoNotificationChannelManager', { setNotificationChannelAsync: jest.fn() });
const presenter = installNativeModule('ExpoNotificationPresenter', { dismissAllNotificationsAsync: jest.fn() });
installNativeModule('ExpoNotificationChannelGroupManager', {});
installNativeModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });

let lastResponse = null;
installNativeModule('ExpoNotificationsEmitter', {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getLastNotificationResponse: () => lastResponse,
  clearLastNotificationResponse: () => (lastResponse = null),
});
const { createPush } = jest.requireActual('./push');

const message = { id: 'message-1', title: 'Urgent job', body: 'Condominio Aurora', jobId: 'job-1' };
const response = { notification: { request: { content: { data: { jobId: 'job-1' } } } } };

function createSubscribedPush(appState, isGranted) {
  AppState.currentState = appState;
  permissions.getPermissionsAsync.mockResolvedValue({ granted: isGranted });
  const push = createPush(createMemoryStorage());
  const listener = jest.fn();
  push.onMessage(listener);
  return { push, listener };
}

test('the token is the same for concurrent calls and after a restart', async () => {
  const storage = createMemoryStorage();
  const push = createPush(storage);

  const [firstToken, secondToken] = await Promise.all([push.getToken(), push.getToken()]);

  expect(secondToken).toBe(firstToken);
  expect(await createPush(storage).getToken()).toBe(firstToken);
});

test('a denied permission still leaves a token', async () => {
  permissions.requestPermissionsAsync.mockResolvedValue({ granted: false });
  const push = createPush(createMemoryStorage());

  expect(await push.requestPermission()).toBe(false);
  expect(await push.getToken()).toMatch(/^[0-9a-f-]{36}$/);
});

test('only Android creates a channel, before the permission prompt', async () => {
  let channelCount;
  permissions.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = channels.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });

  await createPush(createMemoryStorage()).requestPermission();

  expect(channelCount).toBe(Platform.select({ ios: 0, android: 1 }));
});

test.each(['active', 'inactive'])('a message goes to the listeners while the app is %s', async (appState) => {
  const { push, listener } = createSubscribedPush(appState, false);

  await push.deliverMessage(message);

  expect(listener).toHaveBeenCalledWith(message);
  expect(scheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a message raises a local notification in the background', async () => {
  const { push, listener } = createSubscribedPush('background', true);

  await push.deliverMessage(message);

  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    'message-1',
    { title: 'Urgent job', body: 'Condominio Aurora', sound: true, data: { jobId: 'job-1' } },
    Platform.select({ ios: null, android: { type: 'channel', channelId: 'jobs' } }),
  );
  expect(listener).not.toHaveBeenCalled();
});

test('a message raises no notification without permission', async () => {
  await createSubscribedPush('background', false).push.deliverMessage(message);

  expect(scheduler.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('a tapped notification opens its job until the listener unsubscribes', () => {
  const listener = jest.fn();
  const unsubscribe = createPush(createMemoryStorage()).onNotificationOpened(listener);

  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);
  unsubscribe();
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', response);

  expect(listener.mock.calls).toEqual([['job-1']]);
});

test('the notification that launched the app opens its job once', () => {
  lastResponse = response;
  const push = createPush(createMemoryStorage());
  const listener = jest.fn();

  push.onNotificationOpened(listener)();
  push.onNotificationOpened(listener)();

  expect(listener.mock.calls).toEqual([['job-1']]);
});

test('dismissNotifications clears the notification centre', async () => {
  await createPush(createMemoryStorage()).dismissNotifications();

  expect(presenter.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});
