import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ForegroundColor } from '../../theme';
import { AppText } from './AppText';

interface KeyValueRowProps {
  label: string;
  value: string;
  /** A secondary line under `label`. */
  detail?: string | null;
  /** Makes `label` bold, for a total. */
  emphasized?: boolean;
  valueColor?: ForegroundColor;
}

export function KeyValueRow({ label, value, detail, emphasized = false, valueColor }: KeyValueRowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <AppText variant={emphasized ? 'bodyStrong' : 'callout'}>{label}</AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      </View>
      <AppText variant="bodyStrong" color={valueColor} align="right" tabular style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  value: { maxWidth: '65%' },
});
