import { useNavigation } from '@react-navigation/native';
import { secondsInHour } from 'date-fns/constants';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobsHeader } from '../../components/job/JobsHeader';
import { OfferCard } from '../../components/job/OfferCard';
import { SupplierJobCard } from '../../components/job/SupplierJobCard';
import {
  CardListSkeleton,
  CountTile,
  EmptyState,
  PagedList,
  Screen,
  SectionHeader,
  type ButtonAction,
} from '../../components/ui';
import { useAttendance } from '../../hooks/attendance/useAttendance';
import { useJobCounts } from '../../hooks/job/useJobList';
import { useSupplierJobs, type SupplierJobGroup, type SupplierJobRow } from '../../hooks/job/useSupplierJobs';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme';
import { formatIsoMonth } from '../../utils/dates';

const GROUP_TITLES: Record<SupplierJobGroup, string> = { offered: 'Offered', active: 'Active', completed: 'Completed' };

const TILES = [
  { group: 'offered', icon: 'paper-plane', tone: 'info' },
  { group: 'active', icon: 'construct', tone: 'active' },
] as const;

function MonthlyHoursTile(): ReactElement {
  const navigation = useNavigation();
  const { formatHours } = useFormatters();
  const { data: attendance } = useAttendance(formatIsoMonth(useNow()));
  return (
    <CountTile
      label="This month"
      icon="time"
      tone="success"
      value={attendance && formatHours(Math.round(attendance.totalSeconds / secondsInHour))}
      onPress={() => navigation.navigate('Tabs', { screen: 'Attendance' })}
    />
  );
}

export function SupplierJobsScreen(): ReactElement {
  const { email } = useCurrentUser();
  const [selectedGroup, setSelectedGroup] = useState<SupplierJobGroup>();
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedSearch(searchText ?? '');
  const { data: counts } = useJobCounts();
  const { query, items } = useSupplierJobs(selectedGroup, search);
  const showAllAction: ButtonAction = { label: 'Show all', onPress: () => setSelectedGroup(undefined) };

  function changeSearchText(text: string | null): void {
    setSelectedGroup(undefined);
    setSearchText(text);
  }

  function renderRow({ group, job, isFirstInGroup }: SupplierJobRow): ReactElement {
    return (
      <View style={styles.row}>
        {isFirstInGroup && <SectionHeader title={GROUP_TITLES[group]} action={selectedGroup && showAllAction} />}
        {group === 'offered' ? <OfferCard job={job} /> : <SupplierJobCard job={job} />}
      </View>
    );
  }

  return (
    <Screen
      header={
        <JobsHeader searchText={searchText} onChangeSearchText={changeSearchText}>
          {TILES.map(({ group, icon, tone }) => (
            <CountTile
              key={group}
              label={GROUP_TITLES[group]}
              icon={icon}
              tone={tone}
              value={counts?.[group]}
              selected={group === selectedGroup}
              onPress={() => setSelectedGroup(group === selectedGroup ? undefined : group)}
            />
          ))}
          <MonthlyHoursTile />
        </JobsHeader>
      }
    >
      <PagedList
        query={query}
        items={items}
        getKey={({ group, job }) => `${group}:${job.id}`}
        renderItem={renderRow}
        searchText={search}
        skeleton={<CardListSkeleton hasTags />}
        empty={
          selectedGroup ? (
            <EmptyState
              icon="briefcase"
              title={`No ${GROUP_TITLES[selectedGroup].toLowerCase()} jobs`}
              action={showAllAction}
            />
          ) : (
            <EmptyState
              icon="briefcase"
              title="No jobs yet – administrators will assign them here"
              message={`They find you by your e-mail address, ${email}`}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.md },
});
