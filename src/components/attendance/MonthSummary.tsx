import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useExportAttendance } from '../../hooks/attendance/useExportAttendance';
import { spacing } from '../../theme';
import type { Attendance } from '../../types/api';
import type { CalendarDay } from '../../utils/attendance';
import { formatDuration } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import { AppText, Button, Card, IconText } from '../ui';
import { HoursChart } from './HoursChart';

interface MonthSummaryProps {
  attendance: Attendance;
  days: CalendarDay[];
}

export function MonthSummary({ attendance, days }: MonthSummaryProps): ReactElement {
  const { month, items, totalSeconds, autoClosedSeconds } = attendance;
  const exportAttendance = useExportAttendance();
  const total = formatDuration(totalSeconds);
  return (
    <Card>
      <View style={styles.titleRow}>
        <View style={styles.totals}>
          <View accessible role="group" aria-label={`Monthly total: ${total}`}>
            <AppText variant="secondary">Monthly total</AppText>
            <AppText variant="heading" numberOfLines={1} adjustsFontSizeToFit>
              {total}
            </AppText>
          </View>
          <AppText variant="secondary">
            {formatCount(items.length, 'visit')} on {formatCount(attendance.days.length, 'day')}
          </AppText>
        </View>
        <Button
          label="CSV"
          aria-label="Export CSV"
          icon="share-outline"
          variant="text"
          size="small"
          loading={exportAttendance.isPending}
          onPress={() => exportAttendance.mutate(month)}
          style={styles.exportButton}
        />
      </View>
      {totalSeconds > 0 && <HoursChart days={days} />}
      {autoClosedSeconds > 0 && (
        <IconText icon="alarm" color="warning" text={`Includes ${formatDuration(autoClosedSeconds)} auto-closed`} />
      )}
      {items.some((visit) => visit.checkOutAt === null) && (
        <IconText icon="location" color="success" text="Your open visit counts once you check out" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  totals: { flex: 1 },
  exportButton: { marginTop: -spacing.md },
});
