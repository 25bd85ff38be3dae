import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import type { JobSummary, Statement } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { AppText, Card, KeyValueRow, Notice, RowGroup, SectionHeader } from '../ui';
import { BreakdownCard } from './BreakdownCard';
import { JobReportRow } from './JobReportRow';
import { ReturnNotice } from './ReturnNotice';
import { TaxDisclaimer } from './TaxDisclaimer';
import { TotalCard } from './TotalCard';

interface StatementReviewProps {
  job: JobSummary;
  statement: Statement;
}

function describeLastEvent({ state, submittedAt, decidedAt }: Statement): string {
  if (decidedAt === null) {
    return `Submitted ${formatDateTime(submittedAt)}`;
  }
  return `${state === 'approved' ? 'Approved' : 'Returned'} ${formatDateTime(decidedAt)}`;
}

/** A submitted statement, as both parties read it. */
export function StatementReview({ job, statement }: StatementReviewProps): ReactElement {
  const { formatMoney } = useFormatters();
  const { earlierSubmissions, notes } = statement;
  return (
    <>
      {job.status === 'cancelled' && (
        <Notice tone="neutral" icon="ban" title="Job cancelled" message="This statement was not approved." />
      )}
      <ReturnNotice comment={statement.returnComment} />
      <TotalCard
        totalCents={statement.totalCents}
        caption={describeLastEvent(statement)}
        previousTotalCents={earlierSubmissions[0]?.totalCents}
      />
      <BreakdownCard statement={statement} />
      {notes !== null && (
        <Card>
          <SectionHeader title="Notes" />
          <AppText variant="callout">{notes}</AppText>
        </Card>
      )}
      {earlierSubmissions.length > 0 && (
        <RowGroup>
          <SectionHeader title="Earlier submissions" />
          {earlierSubmissions.map(({ revision, submittedAt, returnComment, totalCents }) => (
            <View key={revision}>
              <KeyValueRow label={formatDateTime(submittedAt)} value={formatMoney(totalCents)} valueColor="secondary" />
              <AppText variant="secondary">Returned: {returnComment}</AppText>
            </View>
          ))}
        </RowGroup>
      )}
      <Card>
        <JobReportRow job={job} />
      </Card>
      <TaxDisclaimer />
    </>
  );
}
