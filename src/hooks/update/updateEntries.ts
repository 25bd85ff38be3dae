import type { StoredFile } from '../../services/device/types';
import { getSyncStates, type SyncState } from '../../stores/queue/queueItems';
import type { QueuedAttachment, QueueItem } from '../../stores/queue/types';
import type { Attachment, Update } from '../../types/api';

/** An attachment on the server, or on the phone if `localFile` is given. */
export interface UpdateFile extends Pick<Attachment, 'fileKey' | 'kind' | 'fileName'> {
  sizeBytes?: number;
  localFile?: StoredFile;
  uploadState?: QueuedAttachment['uploadState'];
}

/** A row of the timeline. `sync` is null once the server has confirmed every write of the update. */
export interface UpdateEntry extends Pick<Update, 'id' | 'status' | 'note' | 'createdAt'> {
  files: UpdateFile[];
  sync: SyncState | null;
}

export function convertToUpdateFile({ file, ...attachment }: QueuedAttachment): UpdateFile {
  return { ...attachment, fileName: file.name, localFile: file };
}

/** Returns the queued updates and then `updates`, newest first. After a lost response, an update is in both. */
export function buildUpdateEntries(updates: Update[], items: QueueItem[]): UpdateEntry[] {
  const syncStates = getSyncStates(items);
  const queuedEntries = items
    .filter((item) => item.type === 'postUpdate')
    .map(({ targetId, createdAt, update: { attachments, ...values } }) => ({
      ...values,
      id: targetId,
      createdAt,
      files: attachments.map(convertToUpdateFile),
    }))
    .reverse();
  const queuedIds = new Set(queuedEntries.map((entry) => entry.id));
  const serverEntries = updates
    .filter((update) => !queuedIds.has(update.id))
    .map(({ attachments, ...update }) => ({ ...update, files: attachments }));
  return [...queuedEntries, ...serverEntries].map((entry) => ({ ...entry, sync: syncStates.get(entry.id) ?? null }));
}
