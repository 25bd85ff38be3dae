import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { convertToUpdateFile } from '../../hooks/update/updateEntries';
import { MAX_DOCUMENT_COUNT, useDocumentPicker } from '../../hooks/update/useDocumentPicker';
import type { UpdateDraftEditor } from '../../hooks/update/useUpdateDraft';
import { spacing } from '../../theme';
import { AddPhotosButton, MAX_PHOTO_COUNT } from '../file/AddPhotosButton';
import { PhotoGrid } from '../file/PhotoGrid';
import { Button, IconText, Notice, SectionHeader } from '../ui';
import { DocumentRow } from './DocumentRow';

interface AttachmentFieldsProps {
  editor: UpdateDraftEditor;
}

/** The composer's photos and documents. */
export function AttachmentFields({ editor }: AttachmentFieldsProps): ReactElement {
  const { draft, directory, addPhotos, addAttachments, removeAttachment } = editor;
  const files = draft.attachments.map(convertToUpdateFile);
  const photos = files.filter(({ kind }) => kind === 'photo');
  const documents = files.filter(({ kind }) => kind === 'document');
  const remainingCount = MAX_DOCUMENT_COUNT - documents.length;
  const picker = useDocumentPicker({ directory, remainingCount, onAdd: addAttachments });

  return (
    <>
      <View style={styles.field}>
        <SectionHeader title="Photos" variant="field" detail={`${photos.length}/${MAX_PHOTO_COUNT}`} />
        <PhotoGrid photos={photos} onRemove={removeAttachment} />
        <AddPhotosButton directory={directory} photoCount={photos.length} onAdd={addPhotos} variant="outline" />
      </View>
      <View style={styles.field}>
        <SectionHeader title="Documents" variant="field" detail="PDF, up to 20 MB each" />
        {documents.map((document) => (
          <DocumentRow key={document.fileKey} document={document} onRemove={() => removeAttachment(document.fileKey)} />
        ))}
        {picker.errorMessage !== null && <Notice tone="danger" message={picker.errorMessage} />}
        {remainingCount > 0 ? (
          <Button
            label="Add documents"
            icon="document-attach-outline"
            variant="outline"
            size="small"
            loading={picker.isAdding}
            onPress={() => void picker.addDocuments()}
          />
        ) : (
          <IconText
            icon="documents-outline"
            text={`${MAX_DOCUMENT_COUNT} documents is the limit. Remove one to add another.`}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
