import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BuildingCard } from '../../components/building/BuildingCard';
import { DirectoryScreen } from '../../components/directory/DirectoryScreen';
import { CountTile, CountTileRow, TabHeader } from '../../components/ui';
import { useBuildingCounts, useBuildingList } from '../../hooks/building/useBuildings';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';

const WITHOUT_DUVRI_FILTER = {
  title: 'Without DUVRI',
  emptyState: { icon: 'shield-checkmark', tone: 'success', title: 'Every building has a DUVRI' },
} as const;

export function BuildingsScreen(): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [withoutDuvri, setWithoutDuvri] = useState(false);
  const search = useDebouncedSearch(searchText);
  const list = useBuildingList({ search, withoutDuvri });
  const { data: counts } = useBuildingCounts();
  const clearFilter = (): void => setWithoutDuvri(false);

  const header = (
    <TabHeader overline="The properties that you manage" title="Buildings">
      <CountTileRow>
        <CountTile label="All buildings" value={counts?.total} icon="business" tone="info" onPress={clearFilter} />
        <CountTile
          label="Without DUVRI"
          value={counts?.withoutDuvri}
          icon="warning"
          tone="warning"
          selected={withoutDuvri}
          onPress={() => setWithoutDuvri(!withoutDuvri)}
        />
      </CountTileRow>
    </TabHeader>
  );

  return (
    <DirectoryScreen
      header={header}
      list={list}
      renderItem={(building) => <BuildingCard building={building} />}
      totalCount={counts?.total}
      searchField={{
        label: 'Search buildings',
        placeholder: 'Search by name, street or city',
        value: searchText,
        onChangeText: setSearchText,
      }}
      search={search}
      filter={withoutDuvri ? { ...WITHOUT_DUVRI_FILTER, onClear: clearFilter } : undefined}
      addAction={{ label: 'Add building', icon: 'add', onPress: () => navigation.navigate('BuildingForm') }}
      emptyState={{
        icon: 'business',
        title: 'No buildings yet',
        message: 'Add a building to get its QR code and send a supplier there.',
      }}
    />
  );
}
