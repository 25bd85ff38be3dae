import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { getProfile, setPushToken } from '../../services/api/generated';
import type { Services } from '../../services/device/types';
import { updateSessionUser } from '../../stores/sessionLifecycle';
import type { User } from '../../types/api';
import { queryKeys } from '../queryKeys';
import { useCurrentUser } from '../session/useCurrentUser';

async function syncAccount(services: Services, signal: AbortSignal): Promise<User> {
  const [{ data: user }, pushToken] = await Promise.all([getProfile({ signal }), services.push.getToken()]);
  await updateSessionUser(services, user);
  if (user.pushToken !== pushToken) {
    await setPushToken({ body: { pushToken } });
  }
  return user;
}

/** Refreshes the stored user, registers the push token and asks for notification permission. */
export function useAccountSync(): void {
  const services = useServices();
  const { notificationsEnabled } = useCurrentUser();

  // As a query, the idempotent synchronization repeats on every reconnection, which retries a failed registration.
  useQuery({ queryKey: queryKeys.currentUser, queryFn: ({ signal }) => syncAccount(services, signal), staleTime: 0 });

  useEffect(() => {
    if (notificationsEnabled) {
      void services.push.requestPermission();
    }
  }, [services, notificationsEnabled]);
}
