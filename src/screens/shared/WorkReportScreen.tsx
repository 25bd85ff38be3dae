import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { JobSectionHeader } from '../../components/job/JobSectionHeader';
import { PartialListNotice } from '../../components/queue/PartialListNotice';
import { LINE_LIMIT_MESSAGE, MAX_LINE_COUNT } from '../../components/report/lineForm';
import { ReportLineCard } from '../../components/report/ReportLineCard';
import { ReportSkeleton } from '../../components/report/ReportSkeleton';
import { ReportSummary } from '../../components/report/ReportSummary';
import { VisitOffers } from '../../components/report/VisitOffers';
import { ActionBar, Button, EmptyState, PagedList, Screen, SectionHeader } from '../../components/ui';
import { useJobPreview, type JobPreview } from '../../hooks/job/useJob';
import type { ReportEntry } from '../../hooks/report/reportEntries';
import { useReport } from '../../hooks/report/useReport';
import type { RootStackScreenProps } from '../../navigation/types';
import { spacing } from '../../theme';
import type { LineKind } from '../../types/api';

const SECTION_TITLES: Record<LineKind, string> = { labour: 'Labour', material: 'Materials' };

/** Labour by date and then materials, each with the latest first. */
function sortEntries(entries: ReportEntry[]): ReportEntry[] {
  const latestFirst = [...entries].reverse();
  return [
    ...latestFirst
      .filter(({ kind }) => kind === 'labour')
      .sort((first, second) => Date.parse(second.date) - Date.parse(first.date)),
    ...latestFirst.filter(({ kind }) => kind === 'material'),
  ];
}

function getEmptyMessage(job: JobPreview | undefined, canEdit: boolean): string {
  if (canEdit) {
    return 'Add your hours and the materials you use. It works without a signal too.';
  }
  return job?.status === 'active'
    ? 'Hours and materials appear here as the supplier records them.'
    : 'Nothing was recorded on this job.';
}

export function WorkReportScreen({ navigation, route }: RootStackScreenProps<'WorkReport'>): ReactElement {
  const { jobId } = route.params;
  const { job } = useJobPreview(jobId);
  const report = useReport(jobId);
  const entries = useMemo(() => sortEntries(report.entries), [report.entries]);
  const canEdit = job?.allowedActions.includes('edit_report') ?? false;
  const isFull = report.totals.lineCount >= MAX_LINE_COUNT;
  const editLine = useCallback(
    ({ id, kind }: ReportEntry) => navigation.navigate('ReportLineForm', { jobId, kind, lineId: id }),
    [navigation, jobId],
  );

  const listHeader =
    report.query.data === undefined
      ? entries.length > 0 && <PartialListNotice query={report.query} />
      : job && (
          <>
            {entries.length > 0 && <ReportSummary job={job} report={report} />}
            {canEdit && !isFull && <VisitOffers jobId={jobId} lines={report.entries} />}
          </>
        );

  return (
    <Screen
      header={<JobSectionHeader jobId={jobId} title="Work report" />}
      footer={
        canEdit && (
          <ActionBar hint={isFull ? LINE_LIMIT_MESSAGE : null}>
            <View style={styles.buttons}>
              <Button
                label="Hours"
                aria-label="Add hours"
                icon="add"
                disabled={isFull}
                onPress={() => navigation.navigate('ReportLineForm', { jobId, kind: 'labour' })}
                style={styles.button}
              />
              <Button
                label="Material"
                aria-label="Add material"
                icon="add"
                disabled={isFull}
                onPress={() => navigation.navigate('ReportLineForm', { jobId, kind: 'material' })}
                style={styles.button}
              />
            </View>
          </ActionBar>
        )
      }
    >
      <PagedList
        query={report.query}
        items={entries}
        gap={spacing.sm}
        getKey={(entry) => entry.id}
        renderItem={(entry, index) => (
          <>
            {entry.kind !== entries[index - 1]?.kind && (
              <View style={styles.sectionHeader}>
                <SectionHeader title={SECTION_TITLES[entry.kind]} />
              </View>
            )}
            <ReportLineCard entry={entry} onEdit={canEdit ? editLine : undefined} />
          </>
        )}
        header={listHeader}
        skeleton={<ReportSkeleton />}
        empty={<EmptyState icon="list" title="No hours or materials" message={getEmptyMessage(job, canEdit)} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
  sectionHeader: { paddingVertical: spacing.sm },
});
