import type { ReactElement } from 'react';

import { useBuilding } from '../../hooks/building/useBuildings';
import type { JobDraft } from '../../stores/jobDraftStore';
import { formatCount, joinParts } from '../../utils/text';
import { getWorkTypeIcon } from '../../utils/workTypes';
import { AppText, Card, ListRow } from '../ui';

interface SummaryRowProps {
  draft: JobDraft;
  title: string;
}

function SummaryRow({ draft: { workType, photos }, title }: SummaryRowProps): ReactElement {
  const subtitle = joinParts(workType.trim(), photos.length > 0 && formatCount(photos.length, 'photo'));
  return <ListRow icon={getWorkTypeIcon(workType)} title={title} subtitle={subtitle} />;
}

interface BuildingSummaryRowProps {
  draft: JobDraft;
  buildingId: string;
}

function BuildingSummaryRow({ draft, buildingId }: BuildingSummaryRowProps): ReactElement {
  return <SummaryRow draft={draft} title={useBuilding(buildingId).data?.name ?? 'Your draft'} />;
}

interface DraftSummaryCardProps {
  draft: JobDraft;
}

export function DraftSummaryCard({ draft }: DraftSummaryCardProps): ReactElement {
  return (
    <Card urgent={draft.urgency === 'urgent'}>
      {draft.buildingId === null ? (
        <SummaryRow draft={draft} title="No building chosen" />
      ) : (
        <BuildingSummaryRow draft={draft} buildingId={draft.buildingId} />
      )}
      <AppText selectable variant="callout">
        {draft.damageDescription.trim() || 'No description yet.'}
      </AppText>
    </Card>
  );
}
