import { Platform } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { Snackbar } from 'react-native-snackbar';

import { colors, layout, spacing, tones } from '../../theme';
import type { SnackbarService } from './types';

const BOTTOM_BAR_HEIGHT = layout.controlHeight + 2 * spacing.md;

export const snackbar: SnackbarService = {
  show(message, action) {
    // iOS measures marginBottom from the edge of the window, Android from the top of its navigation bar.
    const bottomInset = Platform.OS === 'ios' ? (initialWindowMetrics?.insets.bottom ?? 0) : 0;
    Snackbar.show({
      text: message,
      duration: Snackbar.LENGTH_LONG,
      numberOfLines: 4,
      marginBottom: BOTTOM_BAR_HEIGHT + bottomInset,
      textColor: colors.textInverse,
      backgroundColor: colors.text,
      action: action && { text: action.label, textColor: tones.info.background, onPress: action.onPress },
    });
  },
};
