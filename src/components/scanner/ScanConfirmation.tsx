import { useEffect, useEffectEvent, type ReactElement } from 'react';

import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { JobSummary, Visit } from '../../types/api';
import { formatTime } from '../../utils/dates';
import { formatJobTitle, getPartyName } from '../../utils/jobs';
import { Card, Notice } from '../ui';
import { VisitTimes } from '../visit/VisitTimes';
import { ScanOutcome } from './ScanOutcome';

export const RETURN_DELAY_MS = 5000;

interface ScanConfirmationProps {
  job: JobSummary;
  visit: Visit;
}

/** Shows the time of a check-in or check-out, and then returns to the job. */
export function ScanConfirmation({ job, visit }: ScanConfirmationProps): ReactElement {
  const closeScreen = useCloseScreen();
  const isCheckedOut = visit.checkOutAt !== null;
  const title = isCheckedOut ? 'Checked out' : 'Checked in';
  const time = formatTime(visit.checkOutAt ?? visit.checkInAt);

  const returnToJob = useEffectEvent(() => closeScreen(`${title} at ${time}`));
  useEffect(() => {
    const timeoutId = setTimeout(returnToJob, RETURN_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return (
    <ScanOutcome
      job={job}
      tone="success"
      icon={isCheckedOut ? 'checkmark-done' : 'checkmark'}
      title={title}
      figure={time}
      message={`${getPartyName(job.admin)} can see ${isCheckedOut ? 'both times.' : 'that you are on site. Scan again when you leave.'}`}
    >
      {visit.jobId !== job.id && (
        <Notice
          tone="info"
          message={`This visit belongs to ${formatJobTitle({ number: visit.jobNumber })} (${visit.workType}), your other job in this building.`}
        />
      )}
      {isCheckedOut && (
        <Card>
          <VisitTimes visit={visit} />
        </Card>
      )}
    </ScanOutcome>
  );
}
