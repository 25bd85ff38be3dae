import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { maxFontScale, spacing } from '../../theme';
import { AppText } from '../ui';

interface LiveTotalProps {
  /** Undefined while the labour rate is missing or invalid. */
  totalCents: number | undefined;
}

export function LiveTotal({ totalCents }: LiveTotalProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <View accessible aria-live="polite" style={styles.row}>
      <AppText variant="bodyStrong" maxFontSizeMultiplier={maxFontScale.fixed}>
        Total
      </AppText>
      {totalCents === undefined ? (
        <AppText variant="callout" color="secondary" maxFontSizeMultiplier={maxFontScale.fixed}>
          Needs your rate
        </AppText>
      ) : (
        <AppText variant="count" color={totalCents < 0 ? 'danger' : 'default'} align="right" style={styles.amount}>
          {formatMoney(totalCents)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    minHeight: spacing.xxxl,
  },
  amount: { flexShrink: 1 },
});
