import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { BuildingSummary } from '../../types/api';
import { formatShortAddress } from '../../utils/address';
import { formatCount } from '../../utils/text';
import { Card, ListRow, Tag, TagRow } from '../ui';

interface BuildingCardProps {
  building: BuildingSummary;
}

export function BuildingCard({ building }: BuildingCardProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('BuildingDetail', { buildingId: building.id })}>
      <ListRow icon="business" title={building.name} subtitle={formatShortAddress(building)} chevron />
      <TagRow>
        {building.duvri ? (
          <Tag icon="shield-checkmark" tone="success" label="DUVRI on file" />
        ) : (
          <Tag icon="warning" tone="warning" label="No DUVRI" />
        )}
        {building.openJobCount > 0 && (
          <Tag icon="construct" tone="active" label={formatCount(building.openJobCount, 'open job')} />
        )}
      </TagRow>
    </Card>
  );
}
