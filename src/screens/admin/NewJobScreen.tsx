import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';

import { DraftDecision } from '../../components/dispatch/DraftDecision';
import { jobTextSchema } from '../../components/dispatch/jobForm';
import { NewJobForm } from '../../components/dispatch/NewJobForm';
import { NoBuildingState, NoSupplierState } from '../../components/dispatch/SetupRemedy';
import { DetailHeader, ScrollScreen } from '../../components/ui';
import { useBuildingList } from '../../hooks/building/useBuildings';
import { useJobDraft, type JobDraftController } from '../../hooks/dispatch/useJobDraft';
import { useSendJob } from '../../hooks/dispatch/useSendJob';
import { useSupplierSelection } from '../../hooks/dispatch/useSupplierSelection';
import type { RootStackScreenProps } from '../../navigation/types';
import type { JobDraftText } from '../../stores/jobDraftStore';
import { conflictsWithPresets, isJobOfDraft, type JobPresets } from '../../utils/jobDraft';
import { formatJobTitle, getPartyName } from '../../utils/jobs';

interface DraftEditorProps {
  controller: JobDraftController;
  presets: JobPresets;
}

function DraftEditor({ controller, presets }: DraftEditorProps): ReactElement {
  const { draft, savedAt, discardDraft, renewJobId } = controller;
  const buildings = useBuildingList({ order: 'recent' });
  const selection = useSupplierSelection(draft);
  const sender = useSendJob(controller);
  const { existingJob, openJob, sendJob } = sender;
  const [hasConflict, setHasConflict] = useState(savedAt !== null && conflictsWithPresets(draft, presets));
  const { workType, damageDescription, adminNotes } = draft;

  async function submitText(text: JobDraftText): Promise<void> {
    const { buildingId } = draft;
    const supplierId = selection.supplier?.supplierId;
    const fallbackSupplierIds = selection.backups.map((backup) => backup.supplierId);
    if (buildingId && supplierId) {
      await sendJob({ ...draft, ...text, buildingId, supplierId, fallbackSupplierIds });
    }
  }

  if (existingJob) {
    const isUnchanged = isJobOfDraft(existingJob, draft);
    const outcome = `It went to ${getPartyName(existingJob.supplier)} for ${existingJob.building.name}`;
    return (
      <DraftDecision
        draft={draft}
        notice={{
          tone: isUnchanged ? 'success' : 'warning',
          title: `${formatJobTitle(existingJob)} was sent`,
          message: isUnchanged ? `${outcome}.` : `${outcome}, without the changes that you made afterwards.`,
        }}
        primaryAction={{
          label: isUnchanged ? 'Open job' : 'Drop changes and open job',
          onPress: () => openJob(existingJob),
        }}
        secondaryAction={
          isUnchanged
            ? { label: 'Start a new job', onPress: discardDraft }
            : { label: 'Keep draft for a second job', onPress: renewJobId }
        }
      />
    );
  }

  if (hasConflict) {
    return (
      <DraftDecision
        draft={draft}
        notice={{
          tone: 'info',
          icon: 'document-text',
          title: 'You have an unsent job',
          message: `Send it or discard it before you start one for this ${presets.buildingId ? 'building' : 'supplier'}.`,
        }}
        primaryAction={{ label: 'Continue draft', onPress: () => setHasConflict(false) }}
        secondaryAction={{ label: 'Discard it and start again', onPress: discardDraft }}
      />
    );
  }

  const hasNoBuilding = buildings.query.data !== undefined && buildings.items.length === 0;
  if (hasNoBuilding || selection.ranking?.length === 0) {
    return (
      <ScrollScreen header={<DetailHeader title="New job" leftButton="close" />}>
        {hasNoBuilding ? <NoBuildingState /> : <NoSupplierState />}
      </ScrollScreen>
    );
  }

  return (
    <Formik
      initialValues={{ workType, damageDescription, adminNotes }}
      validationSchema={jobTextSchema}
      onSubmit={submitText}
    >
      <NewJobForm controller={controller} selection={selection} sender={sender} />
    </Formik>
  );
}

export function NewJobScreen({ route }: RootStackScreenProps<'NewJob'>): ReactElement {
  const presets = route.params ?? {};
  const controller = useJobDraft(presets);
  return <DraftEditor key={controller.jobId} controller={controller} presets={presets} />;
}
