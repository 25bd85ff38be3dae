import type { ReactElement } from 'react';

import { JobSectionHeader } from '../../components/job/JobSectionHeader';
import { StatementEditor } from '../../components/statement/StatementEditor';
import { EmptyState, QueryFallback, ScrollScreen } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useJob } from '../../hooks/job/useJob';
import { useReport } from '../../hooks/report/useReport';
import { useStatementDefaults } from '../../hooks/statement/useStatement';
import { useSubmitStatement } from '../../hooks/statement/useStatementActions';
import type { RootStackScreenProps } from '../../navigation/types';

export function StatementFormScreen({ navigation, route }: RootStackScreenProps<'StatementForm'>): ReactElement {
  const { jobId } = route.params;
  const { snackbar } = useServices();
  const jobQuery = useJob(jobId);
  const report = useReport(jobId);
  const defaultsQuery = useStatementDefaults(jobId);
  const submission = useSubmitStatement(jobId);
  const job = jobQuery.data;
  const header = <JobSectionHeader jobId={jobId} title="Final statement" />;

  function openStatement(): void {
    navigation.replace('Statement', { jobId });
  }

  // A first statement can do without the remembered rate. A resubmission would lose its previous extra lines.
  const queries = job?.statement ? [jobQuery, report.query, defaultsQuery] : [jobQuery, report.query];
  const missingQuery = queries.find((query) => query.data === undefined);
  if (!job || missingQuery) {
    return (
      <ScrollScreen header={header}>
        <QueryFallback query={missingQuery ?? jobQuery} />
      </ScrollScreen>
    );
  }

  const isSubmittedHere = submission.isPending || submission.isSuccess;
  if (!job.allowedActions.includes('submit_statement') && !isSubmittedHere) {
    return (
      <ScrollScreen header={header}>
        {job.statement && job.status !== 'cancelled' ? (
          <EmptyState
            icon="receipt"
            title="Statement submitted"
            message="The work report is locked, so there is nothing to edit here."
            action={{ label: 'View statement', onPress: openStatement }}
          />
        ) : (
          <EmptyState
            icon="ban"
            tone="neutral"
            title="This job is not active"
            message="A statement can be submitted only for an active job."
            action={{ label: 'Back to the job', onPress: navigation.goBack }}
          />
        )}
      </ScrollScreen>
    );
  }

  return (
    <StatementEditor
      header={header}
      job={job}
      report={report}
      defaults={defaultsQuery.data}
      submission={submission}
      onSubmitted={() => {
        openStatement();
        snackbar.show('Statement submitted');
      }}
    />
  );
}
