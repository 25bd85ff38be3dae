import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScale, radius } from '../../theme';
import { formatMonth } from '../../utils/dates';
import { AppText, IconButton } from '../ui';

interface MonthSelectorProps {
  /** YYYY-MM. */
  month: string;
  hasNextMonth: boolean;
  onMove: (monthCount: number) => void;
}

export function MonthSelector({ month, hasNextMonth, onMove }: MonthSelectorProps): ReactElement {
  return (
    <View style={styles.selector}>
      <IconButton icon="chevron-back" label="Previous month" color="primary" onPress={() => onMove(-1)} />
      <AppText
        aria-live="polite"
        variant="bodyStrong"
        align="center"
        maxFontSizeMultiplier={maxFontScale.fixed}
        style={styles.month}
      >
        {formatMonth(month)}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        color={hasNextMonth ? 'primary' : 'secondary'}
        disabled={!hasNextMonth}
        onPress={() => onMove(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  selector: { flexDirection: 'row', alignItems: 'center', borderRadius: radius.control, backgroundColor: colors.card },
  month: { flex: 1 },
});
