import type { ReactElement } from 'react';

import { useBuilding } from '../../hooks/building/useBuildings';
import type { JobDraft } from '../../stores/jobDraftStore';
import { formatCount, joinParts } from '../../utils/text';
import { getWorkTypeIcon } from '../../utils/workTypes';
import { AppText, Card, ListRow } from '../ui';

interface BuildingNameProps {
  buildingId: string;
}

function BuildingName({ buildingId }: BuildingNameProps): ReactElement | null {
  const { data: building } = useBuilding(buildingId);
  return building ? <AppText variant="secondaryStrong">{building.name}</AppText> : null;
}

interface DraftSummaryCardProps {
  draft: JobDraft;
}

export function DraftSummaryCard({ draft }: DraftSummaryCardProps): ReactElement {
  const photoCount = draft.photos.length;
  return (
    <Card urgent={draft.urgency === 'urgent'}>
      <ListRow
        icon={getWorkTypeIcon(draft.workType)}
        title={draft.workType.trim() || 'New job'}
        subtitle={joinParts('Your draft', photoCount > 0 && formatCount(photoCount, 'photo'))}
      >
        {draft.buildingId !== null && <BuildingName buildingId={draft.buildingId} />}
      </ListRow>
      <AppText selectable variant="callout">
        {draft.damageDescription.trim() || 'No description yet.'}
      </AppText>
    </Card>
  );
}
