import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { DirectoryScreen } from '../../components/directory/DirectoryScreen';
import { SupplierLinkCard } from '../../components/supplier/SupplierLinkCard';
import { CountTile, CountTileRow, TabHeader } from '../../components/ui';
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
  const filter = STATUS_FILTERS.find((candidate) => candidate.status === status);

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
    <DirectoryScreen
      header={header}
      list={list}
      renderItem={(link) => <SupplierLinkCard link={link} />}
      totalCount={counts && counts.active + counts.invited}
      searchField={{
        label: 'Search suppliers',
        placeholder: 'Search by name or trade',
        value: searchText,
        onChangeText: setSearchText,
      }}
      search={search}
      filter={
        filter && {
          title: filter.label,
          emptyState: { icon: filter.icon, tone: filter.tone, title: filter.emptyTitle },
          onClear: () => setStatus(undefined),
        }
      }
      addAction={{ label: 'Add supplier', icon: 'add', onPress: () => navigation.navigate('SupplierForm') }}
      emptyState={{
        icon: 'people',
        title: 'No suppliers yet',
        message: 'Add your plumber or electrician by e-mail address, so that they are ready for the next urgent job.',
      }}
    />
  );
}
