import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { layout, opacity, radius, tones, type ForegroundColor, type Tone } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Accessible name. */
  label: string;
  onPress: () => void;
  /** Draws a tinted circle behind the icon. */
  tone?: Tone;
  color?: ForegroundColor;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  tone,
  color = tone,
  disabled = false,
  style,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, tone && { backgroundColor: tones[tone].background }, disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={tone ? 20 : 24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: layout.touchTarget,
    height: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: opacity.disabled },
});
