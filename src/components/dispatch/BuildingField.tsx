import { useState, type ReactElement, type ReactNode } from 'react';

import { useBuilding, useBuildingList } from '../../hooks/building/useBuildings';
import { isNotFoundError } from '../../utils/errors';
import { AppText, Notice } from '../ui';
import { BuildingOption } from './BuildingOption';
import { BuildingPicker } from './BuildingPicker';
import { FieldGroup } from './FieldGroup';
import { OptionsFallback } from './OptionsFallback';

const RECENT_BUILDING_COUNT = 3;

interface ChosenBuildingProps {
  buildingId: string;
  onChange: () => void;
  /** Shown instead if the building has been deleted. */
  options: ReactNode;
}

function ChosenBuilding({ buildingId, onChange, options }: ChosenBuildingProps): ReactElement {
  const query = useBuilding(buildingId);
  if (isNotFoundError(query.error)) {
    return (
      <>
        <Notice tone="warning" message="The building of this draft has been deleted. Choose another." />
        {options}
      </>
    );
  }
  if (!query.data) {
    return <OptionsFallback query={query} subject="buildings" />;
  }
  return (
    <FieldGroup>
      <BuildingOption
        building={query.data}
        onPress={onChange}
        trailing={
          <AppText variant="label" color="primary">
            Change
          </AppText>
        }
      />
      {query.data.duvri === null && (
        <Notice tone="warning" message="This building has no DUVRI. You can send the job now and upload one later." />
      )}
    </FieldGroup>
  );
}

interface BuildingFieldProps {
  buildingId: string | null;
  error?: string;
  onSelect: (buildingId: string) => void;
}

/** Offers the most recently used buildings, and collapses to the chosen one. */
export function BuildingField({ buildingId, error, onSelect }: BuildingFieldProps): ReactElement {
  const { query, items } = useBuildingList({ order: 'recent' });
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const openPicker = (): void => setIsPickerVisible(true);

  function selectBuilding(selectedId: string): void {
    onSelect(selectedId);
    setIsPickerVisible(false);
  }

  const seeAllAction = { label: 'See all', 'aria-label': 'See all buildings', onPress: openPicker };
  const options = (
    <FieldGroup title="Building" action={items.length > RECENT_BUILDING_COUNT ? seeAllAction : undefined} error={error}>
      {query.data === undefined && <OptionsFallback query={query} subject="buildings" />}
      {items.slice(0, RECENT_BUILDING_COUNT).map((building) => (
        <BuildingOption key={building.id} building={building} selected={false} onPress={() => onSelect(building.id)} />
      ))}
    </FieldGroup>
  );

  return (
    <>
      {buildingId === null ? (
        options
      ) : (
        <ChosenBuilding buildingId={buildingId} onChange={openPicker} options={options} />
      )}
      <BuildingPicker
        visible={isPickerVisible}
        selectedId={buildingId}
        onSelect={selectBuilding}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
