import type { ReactElement } from 'react';

import type { VisitTotals } from '../../types/api';
import { formatDuration } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { AppText, GradientCard } from '../ui';

interface JobVisitTotalsProps {
  totals: VisitTotals;
  /** The open visit is part of `totals.count` but not of `totals.totalSeconds`. */
  hasOpenVisit: boolean;
}

export function JobVisitTotals({ totals, hasOpenVisit }: JobVisitTotalsProps): ReactElement | null {
  const finishedCount = totals.count - Number(hasOpenVisit);
  if (finishedCount === 0) {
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
