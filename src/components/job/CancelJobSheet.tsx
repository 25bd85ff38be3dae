import type { ReactElement } from 'react';

import { useCancelJob } from '../../hooks/job/useJobActions';
import type { JobSummary } from '../../types/api';
import { getPartyName } from '../../utils/jobs';
import { ReasonSheet, type SheetProps } from '../ui';

const PRESET_REASONS = ['No longer needed', 'Solved another way', 'Sent by mistake'];

interface CancelJobSheetProps extends Omit<SheetProps, 'onHidden'> {
  job: JobSummary;
}

function describeConsequence(job: JobSummary): string {
  const supplierName = getPartyName(job.supplier);
  if (job.status === 'declined') {
    return 'The job will no longer wait for a supplier.';
  }
  return job.onSiteSince
    ? `${supplierName} is on site. They will be told and checked out now.`
    : `${supplierName} will be told. The job stays readable under Done.`;
}

export function CancelJobSheet({ job, visible, onClose }: CancelJobSheetProps): ReactElement {
  const cancelJob = useCancelJob(job.id);
  return (
    <ReasonSheet
      visible={visible}
      title="Cancel this job?"
      message={describeConsequence(job)}
      presets={PRESET_REASONS}
      destructive
      confirmLabel="Yes, cancel job"
      loading={cancelJob.isPending}
      error={cancelJob.error?.message}
      onConfirm={(reason) => cancelJob.mutate(reason, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
