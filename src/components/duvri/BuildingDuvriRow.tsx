import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { BuildingSummary } from '../../types/api';
import { formatDate } from '../../utils/dates';
import { ListRow } from '../ui';

interface BuildingDuvriRowProps {
  building: BuildingSummary;
}

export function BuildingDuvriRow({ building: { id, duvri } }: BuildingDuvriRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon={duvri ? 'shield-checkmark' : 'shield'}
      tone={duvri ? 'success' : 'warning'}
      title="DUVRI"
      subtitle={duvri ? `Version of ${formatDate(duvri.uploadedAt)}` : 'None on file. Upload the risk assessment.'}
      onPress={() => navigation.navigate('BuildingDuvri', { buildingId: id })}
    />
  );
}
