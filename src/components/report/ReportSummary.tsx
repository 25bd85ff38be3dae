import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { JobPreview } from '../../hooks/job/useJob';
import { usePendingCounts } from '../../hooks/queue/usePendingCounts';
import type { WorkReport } from '../../hooks/report/useReport';
import { useFormatters } from '../../hooks/useFormatters';
import { formatCount } from '../../utils/text';
import { Card, IconText, ListRow } from '../ui';
import { RunningTotalCard } from './RunningTotalCard';

interface ReportSummaryProps {
  job: JobPreview;
  report: WorkReport;
}

/** The running total, and why the report is read-only once the job has left the active status. */
export function ReportSummary({ job, report }: ReportSummaryProps): ReactElement {
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { pendingCount } = usePendingCounts(job.id).report;
  const isActive = job.status === 'active';
  const caption = isActive ? 'Labour is priced on the final statement' : formatCount(report.totals.lineCount, 'line');

  return (
    <>
      <RunningTotalCard
        totals={report.totals}
        caption={pendingCount > 0 ? `Includes ${formatCount(pendingCount, 'pending change')}` : caption}
      />
      {!isActive && job.statement && (
        <Card>
          <ListRow
            icon="receipt"
            title="Final statement"
            subtitle={`${formatMoney(job.statement.totalCents)} in total`}
            onPress={() => navigation.navigate('Statement', { jobId: job.id })}
          />
        </Card>
      )}
      {!isActive && (
        <IconText
          icon="lock-closed"
          text={
            job.status === 'submitted'
              ? 'Locked while the final statement is being reviewed.'
              : 'The job has ended, so this report no longer changes.'
          }
        />
      )}
    </>
  );
}
