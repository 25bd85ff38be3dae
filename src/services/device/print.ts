import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { sanitizeFileName } from './fileName';
import { sharing } from './sharing';
import type { PrintService } from './types';

const A4_SIZE_POINTS = { width: 595, height: 842 };

export const print: PrintService = {
  async sharePdf(html, fileName) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_POINTS });
    // The share sheet shows the name on disk, which expo-print generates at random.
    const file = new File(Paths.cache, sanitizeFileName(fileName));
    new File(uri).moveSync(file, { overwrite: true });
    await sharing.shareFile({ uri: file.uri, name: fileName, mimeType: 'application/pdf', sizeBytes: file.size });
  },
};
