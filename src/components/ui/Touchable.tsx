import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { layout, opacity } from '../../theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** Base of every control: a button role, the minimum touch target and pressed feedback. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable role={role} style={({ pressed }) => [styles.target, style, pressed && styles.pressed]} {...props} />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: layout.touchTarget, minWidth: layout.touchTarget },
  pressed: { opacity: opacity.pressed },
});
