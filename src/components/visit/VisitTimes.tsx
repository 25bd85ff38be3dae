import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ForegroundColor } from '../../theme';
import type { Visit } from '../../types/api';
import { formatDuration, formatTime } from '../../utils/dates';
import { formatCheckOut } from '../../utils/visits';
import { AppText } from '../ui';

interface ColumnProps {
  label: string;
  value: string;
  color?: ForegroundColor;
  align?: 'right';
}

function Column({ label, value, color, align }: ColumnProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`} style={styles.column}>
      <AppText variant="secondary" align={align}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={color} align={align} tabular>
        {value}
      </AppText>
    </View>
  );
}

interface VisitTimesProps {
  visit: Visit;
}

export function VisitTimes({ visit }: VisitTimesProps): ReactElement {
  const { durationSeconds } = visit;
  return (
    <View style={styles.row}>
      <Column label="Check-in" value={formatTime(visit.checkInAt)} />
      <Column
        label="Check-out"
        value={formatCheckOut(visit) ?? 'Not yet'}
        color={visit.checkOutAt ? 'default' : 'secondary'}
      />
      <Column
        label="Duration"
        value={durationSeconds === null ? 'On site' : formatDuration(durationSeconds)}
        color={durationSeconds === null ? 'success' : 'default'}
        align="right"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});
