import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, layout, radius, shadows, spacing, tones } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Draws the red left edge. */
  urgent?: boolean;
  /** Makes `children` one button, so they must hold no control of their own. */
  onPress?: () => void;
  /** Controls below `children`, outside the area that `onPress` covers. */
  footer?: ReactNode;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  urgent = false,
  onPress,
  footer,
  'aria-label': accessibleName,
  style,
}: CardProps): ReactElement {
  return (
    <View style={[styles.card, urgent && styles.urgent, style]}>
      {onPress ? (
        <Touchable aria-label={accessibleName} onPress={() => onPress()} style={styles.content}>
          {children}
        </Touchable>
      ) : (
        <View style={styles.content}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, ...shadows.card },
  urgent: { borderLeftWidth: spacing.xs, borderLeftColor: tones.danger.foreground },
  content: { padding: layout.cardPadding, gap: spacing.md },
  footer: {
    marginTop: -spacing.xs,
    paddingHorizontal: layout.cardPadding,
    paddingBottom: layout.cardPadding,
    gap: spacing.sm,
  },
});
