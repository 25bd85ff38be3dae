import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, maxFontScale, spacing } from '../../theme';
import { AppText } from './AppText';
import { ButtonRow, type ButtonRowProps } from './ButtonRow';
import { Notice } from './Notice';

interface ActionBarProps extends ButtonRowProps {
  /** Content above the buttons, such as a running total. */
  summary?: ReactNode;
  /** A line above the buttons, such as why the main one is disabled. */
  hint?: string | null;
  /** The message of a failed action. */
  error?: string | null;
}

/** A screen's `footer`: the next step, within thumb reach and above the home indicator. */
export function ActionBar({ summary, hint, error, ...buttons }: ActionBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {summary}
      {error ? <Notice tone="danger" message={error} /> : null}
      {hint ? (
        <AppText variant="secondary" align="center" maxFontSizeMultiplier={maxFontScale.fixed}>
          {hint}
        </AppText>
      ) : null}
      <ButtonRow {...buttons} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: layout.gutter,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
