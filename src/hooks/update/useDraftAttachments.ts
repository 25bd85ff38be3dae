import { usePhotoPicker, type PhotoPickerResult } from '../file/usePhotoPicker';
import { convertToUpdateFile, type UpdateFile } from './updateEntries';
import { useDocumentPicker, type DocumentPicker } from './useDocumentPicker';
import type { UpdateDraftEditor } from './useUpdateDraft';

export interface DraftAttachments {
  photos: UpdateFile[];
  documents: UpdateFile[];
  photoPicker: PhotoPickerResult;
  documentPicker: DocumentPicker;
}

/** Returns the files of an update's draft by kind, and the pickers that add to them. */
export function useDraftAttachments({
  draft,
  directory,
  addPhotos,
  addAttachments,
}: UpdateDraftEditor): DraftAttachments {
  const files = draft.attachments.map(convertToUpdateFile);
  const photos = files.filter(({ kind }) => kind === 'photo');
  const documents = files.filter(({ kind }) => kind === 'document');
  const photoPicker = usePhotoPicker({ directory, photoCount: photos.length, onAdd: addPhotos });
  const documentPicker = useDocumentPicker({ directory, documentCount: documents.length, onAdd: addAttachments });
  return { photos, documents, photoPicker, documentPicker };
}
