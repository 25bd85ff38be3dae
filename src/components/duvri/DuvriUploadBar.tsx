import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_DUVRI_MEBIBYTES, useDuvriUpload } from '../../hooks/duvri/useDuvriUpload';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme';
import { joinParts } from '../../utils/text';
import { ActionBar, AppText, Button, DiscardGuard, ListRow, ProgressBar } from '../ui';

interface DuvriUploadBarProps {
  buildingId: string;
  hasVersion: boolean;
}

/** Picks a PDF, asks before publishing it, and shows the progress or the cause of a refusal. */
export function DuvriUploadBar({ buildingId, hasVersion }: DuvriUploadBarProps): ReactElement {
  const { formatFileSize } = useFormatters();
  const { file, progress, failure, pickFile, publishFile, discardFile } = useDuvriUpload(buildingId);

  if (!file) {
    return (
      <ActionBar hint={`PDF, up to ${MAX_DUVRI_MEBIBYTES} MB`}>
        <Button label={hasVersion ? 'Upload new version' : 'Upload DUVRI'} icon="cloud-upload" onPress={pickFile} />
      </ActionBar>
    );
  }

  const isUploading = progress !== null;
  const isRefused = failure?.isRetryable === false;
  const summary = (
    <View style={styles.summary}>
      <ListRow
        icon="document-text"
        tone={failure ? 'danger' : 'info'}
        title={file.name}
        subtitle={joinParts(
          formatFileSize(file.sizeBytes),
          isUploading ? `${Math.round(progress * 100)}% uploaded` : 'Not published',
        )}
        maxLineCount={1}
      />
      {isUploading && <ProgressBar label="Upload progress" progress={progress} />}
      {!isUploading && !failure && (
        <AppText variant="secondary">
          Suppliers must read it before their next check-in. A published version can’t be deleted.
        </AppText>
      )}
      <DiscardGuard enabled={!isRefused} />
    </View>
  );

  return (
    <ActionBar
      summary={summary}
      error={failure?.message}
      secondary={<Button label="Cancel" variant="outline" disabled={progress === 1} onPress={discardFile} />}
    >
      {isRefused ? (
        <Button label="Choose another" onPress={pickFile} />
      ) : (
        <Button
          label={failure ? 'Retry' : 'Publish'}
          icon={failure ? 'refresh' : 'cloud-upload'}
          loading={isUploading}
          onPress={publishFile}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingBottom: spacing.xs },
});
