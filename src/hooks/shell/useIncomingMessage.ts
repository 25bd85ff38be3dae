import { useCallback, useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { PushMessage } from '../../services/device/types';

const DISPLAY_DURATION_MS = 4_000;

interface IncomingMessage {
  message: PushMessage | null;
  dismiss: () => void;
  /** Drops the shown or queued message about `jobId`. */
  dismissJob: (jobId: string) => void;
}

/** A newer message about a job replaces the queued one, so an offer is never shown after its cancellation. */
function enqueueMessage(queue: PushMessage[], message: PushMessage): PushMessage[] {
  return queue.some(({ jobId }) => jobId === message.jobId)
    ? queue.map((queuedMessage) => (queuedMessage.jobId === message.jobId ? message : queuedMessage))
    : [...queue, message];
}

/** Returns the foreground push messages in turn, each for four seconds: after a reconnection several arrive at once. */
export function useIncomingMessage(): IncomingMessage {
  const { push, haptics } = useServices();
  const [queue, setQueue] = useState<PushMessage[]>([]);
  const message = queue[0] ?? null;

  const dismiss = useCallback(
    () => setQueue((currentQueue) => currentQueue.filter((queuedMessage) => queuedMessage !== message)),
    [message],
  );

  const dismissJob = useCallback(
    (jobId: string) =>
      setQueue((currentQueue) => currentQueue.filter((queuedMessage) => queuedMessage.jobId !== jobId)),
    [],
  );

  useEffect(
    () =>
      push.onMessage((incomingMessage) => setQueue((currentQueue) => enqueueMessage(currentQueue, incomingMessage))),
    [push],
  );

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    haptics.play('success');
    const timer = setTimeout(dismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message, dismiss, haptics]);

  return { message, dismiss, dismissJob };
}
