import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import type { UpdateFile } from '../../hooks/update/updateEntries';
import { useFormatters } from '../../hooks/useFormatters';
import { colors, radius, spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import { AppText, IconButton, IconTile, ProgressBar, Touchable } from '../ui';

interface DocumentRowProps {
  document: UpdateFile;
  /** Fraction uploaded, from 0 to 1, while its update is being sent. */
  progress?: number;
  hasFailed?: boolean;
  onRemove?: () => void;
}

/** A PDF of an update, which opens in the document viewer. */
export function DocumentRow({ document, progress, hasFailed = false, onRemove }: DocumentRowProps): ReactElement {
  const { fileKey, fileName, sizeBytes, localFile } = document;
  const navigation = useNavigation();
  const { files } = useServices();
  const { formatFileSize } = useFormatters();

  async function openDocument(): Promise<void> {
    const file = localFile && (await files.find(localFile));
    navigation.navigate('DocumentViewer', { fileKey, fileName, localUri: file?.uri });
  }

  return (
    <View style={styles.frame}>
      <View style={styles.row}>
        <Touchable
          aria-label={`Open ${fileName}`}
          onPress={() => void openDocument()}
          style={[styles.row, styles.fill]}
        >
          <IconTile icon="document-text" tone={hasFailed ? 'danger' : 'info'} size={36} />
          <View style={styles.fill}>
            <AppText variant="label" numberOfLines={2}>
              {fileName}
            </AppText>
            <AppText variant="secondary" color={hasFailed ? 'danger' : 'secondary'}>
              {joinParts(hasFailed ? 'Not sent' : 'PDF', sizeBytes !== undefined && formatFileSize(sizeBytes))}
            </AppText>
          </View>
        </Touchable>
        {onRemove && <IconButton icon="close" label={`Remove ${fileName}`} color="secondary" onPress={onRemove} />}
      </View>
      {progress !== undefined && !hasFailed && (
        <View style={styles.progress}>
          <ProgressBar label={`Sending ${fileName}`} progress={progress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  progress: { paddingVertical: spacing.xs },
});
