import { shareAsync } from 'expo-sharing';

import type { SharingService } from './types';

export const sharing: SharingService = {
  shareFile: ({ uri, name, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: name }),
};
