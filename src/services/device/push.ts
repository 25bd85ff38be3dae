import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { AppState, Platform } from 'react-native';

import type { KeyValueStorage, PushMessage, PushService } from './types';

const INSTALLATION_ID_KEY = 'installationId';
const CHANNEL_ID = 'jobs';

async function loadInstallationId(storage: KeyValueStorage): Promise<string> {
  const storedId = await storage.getItem(INSTALLATION_ID_KEY);
  if (storedId !== null) {
    return storedId;
  }
  const newId = randomUUID();
  await storage.setItem(INSTALLATION_ID_KEY, newId);
  return newId;
}

/** Android 13 shows no permission prompt until a channel exists. Repeating the call changes nothing. */
async function createChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Jobs',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

async function presentNotification({ id, title, body, jobId }: PushMessage): Promise<void> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) {
    return;
  }
  await createChannel();
  // A redelivered message has the same identifier and replaces its notification.
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { jobId } },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Push without a vendor: messages arrive over the app's own socket, so a suspended or closed app receives none. */
export function createPush(storage: KeyValueStorage): PushService {
  const messageListeners = new Set<(message: PushMessage) => void>();
  let installationId: Promise<string> | undefined;

  return {
    async requestPermission() {
      await createChannel();
      return (await Notifications.requestPermissionsAsync()).granted;
    },

    getToken() {
      installationId ??= loadInstallationId(storage).catch((error: unknown) => {
        installationId = undefined;
        throw error;
      });
      return installationId;
    },

    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },

    onNotificationOpened(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const jobId = response?.notification.request.content.data?.jobId;
        if (typeof jobId === 'string') {
          // Otherwise the next subscriber would open the same job again.
          Notifications.clearLastNotificationResponse();
          listener(jobId);
        }
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },

    async deliverMessage(message) {
      // While 'inactive' (iOS) the app is still visible, and the system would suppress a notification.
      if (AppState.currentState === 'background') {
        await presentNotification(message);
      } else {
        messageListeners.forEach((listener) => listener(message));
      }
    },

    dismissNotifications: () => Notifications.dismissAllNotificationsAsync(),
  };
}
