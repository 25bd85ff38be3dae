import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { AppText, Touchable } from '../../src/components/ui';
import type { SnackbarAction, SnackbarService } from '../../src/services/device/types';
import { colors, layout, radius, shadows, spacing } from '../../src/theme';

const DURATION_MS = 3500;

interface SnackbarState {
  current: { message: string; action?: SnackbarAction } | null;
}

const useSnackbarStore = create<SnackbarState>(() => ({ current: null }));

function hideSnackbar(): void {
  useSnackbarStore.setState({ current: null });
}

export const snackbar: SnackbarService = {
  show: (message, action) => useSnackbarStore.setState({ current: { message, action } }),
};

export function SnackbarHost(): ReactElement | null {
  const { current } = useSnackbarStore();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timer = setTimeout(hideSnackbar, DURATION_MS);
    return () => clearTimeout(timer);
  }, [current]);

  if (current === null) {
    return null;
  }
  const { message, action } = current;
  return (
    <View role="status" style={[styles.snackbar, { marginBottom: insets.bottom }, !action && styles.passive]}>
      <AppText variant="callout" color="inverse" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideSnackbar();
            action.onPress();
          }}
        >
          <AppText variant="label" color="inverse">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: layout.controlHeight + spacing.xxxl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    ...shadows.card,
  },
  passive: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center' },
});
