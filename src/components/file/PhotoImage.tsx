import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { usePhotoSource } from '../../hooks/file/usePhotoSource';
import { useIsOnline } from '../../hooks/useIsOnline';
import { colors, spacing } from '../../theme';
import type { Photo } from '../../types/photo';
import { AppText, Icon } from '../ui';

interface PhotoImageProps {
  photo: Photo;
  size: 'full' | 'thumbnail';
}

/** Fills its parent with `photo`. The parent carries the accessible name. */
export function PhotoImage({ photo, size }: PhotoImageProps): ReactElement {
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ wasOnline: boolean } | null>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const source = usePhotoSource(photo, size);
  const isFullSize = size === 'full';

  // Clearing the failure remounts the image, which loads it again.
  if (failure && failure.wasOnline !== isOnline) {
    setFailure(isOnline ? null : { wasOnline: false });
  }

  return (
    <View style={styles.frame}>
      {!isLoaded && (!isFullSize || failure) && (
        <Icon name={failure ? 'cloud-offline-outline' : 'image-outline'} size={28} color="secondary" />
      )}
      {isFullSize && failure && (
        <AppText color="inverse" align="center">
          This photo could not be loaded. Check your connection.
        </AppText>
      )}
      {isFullSize && !failure && !isLoaded && <ActivityIndicator aria-hidden color={colors.textInverse} />}
      {source && !failure && (
        <Image
          source={source}
          accessibilityLabel=""
          contentFit={isFullSize ? 'contain' : 'cover'}
          // Zooming needs every pixel.
          allowDownscaling={!isFullSize}
          draggable={false}
          onLoad={() => setIsLoaded(true)}
          onError={() => setFailure({ wasOnline: isOnline })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.md, padding: spacing.lg },
});
