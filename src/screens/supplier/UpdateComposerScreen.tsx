import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import * as Yup from 'yup';

import { FileImportGuard } from '../../components/file/FileImportGuard';
import { ApiForm } from '../../components/form/ApiForm';
import { SubmitBar } from '../../components/form/SubmitBar';
import { JobSectionHeader } from '../../components/job/JobSectionHeader';
import { DeletionSheet } from '../../components/queue/DeletionSheet';
import { InactiveJobNotice } from '../../components/queue/InactiveJobNotice';
import { UnsavedDraftBanner } from '../../components/queue/UnsavedDraftBanner';
import { FormScreen, FormTextField, IconButton } from '../../components/ui';
import { AttachmentFields } from '../../components/update/AttachmentFields';
import { ProgressField } from '../../components/update/ProgressField';
import { useJobPreview } from '../../hooks/job/useJob';
import { useDraftAttachments } from '../../hooks/update/useDraftAttachments';
import { useHasUpdateDraft, useUpdateDraft, type UpdateTextValues } from '../../hooks/update/useUpdateDraft';
import { useUpdates } from '../../hooks/update/useUpdates';
import { useConfirmation } from '../../hooks/useConfirmation';
import type { RootStackScreenProps } from '../../navigation/types';
import { MAX_NOTE_LENGTH, noteSchema } from '../../utils/validation';

const UPDATE_SCHEMA = Yup.object({ note: noteSchema });

interface DraftSaverProps {
  onChange: (values: UpdateTextValues) => void;
}

/** Passes every edit of the enclosing form to `onChange`. */
function DraftSaver({ onChange }: DraftSaverProps): null {
  const { values } = useFormikContext<UpdateTextValues>();
  const [firstValues] = useState(values);
  const saveValues = useEffectEvent(onChange);
  useEffect(() => {
    if (values !== firstValues) {
      saveValues(values);
    }
  }, [values, firstValues]);
  return null;
}

export function UpdateComposerScreen({ navigation, route }: RootStackScreenProps<'UpdateComposer'>): ReactElement {
  const { jobId } = route.params;
  const { job } = useJobPreview(jobId);
  const editor = useUpdateDraft(jobId);
  const attachments = useDraftAttachments(editor);
  const isAddingFiles = attachments.photoPicker.isAdding || attachments.documentPicker.isAdding;
  const hasDraft = useHasUpdateDraft(jobId);
  const hasUpdates = useUpdates(jobId).entries.length > 0;
  const [initialValues] = useState<UpdateTextValues>({
    status: editor.draft.status ?? (hasUpdates ? 'in_progress' : 'started'),
    note: editor.draft.note,
  });
  const confirmation = useConfirmation(discardDraft);
  const isLocked = job?.allowedActions.includes('edit_updates') === false;

  async function postUpdate(values: UpdateTextValues): Promise<void> {
    await editor.postDraft(values);
    navigation.goBack();
  }

  function discardDraft(): void {
    editor.discardDraft();
    navigation.goBack();
  }

  return (
    <ApiForm initialValues={initialValues} validationSchema={UPDATE_SCHEMA} onSubmit={postUpdate}>
      <FormScreen
        header={
          <JobSectionHeader
            jobId={jobId}
            title="New update"
            subtitle={hasDraft && !editor.hasWriteFailed ? 'Draft saved' : undefined}
            leftButton="close"
            right={
              hasDraft && (
                <IconButton
                  icon="trash-outline"
                  label="Discard draft"
                  color="secondary"
                  disabled={isAddingFiles}
                  onPress={confirmation.requestConfirmation}
                />
              )
            }
          />
        }
        banner={hasDraft && editor.hasWriteFailed && <UnsavedDraftBanner />}
        footer={
          !isLocked && (
            <SubmitBar
              label="Post update"
              icon="paper-plane"
              disabledReason={isAddingFiles ? 'Adding your files…' : null}
            />
          )
        }
      >
        {isLocked && (
          <InactiveJobNotice message="It takes no updates now. Your draft stays on this phone until you discard it." />
        )}
        <ProgressField />
        <FormTextField
          name="note"
          label="Note (optional)"
          placeholder="What did you find, and what comes next?"
          multiline
          characterLimit={MAX_NOTE_LENGTH}
        />
        <AttachmentFields attachments={attachments} onRemove={editor.removeAttachment} />
      </FormScreen>
      <FileImportGuard isAdding={isAddingFiles} />
      <DraftSaver onChange={editor.saveText} />
      <DeletionSheet
        {...confirmation.sheetProps}
        title="Discard this draft?"
        message="Its note, photos and documents are removed from Portone."
        confirmLabel="Yes, discard"
      />
    </ApiForm>
  );
}
