import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { WorkReport } from '../../hooks/report/useReport';
import type { StatementMutation } from '../../hooks/statement/useStatementActions';
import { useStatementForm } from '../../hooks/statement/useStatementForm';
import { useSubmitBlocker } from '../../hooks/statement/useSubmitBlocker';
import type { Job, StatementDefaults, StatementInput } from '../../types/api';
import { UnsavedDraftBanner } from '../queue/UnsavedDraftBanner';
import { ActionBar, Button, FormScreen, Notice } from '../ui';
import { LiveTotal } from './LiveTotal';
import { ReportTotalsCard } from './ReportTotalsCard';
import { ReturnNotice } from './ReturnNotice';
import { StatementFields } from './StatementFields';
import { SubmitStatementSheet, type ReviewedStatement } from './SubmitStatementSheet';
import { TaxDisclaimer } from './TaxDisclaimer';

interface StatementEditorProps {
  header: ReactNode;
  job: Job;
  report: WorkReport;
  defaults: StatementDefaults | undefined;
  submission: StatementMutation<StatementInput>;
  /** Called after a successful submission, once the confirmation sheet has closed. */
  onSubmitted: () => void;
}

export function StatementEditor({
  header,
  job,
  report,
  defaults,
  submission,
  onSubmitted,
}: StatementEditorProps): ReactElement {
  const form = useStatementForm(job.id, defaults, report.totals);
  const blocker = useSubmitBlocker(job);
  const [wasSubmitPressed, setWasSubmitPressed] = useState(false);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [reviewed, setReviewed] = useState<ReviewedStatement>();
  const { amounts, values } = form;
  const fieldsMessage = wasSubmitPressed && !form.isValid ? (form.errors.labourRate ?? 'Check the notes.') : undefined;

  function reviewStatement(): void {
    Keyboard.dismiss();
    submission.reset();
    form.touchLabourRate();
    setWasSubmitPressed(!form.isValid);
    if (!form.isValid || !amounts || !report.query.data) {
      return;
    }
    setReviewed({
      input: {
        reportRevision: report.query.data.revision,
        previousRevision: job.statement?.revision ?? 0,
        labourRateCents: amounts.labourRateCents,
        extraLines: values.extraLines,
        notes: values.notes.trim() || null,
      },
      totalCents: amounts.totalCents,
      previousTotalCents: job.statement?.totalCents,
    });
    setIsSheetVisible(true);
  }

  const footer = (
    <ActionBar
      summary={<LiveTotal totalCents={amounts?.totalCents} />}
      hint={blocker?.hint}
      error={form.errors.total ?? fieldsMessage ?? (blocker ? null : submission.error?.message)}
    >
      <Button
        label="Submit statement"
        icon="paper-plane"
        disabled={blocker !== null}
        // Until a refetch ends, the cached revision may be one that the server would refuse.
        loading={blocker === null && report.query.isFetching}
        onPress={reviewStatement}
      />
    </ActionBar>
  );

  return (
    <FormScreen header={header} banner={form.hasWriteFailed && <UnsavedDraftBanner />} footer={footer}>
      <ReturnNotice comment={job.returnComment} />
      {blocker && <Notice {...blocker.notice} />}
      <ReportTotalsCard job={job} totals={report.totals} />
      <StatementFields form={form} labourHours={report.totals.labourHours} />
      <TaxDisclaimer />
      {reviewed && (
        <SubmitStatementSheet
          visible={isSheetVisible}
          reviewed={reviewed}
          submission={submission}
          onClose={() => setIsSheetVisible(false)}
          onHidden={() => submission.isSuccess && onSubmitted()}
        />
      )}
    </FormScreen>
  );
}
