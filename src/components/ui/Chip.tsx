import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, layout, radius, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** When given, the chip is a radio button; otherwise it is a plain button. */
  selected?: boolean;
  /** Shares the width of a wrapping row with the other chips. */
  fill?: boolean;
}

export function Chip({ label, onPress, icon, selected, fill = false }: ChipProps): ReactElement {
  const color = selected ? 'inverse' : 'secondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.target, fill && styles.fillingTarget]}
    >
      <View style={[styles.chip, fill && styles.fillingChip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  children: ReactNode;
  /** Wraps onto further lines. By default the row scrolls sideways, through the page gutter. */
  wrap?: boolean;
}

export function ChipRow({ children, wrap = false }: ChipRowProps): ReactElement {
  if (wrap) {
    return <View style={styles.wrappingRow}>{children}</View>;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollingRow}
      contentContainerStyle={styles.scrollingContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', paddingVertical: spacing.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: layout.touchTarget - 2 * spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radius.chip,
    backgroundColor: colors.control,
  },
  fillingTarget: { flexGrow: 1 },
  fillingChip: { paddingHorizontal: spacing.sm },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
  wrappingRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
  scrollingRow: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -layout.gutter,
    marginVertical: -spacing.xs,
  },
  scrollingContent: { gap: spacing.sm, paddingHorizontal: layout.gutter },
});
