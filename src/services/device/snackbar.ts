import { AccessibilityInfo, Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar } from 'react-native-snackbar';

import { colors, layout, spacing, tones } from '../../theme';
import type { SnackbarAction, SnackbarService } from './types';

const BOTTOM_BAR_HEIGHT = layout.controlHeight + 2 * spacing.md;
/** Android removes a closed modal's window a few frames after React unmounts it, and sends no event. */
const MODAL_REMOVAL_DELAY_MS = 200;

function showNativeSnackbar(message: string, action: SnackbarAction | undefined, bottomInset: number): void {
  Snackbar.show({
    text: message,
    duration: Snackbar.LENGTH_LONG,
    numberOfLines: 4,
    marginBottom: BOTTOM_BAR_HEIGHT + bottomInset,
    textColor: colors.textInverse,
    backgroundColor: colors.text,
    action: action && { text: action.label, textColor: tones.info.background, onPress: action.onPress },
  });
}

export const snackbar: SnackbarService = {
  show(message, action) {
    if (Platform.OS === 'ios') {
      // iOS measures marginBottom from the edge of the window, and VoiceOver does not notice the snackbar.
      showNativeSnackbar(message, action, initialWindowMetrics?.insets.bottom ?? 0);
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      // The library attaches the snackbar to any modal window that still exists, and it would disappear with it.
      setTimeout(() => showNativeSnackbar(message, action, 0), MODAL_REMOVAL_DELAY_MS);
    }
  },
};
