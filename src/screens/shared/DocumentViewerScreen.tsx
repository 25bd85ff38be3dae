import type { ReactElement } from 'react';

import { PdfLoadingState, PdfReader } from '../../components/file/PdfReader';
import { DetailHeader, IconButton, QueryView, Screen } from '../../components/ui';
import { useServices } from '../../context/ServicesContext';
import { useServerPdf } from '../../hooks/file/useServerPdf';
import { useFormatters } from '../../hooks/useFormatters';
import type { RootStackScreenProps } from '../../navigation/types';
import type { LocalFile } from '../../services/device/types';

export function DocumentViewerScreen({ route }: RootStackScreenProps<'DocumentViewer'>): ReactElement {
  const { fileKey, fileName, localUri } = route.params;
  const { sharing, snackbar } = useServices();
  const { formatFileSize } = useFormatters();
  const query = useServerPdf(localUri ? null : { fileKey, fileName });
  const { data: downloadedFile } = query;

  function shareDocument(file: LocalFile): void {
    sharing.shareFile(file).catch(() => snackbar.show('This document could not be shared.'));
  }

  return (
    <Screen
      header={
        <DetailHeader
          title={fileName}
          subtitle={downloadedFile ? `PDF · ${formatFileSize(downloadedFile.sizeBytes)}` : 'PDF'}
          right={
            downloadedFile && (
              <IconButton
                icon="share-outline"
                label="Share"
                color="primary"
                onPress={() => shareDocument(downloadedFile)}
              />
            )
          }
        />
      }
    >
      {localUri ? (
        <PdfReader uri={localUri} />
      ) : (
        <QueryView query={query} skeleton={<PdfLoadingState />}>
          {(file) => <PdfReader uri={file.uri} />}
        </QueryView>
      )}
    </Screen>
  );
}
