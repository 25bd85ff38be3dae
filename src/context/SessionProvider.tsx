import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { useJobLinkListener } from '../hooks/shell/useJobLinkListener';
import { useStartup } from '../hooks/shell/useStartup';
import { createQueryClient } from '../services/api/queryClient';
import { useSessionStore } from '../stores/sessionStore';
import { SessionContext } from './SessionContext';

interface SessionProviderProps {
  children: ReactNode;
}

/** Provides the session and its user's query client. `children` remount when the session or its role changes. */
export function SessionProvider({ children }: SessionProviderProps): ReactElement | null {
  const { isRestored, session } = useSessionStore();
  const [signedOutQueryClient] = useState(createQueryClient);
  const [isIconFontLoaded, iconFontError] = useFonts(Ionicons.font);
  const isReady = isRestored && (isIconFontLoaded || iconFontError !== null);
  useStartup();
  useJobLinkListener();

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isRestored) {
    return null;
  }
  return (
    <QueryClientProvider
      key={`${session?.token}:${session?.user.role}`}
      client={session?.readCache.queryClient ?? signedOutQueryClient}
    >
      <SessionContext value={session}>{children}</SessionContext>
    </QueryClientProvider>
  );
}
