import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { BuildingCard } from '../../components/building/BuildingCard';
import {
  CardListSkeleton,
  CountTile,
  CountTileRow,
  EmptyState,
  FloatingButton,
  PagedList,
  Screen,
  SearchField,
  SectionHeader,
  TabHeader,
} from '../../components/ui';
import { useBuildingCounts, useBuildingList } from '../../hooks/building/useBuildings';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';

export function BuildingsScreen(): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [withoutDuvri, setWithoutDuvri] = useState(false);
  const search = useDebouncedSearch(searchText);
  const list = useBuildingList({ search, withoutDuvri });
  const { data: counts } = useBuildingCounts();
  const hasNoBuildings = counts?.total === 0 && list.items.length === 0;
  const addAction = { label: 'Add building', icon: 'add', onPress: () => navigation.navigate('BuildingForm') } as const;
  const showAllAction = { label: 'Show all', onPress: () => setWithoutDuvri(false) };

  const header = (
    <TabHeader overline="The properties that you manage" title="Buildings">
      <CountTileRow>
        <CountTile
          label="All buildings"
          value={counts?.total}
          icon="business"
          tone="info"
          onPress={showAllAction.onPress}
        />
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
    <Screen header={header} floatingAction={!hasNoBuildings && <FloatingButton {...addAction} />}>
      <PagedList
        {...list}
        getKey={(building) => building.id}
        renderItem={(building) => <BuildingCard building={building} />}
        searchText={search}
        skeleton={<CardListSkeleton hasTags />}
        header={
          (!hasNoBuildings || searchText !== '') && (
            <>
              <SearchField
                label="Search buildings"
                placeholder="Search by name, street or city"
                value={searchText}
                onChangeText={setSearchText}
              />
              {withoutDuvri && <SectionHeader title="Without DUVRI" action={showAllAction} />}
            </>
          )
        }
        empty={
          withoutDuvri && !hasNoBuildings ? (
            <EmptyState icon="shield-checkmark" tone="success" title="Every building has a DUVRI" />
          ) : (
            <EmptyState
              icon="business"
              title="No buildings yet"
              message="Add a building to get its QR code and send a supplier there."
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
