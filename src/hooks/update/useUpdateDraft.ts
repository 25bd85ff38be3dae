import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { removeAttachmentFiles } from '../../stores/queue/queueActions';
import type { QueuedAttachment } from '../../stores/queue/types';
import { EMPTY_UPDATE_DRAFT, useUpdateDraftStore, type UpdateDraft } from '../../stores/updateDraftStore';
import type { ProgressStatus } from '../../types/api';
import type { LocalPhoto } from '../../types/photo';
import { useQueueActions } from '../queue/useQueueActions';
import { useCurrentUser } from '../session/useCurrentUser';

export interface UpdateTextValues {
  status: ProgressStatus;
  note: string;
}

export interface UpdateDraftEditor {
  draft: UpdateDraft;
  hasWriteFailed: boolean;
  /** Durable directory for the draft's files. */
  directory: string;
  saveText: (values: UpdateTextValues) => void;
  addAttachments: (attachments: QueuedAttachment[]) => void;
  addPhotos: (photos: LocalPhoto[]) => void;
  removeAttachment: (fileKey: string) => void;
  discardDraft: () => void;
  /** Moves the draft and its files to the offline queue. */
  postDraft: (values: UpdateTextValues) => Promise<void>;
}

/** Returns whether the composer of `jobId` holds a note or a file. */
export function useHasUpdateDraft(jobId: string): boolean {
  return useUpdateDraftStore(({ draftsByJobId }) => {
    const { note, attachments } = draftsByJobId[jobId] ?? EMPTY_UPDATE_DRAFT;
    return note.trim() !== '' || attachments.length > 0;
  });
}

/** Edits the unsent update of `jobId`, which survives a restart and a sign-out. */
export function useUpdateDraft(jobId: string): UpdateDraftEditor {
  const { files } = useServices();
  const { submitWrite } = useQueueActions();
  const directory = `attachments/${useCurrentUser().id}/${jobId}`;
  const [store] = useState(useUpdateDraftStore.getStore);
  const draft = useUpdateDraftStore(({ draftsByJobId }) => draftsByJobId[jobId] ?? EMPTY_UPDATE_DRAFT);
  const hasWriteFailed = useUpdateDraftStore.useHasWriteFailed();

  // A picker can resolve long after the render that opened it.
  const getDraft = (): UpdateDraft => store.getState().draftsByJobId[jobId] ?? EMPTY_UPDATE_DRAFT;

  function changeDraft(changes: Partial<UpdateDraft>): void {
    store.setState(({ draftsByJobId }) => ({
      draftsByJobId: { ...draftsByJobId, [jobId]: { ...getDraft(), ...changes, updateId: randomUUID() } },
    }));
  }

  function clearDraft(): void {
    store.setState(({ draftsByJobId: { [jobId]: _removed, ...draftsByJobId } }) => ({ draftsByJobId }));
  }

  function addAttachments(attachments: QueuedAttachment[]): void {
    changeDraft({ attachments: [...getDraft().attachments, ...attachments] });
  }

  return {
    draft,
    hasWriteFailed,
    directory,
    saveText: changeDraft,
    addAttachments,
    addPhotos: (photos) =>
      addAttachments(
        photos.map(({ fileKey, localFile }) => ({ fileKey, kind: 'photo', file: localFile, uploadState: 'pending' })),
      ),
    removeAttachment(fileKey) {
      const { attachments } = getDraft();
      changeDraft({ attachments: attachments.filter((attachment) => attachment.fileKey !== fileKey) });
      void removeAttachmentFiles(
        files,
        attachments.filter((attachment) => attachment.fileKey === fileKey),
      );
    },
    discardDraft() {
      const { attachments } = getDraft();
      clearDraft();
      void removeAttachmentFiles(files, attachments);
    },
    async postDraft({ status, note }) {
      const { updateId = randomUUID(), attachments } = getDraft();
      const update = { status, note: note.trim() || null, attachments };
      await submitWrite({ type: 'postUpdate', jobId, targetId: updateId, update });
      clearDraft();
    },
  };
}
