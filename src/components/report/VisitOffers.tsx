import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { useQueueActions } from '../../hooks/queue/useQueueActions';
import type { Line } from '../../hooks/report/reportEntries';
import { useFormatters } from '../../hooks/useFormatters';
import { useJobVisits } from '../../hooks/visit/useVisits';
import { formatDay, formatDuration, formatTime } from '../../utils/dates';
import { buildLabourLine, findVisitOffers } from '../../utils/labour';
import { Button, Notice } from '../ui';

const MAX_OFFER_COUNT = 2;

interface VisitOffersProps {
  jobId: string;
  lines: Line[];
}

/** Offers the latest finished visits that are not in the report yet as one-tap labour lines. */
export function VisitOffers({ jobId, lines }: VisitOffersProps): ReactElement {
  const { items: visits } = useJobVisits(jobId);
  const { addWrite } = useQueueActions();
  const { formatHours } = useFormatters();
  return (
    <>
      {findVisitOffers(visits, lines)
        .slice(0, MAX_OFFER_COUNT)
        .map(({ visit, date, hours }) => (
          <Notice
            key={visit.id}
            tone="success"
            icon="qr-code"
            title={`${formatDuration(visit.durationSeconds ?? 0)} on site`}
            message={`${formatDay(visit.checkInAt)}, from ${formatTime(visit.checkInAt)}`}
          >
            <Button
              label={`Add as ${formatHours(hours)} of labour`}
              icon="add"
              variant="outline"
              size="small"
              onPress={() =>
                addWrite({ type: 'addLine', jobId, targetId: randomUUID(), line: buildLabourLine(date, hours) })
              }
            />
          </Notice>
        ))}
    </>
  );
}
