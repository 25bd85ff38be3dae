import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { ApiForm } from '../../components/form/ApiForm';
import { FormDiscardGuard } from '../../components/form/FormDiscardGuard';
import { SubmitBar } from '../../components/form/SubmitBar';
import { JobSectionHeader } from '../../components/job/JobSectionHeader';
import { InactiveJobNotice } from '../../components/queue/InactiveJobNotice';
import { DeleteLineButton } from '../../components/report/DeleteLineButton';
import { HoursField } from '../../components/report/HoursField';
import { LabourDateField } from '../../components/report/LabourDateField';
import {
  convertToLine,
  createLineSchema,
  getInitialValues,
  type LineFormValues,
} from '../../components/report/lineForm';
import { MaterialFields } from '../../components/report/MaterialFields';
import { EmptyState, FormScreen, Notice, QueryView, Screen } from '../../components/ui';
import { useJobPreview } from '../../hooks/job/useJob';
import { useQueueActions } from '../../hooks/queue/useQueueActions';
import type { Line } from '../../hooks/report/reportEntries';
import { useReport } from '../../hooks/report/useReport';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootStackScreenProps } from '../../navigation/types';
import type { LineKind } from '../../types/api';

const DELETED_LINE_TITLE = 'This line was deleted';
const KIND_NOUNS: Record<LineKind, string> = { labour: 'hours', material: 'material' };

interface LineFormProps {
  jobId: string;
  kind: LineKind;
  /** The line to edit. Without it, the form adds one. */
  line?: Line;
  /** Whether `line` has left the report since the form opened. Saving then adds a new line. */
  isDeleted: boolean;
}

function LineForm({ jobId, kind, line, isDeleted }: LineFormProps): ReactElement {
  const { job } = useJobPreview(jobId);
  const { locale } = useFormatters();
  const { submitWrite } = useQueueActions();
  const closeScreen = useCloseScreen();
  const [initialValues] = useState(() => getInitialValues(line, locale));
  const [newLineId] = useState(randomUUID);
  const editedLineId = isDeleted ? undefined : line?.id;
  const isLocked = job?.allowedActions.includes('edit_report') === false;

  async function saveLine(values: LineFormValues): Promise<void> {
    const type = editedLineId ? 'editLine' : 'addLine';
    await submitWrite({ type, jobId, targetId: editedLineId ?? newLineId, line: convertToLine(kind, values, locale) });
    closeScreen(editedLineId ? 'Line updated' : 'Added to the work report');
  }

  return (
    <ApiForm initialValues={initialValues} validationSchema={createLineSchema(kind, locale)} onSubmit={saveLine}>
      <FormScreen
        header={
          <JobSectionHeader jobId={jobId} title={`${line ? 'Edit' : 'Add'} ${KIND_NOUNS[kind]}`} leftButton="close" />
        }
        footer={!isLocked && <SubmitBar label={editedLineId ? 'Save changes' : 'Add to report'} icon="checkmark" />}
      >
        {isLocked && <InactiveJobNotice message="Its work report cannot be changed now." />}
        {isDeleted && !isLocked && (
          <Notice
            tone="warning"
            icon="trash"
            title={DELETED_LINE_TITLE}
            message="You can add it to the report again."
          />
        )}
        {kind === 'labour' ? (
          <>
            <HoursField />
            <LabourDateField />
          </>
        ) : (
          <MaterialFields />
        )}
        {line && !isLocked && <DeleteLineButton jobId={jobId} lineId={line.id} disabled={isDeleted} />}
      </FormScreen>
      <FormDiscardGuard />
    </ApiForm>
  );
}

export function ReportLineFormScreen({ navigation, route }: RootStackScreenProps<'ReportLineForm'>): ReactElement {
  const { jobId, kind, lineId } = route.params;
  const { query, entries } = useReport(jobId);
  // The form keeps the line that it opened with, so that a refetch never replaces what is being typed.
  const [line, setLine] = useState<Line>();
  const listedLine = entries.find(({ id }) => id === lineId);
  const foundLine = line ?? listedLine;
  if (foundLine !== line) {
    setLine(foundLine);
  }

  if (lineId === undefined || foundLine) {
    return <LineForm jobId={jobId} kind={kind} line={foundLine} isDeleted={lineId !== undefined && !listedLine} />;
  }
  return (
    <Screen header={<JobSectionHeader jobId={jobId} title={`Edit ${KIND_NOUNS[kind]}`} leftButton="close" />}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="trash"
            tone="neutral"
            title={DELETED_LINE_TITLE}
            message="It is no longer in the work report."
            action={{ label: 'Back to the report', onPress: navigation.goBack }}
          />
        )}
      </QueryView>
    </Screen>
  );
}
