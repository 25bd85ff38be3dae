import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ForegroundColor } from '../../theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { TimelineItem } from './TimelineItem';

const MARKERS = {
  done: { icon: 'checkmark-circle', color: 'success', description: 'done' },
  current: { icon: 'radio-button-on', color: 'primary', description: 'in progress' },
  upcoming: { icon: 'ellipse-outline', color: 'secondary', description: 'not yet' },
  failed: { icon: 'close-circle', color: 'danger', description: 'ended' },
  stopped: { icon: 'remove-circle', color: 'neutral', description: 'ended' },
} satisfies Record<string, { icon: IconName; color: ForegroundColor; description: string }>;

export interface Step {
  label: string;
  state: keyof typeof MARKERS;
  /** Text on the right. */
  time?: string;
  /** A secondary line under `label`. */
  detail?: string | null;
}

interface StepListProps {
  steps: readonly Step[];
}

export function StepList({ steps }: StepListProps): ReactElement {
  return (
    <View role="list">
      {steps.map(({ label, state, time, detail }, index) => {
        const { icon, color, description } = MARKERS[state];
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={[label, description, time, detail].filter(Boolean).join(', ')}
          >
            <TimelineItem icon={icon} color={color} isLast={index === steps.length - 1}>
              <View style={styles.row}>
                <AppText variant="label" color={state === 'upcoming' ? 'secondary' : 'default'} style={styles.label}>
                  {label}
                </AppText>
                {time ? (
                  <AppText variant="secondary" align="right" tabular style={styles.time}>
                    {time}
                  </AppText>
                ) : null}
              </View>
              {detail ? <AppText variant="secondary">{detail}</AppText> : null}
            </TimelineItem>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
  time: { maxWidth: '60%' },
});
