import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, type ForegroundColor } from '../../theme';
import { Icon, type IconName } from './Icon';

const MARKER_SIZE = 20;

interface TimelineItemProps {
  icon?: IconName;
  color?: ForegroundColor;
  /** Omits the line to the next item. */
  isLast: boolean;
  children: ReactNode;
}

/** One dot on a vertical line. Items supply their own spacing, so their container needs no gap. */
export function TimelineItem({
  icon = 'ellipse',
  color = 'primary',
  isLast,
  children,
}: TimelineItemProps): ReactElement {
  return (
    <View style={styles.item}>
      <View style={styles.rail}>
        <Icon name={icon} size={MARKER_SIZE} color={color} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spaced]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.md },
  rail: { width: MARKER_SIZE, alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  content: { flex: 1 },
  spaced: { paddingBottom: spacing.md },
});
