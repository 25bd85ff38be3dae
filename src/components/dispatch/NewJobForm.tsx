import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobDraftController } from '../../hooks/dispatch/useJobDraft';
import type { JobSender } from '../../hooks/dispatch/useSendJob';
import type { SupplierSelection } from '../../hooks/dispatch/useSupplierSelection';
import { usePhotoPicker } from '../../hooks/file/usePhotoPicker';
import type { JobDraftText } from '../../stores/jobDraftStore';
import { spacing } from '../../theme';
import type { Urgency } from '../../types/api';
import { formatDateTime } from '../../utils/dates';
import { MAX_NOTE_LENGTH } from '../../utils/validation';
import { FileImportGuard } from '../file/FileImportGuard';
import { WorkTypeField } from '../form/WorkTypeField';
import { Banner, Button, FormScreen, FormTextField, Notice, SegmentedControl, type SegmentOption } from '../ui';
import { BackupSuppliersField } from './BackupSuppliersField';
import { BuildingField } from './BuildingField';
import { DamageField } from './DamageField';
import { getVisibleLimit } from './jobForm';
import { NewJobHeader } from './NewJobHeader';
import { SendJobBar } from './SendJobBar';
import { SupplierField } from './SupplierField';

const URGENCY_OPTIONS: SegmentOption<Urgency>[] = [
  { value: 'urgent', label: 'Urgent', icon: 'flash', tone: 'danger' },
  { value: 'normal', label: 'Normal' },
];

interface NewJobFormProps {
  controller: JobDraftController;
  selection: SupplierSelection;
  sender: JobSender;
}

/** The fields of a new job. The enclosing Formik form validates the text; every change goes to the draft. */
export function NewJobForm({ controller, selection, sender }: NewJobFormProps): ReactElement {
  const { draft, savedAt, hasSaveFailed, photoDirectory, addPhotos, updateDraft, discardDraft } = controller;
  const photoPicker = usePhotoPicker({ directory: photoDirectory, photoCount: draft.photos.length, onAdd: addPhotos });
  const { values, errors, submitCount } = useFormikContext<JobDraftText>();
  const [restoredAt] = useState(savedAt);
  const [hasExtras, setHasExtras] = useState(draft.adminNotes !== '' || draft.fallbackSupplierIds.length > 0);

  const saveText = useEffectEvent((text: JobDraftText) => {
    // Opening the form without typing creates no draft.
    if (Object.entries(text).some(([name, value]) => value !== draft[name as keyof JobDraftText])) {
      updateDraft(text);
    }
  });
  useEffect(() => saveText(values), [values]);

  const isSubmitted = submitCount > 0;
  const buildingError = isSubmitted && draft.buildingId === null ? 'Choose the building.' : undefined;
  const supplierError = isSubmitted && !selection.supplier ? 'Choose a supplier.' : undefined;
  const textError = isSubmitted ? (errors.workType ?? errors.damageDescription ?? errors.adminNotes) : undefined;

  return (
    <FormScreen
      header={
        <NewJobHeader
          hasDraft={savedAt !== null}
          hasSaveFailed={hasSaveFailed}
          isBusy={sender.isSending || photoPicker.isAdding}
          onDiscard={discardDraft}
        />
      }
      banner={
        hasSaveFailed && (
          <Banner tone="warning" icon="warning" message="Storage is full. Send before you quit Portone." />
        )
      }
      footer={
        <SendJobBar
          sender={sender}
          selection={selection}
          photos={draft.photos}
          isAddingPhotos={photoPicker.isAdding}
          isDraftSaved={!hasSaveFailed}
          fieldError={buildingError ?? textError ?? supplierError}
        />
      }
    >
      <View style={[styles.fields, sender.isSending && styles.locked]}>
        {restoredAt !== null && (
          <Notice tone="info" icon="time" message={`This is your unsent draft from ${formatDateTime(restoredAt)}.`} />
        )}
        <SegmentedControl
          label="Urgency"
          options={URGENCY_OPTIONS}
          value={draft.urgency}
          onChange={(urgency) => updateDraft({ urgency })}
        />
        <BuildingField
          buildingId={draft.buildingId}
          error={buildingError}
          onSelect={(buildingId) => updateDraft({ buildingId })}
        />
        <WorkTypeField name="workType" label="Type of work" />
        <DamageField controller={controller} photoPicker={photoPicker} sender={sender} />
        <SupplierField
          selection={selection}
          error={supplierError}
          onSelect={(supplierId) => updateDraft({ supplierId })}
        />
        {hasExtras ? (
          <>
            <FormTextField
              name="adminNotes"
              label="Notes for the supplier (optional)"
              placeholder="Who to ask for, what has been done so far"
              multiline
              characterLimit={getVisibleLimit(values.adminNotes, MAX_NOTE_LENGTH)}
            />
            <BackupSuppliersField
              selection={selection}
              timeoutMinutes={draft.offerTimeoutMinutes}
              onChange={updateDraft}
            />
          </>
        ) : (
          <Button
            label="Notes and backup suppliers"
            icon="add-circle-outline"
            variant="text"
            size="small"
            onPress={() => setHasExtras(true)}
            style={styles.extrasButton}
          />
        )}
      </View>
      <FileImportGuard isAdding={photoPicker.isAdding} />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
  extrasButton: { alignSelf: 'flex-start', marginTop: -spacing.sm },
});
