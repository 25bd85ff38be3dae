import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useFormatters } from '../../hooks/useFormatters';
import type { Job, ReportTotals } from '../../types/api';
import { formatDuration } from '../../utils/dates';
import { AppText, Card, Divider, KeyValueRow, Notice, SectionHeader } from '../ui';

interface ReportTotalsCardProps {
  job: Job;
  totals: ReportTotals;
}

/** The part of the statement that comes from the work report. */
export function ReportTotalsCard({ job, totals }: ReportTotalsCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatHours, formatMoney } = useFormatters();
  const scannedSeconds = job.visits.totalSeconds;
  const editAction = {
    label: 'Edit',
    'aria-label': 'Edit work report',
    onPress: () => navigation.navigate('WorkReport', { jobId: job.id }),
  };
  return (
    <Card>
      <SectionHeader title="From the work report" action={editAction} />
      <KeyValueRow
        label="Labour"
        detail={scannedSeconds > 0 ? `${formatDuration(scannedSeconds)} scanned on site` : 'No finished visits'}
        value={formatHours(totals.labourHours)}
      />
      {scannedSeconds > 0 && totals.labourHours === 0 && (
        <Notice
          tone="warning"
          title="Your time on site is not billed"
          message="Only the hours in the work report count."
          action={{ label: 'Add your hours', icon: 'add', onPress: editAction.onPress }}
        />
      )}
      <Divider />
      <KeyValueRow label="Materials" value={formatMoney(totals.materialsCents)} />
      {totals.lineCount === 0 && scannedSeconds === 0 && (
        <AppText variant="secondary">
          The report is empty. Add hours and materials there, or charge a fixed price as an extra line.
        </AppText>
      )}
    </Card>
  );
}
