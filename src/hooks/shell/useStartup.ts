import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { configureApiClient } from '../../services/api/apiClient';
import { endSession, restoreSession } from '../../stores/sessionLifecycle';
import { retryRevocation } from '../../stores/sessionRevocation';
import { getSession } from '../../stores/sessionStore';

/** Connects the API client and TanStack Query to the device, restores the session and completes a sign-out. */
export function useStartup(): void {
  const services = useServices();

  useEffect(() => {
    configureApiClient({
      baseUrl: services.apiUrl,
      getToken: () => getSession()?.token,
      isOnline: () => onlineManager.isOnline(),
      onSessionExpired: () => void endSession(services, 'expired'),
    });
    onlineManager.setEventListener((setOnline) => services.connectivity.subscribe(setOnline));
    focusManager.setEventListener((setFocused) => {
      // iOS reports `inactive` under a system dialog, when the app keeps running and its socket stays open.
      const subscription = AppState.addEventListener('change', (state) => setFocused(state !== 'background'));
      return () => subscription.remove();
    });
    void restoreSession(services);
  }, [services]);

  useEffect(() => {
    retryRevocation(services.secureStorage);
    return onlineManager.subscribe(() => retryRevocation(services.secureStorage));
  }, [services]);
}
