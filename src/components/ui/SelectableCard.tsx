import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { colors, opacity, radius, spacing } from '../../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SelectableCardProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Replaces the selection mark, for example with the word "Change". Must hold no control. */
  trailing?: ReactNode;
  /** Shown under the subtitle, for example tags. */
  children?: ReactNode;
  /** As in ListRow. */
  maxLineCount?: number;
  /** When omitted, the card is a plain button. */
  selected?: boolean;
  /** Makes the card a checkbox instead of a radio button. */
  multiple?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function SelectableCard({
  selected,
  multiple = false,
  disabled = false,
  trailing,
  onPress,
  ...rowProps
}: SelectableCardProps): ReactElement {
  const selectionRole = multiple ? 'checkbox' : 'radio';
  const selectionMark = selected ? (
    <Icon name="checkmark-circle" size={24} color="primary" />
  ) : (
    <Icon name="ellipse-outline" size={24} color="secondary" />
  );
  return (
    <Touchable
      role={selected === undefined ? 'button' : selectionRole}
      aria-checked={selected}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.card, selected && styles.selected, disabled && styles.disabled]}
    >
      <ListRow {...rowProps} trailing={trailing ?? (selected !== undefined && selectionMark)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'center',
    minHeight: 64,
    padding: spacing.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.selectedCard,
  },
  disabled: { opacity: opacity.disabled },
});
