import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from './src/context/AppProviders';
import { RecoveryBoundary } from './src/navigation/RecoveryBoundary';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/device/types';

// SessionProvider hides the splash screen once it has restored the session and loaded the icon font.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Overlays that the entry point's services need, rendered inside the app's providers. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps): ReactElement {
  return (
    <AppProviders services={services}>
      <RecoveryBoundary>
        <RootNavigator />
      </RecoveryBoundary>
      {children}
    </AppProviders>
  );
}
