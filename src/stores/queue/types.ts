import type { StoredFile } from '../../services/device/types';
import type { LineKind, ProgressStatus } from '../../types/api';

export interface QueuedAttachment {
  /** Generated on the phone, so that a repeated upload stores one file. */
  fileKey: string;
  kind: 'photo' | 'document';
  file: StoredFile;
  /** Recorded for documents, whose row shows it. */
  sizeBytes?: number;
  uploadState: 'pending' | 'uploaded' | 'failed';
}

interface UpdateValues {
  status: ProgressStatus;
  note: string | null;
  attachments: QueuedAttachment[];
}

/** The fields of the other `kind` are null. */
export interface LineValues {
  kind: LineKind;
  date: string;
  hours: number | null;
  description: string | null;
  quantity: number | null;
  unit: string | null;
  unitPriceCents: number | null;
}

/** `targetId` is the ID of the update or report line. Writes with the same `targetId` depend on each other. */
export type QueuedWrite = { jobId: string; targetId: string } & (
  | { type: 'postUpdate'; update: UpdateValues }
  | { type: 'deleteUpdate' }
  | { type: 'addLine' | 'editLine'; line: LineValues }
  | { type: 'deleteLine' }
);

export interface QueueError {
  /** Written for the user. */
  message: string;
  /** True while the item waits for its next attempt; false if the server refused it. */
  isRetryable: boolean;
}

/** This shape is persisted: a change needs a new version of the store and a migration. */
export type QueueItem = QueuedWrite & {
  /** Identifies the write to the server, which applies it at most once. */
  id: string;
  createdAt: string;
  /** Set before the write is first requested. From then on the server may have applied it. */
  isAttempted: boolean;
  error: QueueError | null;
};
