import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useSession } from '../../context/SessionContext';
import { startQueueSender } from '../../stores/queue/queueSender';
import { removeQueuedDrafts } from '../../stores/updateDraftStore';
import { cacheAcknowledgement } from './cacheAcknowledgement';
import { useQueue } from './useQueue';

/** Sends the signed-in user's offline queue for as long as the calling component is mounted. */
export function useQueueSender(): void {
  const queue = useQueue();
  const queryClient = useQueryClient();
  const { token } = useSession();

  useEffect(() => {
    removeQueuedDrafts(queue.store.getState().items);
    const sender = startQueueSender({
      queue,
      token,
      isOnline: () => onlineManager.isOnline(),
      onAcknowledged: (acknowledgement) => cacheAcknowledgement(queryClient, acknowledgement),
    });
    const unsubscribeOnline = onlineManager.subscribe(sender.resume);
    const unsubscribeFocus = focusManager.subscribe(sender.resume);
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      sender.stop();
    };
  }, [queue, queryClient, token]);
}
