import { createAuthorizationHeaders } from '../../services/api/apiClient';
import { ApiError } from '../../services/api/apiError';
import { removeItems, type Queue } from './queueActions';
import { getAttachments, isFailed, replaceAttachments } from './queueItems';
import { MissingFileError, sendItem, type Acknowledgement } from './sendItem';
import type { QueueError, QueueItem } from './types';

export const FIRST_RETRY_DELAY_MS = 2000;
export const MAX_RETRY_DELAY_MS = 60_000;

interface QueueSenderOptions {
  queue: Queue;
  /** The session token of the queue's owner. */
  token: string;
  isOnline: () => boolean;
  /** Awaited while the item is still queued, so that it can move into the read cache without a gap. */
  onAcknowledged: (acknowledgement: Acknowledgement) => Promise<void>;
}

interface QueueSender {
  /** Ends the current backoff, as after a reconnection. */
  resume: () => void;
  /** Aborts the request in flight. Its item stays queued, and the next sender replays it. */
  stop: () => void;
}

function convertToQueueError(error: unknown): QueueError {
  if (error instanceof ApiError) {
    return { message: error.message, isRetryable: error.isRetryable };
  }
  return error instanceof MissingFileError
    ? { message: 'An attached file is no longer on this phone.', isRetryable: false }
    : { message: 'This could not be sent. Check that the phone has free space.', isRetryable: true };
}

/** A refusal also fails the later writes of the same target. */
function markFailure(item: QueueItem, sentItem: QueueItem, error: QueueError): QueueItem {
  if (error.isRetryable) {
    return item.id === sentItem.id ? { ...item, error } : item;
  }
  if (item.targetId !== sentItem.targetId) {
    return item;
  }
  // The server deletes an upload that stays unattached, so Retry sends the files again.
  const attachments = getAttachments(item).map((attachment) =>
    attachment.uploadState === 'uploaded' ? { ...attachment, uploadState: 'pending' as const } : attachment,
  );
  return { ...replaceAttachments(item, attachments), error };
}

/** Sends the items of `queue` one at a time and in order, skipping the failed ones, until it is stopped. */
export function startQueueSender({ queue, token, isOnline, onAcknowledged }: QueueSenderOptions): QueueSender {
  const controller = new AbortController();
  const { signal } = controller;
  const headers = createAuthorizationHeaders(token);
  let isSending = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Errors are advisory: if they cannot be stored, the next attempt finds them again. */
  function changeErrors(transform: (item: QueueItem) => QueueItem): void {
    queue.store
      .getState()
      .changeItems((items) => items.map(transform))
      .catch(() => undefined);
  }

  function findDueItem(): QueueItem | undefined {
    const item = queue.store.getState().items.find((candidate) => !isFailed(candidate));
    return !signal.aborted && isOnline() && item?.error === null ? item : undefined;
  }

  function handleFailure(sentItem: QueueItem, cause: unknown): void {
    if (signal.aborted || (cause instanceof ApiError && cause.status === 401)) {
      stop();
      return;
    }
    const error = convertToQueueError(cause);
    changeErrors((item) => markFailure(item, sentItem, error));
    if (error.isRetryable) {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(resume, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  async function sendDueItems(): Promise<void> {
    if (isSending) {
      return;
    }
    isSending = true;
    for (let item = findDueItem(); item; item = findDueItem()) {
      try {
        const acknowledgement = await sendItem(queue, item, { headers, signal });
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        if (acknowledgement && !signal.aborted) {
          await onAcknowledged(acknowledgement);
          await removeItems(queue, [item]);
        }
      } catch (error) {
        handleFailure(item, error);
      }
    }
    isSending = false;
  }

  function resume(): void {
    clearTimeout(retryTimer);
    if (!signal.aborted && queue.store.getState().items.some((item) => item.error?.isRetryable)) {
      changeErrors((item) => (item.error?.isRetryable ? { ...item, error: null } : item));
    }
    void sendDueItems();
  }

  function stop(): void {
    controller.abort();
    clearTimeout(retryTimer);
    unsubscribe();
  }

  // Deferred, because zustand calls its listeners before it persists the change.
  const unsubscribe = queue.store.subscribe(() => queueMicrotask(() => void sendDueItems()));
  resume();
  return { resume, stop };
}
