import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type {
  ConnectivityService,
  DateTimePickerProps,
  FileStore,
  KeyValueStorage,
  LocalFile,
  PdfViewProps,
  Services,
  StoredFile,
} from '../../src/services/device/types';
import { createFakePush, type FakePush } from '../standIns/fakePush';

export interface MemoryConnectivity extends ConnectivityService {
  setOnline(isOnline: boolean): void;
}

export interface MemoryServices extends Services {
  push: FakePush;
  connectivity: MemoryConnectivity;
}

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createMemoryConnectivity(): MemoryConnectivity {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isCurrentlyOnline = true;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isCurrentlyOnline);
      return () => listeners.delete(listener);
    },
    setOnline(isOnline) {
      isCurrentlyOnline = isOnline;
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}

/** Records which files exist, without their content. */
export function createMemoryFileStore(): FileStore {
  const files = new Map<string, LocalFile>();
  const getUri = ({ directory, name }: StoredFile): string => `memory:${directory}/${name}`;

  function addFile(destination: StoredFile, sizeBytes: number): LocalFile {
    const file = { uri: getUri(destination), name: destination.name, mimeType: destination.mimeType, sizeBytes };
    files.set(file.uri, file);
    return file;
  }

  return {
    async save({ name, mimeType, sizeBytes }, directory) {
      const storedFile = { directory: `${directory}/${randomUUID()}`, name, mimeType };
      addFile(storedFile, sizeBytes);
      return storedFile;
    },
    download: async (_source, destination) => addFile(destination, 0),
    write: async (content, encoding, destination) => addFile(destination, Buffer.byteLength(content, encoding)),
    find: async (file) => files.get(getUri(file)) ?? null,
    async removeDirectory(directory) {
      [...files.keys()].filter((uri) => uri.startsWith(`memory:${directory}/`)).forEach((uri) => files.delete(uri));
    },
    appendToForm: async (form, fieldName, { uri }) => form.append(fieldName, uri),
  };
}

/** Drive it with `fireEvent(screen.getByLabelText('PDF pages'), 'load', pageCount)`. */
function PdfView({ style }: PdfViewProps): ReactElement {
  return <View accessibilityLabel="PDF pages" style={style} />;
}

/** Drive it with `fireEvent(screen.getByLabelText(title), 'confirm', date)`. */
function DateTimePicker({ title }: DateTimePickerProps): ReactElement {
  return <View accessibilityLabel={title} />;
}

/** Services for Jest. Storage works in memory, pickers are cancelled, and each outgoing call is a mock function. */
export function createMemoryServices(overrides: Partial<MemoryServices> = {}): MemoryServices {
  return {
    apiUrl: 'http://portone.test',
    identity: { requestIdToken: jest.fn().mockResolvedValue('giulia.bianchi@example.com') },
    secureStorage: createMemoryStorage(),
    durableStorage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    push: createFakePush(),
    connectivity: createMemoryConnectivity(),
    photoPicker: {
      takePhoto: jest.fn().mockResolvedValue({ status: 'granted', photos: [] }),
      pickPhotos: jest.fn().mockResolvedValue([]),
      getPendingPhotos: jest.fn().mockResolvedValue([]),
    },
    pdfPicker: { pickPdfs: jest.fn().mockResolvedValue([]) },
    files: createMemoryFileStore(),
    sharing: { shareFile: jest.fn().mockResolvedValue(undefined) },
    print: { sharePdf: jest.fn().mockResolvedValue(undefined) },
    links: {
      openMaps: jest.fn().mockResolvedValue(undefined),
      openDialer: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    haptics: { play: jest.fn() },
    snackbar: { show: jest.fn() },
    localization: { getLocale: () => 'en-GB', getTimeZone: () => 'Europe/Rome' },
    PdfView,
    DateTimePicker,
    ...overrides,
  };
}
