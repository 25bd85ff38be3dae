import { useState, type ReactElement } from 'react';

import { useSetArrival } from '../../hooks/job/useJobActions';
import { useNow } from '../../hooks/useNow';
import type { JobSummary } from '../../types/api';
import { formatTimestamp } from '../../utils/dates';
import { AppText, Card, ConfirmSheet, ListRow } from '../ui';
import { ArrivalPicker, type ArrivalSelection } from './ArrivalPicker';

interface ArrivalCardProps {
  job: JobSummary;
}

/** The supplier's arrival estimate, and the sheet that changes it. */
export function ArrivalCard({ job }: ArrivalCardProps): ReactElement {
  const now = useNow();
  const setArrival = useSetArrival(job.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [arrivalMinutes, setArrivalMinutes] = useState<ArrivalSelection>();

  function openSheet(): void {
    setArrival.reset();
    setArrivalMinutes(undefined);
    setIsSheetVisible(true);
  }

  return (
    <>
      <Card onPress={openSheet}>
        <ListRow
          icon="car"
          tone={job.arrivalAt ? 'success' : 'neutral'}
          title={job.arrivalAt ? `Arriving by ${formatTimestamp(job.arrivalAt, now)}` : 'No arrival estimate'}
          subtitle={job.arrivalAt ? 'Your estimate' : 'Say when you can be there'}
          trailing={
            <AppText variant="label" color="primary">
              {job.arrivalAt ? 'Change' : 'Add'}
            </AppText>
          }
        />
      </Card>
      <ConfirmSheet
        visible={isSheetVisible}
        title="I can be there in"
        message="The administrator is told at once. “Later” removes your estimate."
        confirmLabel="Update estimate"
        confirmDisabled={arrivalMinutes === undefined}
        loading={setArrival.isPending}
        error={setArrival.error?.message}
        onConfirm={() => setArrival.mutate(arrivalMinutes ?? null, { onSuccess: () => setIsSheetVisible(false) })}
        onClose={() => setIsSheetVisible(false)}
      >
        <ArrivalPicker value={arrivalMinutes} onChange={setArrivalMinutes} />
      </ConfirmSheet>
    </>
  );
}
