import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, spacing } from '../../theme';
import type { Photo } from '../../types/photo';
import { AppText, IconButton } from '../ui';
import { PhotoImage } from './PhotoImage';
import { ZoomablePage } from './ZoomablePage';

interface PhotoViewerProps {
  photos: Photo[];
  initialIndex: number;
  onClose: () => void;
}

/** A full-screen pager that is open while mounted. */
export function PhotoViewer({ photos, initialIndex, onClose }: PhotoViewerProps): ReactElement {
  const { width, height } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlatList<Photo>>(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);
  const [isZoomed, setIsZoomed] = useState(false);

  function showPhoto(index: number): void {
    listRef.current?.scrollToIndex({ index });
  }

  return (
    <Modal
      animationType="fade"
      aria-label="Photos"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      {/* On Android, a modal is outside the app's root gesture view. */}
      <GestureHandlerRootView style={styles.viewer} onAccessibilityEscape={onClose}>
        <FlatList
          ref={listRef}
          data={photos}
          horizontal
          pagingEnabled
          tabIndex={0}
          scrollEnabled={!isZoomed}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          // A decoded photo takes about 12 MB, so only the neighbours stay mounted.
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_, index) => ({ index, length: width, offset: width * index })}
          keyExtractor={(photo) => photo.fileKey}
          onScroll={({ nativeEvent }) => setCurrentIndex(Math.round(nativeEvent.contentOffset.x / width))}
          renderItem={({ item, index }) => (
            <ZoomablePage width={width} height={height} isZoomed={isZoomed} onZoomChange={setIsZoomed}>
              <View accessible role="img" aria-label={`Photo ${index + 1}`} style={styles.viewer}>
                <PhotoImage photo={item} size="full" />
              </View>
            </ZoomablePage>
          )}
        />
        <View style={[styles.closeButton, { top: insets.top + spacing.sm }]}>
          <IconButton icon="close" label="Close photos" color="inverse" onPress={onClose} />
        </View>
        {photos.length > 1 && !isZoomed && (
          <View style={[styles.pager, { bottom: insets.bottom + spacing.lg }]}>
            <IconButton
              icon="chevron-back"
              label="Previous photo"
              color="inverse"
              disabled={currentIndex <= 0}
              onPress={() => showPhoto(currentIndex - 1)}
            />
            <AppText variant="label" color="inverse" tabular aria-live="polite">
              {currentIndex + 1} of {photos.length}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label="Next photo"
              color="inverse"
              disabled={currentIndex >= photos.length - 1}
              onPress={() => showPhoto(currentIndex + 1)}
            />
          </View>
        )}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.media },
  closeButton: { position: 'absolute', left: spacing.md, borderRadius: radius.round, backgroundColor: colors.scrim },
  pager: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
  },
});
