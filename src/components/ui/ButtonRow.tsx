import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';

export interface ButtonRowProps {
  /** The main button, which takes the free width. */
  children: ReactNode;
  /** A button to its left. It moves below the main one when the two do not fit. */
  secondary?: ReactNode;
}

export function ButtonRow({ children, secondary }: ButtonRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {secondary ? <View style={styles.secondary}>{secondary}</View> : null}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    columnGap: spacing.md,
    rowGap: spacing.sm,
  },
  secondary: { flexGrow: 1, maxWidth: '100%' },
  main: { flexGrow: 6, maxWidth: '100%', gap: spacing.sm },
});
