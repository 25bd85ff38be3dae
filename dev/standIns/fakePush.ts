import { randomUUID } from 'expo-crypto';

import type { PushMessage, PushService } from '../../src/services/device/types';

export interface FakePush extends PushService {
  /** Emits a test message to the `onMessage` listeners. */
  emitMessage(message: Omit<PushMessage, 'id'>): void;
  /** Simulates a tap on the notification of `jobId`. */
  openNotification(jobId: string): void;
}

/** Treats the app as always in the foreground and raises no system notification. */
export function createFakePush(): FakePush {
  const token = `fake-${randomUUID()}`;
  const messageListeners = new Set<(message: PushMessage) => void>();
  const openListeners = new Set<(jobId: string) => void>();

  function notifyMessageListeners(message: PushMessage): void {
    messageListeners.forEach((listener) => listener(message));
  }

  return {
    requestPermission: async () => true,
    getToken: async () => token,
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    onNotificationOpened(listener) {
      openListeners.add(listener);
      return () => openListeners.delete(listener);
    },
    deliverMessage: async (message) => notifyMessageListeners(message),
    dismissNotifications: async () => undefined,
    emitMessage: (message) => notifyMessageListeners({ id: randomUUID(), ...message }),
    openNotification: (jobId) => openListeners.forEach((listener) => listener(jobId)),
  };
}
