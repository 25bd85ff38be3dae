import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, tones, type Tone } from '../../theme';

interface ProgressBarProps {
  /** Accessible name. */
  label: string;
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
}

export function ProgressBar({ label, progress, tone = 'info' }: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].foreground }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.control },
  fill: { height: '100%', borderRadius: radius.round },
});
