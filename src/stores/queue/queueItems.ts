import type { QueuedAttachment, QueueItem } from './types';

/** How the queued writes of one update or report line stand. */
export interface SyncState {
  targetId: string;
  status: 'pending' | 'failed';
  isDeletion: boolean;
  /** Why the last attempt failed. */
  message: string | null;
}

export function isFailed(item: QueueItem): boolean {
  return item.error?.isRetryable === false;
}

export function isDeletion({ type }: Pick<QueueItem, 'type'>): boolean {
  return type === 'deleteUpdate' || type === 'deleteLine';
}

export function isPendingDeletion(sync: SyncState | null): boolean {
  return sync?.isDeletion === true && sync.status === 'pending';
}

export function isUpdateWrite({ type }: QueueItem): boolean {
  return type === 'postUpdate' || type === 'deleteUpdate';
}

export function getAttachments(item: QueueItem): QueuedAttachment[] {
  return item.type === 'postUpdate' ? item.update.attachments : [];
}

export function replaceAttachments(item: QueueItem, attachments: QueuedAttachment[]): QueueItem {
  return item.type === 'postUpdate' ? { ...item, update: { ...item.update, attachments } } : item;
}

/** Returns the state of every target in `items`, by its ID. */
export function getSyncStates(items: QueueItem[]): Map<string, SyncState> {
  const states = new Map<string, SyncState>();
  for (const item of items) {
    states.set(item.targetId, {
      targetId: item.targetId,
      status: isFailed(item) ? 'failed' : 'pending',
      isDeletion: isDeletion(item),
      message: states.get(item.targetId)?.message ?? item.error?.message ?? null,
    });
  }
  return states;
}
