import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { JobPreview } from '../../hooks/job/useJob';
import { useExternalLinks } from '../../hooks/useExternalLinks';
import { formatFullAddress, formatLocality } from '../../utils/address';
import { joinParts } from '../../utils/text';
import { AppText, Button, Card, IconButton, ListRow, Notice } from '../ui';

interface AddressCardProps {
  job: JobPreview;
  /** Leads with the street and reduces the maps link to an icon. */
  compact?: boolean;
}

/** The building's address, the maps link and, once the job is accepted, the access notes. */
export function AddressCard({ job: { building, accessNotes }, compact = false }: AddressCardProps): ReactElement {
  const { openMaps } = useExternalLinks();
  const mapsAction = {
    label: 'Open in maps',
    icon: 'navigate' as const,
    onPress: () => openMaps(formatFullAddress(building)),
  };
  return (
    <Card>
      {compact ? (
        <ListRow
          title={building.street}
          subtitle={joinParts(building.name, formatLocality(building))}
          maxLineCount={0}
          trailing={<IconButton tone="info" {...mapsAction} />}
        />
      ) : (
        <View accessible>
          <AppText variant="bodyStrong">{building.name}</AppText>
          <AppText variant="callout">{building.street}</AppText>
          <AppText variant="callout">{formatLocality(building)}</AppText>
        </View>
      )}
      {accessNotes ? <Notice tone="info" icon="key" title="Access notes" message={accessNotes} /> : null}
      {!compact && <Button variant="outline" size="small" {...mapsAction} />}
    </Card>
  );
}
