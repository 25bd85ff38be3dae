import { focusManager, onlineManager, useQueryClient, type QueryClient, type QueryKey } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import { openLiveConnection } from '../../services/api/liveConnection';
import { endSession } from '../../stores/sessionLifecycle';
import type { LiveEvent } from '../../types/api';
import { getTopicQueryKeys } from '../queryKeys';

/** Refetches the mounted queries under `queryKey` (all, if omitted) and marks the others stale. */
async function refetchQueries(queryClient: QueryClient, queryKey?: QueryKey): Promise<void> {
  // Invalidation does not restart a query's first fetch, whose response may predate the change.
  await queryClient.cancelQueries({ queryKey, type: 'active', predicate: (query) => query.state.data === undefined });
  await queryClient.invalidateQueries({ queryKey });
}

/** Keeps the cache current from the server's events, and passes push messages to the push service. */
export function useLiveEvents(): void {
  const services = useServices();
  const queryClient = useQueryClient();
  const { token } = useSession();

  useEffect(() => {
    function handleEvent(event: LiveEvent): void {
      if (event.type === 'ready') {
        void refetchQueries(queryClient);
      } else if (event.type === 'change') {
        for (const queryKey of event.topics.flatMap((topic) => getTopicQueryKeys(topic, event.jobId))) {
          void refetchQueries(queryClient, queryKey);
        }
      } else if (event.type === 'push' && event.jobId) {
        void services.push.deliverMessage({ id: event.id, title: event.title, body: event.body, jobId: event.jobId });
      }
    }

    const connection = openLiveConnection({
      apiUrl: services.apiUrl,
      token,
      onEvent: handleEvent,
      onSessionExpired: () => void endSession(services, 'expired'),
    });

    // A socket that outlived a suspension or a network change can look open and deliver nothing.
    function reconnectOnResume(hasResumed: boolean): void {
      if (hasResumed) {
        connection.reconnect();
      }
    }
    const unsubscribeOnline = onlineManager.subscribe(reconnectOnResume);
    const unsubscribeFocus = focusManager.subscribe(reconnectOnResume);

    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      connection.close();
    };
  }, [queryClient, services, token]);
}
