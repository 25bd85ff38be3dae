import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type ForegroundColor } from '../../theme';
import type { Visit } from '../../types/api';
import { formatDuration, formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { formatLaterCheckOutDate } from '../../utils/visits';
import { AppText } from '../ui';

interface ColumnProps {
  label: string;
  value: string;
  detail?: string | null;
  color?: ForegroundColor;
  align?: 'right';
}

function Column({ label, value, detail, color, align }: ColumnProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${joinParts(value, detail)}`}
      style={align ? styles.wideColumn : styles.column}
    >
      <AppText variant="secondary" align={align}>
        {label}
      </AppText>
      <AppText variant="bodyStrong" color={color} align={align} tabular>
        {value}
      </AppText>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
    </View>
  );
}

interface VisitTimesProps {
  visit: Visit;
}

export function VisitTimes({ visit }: VisitTimesProps): ReactElement {
  const { checkInAt, checkOutAt, durationSeconds } = visit;
  return (
    <View style={styles.row}>
      <Column label="Check-in" value={formatTime(checkInAt)} />
      {checkOutAt === null ? (
        <Column label="Check-out" value="Not yet" color="secondary" />
      ) : (
        <Column label="Check-out" value={formatTime(checkOutAt)} detail={formatLaterCheckOutDate(visit)} />
      )}
      {durationSeconds === null ? (
        <Column label="Duration" value="On site" color="success" align="right" />
      ) : (
        <Column label="Duration" value={formatDuration(durationSeconds)} align="right" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  column: { flex: 3 },
  wideColumn: { flex: 4 },
});
