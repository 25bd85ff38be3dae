import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, tones, typography } from '../../theme';
import { getAxisSeconds, type CalendarDay } from '../../utils/attendance';
import { formatDuration, formatShortDate } from '../../utils/dates';
import { AppText } from '../ui';

const PLOT_HEIGHT = 72;
const MIN_BAR_HEIGHT = 3;
const DAY_LABEL_INTERVAL = 7;
const DAY_LABEL_WIDTH = 24;
const GRID_FRACTIONS = [1, 0.5, 0];
const LABEL_PROPS = { variant: 'tag', color: 'secondary', allowFontScaling: false } as const;

function describeChart(days: CalendarDay[]): string {
  const values = days
    .filter((day) => day.totalSeconds > 0)
    .map((day) => `${formatShortDate(day.date)}, ${formatDuration(day.totalSeconds)}`);
  return `Hours per day: ${values.join('; ')}`;
}

interface DayBarProps {
  day: CalendarDay;
  axisSeconds: number;
}

function DayBar({ day: { totalSeconds, autoClosedSeconds }, axisSeconds }: DayBarProps): ReactElement {
  return (
    <View style={styles.column}>
      {totalSeconds > 0 && (
        <View style={[styles.bar, { height: Math.max((totalSeconds / axisSeconds) * PLOT_HEIGHT, MIN_BAR_HEIGHT) }]}>
          <View style={[styles.autoClosedPart, { height: `${(autoClosedSeconds / totalSeconds) * 100}%` }]} />
        </View>
      )}
    </View>
  );
}

interface HoursChartProps {
  /** Every day of one month. */
  days: CalendarDay[];
}

export function HoursChart({ days }: HoursChartProps): ReactElement {
  const axisSeconds = getAxisSeconds(days);
  return (
    <View accessible role="img" aria-label={describeChart(days)} style={styles.chart}>
      <View style={styles.body}>
        <View style={styles.plot}>
          <View style={styles.grid}>
            {GRID_FRACTIONS.map((fraction) => (
              <View key={fraction} style={styles.gridLine} />
            ))}
          </View>
          {days.map((day) => (
            <DayBar key={day.date} day={day} axisSeconds={axisSeconds} />
          ))}
        </View>
        <View style={styles.dayLabels}>
          {days.map((day, index) => (
            <View key={day.date} style={styles.column}>
              {index % DAY_LABEL_INTERVAL === 0 && (
                <AppText {...LABEL_PROPS} align="center" style={styles.dayLabel}>
                  {index + 1}
                </AppText>
              )}
            </View>
          ))}
        </View>
      </View>
      <View style={styles.hourLabels}>
        {GRID_FRACTIONS.map((fraction) => (
          <AppText key={fraction} {...LABEL_PROPS} align="right">
            {fraction === 0 ? 0 : formatDuration(axisSeconds * fraction)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm, paddingTop: spacing.sm },
  body: { flex: 1, gap: spacing.xs },
  plot: { flexDirection: 'row', alignItems: 'flex-end', height: PLOT_HEIGHT },
  grid: { position: 'absolute', inset: 0, justifyContent: 'space-between' },
  gridLine: { height: 1, backgroundColor: colors.divider },
  column: { flex: 1, alignItems: 'center' },
  bar: {
    width: '70%',
    overflow: 'hidden',
    borderTopLeftRadius: MIN_BAR_HEIGHT,
    borderTopRightRadius: MIN_BAR_HEIGHT,
    backgroundColor: colors.primary,
  },
  autoClosedPart: { backgroundColor: tones.warning.foreground },
  dayLabels: { flexDirection: 'row' },
  dayLabel: { width: DAY_LABEL_WIDTH },
  // Centres each label on its grid line.
  hourLabels: {
    height: PLOT_HEIGHT + typography.tag.lineHeight,
    marginTop: -typography.tag.lineHeight / 2,
    justifyContent: 'space-between',
  },
});
