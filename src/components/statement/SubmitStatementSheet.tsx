import type { ReactElement } from 'react';

import type { StatementMutation } from '../../hooks/statement/useStatementActions';
import type { StatementInput } from '../../types/api';
import { ConfirmSheet, type SheetProps } from '../ui';
import { TotalCard } from './TotalCard';

/** The request and its total as they were when the sheet opened. */
export interface ReviewedStatement {
  input: StatementInput;
  totalCents: number;
  previousTotalCents: number | undefined;
}

interface SubmitStatementSheetProps extends SheetProps {
  reviewed: ReviewedStatement;
  submission: StatementMutation<StatementInput>;
}

/** Closes after a failure too, since the form behind it shows the error beside the current totals. */
export function SubmitStatementSheet({
  reviewed,
  submission,
  onClose,
  ...sheetProps
}: SubmitStatementSheetProps): ReactElement {
  return (
    <ConfirmSheet
      {...sheetProps}
      title="Submit the statement?"
      message="Submitting locks the work report. You can edit it again only if the administrator returns the statement."
      confirmLabel="Submit and lock report"
      cancelLabel="Keep editing"
      loading={submission.isPending}
      onConfirm={() => submission.mutate(reviewed.input, { onSettled: onClose })}
      onClose={() => !submission.isPending && onClose()}
    >
      <TotalCard totalCents={reviewed.totalCents} previousTotalCents={reviewed.previousTotalCents} />
    </ConfirmSheet>
  );
}
