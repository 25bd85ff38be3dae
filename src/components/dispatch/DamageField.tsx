import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { JobDraftController } from '../../hooks/dispatch/useJobDraft';
import type { JobSender } from '../../hooks/dispatch/useSendJob';
import type { PhotoPickerResult } from '../../hooks/file/usePhotoPicker';
import { spacing } from '../../theme';
import { AddPhotosButton } from '../file/AddPhotosButton';
import { PhotoGrid } from '../file/PhotoGrid';
import { FormTextField } from '../ui';
import { getVisibleLimit, MAX_DESCRIPTION_LENGTH } from './jobForm';

interface DamageFieldProps {
  controller: JobDraftController;
  photoPicker: PhotoPickerResult;
  sender: JobSender;
}

/** The damage description with its photos. */
export function DamageField({ controller, photoPicker, sender }: DamageFieldProps): ReactElement {
  const { draft, removePhoto } = controller;
  const { upload, isSending } = sender;
  const photos = draft.photos.map((photo) => (photo.fileKey === upload?.fileKey ? { ...photo, ...upload } : photo));
  return (
    <FormTextField
      name="damageDescription"
      label="What is damaged?"
      placeholder="What happened, and where in the building"
      multiline
      characterLimit={getVisibleLimit(draft.damageDescription, MAX_DESCRIPTION_LENGTH)}
      accessory={
        <View style={styles.photos}>
          <PhotoGrid photos={photos} onRemove={isSending ? undefined : removePhoto} />
          <AddPhotosButton picker={photoPicker} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  photos: { gap: spacing.xs },
});
