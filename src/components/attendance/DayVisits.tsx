import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import type { Visit } from '../../types/api';
import type { CalendarDay } from '../../utils/attendance';
import { formatDay, formatDuration } from '../../utils/dates';
import { formatJobTitle } from '../../utils/jobs';
import { joinParts } from '../../utils/text';
import { formatVisitTimes } from '../../utils/visits';
import { AppText, IconText, RowGroup, SectionHeader, Tag, Touchable } from '../ui';
import { VisitFlags } from '../visit/VisitFlags';

interface VisitRowProps {
  visit: Visit;
}

function VisitRow({ visit }: VisitRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('JobDetail', { jobId: visit.jobId })} style={styles.row}>
      <View style={styles.titleRow}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {visit.buildingName}
          </AppText>
          <AppText variant="secondary" numberOfLines={1}>
            {joinParts(formatJobTitle({ number: visit.jobNumber }), visit.workType)}
          </AppText>
        </View>
        {visit.durationSeconds === null ? (
          <Tag label="On site" icon="location" tone="success" />
        ) : (
          <AppText variant="bodyStrong" color={visit.autoClosed ? 'warning' : 'primary'} tabular>
            {formatDuration(visit.durationSeconds)}
          </AppText>
        )}
      </View>
      <IconText icon="time-outline" color="default" text={formatVisitTimes(visit)} />
      <VisitFlags visit={visit} />
    </Touchable>
  );
}

interface DayVisitsProps {
  day: CalendarDay;
}

export function DayVisits({ day: { date, visits, totalSeconds } }: DayVisitsProps): ReactElement {
  return (
    <View style={styles.day}>
      <SectionHeader title={formatDay(date)} detail={totalSeconds > 0 ? formatDuration(totalSeconds) : undefined} />
      <RowGroup>
        {visits.map((visit) => (
          <VisitRow key={visit.id} visit={visit} />
        ))}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  day: { gap: spacing.sm, paddingTop: spacing.xs },
  row: { gap: spacing.sm },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  titles: { flex: 1 },
});
