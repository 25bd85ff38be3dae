import { ApiError } from '../../services/api/apiError';
import { uploadLocalFile } from '../../services/api/fileTransfer';
import { deleteReportLine, deleteUpdate, postUpdate, saveReportLine } from '../../services/api/generated';
import type { ReportLine, Update } from '../../types/api';
import type { Queue } from './queueActions';
import { getAttachments, isDeletion, replaceAttachments } from './queueItems';
import type { QueuedAttachment, QueueItem } from './types';
import { useUploadProgressStore } from './uploadProgressStore';

interface RequestOptions {
  /** Holds the Authorization of the queue's owner, so that no request can go out under a later session. */
  headers: Record<string, string>;
  signal: AbortSignal;
}

/** What the server holds for the item's target after the write; null if it is deleted. */
export interface Acknowledgement {
  item: QueueItem;
  record: Update | ReportLine | null;
}

/** The phone's copy of an attachment is gone, so no retry can succeed. */
export class MissingFileError extends Error {}

function findItem({ store }: Queue, itemId: string): QueueItem | undefined {
  return store.getState().items.find((item) => item.id === itemId);
}

function changeItem({ store }: Queue, itemId: string, transform: (item: QueueItem) => QueueItem): Promise<void> {
  return store.getState().changeItems((items) => items.map((item) => (item.id === itemId ? transform(item) : item)));
}

async function uploadAttachment(
  queue: Queue,
  itemId: string,
  { fileKey, kind, file }: QueuedAttachment,
  options: RequestOptions,
): Promise<void> {
  function setUploadState(uploadState: QueuedAttachment['uploadState']): Promise<void> {
    return changeItem(queue, itemId, (item) =>
      replaceAttachments(
        item,
        getAttachments(item).map((other) => (other.fileKey === fileKey ? { ...other, uploadState } : other)),
      ),
    );
  }
  const onProgress = (fraction: number): void => useUploadProgressStore.setState({ upload: { fileKey, fraction } });

  try {
    onProgress(0);
    await setUploadState('pending');
    const localFile = await queue.files.find(file);
    if (!localFile) {
      throw new MissingFileError(`Attachment ${fileKey} is not in directory ${file.directory}.`);
    }
    await uploadLocalFile(queue.files, { id: fileKey, kind, file: localFile, onProgress, ...options });
    await setUploadState('uploaded');
  } catch (error) {
    if (!options.signal.aborted) {
      await setUploadState('failed');
    }
    throw error;
  } finally {
    useUploadProgressStore.setState({ upload: null });
  }
}

async function requestWrite(item: QueueItem, options: RequestOptions): Promise<Update | ReportLine | null> {
  const { jobId, targetId } = item;
  switch (item.type) {
    case 'postUpdate': {
      const { status, note, attachments } = item.update;
      const body = { id: targetId, status, note, fileKeys: attachments.map(({ fileKey }) => fileKey) };
      return (await postUpdate({ path: { jobId }, body, ...options })).data;
    }
    case 'addLine':
    case 'editLine': {
      const body = { ...item.line, writeId: item.id };
      return (await saveReportLine({ path: { jobId, lineId: targetId }, body, ...options })).data;
    }
    case 'deleteUpdate':
      await deleteUpdate({ path: { jobId, updateId: targetId }, ...options });
      return null;
    case 'deleteLine':
      await deleteReportLine({ path: { jobId, lineId: targetId }, ...options });
      return null;
  }
}

/** Uploads the item's files and requests its write. Resolves to null if it left the queue in the meantime. */
export async function sendItem(
  queue: Queue,
  item: QueueItem,
  options: RequestOptions,
): Promise<Acknowledgement | null> {
  for (const attachment of getAttachments(item).filter(({ uploadState }) => uploadState !== 'uploaded')) {
    await uploadAttachment(queue, item.id, attachment, options);
    if (!findItem(queue, item.id)) {
      return null;
    }
  }
  await changeItem(queue, item.id, (current) => ({ ...current, isAttempted: true }));
  if (!findItem(queue, item.id)) {
    return null;
  }
  try {
    const record = await requestWrite(item, options);
    return { item, record: record?.deletedAt ? null : record };
  } catch (error) {
    if (isDeletion(item) && error instanceof ApiError && error.code === 'not_found') {
      return { item, record: null };
    }
    throw error;
  }
}
