import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { JobPreview } from '../../hooks/job/useJob';
import { useStatement } from '../../hooks/statement/useStatement';
import { useApproveStatement } from '../../hooks/statement/useStatementActions';
import { useFrozenValue } from '../../hooks/useFrozenValue';
import { ConfirmSheet, type SheetProps } from '../ui';
import { HoursMismatchNotice } from './HoursMismatchNotice';
import { TotalCard } from './TotalCard';

interface CloseJobSheetProps extends Omit<SheetProps, 'onHidden'> {
  /** Open the sheet only once `job.statement` has loaded. */
  job: JobPreview;
}

/** Shows the total, then approves the statement, which closes the job. Keep it mounted after the job has closed. */
export function CloseJobSheet({ job, visible, onClose }: CloseJobSheetProps): ReactElement {
  const { snackbar } = useServices();
  const approval = useApproveStatement(job.id);
  // A live update must not change what is being approved. The server refuses a revision that has become stale.
  const summary = useFrozenValue(job.statement, visible);
  const { data } = useStatement(job.id, Boolean(summary));
  const statement = data?.revision === summary?.revision ? data : undefined;

  function finish(): void {
    if (approval.isSuccess) {
      snackbar.show('Statement approved');
    }
    approval.reset();
  }

  return (
    <ConfirmSheet
      visible={visible}
      title="Close this job?"
      message="This approves the statement. A closed job cannot be reopened."
      confirmLabel="Approve and close"
      loading={approval.isPending}
      confirmDisabled={approval.error?.isRetryable === false}
      error={approval.error?.message}
      onConfirm={() => summary && approval.mutate({ revision: summary.revision }, { onSuccess: onClose })}
      onClose={() => !approval.isPending && onClose()}
      onHidden={finish}
    >
      {summary && (
        <TotalCard totalCents={summary.totalCents} previousTotalCents={statement?.earlierSubmissions[0]?.totalCents} />
      )}
      {statement && <HoursMismatchNotice statement={statement} />}
    </ConfirmSheet>
  );
}
