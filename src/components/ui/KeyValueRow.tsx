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
      <AppText variant="bodyStrong" color={valueColor} align="right" tabular>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // A long value moves to its own line instead of squeezing the label.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  label: { flexGrow: 1, flexBasis: '50%' },
});
