import type { BaseServices } from '../../src/services/device/baseServices';
import { localization } from '../../src/services/device/localization';
import { createPdfPicker } from '../../src/services/device/pdfPicker';
import { createPhotoPicker } from '../../src/services/device/photoPicker';
import type { ConnectivityService, KeyValueStorage } from '../../src/services/device/types';
import { snackbar } from '../standIns/snackbar';
import { DateTimePicker } from './DateTimePicker';
import { createFileStore, getFileSize } from './fileStore';

function createLocalStorage(prefix: string): KeyValueStorage {
  return {
    getItem: async (key) => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async (key) => localStorage.removeItem(`${prefix}:${key}`),
  };
}

const connectivity: ConnectivityService = {
  subscribe(listener) {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

function startDownload(url: string, fileName: string): void {
  const link = document.createElement('a');
  link.href = url;
  link.download = fileName;
  link.click();
}

/** expo-camera decodes QR codes with barcode-detector, which by default loads its WebAssembly from a CDN. */
async function loadQrDecoder(): Promise<void> {
  const { prepareZXingModule } = await import('barcode-detector');
  await prepareZXingModule({ overrides: { locateFile: (fileName: string) => `/${fileName}` }, fireImmediately: true });
}

export function createBrowserServices(apiUrl: string): BaseServices {
  void loadQrDecoder();

  return {
    apiUrl,
    secureStorage: createLocalStorage('secure'),
    durableStorage: createLocalStorage('durable'),
    cacheStorage: createLocalStorage('cache'),
    connectivity,
    photoPicker: createPhotoPicker(getFileSize),
    pdfPicker: createPdfPicker(getFileSize),
    files: createFileStore(),
    sharing: { shareFile: async ({ uri, name }) => startDownload(uri, name) },
    print: {
      // A page cannot render a PDF by itself, so the sheet is downloaded as HTML for the browser to print.
      async sharePdf(html, fileName) {
        const url = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
        startDownload(url, fileName.replace(/\.pdf$/, '.html'));
      },
    },
    links: {
      openMaps: async (address) => snackbar.show(`A phone opens maps at ${address}`),
      openDialer: async (phoneNumber) => snackbar.show(`A phone calls ${phoneNumber}`),
      openSettings: async () => snackbar.show('A phone opens its settings'),
    },
    haptics: { play: () => undefined },
    localization,
    DateTimePicker,
  };
}
