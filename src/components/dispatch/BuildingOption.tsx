import type { ReactElement, ReactNode } from 'react';

import type { BuildingSummary } from '../../types/api';
import { formatShortAddress } from '../../utils/address';
import { Icon, SelectableCard } from '../ui';

interface BuildingOptionProps {
  building: BuildingSummary;
  selected?: boolean;
  trailing?: ReactNode;
  onPress: () => void;
}

export function BuildingOption({ building, ...cardProps }: BuildingOptionProps): ReactElement {
  return (
    <SelectableCard
      {...cardProps}
      title={building.name}
      subtitle={formatShortAddress(building)}
      // Two buildings may differ only at the end of a long name.
      maxLineCount={0}
      leading={<Icon name="business" size={24} color="primary" />}
    />
  );
}
