import type { ReactElement } from 'react';

import { useDeclineJob } from '../../hooks/job/useJobActions';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { ReasonSheet, type SheetProps } from '../ui';

const PRESET_REASONS = ['Busy on another job', 'Too far away', 'Not my trade', 'Away or on holiday'];

interface DeclineSheetProps extends Omit<SheetProps, 'onHidden'> {
  jobId: string;
}

/** Declines an offer and then closes the screen. */
export function DeclineSheet({ jobId, visible, onClose }: DeclineSheetProps): ReactElement {
  const declineJob = useDeclineJob(jobId);
  const closeScreen = useCloseScreen();
  return (
    <ReasonSheet
      visible={visible}
      title="Decline this job?"
      message="The administrator sees your reason and can offer the job to someone else."
      presets={PRESET_REASONS}
      required
      destructive
      confirmLabel="Decline job"
      loading={declineJob.isPending}
      error={declineJob.error?.message}
      onConfirm={(reason) => declineJob.mutate(reason, { onSuccess: onClose })}
      onClose={onClose}
      onHidden={() => {
        if (declineJob.isSuccess) {
          closeScreen('Job declined');
        }
      }}
    />
  );
}
