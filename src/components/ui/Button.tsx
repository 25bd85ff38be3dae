import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, foregroundColors, layout, radius, spacing, tones, type ForegroundColor } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonAppearance {
  foreground: ForegroundColor;
  fill?: string;
  border?: string;
}

const APPEARANCES = {
  primary: { foreground: 'inverse', fill: colors.primary },
  danger: { foreground: 'inverse', fill: tones.danger.foreground },
  inverse: { foreground: 'primaryDark', fill: colors.card },
  outline: { foreground: 'primary', fill: colors.card, border: colors.primary },
  dangerOutline: { foreground: 'danger', fill: colors.card, border: tones.danger.foreground },
  text: { foreground: 'primary' },
  dangerText: { foreground: 'danger' },
} satisfies Record<string, ButtonAppearance>;

export type ButtonVariant = keyof typeof APPEARANCES;

/** An action that a component renders as a button of its own choosing. */
export interface ButtonAction {
  label: string;
  onPress: () => void;
  icon?: IconName;
}

interface ButtonProps extends Omit<ButtonAction, 'onPress'> {
  onPress?: () => void;
  variant?: ButtonVariant;
  /** `large` belongs in action bars and sheets, `small` inside cards. */
  size?: 'large' | 'small';
  loading?: boolean;
  disabled?: boolean;
  /** Accessible name, where `label` alone is ambiguous. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

function getAppearance(variant: ButtonVariant, disabled: boolean): ButtonAppearance {
  const appearance: ButtonAppearance = APPEARANCES[variant];
  return disabled ? { foreground: 'secondary', fill: appearance.fill && colors.control } : appearance;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  loading = false,
  disabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps): ReactElement {
  const { foreground, fill, border } = getAppearance(variant, disabled);
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress?.()}
      style={[
        styles.button,
        fill !== undefined && [
          styles.filled,
          size === 'large' && styles.large,
          { backgroundColor: fill, borderColor: border ?? fill },
        ],
        style,
      ]}
    >
      {loading ? (
        <ActivityIndicator aria-hidden color={foregroundColors[foreground]} />
      ) : (
        icon && <Icon name={icon} size={size === 'large' ? 20 : 18} color={foreground} />
      )}
      <AppText
        variant={size === 'large' ? 'bodyStrong' : 'label'}
        color={foreground}
        align="center"
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  filled: {
    borderRadius: radius.control,
    borderWidth: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  large: { minHeight: layout.controlHeight, paddingHorizontal: spacing.xl },
  label: { flexShrink: 1 },
});
