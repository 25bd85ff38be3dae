import type { ReactElement } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useReturnStatement } from '../../hooks/statement/useStatementActions';
import { useFrozenValue } from '../../hooks/useFrozenValue';
import type { JobSummary } from '../../types/api';
import { getPartyName } from '../../utils/jobs';
import { ReasonSheet, type SheetProps } from '../ui';

const PRESET_COMMENTS = ['Check hours', 'Check rate', 'Check materials', 'Work not finished'];

interface ReturnStatementSheetProps extends Omit<SheetProps, 'onHidden'> {
  job: JobSummary;
  revision: number;
}

export function ReturnStatementSheet({ job, revision, visible, onClose }: ReturnStatementSheetProps): ReactElement {
  const { snackbar } = useServices();
  const decision = useReturnStatement(job.id);
  const reviewedRevision = useFrozenValue(revision, visible);

  function finish(): void {
    if (decision.isSuccess) {
      snackbar.show('Statement returned to the supplier');
    }
    decision.reset();
  }

  return (
    <ReasonSheet
      // A resubmission starts with an empty comment.
      key={reviewedRevision}
      visible={visible}
      title="Return this statement?"
      message={`${getPartyName(job.supplier)} gets your comment, and can edit the work report and submit again.`}
      presets={PRESET_COMMENTS}
      fieldLabel="Comment"
      required
      confirmLabel="Return statement"
      loading={decision.isPending}
      error={decision.error?.message}
      onConfirm={(comment) => decision.mutate({ revision: reviewedRevision, comment }, { onSuccess: onClose })}
      onClose={() => !decision.isPending && onClose()}
      onHidden={finish}
    />
  );
}
