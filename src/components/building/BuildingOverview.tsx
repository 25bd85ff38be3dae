import type { ReactElement } from 'react';

import type { BuildingView } from '../../hooks/building/useBuildings';
import { useFormatters } from '../../hooks/useFormatters';
import { formatLocality } from '../../utils/address';
import { BuildingDuvriRow } from '../duvri/BuildingDuvriRow';
import { BuildingQrCodeCard } from '../qrCode/BuildingQrCodeCard';
import { AppText, Card, Divider, GradientCard, IconText, ListRow } from '../ui';

interface BuildingOverviewProps {
  building: BuildingView;
}

/** The cards above a building's jobs. */
export function BuildingOverview({ building }: BuildingOverviewProps): ReactElement {
  const { formatMoney } = useFormatters();
  return (
    <>
      <Card>
        <ListRow icon="business" title={building.name} subtitle={building.street} maxLineCount={0}>
          <AppText variant="secondary">{formatLocality(building)}</AppText>
        </ListRow>
        <Divider />
        <IconText
          icon="key"
          text={building.accessNotes ?? 'No access notes. Add keys, codes or valves for your suppliers.'}
          color={building.accessNotes ? 'default' : 'secondary'}
        />
      </Card>
      <BuildingQrCodeCard building={building} />
      <Card>
        <BuildingDuvriRow building={building} />
      </Card>
      {building.hasJobs && building.approvedTotalCents !== undefined && (
        <GradientCard>
          <AppText variant="callout" color="inverse">
            Approved in {building.year}
          </AppText>
          <AppText variant="count" color="inverse">
            {formatMoney(building.approvedTotalCents)}
          </AppText>
        </GradientCard>
      )}
    </>
  );
}
