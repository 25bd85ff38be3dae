import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useJob } from '../../hooks/job/useJob';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import type { Tone } from '../../theme';
import type { JobDuvri, JobSummary, StatementState } from '../../types/api';
import { ListRow, RowGroup } from '../ui';
import { describeDuvri, describeReport, describeStatement, describeUpdates, describeVisits } from './sectionSummaries';

const STATEMENT_TONES: Record<StatementState, Tone> = {
  submitted: 'warning',
  returned: 'warning',
  approved: 'success',
};

function getDuvriTone(duvri: JobDuvri | null | undefined): Tone {
  if (!duvri) {
    return 'neutral';
  }
  return duvri.ackAt ? 'success' : 'warning';
}

interface JobSectionRowsProps {
  job: JobSummary;
}

/** Links to the parts of an accepted job. Their summaries appear once the job's detail has loaded. */
export function JobSectionRows({ job }: JobSectionRowsProps): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isSupplier = useCurrentUser().role === 'supplier';
  const { data: detail } = useJob(job.id);
  const params = { jobId: job.id };
  const canSubmit = job.allowedActions.includes('submit_statement');
  const hasStatement = detail?.statement !== null;
  const hasDuvri = detail?.duvri !== null;
  return (
    <RowGroup>
      {isSupplier && (hasDuvri || job.closedAt === null) && (
        <ListRow
          icon={detail?.duvri?.ackAt ? 'shield-checkmark' : 'shield'}
          tone={getDuvriTone(detail?.duvri)}
          title="DUVRI"
          subtitle={detail && describeDuvri(detail.duvri)}
          onPress={hasDuvri ? () => navigation.navigate('Duvri', params) : undefined}
        />
      )}
      <ListRow
        icon="time"
        title="Visits"
        subtitle={detail && describeVisits(detail)}
        onPress={() => navigation.navigate('JobVisits', params)}
      />
      <ListRow
        icon="chatbubbles"
        title="Updates"
        subtitle={detail && describeUpdates(detail.updates)}
        onPress={() => navigation.navigate('Updates', params)}
      />
      <ListRow
        icon="list"
        title="Work report"
        subtitle={detail && describeReport(detail.report, formatters)}
        onPress={() => navigation.navigate('WorkReport', params)}
      />
      <ListRow
        icon="receipt"
        tone={detail?.statement ? STATEMENT_TONES[detail.statement.state] : 'neutral'}
        title="Final statement"
        subtitle={detail && describeStatement(detail, formatters)}
        onPress={
          canSubmit || hasStatement
            ? () => navigation.navigate(canSubmit ? 'StatementForm' : 'Statement', params)
            : undefined
        }
      />
    </RowGroup>
  );
}
