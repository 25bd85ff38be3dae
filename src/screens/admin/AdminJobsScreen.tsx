import { useNavigation } from '@react-navigation/native';
import { useState, type ComponentProps, type ReactElement } from 'react';

import { UnsentJobBanner } from '../../components/dispatch/UnsentJobBanner';
import { AdminJobCard } from '../../components/job/AdminJobCard';
import { JobsHeader } from '../../components/job/JobsHeader';
import { SetupChecklist } from '../../components/job/SetupChecklist';
import {
  CardListSkeleton,
  Chip,
  ChipRow,
  CountTile,
  EmptyState,
  FloatingButton,
  PagedList,
  Screen,
  SectionHeader,
} from '../../components/ui';
import { useAdminJobs } from '../../hooks/job/useAdminJobs';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import type { JobGroup } from '../../types/api';

type AdminJobGroup = Exclude<JobGroup, 'active'>;

const TILES = [
  { group: 'offered', countKey: 'offered', label: 'Awaiting reply', icon: 'hourglass', tone: 'warning' },
  { group: 'on_site', countKey: 'onSite', label: 'On site', icon: 'location', tone: 'success' },
  { group: 'submitted', countKey: 'submitted', label: 'To approve', icon: 'receipt', tone: 'active' },
] as const;

const EMPTY_STATES: Record<AdminJobGroup, ComponentProps<typeof EmptyState>> = {
  needs_attention: {
    icon: 'checkmark-done',
    tone: 'success',
    title: 'Nothing needs you',
    message: 'Declined offers, unanswered offers and statements to approve appear here.',
  },
  open: { icon: 'briefcase', title: 'No open jobs', message: 'When something breaks, tap New job.' },
  completed: { icon: 'archive', title: 'Nothing done yet', message: 'Closed and cancelled jobs stay here for good.' },
  offered: { icon: 'hourglass', tone: 'warning', title: 'No offers waiting', message: 'Every offer has had a reply.' },
  on_site: {
    icon: 'location',
    tone: 'success',
    title: 'Nobody on site',
    message: 'Suppliers appear here when they check in.',
  },
  submitted: { icon: 'receipt', tone: 'active', title: 'Nothing to approve', message: 'Final statements appear here.' },
};

function formatChipLabel(label: string, count: number | undefined): string {
  return count ? `${label} ${count}` : label;
}

export function AdminJobsScreen(): ReactElement {
  const navigation = useNavigation();
  const [group, setGroup] = useState<AdminJobGroup>('open');
  const [searchText, setSearchText] = useState<string | null>(null);
  const search = useDebouncedSearch(searchText ?? '');
  const { query, items, counts, hasNoJobs } = useAdminJobs(group, search);
  const selectedTile = TILES.find((tile) => tile.group === group);

  const chips: { group: AdminJobGroup; label: string }[] = [
    { group: 'needs_attention', label: formatChipLabel('Needs you', counts?.needsAttention) },
    { group: 'open', label: formatChipLabel('Open', counts?.open) },
    { group: 'completed', label: 'Done' },
  ];
  const filters = (
    <>
      <ChipRow>
        {chips.map((chip) => (
          <Chip
            key={chip.group}
            label={chip.label}
            selected={chip.group === group}
            onPress={() => setGroup(chip.group)}
          />
        ))}
      </ChipRow>
      {selectedTile && (
        <SectionHeader title={selectedTile.label} action={{ label: 'Show all', onPress: () => setGroup('open') }} />
      )}
    </>
  );

  return (
    <Screen
      header={
        <JobsHeader searchText={searchText} onChangeSearchText={setSearchText}>
          {TILES.map((tile) => (
            <CountTile
              key={tile.group}
              label={tile.label}
              icon={tile.icon}
              tone={tile.tone}
              value={counts?.[tile.countKey]}
              selected={tile === selectedTile}
              onPress={() => setGroup(tile === selectedTile ? 'open' : tile.group)}
            />
          ))}
        </JobsHeader>
      }
      banner={<UnsentJobBanner />}
      floatingAction={
        !hasNoJobs &&
        searchText === null && <FloatingButton label="New job" onPress={() => navigation.navigate('NewJob')} />
      }
    >
      <PagedList
        query={query}
        items={items}
        getKey={(job) => job.id}
        renderItem={(job) => <AdminJobCard job={job} />}
        header={!hasNoJobs && !search && filters}
        searchText={search}
        skeleton={<CardListSkeleton hasTags />}
        empty={hasNoJobs ? <SetupChecklist /> : <EmptyState {...EMPTY_STATES[group]} />}
      />
    </Screen>
  );
}
