import { randomUUID } from 'expo-crypto';

import type { FileStore } from '../../services/device/types';
import { getAttachments, isDeletion, isFailed, replaceAttachments } from './queueItems';
import type { QueueStore } from './queueStore';
import type { QueuedAttachment, QueuedWrite, QueueItem } from './types';

/** One user's queue and the store that holds its files. */
export interface Queue {
  store: QueueStore;
  files: FileStore;
}

function getTargetItems({ store }: Queue, targetId: string): QueueItem[] {
  return store.getState().items.filter((item) => item.targetId === targetId);
}

/** A file that cannot be removed only takes up space, so that is not reported as a failure. */
export async function removeAttachmentFiles(files: FileStore, attachments: QueuedAttachment[]): Promise<void> {
  await Promise.allSettled(attachments.map(({ file }) => files.removeDirectory(file.directory)));
}

/** Removes `removedItems`, and their files only once the queue no longer refers to them. */
export async function removeItems({ store, files }: Queue, removedItems: QueueItem[]): Promise<void> {
  const removedIds = new Set(removedItems.map((item) => item.id));
  await store.getState().changeItems((items) => items.filter((item) => !removedIds.has(item.id)));
  await removeAttachmentFiles(files, removedItems.flatMap(getAttachments));
}

/**
 * Queues `write` in place of the failed writes of its target, and resolves when it is in durable storage.
 * Deleting something that the server does not have withdraws it instead, so that it is never sent.
 */
export async function enqueueWrite(queue: Queue, write: QueuedWrite): Promise<void> {
  const targetItems = getTargetItems(queue, write.targetId);
  const isUnknownToServer = targetItems.some(
    (item) => (item.type === 'postUpdate' || item.type === 'addLine') && (!item.isAttempted || isFailed(item)),
  );
  if (isUnknownToServer && isDeletion(write)) {
    return removeItems(queue, targetItems);
  }

  const { changeItems } = queue.store.getState();
  const supersededItems = targetItems.filter(isFailed);
  const newItem = { ...write, id: randomUUID(), createdAt: new Date().toISOString(), isAttempted: false, error: null };
  try {
    await changeItems((items) => [...items.filter((item) => !supersededItems.includes(item)), newItem]);
  } catch (error) {
    // The caller keeps the input and reports the failure, so the write must not also be sent.
    await changeItems((items) => [...items.filter((item) => item.id !== newItem.id), ...supersededItems]);
    throw error;
  }
}

/** Makes the writes of `targetId` due now, whether they failed or are waiting for their next attempt. */
export function retryTarget({ store }: Queue, targetId: string): Promise<void> {
  return store
    .getState()
    .changeItems((items) => items.map((item) => (item.targetId === targetId ? { ...item, error: null } : item)));
}

export function discardTarget(queue: Queue, targetId: string): Promise<void> {
  return removeItems(queue, getTargetItems(queue, targetId).filter(isFailed));
}

/** Retries the update `targetId` without the attachment whose upload failed. */
export async function retryWithoutFailedAttachment(queue: Queue, targetId: string): Promise<void> {
  const failedAttachments = getTargetItems(queue, targetId)
    .flatMap(getAttachments)
    .filter(({ uploadState }) => uploadState === 'failed');
  await queue.store.getState().changeItems((items) =>
    items.map((item) => {
      const attachments = getAttachments(item).filter((attachment) => !failedAttachments.includes(attachment));
      return item.targetId === targetId ? { ...replaceAttachments(item, attachments), error: null } : item;
    }),
  );
  await removeAttachmentFiles(queue.files, failedAttachments);
}
