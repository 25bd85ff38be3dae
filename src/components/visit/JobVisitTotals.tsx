import type { ReactElement } from 'react';

import type { JobWithVisits } from '../../utils/autoClose';
import { formatDuration } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { AppText, GradientCard } from '../ui';

interface JobVisitTotalsProps {
  job: JobWithVisits;
}

export function JobVisitTotals({ job }: JobVisitTotalsProps): ReactElement | null {
  const { visits: totals, onSiteSince } = job;
  // The open visit is part of `totals.count` but not of `totals.totalSeconds`.
  const finishedCount = (totals?.count ?? 0) - Number(onSiteSince !== null);
  if (!totals || finishedCount === 0) {
    return null;
  }
  return (
    <GradientCard>
      <AppText variant="callout" color="inverse">
        Time on site
      </AppText>
      <AppText variant="figure" color="inverse">
        {formatDuration(totals.totalSeconds)}
      </AppText>
      <AppText variant="callout" color="inverse">
        {joinParts(
          formatCount(finishedCount, 'finished visit'),
          totals.autoClosedCount > 0 && `${totals.autoClosedCount} auto-closed`,
        )}
      </AppText>
    </GradientCard>
  );
}
