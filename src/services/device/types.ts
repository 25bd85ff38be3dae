import type { ComponentType } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

export interface IdentityService {
  /** Resolves to a Google ID token, or to null if the user cancels. Rejects if the provider reports an error. */
  requestIdToken(): Promise<string | null>;
}

/** Satisfies the storage interfaces of zustand's `persist` and TanStack Query's asynchronous persister. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface PushMessage {
  id: string;
  title: string;
  body: string;
  jobId: string;
}

export interface PushService {
  /** Prompts if the system still allows it, and resolves to whether notifications are permitted. */
  requestPermission(): Promise<boolean>;
  /** Resolves to the installation ID, with or without notification permission. */
  getToken(): Promise<string>;
  /** Subscribes to the messages that arrive while the app is in the foreground. */
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  /** Subscribes to tapped notifications, including the one that launched the app. */
  onNotificationOpened(listener: (jobId: string) => void): Unsubscribe;
  /** Passes a server message to the `onMessage` listeners, or raises a local notification in the background. */
  deliverMessage(message: PushMessage): Promise<void>;
  /** Removes the app's notifications from the notification centre. */
  dismissNotifications(): Promise<void>;
}

export interface ConnectivityService {
  /** Calls `listener` with the current state and on each change. Online means that the server is reachable. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

/** A readable file. `uri` is valid only until the app restarts; persist a `StoredFile` instead. */
export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
  sizeBytes: number;
}

/** A serializable reference to a file in the `FileStore`, valid across restarts and app updates. */
export interface StoredFile {
  /** Relative path chosen by the app, such as `downloads/<userId>/<fileKey>`. Never user input. */
  directory: string;
  /** Name shown when the file is shared. May be user input. */
  name: string;
  mimeType: string;
}

export interface RemoteFile {
  url: string;
  headers: Record<string, string>;
}

export interface FileStore {
  /** Copies `source` into a new subdirectory of `directory`, so that equal names never collide. */
  save(source: LocalFile, directory: string): Promise<StoredFile>;
  /** Replaces `destination` once the download is complete. Rejects on a network error or a non-2xx status. */
  download(source: RemoteFile, destination: StoredFile): Promise<LocalFile>;
  write(content: string, encoding: 'utf8' | 'base64', destination: StoredFile): Promise<LocalFile>;
  /** Resolves to null if `file` does not exist. */
  find(file: StoredFile): Promise<LocalFile | null>;
  /** Removes `directory` recursively, if it exists. Pass `StoredFile.directory` to remove one saved file. */
  removeDirectory(directory: string): Promise<void>;
  /** Appends `file` as a multipart part that axios can send with `onUploadProgress`. */
  appendToForm(form: FormData, fieldName: string, file: LocalFile): Promise<void>;
}

/** An upright JPEG file with a long edge of at most 2048 px, or null for a photo that could not be converted. */
export type PickedPhoto = LocalFile | null;

/** `photos` is empty if the user cancels. */
export type CameraResult = { status: 'granted'; photos: PickedPhoto[] } | { status: 'denied' };

export interface PhotoPicker {
  takePhoto(): Promise<CameraResult>;
  /** Opens the system picker, which needs no permission. Resolves to at most `maxCount` photos. */
  pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
  /** Resolves to the photos picked just before Android destroyed the activity, once. */
  getPendingPhotos(): Promise<PickedPhoto[]>;
}

export interface PdfPicker {
  /** Resolves to an empty array if the user cancels. The caller checks count and size. */
  pickPdfs(options: { allowsMultiple: boolean }): Promise<LocalFile[]>;
}

export interface SharingService {
  shareFile(file: LocalFile): Promise<void>;
}

export interface PrintService {
  /** Renders `html` on A4 pages and opens the share sheet with the resulting PDF, named `fileName`. */
  sharePdf(html: string, fileName: string): Promise<void>;
}

/** Each method rejects if no installed app handles the link. */
export interface LinkService {
  openMaps(address: string): Promise<void>;
  openDialer(phoneNumber: string): Promise<void>;
  openSettings(): Promise<void>;
}

export type HapticFeedback = 'success' | 'warning' | 'error' | 'selection';

export interface HapticsService {
  play(feedback: HapticFeedback): void;
}

export interface SnackbarAction {
  label: string;
  onPress: () => void;
}

export interface SnackbarService {
  /** Call after a modal has closed: a snackbar attached to a closing modal disappears with it. */
  show(message: string, action?: SnackbarAction): void;
}

export interface LocalizationService {
  /** BCP 47 tag, such as `it-IT`. */
  getLocale(): string;
  /** IANA name, such as `Europe/Rome`. */
  getTimeZone(): string;
}

export interface PdfViewProps {
  /** `uri` of a `LocalFile`. */
  uri: string;
  style?: StyleProp<ViewStyle>;
  onLoad?: (pageCount: number) => void;
  /** `pageNumber` starts at 1. */
  onPageChange?: (pageNumber: number) => void;
  onError?: () => void;
}

/** A modal dialog that is open while mounted. Unmount it in `onConfirm` and `onCancel`. */
export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Everything that an entry point passes to `App`. */
export interface Services {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  identity: IdentityService;
  /** Keychain or Keystore, for the session token. Keys contain only letters, digits, `.`, `-` and `_`. */
  secureStorage: KeyValueStorage;
  /** Crash-safe storage without a size quota, for the offline queue and drafts. */
  durableStorage: KeyValueStorage;
  /** For the read cache. Android holds about 2 MB per entry and 6 MB in total. */
  cacheStorage: KeyValueStorage;
  push: PushService;
  connectivity: ConnectivityService;
  photoPicker: PhotoPicker;
  pdfPicker: PdfPicker;
  files: FileStore;
  sharing: SharingService;
  print: PrintService;
  links: LinkService;
  haptics: HapticsService;
  snackbar: SnackbarService;
  localization: LocalizationService;
  PdfView: ComponentType<PdfViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
