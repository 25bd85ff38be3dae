import { useState, type ReactElement } from 'react';

import { useBuildingList } from '../../hooks/building/useBuildings';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { EmptyState, PagedList } from '../ui';
import { BuildingOption } from './BuildingOption';
import { PickerSheet } from './PickerSheet';

interface BuildingPickerProps {
  visible: boolean;
  selectedId: string | null;
  onSelect: (buildingId: string) => void;
  onClose: () => void;
}

export function BuildingPicker({ selectedId, onSelect, ...sheetProps }: BuildingPickerProps): ReactElement {
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedSearch(searchText);
  const list = useBuildingList({ order: 'recent', search });
  return (
    <PickerSheet
      {...sheetProps}
      title="Choose a building"
      searchLabel="Search buildings"
      searchText={searchText}
      onSearchTextChange={setSearchText}
    >
      <PagedList
        {...list}
        searchText={search}
        getKey={(building) => building.id}
        renderItem={(building) => (
          <BuildingOption
            building={building}
            selected={building.id === selectedId}
            onPress={() => onSelect(building.id)}
          />
        )}
        empty={<EmptyState icon="business" message="You have no buildings yet." />}
      />
    </PickerSheet>
  );
}
