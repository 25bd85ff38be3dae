import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { MAX_PHOTO_COUNT, type PhotoOrigin, type PhotoPickerResult } from '../../hooks/file/usePhotoPicker';
import { layout } from '../../theme';
import { BottomSheet, Button, Divider, IconText, ListRow, Notice, type ButtonVariant } from '../ui';

interface AddPhotosButtonProps {
  picker: PhotoPickerResult;
  variant?: ButtonVariant;
}

/** Offers the camera and the gallery, and explains the photo limit and a failure. Give its parent a `gap`. */
export function AddPhotosButton({ picker, variant = 'text' }: AddPhotosButtonProps): ReactElement {
  const { links } = useServices();
  const { addPhotos, remainingCount, isAdding, failure } = picker;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const chosenOrigin = useRef<PhotoOrigin | null>(null);

  function closeSheet(origin: PhotoOrigin | null): void {
    chosenOrigin.current = origin;
    setIsSheetVisible(false);
  }

  // iOS cannot present the picker while the sheet is still closing.
  function openPicker(): void {
    if (chosenOrigin.current) {
      void addPhotos(chosenOrigin.current);
      chosenOrigin.current = null;
    }
  }

  return (
    <>
      {failure === 'cameraDenied' && (
        <Notice
          tone="warning"
          icon="camera"
          message="Portone may not use the camera. Allow it in Settings, or choose a photo from the gallery."
          action={{ label: 'Open settings', onPress: () => void links.openSettings() }}
        />
      )}
      {failure === 'unreadable' && (
        <Notice
          tone="danger"
          message="A photo could not be added. It may be damaged, or the phone may be out of space."
        />
      )}
      {remainingCount > 0 ? (
        <Button
          label="Add photos"
          icon="camera-outline"
          variant={variant}
          size="small"
          loading={isAdding}
          onPress={() => setIsSheetVisible(true)}
          style={variant === 'text' && styles.textButton}
        />
      ) : (
        <View style={styles.limit}>
          <IconText icon="images-outline" text={`${MAX_PHOTO_COUNT} photos is the limit. Remove one to add another.`} />
        </View>
      )}
      <BottomSheet title="Add photos" visible={isSheetVisible} onClose={() => closeSheet(null)} onHidden={openPicker}>
        <ListRow icon="camera" title="Take a photo" onPress={() => closeSheet('camera')} />
        <Divider />
        <ListRow
          icon="images"
          title="Choose from gallery"
          subtitle={`Up to ${remainingCount}${remainingCount < MAX_PHOTO_COUNT ? ' more' : ''}`}
          onPress={() => closeSheet('gallery')}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  textButton: { alignSelf: 'flex-start' },
  limit: { minHeight: layout.touchTarget, justifyContent: 'center' },
});
