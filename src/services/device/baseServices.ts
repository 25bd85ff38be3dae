import AsyncStorage from '@react-native-async-storage/async-storage';

import { createConnectivity } from './connectivity';
import { DateTimePicker } from './DateTimePicker';
import { durableStorage } from './durableStorage';
import { fileStore, getFileSize } from './fileStore';
import { haptics } from './haptics';
import { links } from './links';
import { localization } from './localization';
import { createPdfPicker } from './pdfPicker';
import { createPhotoPicker } from './photoPicker';
import { print } from './print';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import type { Services } from './types';

/** The services that need neither a Google client nor a native module that Expo Go lacks. */
export type BaseServices = Omit<Services, 'identity' | 'push' | 'snackbar' | 'PdfView'>;

export function createBaseServices(apiUrl: string): BaseServices {
  return {
    apiUrl,
    secureStorage,
    durableStorage,
    cacheStorage: AsyncStorage,
    connectivity: createConnectivity(apiUrl),
    photoPicker: createPhotoPicker(getFileSize),
    pdfPicker: createPdfPicker(getFileSize),
    files: fileStore,
    sharing,
    print,
    links,
    haptics,
    localization,
    DateTimePicker,
  };
}
