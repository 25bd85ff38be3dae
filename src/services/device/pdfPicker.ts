import { getDocumentAsync } from 'expo-document-picker';

import type { PdfPicker } from './types';

const mimeType = 'application/pdf';

export function createPdfPicker(getFileSize: (uri: string) => Promise<number>): PdfPicker {
  return {
    async pickPdfs({ allowsMultiple }) {
      const { assets } = await getDocumentAsync({
        type: mimeType,
        multiple: allowsMultiple,
        copyToCacheDirectory: true,
      });
      // Android's document providers may omit the size, so it is read from the copy.
      return Promise.all(
        (assets ?? []).map(async ({ uri, name }) => ({ uri, name, mimeType, sizeBytes: await getFileSize(uri) })),
      );
    },
  };
}
