import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { gradients, layout, radius, spacing } from '../../theme';

interface GradientCardProps {
  /** Text in the `inverse` colour. */
  children: ReactNode;
}

/** Holds the one figure that a screen is about, such as a total. */
export function GradientCard({ children }: GradientCardProps): ReactElement {
  return (
    <LinearGradient colors={gradients.figure} style={styles.card}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: layout.cardPadding, gap: spacing.xs },
});
