import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { colors, layout, radius, spacing, tones } from '../../theme';
import type { Photo } from '../../types/photo';
import { AppText, Icon, ProgressBar, Touchable } from '../ui';
import { PhotoImage } from './PhotoImage';
import { PhotoViewer } from './PhotoViewer';

const COLUMN_COUNT = 3;

export interface GridPhoto extends Photo {
  /** Fraction uploaded, from 0 to 1, while an upload runs. */
  progress?: number;
  hasFailed?: boolean;
}

interface PhotoGridProps {
  photos: GridPhoto[];
  /** Adds a remove button to each photo. */
  onRemove?: (fileKey: string) => void;
}

/** Thumbnails in three columns that open the full-screen viewer. Renders nothing without photos. */
export function PhotoGrid({ photos, onRemove }: PhotoGridProps): ReactElement | null {
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  if (photos.length === 0) {
    return null;
  }

  function openViewer(index: number): void {
    Keyboard.dismiss();
    setOpenIndex(index);
  }

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <View key={photo.fileKey} style={styles.cell}>
          <Touchable
            aria-label={`Photo ${index + 1} of ${photos.length}${photo.hasFailed ? ', not sent' : ''}`}
            onPress={() => openViewer(index)}
            style={styles.thumbnail}
          >
            <PhotoImage photo={photo} size="thumbnail" />
            {photo.hasFailed && (
              <View style={styles.failure}>
                <AppText variant="tag" color="inverse" numberOfLines={1}>
                  Not sent
                </AppText>
              </View>
            )}
          </Touchable>
          {photo.progress !== undefined && !photo.hasFailed && (
            <View style={styles.progress}>
              <ProgressBar label={`Sending photo ${index + 1}`} progress={photo.progress} />
            </View>
          )}
          {onRemove && (
            <Touchable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(photo.fileKey)}
              style={styles.removeTarget}
            >
              <View style={styles.removeIcon}>
                <Icon name="close" size={16} color="inverse" />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  // Rounded down, so that a rounding error never wraps the third column.
  cell: { width: `${Math.floor(10_000 / COLUMN_COUNT) / 100}%`, padding: spacing.xs },
  thumbnail: { aspectRatio: 1, overflow: 'hidden', borderRadius: radius.thumbnail, backgroundColor: colors.control },
  failure: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    backgroundColor: tones.danger.foreground,
  },
  progress: { position: 'absolute', right: spacing.md, bottom: spacing.md, left: spacing.md },
  // The overhang keeps the target clear of the thumbnail's centre on a narrow phone.
  removeTarget: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    width: layout.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeIcon: { padding: spacing.xs, borderRadius: radius.round, backgroundColor: colors.scrim },
});
