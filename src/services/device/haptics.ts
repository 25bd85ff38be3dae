import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, HapticsService } from './types';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: () => selectionAsync(),
};

export const haptics: HapticsService = {
  play(feedback) {
    // Haptics only accompany a visible result, so a device without them needs no error.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
