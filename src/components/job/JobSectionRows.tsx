import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useJob } from '../../hooks/job/useJob';
import type { PendingCount, PendingCounts } from '../../hooks/queue/usePendingCounts';
import { useCurrentUser } from '../../hooks/session/useCurrentUser';
import { useFormatters } from '../../hooks/useFormatters';
import { useJobAutoClose } from '../../hooks/visit/useJobAutoClose';
import type { Tone } from '../../theme';
import type { Job, JobDuvri, JobSummary, StatementState } from '../../types/api';
import { getVisitsTitle } from '../../utils/visits';
import { PendingTag } from '../queue/PendingTag';
import { JobReportRow } from '../statement/JobReportRow';
import { ListRow, RowGroup, TagRow } from '../ui';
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

function renderPendingTag(count: PendingCount | undefined): ReactElement | null {
  return count?.totalCount ? (
    <TagRow>
      <PendingTag count={count} />
    </TagRow>
  ) : null;
}

interface JobSectionRowsProps {
  job: JobSummary;
  totals: Partial<Pick<Job, 'updates' | 'report'>>;
  /** What the supplier's offline queue holds for this job. */
  pendingCounts?: PendingCounts;
}

/** Links to the parts of an accepted job. Their summaries appear once the job's detail has loaded. */
export function JobSectionRows({ job, totals, pendingCounts }: JobSectionRowsProps): ReactElement {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const isSupplier = useCurrentUser().role === 'supplier';
  const detail = useJobAutoClose(useJob(job.id).data);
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
        title={getVisitsTitle(isSupplier)}
        subtitle={detail && describeVisits(detail)}
        onPress={() => navigation.navigate('JobVisits', params)}
      />
      <ListRow
        icon="chatbubbles"
        title="Updates"
        subtitle={totals.updates && describeUpdates(totals.updates, job)}
        onPress={() => navigation.navigate('Updates', params)}
      >
        {renderPendingTag(pendingCounts?.updates)}
      </ListRow>
      <ListRow
        icon="list"
        title="Work report"
        subtitle={totals.report && describeReport(totals.report, job, formatters)}
        onPress={() => navigation.navigate('WorkReport', params)}
      >
        {renderPendingTag(pendingCounts?.report)}
      </ListRow>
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
      <JobReportRow job={job} />
    </RowGroup>
  );
}
