import { useState, type ReactElement, type ReactNode } from 'react';

import { useSupplierRanking, type RankingCriteria } from '../../hooks/dispatch/useSupplierRanking';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import type { RankedSupplier } from '../../types/api';
import { EmptyState, PagedList } from '../ui';
import { PickerSheet } from './PickerSheet';

interface SupplierPickerProps {
  title: string;
  visible: boolean;
  criteria: RankingCriteria;
  renderOption: (supplier: RankedSupplier) => ReactElement;
  footer?: ReactNode;
  onClose: () => void;
}

/** Every active supplier in ranking order, with search. */
export function SupplierPicker({ criteria, renderOption, ...sheetProps }: SupplierPickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const query = useSupplierRanking(criteria, search);
  return (
    <PickerSheet
      {...sheetProps}
      searchLabel="Search suppliers"
      searchText={searchText}
      onSearchTextChange={setSearchText}
    >
      <PagedList
        query={query}
        items={query.data}
        searchText={search}
        getKey={(supplier) => supplier.id}
        renderItem={renderOption}
        empty={<EmptyState icon="people" message="No supplier has joined yet." />}
      />
    </PickerSheet>
  );
}
