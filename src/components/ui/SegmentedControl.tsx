import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, foregroundColors, radius, spacing, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Fill when selected. Defaults to the primary colour. */
  tone?: Tone;
}

interface SegmentedControlProps<Value> {
  /** Accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'inverse' : 'secondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: foregroundColors[option.tone ?? 'primary'] }]}
          >
            {option.icon && <Icon name={option.icon} size={18} color={color} />}
            <AppText variant="label" color={color} align="center" style={styles.label}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: TRACK_PADDING,
    borderRadius: radius.control,
    backgroundColor: colors.control,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.control - TRACK_PADDING,
  },
  label: { flexShrink: 1 },
});
