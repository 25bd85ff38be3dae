import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_PHOTO_COUNT } from '../../hooks/file/usePhotoPicker';
import { MAX_DOCUMENT_COUNT } from '../../hooks/update/useDocumentPicker';
import type { DraftAttachments } from '../../hooks/update/useDraftAttachments';
import { spacing } from '../../theme';
import { AddPhotosButton } from '../file/AddPhotosButton';
import { PhotoGrid } from '../file/PhotoGrid';
import { Button, IconText, Notice, SectionHeader } from '../ui';
import { DocumentRow } from './DocumentRow';

interface AttachmentFieldsProps {
  attachments: DraftAttachments;
  onRemove: (fileKey: string) => void;
}

/** The composer's photos and documents. */
export function AttachmentFields({ attachments, onRemove }: AttachmentFieldsProps): ReactElement {
  const { photos, documents, photoPicker, documentPicker } = attachments;

  return (
    <>
      <View style={styles.field}>
        <SectionHeader title="Photos" variant="field" detail={`${photos.length}/${MAX_PHOTO_COUNT}`} />
        <PhotoGrid photos={photos} onRemove={onRemove} />
        <AddPhotosButton picker={photoPicker} variant="outline" />
      </View>
      <View style={styles.field}>
        <SectionHeader title="Documents" variant="field" detail="PDF, up to 20 MB each" />
        {documents.map((document) => (
          <DocumentRow key={document.fileKey} document={document} onRemove={() => onRemove(document.fileKey)} />
        ))}
        {documentPicker.errorMessage !== null && <Notice tone="danger" message={documentPicker.errorMessage} />}
        {documents.length < MAX_DOCUMENT_COUNT ? (
          <Button
            label="Add documents"
            icon="document-attach-outline"
            variant="outline"
            size="small"
            loading={documentPicker.isAdding}
            onPress={() => void documentPicker.addDocuments()}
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
