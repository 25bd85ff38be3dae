import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { maxFontScale, radius, spacing, tones, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface TagProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function Tag({ label, icon, tone }: TagProps): ReactElement {
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={14} color={tone} />
      <AppText variant="tag" color={tone} maxFontSizeMultiplier={maxFontScale.fixed} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

interface TagRowProps {
  children: ReactNode;
}

/** Lays tags out at their natural width and wraps them. */
export function TagRow({ children }: TagRowProps): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
