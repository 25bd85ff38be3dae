import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { SupplierLinkCard } from '../../components/supplier/SupplierLinkCard';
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
import { useSupplierCounts, useSupplierList } from '../../hooks/supplier/useSuppliers';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import type { LinkStatus } from '../../types/api';

const STATUS_FILTERS = [
  {
    status: 'active',
    label: 'Active suppliers',
    icon: 'checkmark-circle',
    tone: 'success',
    emptyTitle: 'Nobody has joined yet',
  },
  { status: 'invited', label: 'Not joined yet', icon: 'mail', tone: 'warning', emptyTitle: 'Everyone has joined' },
] as const;

export function SuppliersScreen(): ReactElement {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const [status, setStatus] = useState<LinkStatus>();
  const list = useSupplierList({ search, status });
  const { data: counts } = useSupplierCounts();
  const hasNoSuppliers = counts?.active === 0 && counts.invited === 0 && list.items.length === 0;
  const filter = STATUS_FILTERS.find((candidate) => candidate.status === status);
  const addAction = { label: 'Add supplier', icon: 'add', onPress: () => navigation.navigate('SupplierForm') } as const;

  const header = (
    <TabHeader overline="The firms that you work with" title="Suppliers">
      <CountTileRow>
        {STATUS_FILTERS.map((tile) => (
          <CountTile
            key={tile.status}
            label={tile.label}
            icon={tile.icon}
            tone={tile.tone}
            value={counts?.[tile.status]}
            selected={tile === filter}
            onPress={() => setStatus(tile === filter ? undefined : tile.status)}
          />
        ))}
      </CountTileRow>
    </TabHeader>
  );

  return (
    <Screen header={header} floatingAction={!hasNoSuppliers && <FloatingButton {...addAction} />}>
      <PagedList
        {...list}
        getKey={(link) => link.id}
        renderItem={(link) => <SupplierLinkCard link={link} />}
        searchText={search}
        skeleton={<CardListSkeleton hasTags />}
        header={
          (!hasNoSuppliers || searchText !== '') && (
            <>
              <SearchField
                label="Search suppliers"
                placeholder="Search by name or trade"
                value={searchText}
                onChangeText={setSearchText}
              />
              {filter && (
                <SectionHeader
                  title={filter.label}
                  action={{ label: 'Show all', onPress: () => setStatus(undefined) }}
                />
              )}
            </>
          )
        }
        empty={
          filter && !hasNoSuppliers ? (
            <EmptyState icon={filter.icon} tone={filter.tone} title={filter.emptyTitle} />
          ) : (
            <EmptyState
              icon="people"
              title="No suppliers yet"
              message="Add your plumber or electrician by e-mail address, so that they are ready for the next urgent job."
              action={addAction}
            />
          )
        }
      />
    </Screen>
  );
}
