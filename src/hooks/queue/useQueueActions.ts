import { useServices } from '../../context/ServicesContext';
import {
  discardTarget,
  enqueueWrite,
  retryTarget,
  retryWithoutFailedAttachment,
} from '../../stores/queue/queueActions';
import type { QueuedWrite } from '../../stores/queue/types';
import { useQueue } from './useQueue';

const STORAGE_FAILURE_MESSAGE = 'This could not be saved on the phone. Free some space and try again.';

interface QueueActions {
  /** For a form. Rejects with a message for the user if the write cannot be stored. */
  submitWrite: (write: QueuedWrite) => Promise<void>;
  /** For a single tap. Like the other members, it reports a storage failure in a snackbar. */
  addWrite: (write: QueuedWrite) => void;
  retry: (targetId: string) => void;
  retryWithoutFile: (targetId: string) => void;
  discard: (targetId: string) => void;
}

export function useQueueActions(): QueueActions {
  const queue = useQueue();
  const { haptics, snackbar } = useServices();
  const reportFailure = (): void => snackbar.show(STORAGE_FAILURE_MESSAGE);

  async function submitWrite(write: QueuedWrite): Promise<void> {
    try {
      await enqueueWrite(queue, write);
      haptics.play('success');
    } catch (cause) {
      haptics.play('error');
      throw new Error(STORAGE_FAILURE_MESSAGE, { cause });
    }
  }

  return {
    submitWrite,
    addWrite: (write) => void submitWrite(write).catch(reportFailure),
    retry: (targetId) => void retryTarget(queue, targetId).catch(reportFailure),
    retryWithoutFile: (targetId) => void retryWithoutFailedAttachment(queue, targetId).catch(reportFailure),
    discard: (targetId) => void discardTarget(queue, targetId).catch(reportFailure),
  };
}
