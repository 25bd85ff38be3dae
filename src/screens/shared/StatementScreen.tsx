import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { JobStatusTag } from '../../components/job/JobTags';
import { ReportSkeleton } from '../../components/report/ReportSkeleton';
import { CloseJobSheet } from '../../components/statement/CloseJobSheet';
import { ReturnStatementSheet } from '../../components/statement/ReturnStatementSheet';
import { StatementReview } from '../../components/statement/StatementReview';
import { ActionBar, Button, DetailHeader, EmptyState, QueryFallback, ScrollScreen, Tag } from '../../components/ui';
import { useJobPreview } from '../../hooks/job/useJob';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useStatement } from '../../hooks/statement/useStatement';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootStackScreenProps } from '../../navigation/types';
import { formatJobTitle, getPartyName } from '../../utils/jobs';
import { joinParts } from '../../utils/text';

/** Below this width the full title and the two full button labels do not fit on their lines. */
const MIN_FULL_LABEL_WIDTH = 375;

export function StatementScreen({ navigation, route }: RootStackScreenProps<'Statement'>): ReactElement {
  const { jobId } = route.params;
  const isAdmin = useCurrentUser().role === 'admin';
  const isOnline = useIsOnline();
  const isNarrow = useWindowDimensions().width < MIN_FULL_LABEL_WIDTH;
  const { query: jobQuery, job: preview } = useJobPreview(jobId);
  const job = jobQuery.data;
  const statementQuery = useStatement(jobId, job?.statement !== null);
  const statement = statementQuery.data;
  const [openSheet, setOpenSheet] = useState<'approve' | 'return' | null>(null);

  const header = (
    <DetailHeader
      title={isNarrow ? 'Statement' : 'Final statement'}
      subtitle={
        preview && joinParts(formatJobTitle(preview), isAdmin ? getPartyName(preview.supplier) : preview.building.name)
      }
      right={
        preview &&
        (preview.status === 'active' && preview.returnComment ? (
          <Tag label="Returned" icon="arrow-undo" tone="warning" />
        ) : (
          <JobStatusTag status={preview.status} />
        ))
      }
    />
  );
  if (!job || !statement) {
    return (
      <ScrollScreen header={header}>
        {job?.statement === null ? (
          <EmptyState
            icon="receipt"
            tone="neutral"
            title="No statement"
            message="The final statement appears here once it is submitted."
            action={{ label: 'Back to the job', onPress: navigation.goBack }}
          />
        ) : (
          <QueryFallback query={job ? statementQuery : jobQuery} skeleton={<ReportSkeleton />} />
        )}
      </ScrollScreen>
    );
  }

  const isAwaitingDecision = statement.state === 'submitted' && statement.revision === job.statement?.revision;
  const decisionBar = isAwaitingDecision && job.allowedActions.includes('approve_statement') && (
    <ActionBar
      hint={isOnline ? null : 'Connect to approve or return the statement.'}
      secondary={
        <Button label="Return" variant="outline" disabled={!isOnline} onPress={() => setOpenSheet('return')} />
      }
    >
      <Button
        label={isNarrow ? 'Approve' : 'Approve statement'}
        aria-label="Approve statement"
        icon="checkmark"
        disabled={!isOnline}
        onPress={() => setOpenSheet('approve')}
      />
    </ActionBar>
  );
  const editBar = statement.state === 'returned' && job.allowedActions.includes('submit_statement') && (
    <ActionBar>
      <Button label="Edit statement" icon="create" onPress={() => navigation.replace('StatementForm', { jobId })} />
    </ActionBar>
  );

  return (
    <ScrollScreen
      header={header}
      footer={decisionBar || editBar}
      refreshQuery={{ ...statementQuery, refetch: () => Promise.all([jobQuery.refetch(), statementQuery.refetch()]) }}
      scrollResetKey={`${statement.revision}:${statement.state}`}
    >
      <StatementReview job={job} statement={statement} />
      {isAdmin && (
        <>
          <CloseJobSheet job={job} visible={openSheet === 'approve'} onClose={() => setOpenSheet(null)} />
          <ReturnStatementSheet
            job={job}
            revision={statement.revision}
            visible={openSheet === 'return'}
            onClose={() => setOpenSheet(null)}
          />
        </>
      )}
    </ScrollScreen>
  );
}
