import type { ReactElement } from 'react';

import { QrCodeView } from '../../components/qrCode/QrCodeView';
import { DetailHeader, QueryFallback, ScrollScreen } from '../../components/ui';
import { useBuilding } from '../../hooks/building/useBuildings';
import type { RootStackScreenProps } from '../../navigation/types';

export function BuildingQrCodeScreen({ route }: RootStackScreenProps<'BuildingQrCode'>): ReactElement {
  const query = useBuilding(route.params.buildingId);
  return query.data ? (
    <QrCodeView building={query.data} />
  ) : (
    <ScrollScreen header={<DetailHeader title="QR code" />}>
      <QueryFallback query={query} />
    </ScrollScreen>
  );
}
