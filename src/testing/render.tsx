import { NavigationContainer } from '@react-navigation/native';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, render, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { App } from '../../App';
import { createMemoryServer, type MemoryServer } from '../../dev/memoryServer';
import { createMemoryServices, type MemoryServices } from '../../dev/testing/memoryServices';
import { AppProviders } from '../context/AppProviders';
import { RootNavigator } from '../navigation/RootNavigator';
import { Stack } from '../navigation/stack';
import type { RootStackParamList, TabParamList } from '../navigation/types';
import { apiClient } from '../services/api/apiClient';
import { setPendingJobId } from '../stores/pendingJobStore';
import { saveCredentials } from '../stores/sessionLifecycle';
import { getSession, useSessionStore } from '../stores/sessionStore';

interface TestEnvironment {
  server: MemoryServer;
  services: MemoryServices;
}

interface RenderOptions extends Partial<TestEnvironment> {
  /** Set to false to start from whatever `services` has stored. By default `server.records.user` is signed in. */
  signIn?: boolean;
}

/** Unmounts the app and discards its in-memory session, as when its process ends. */
export async function stopApp(): Promise<void> {
  await cleanupAsync();
  useSessionStore.setState(useSessionStore.getInitialState());
  setPendingJobId(null);
}

// TanStack Query notifies its observers from a timer, outside any `act` of the test.
notifyManager.setNotifyFunction((notify) => void act(notify));

afterEach(async () => {
  const session = getSession();
  await stopApp();
  await session?.readCache.erase();
});

async function renderInEnvironment(
  createElement: (services: MemoryServices) => ReactElement,
  { server = createMemoryServer(), services = createMemoryServices(), signIn = true }: RenderOptions,
): Promise<TestEnvironment> {
  apiClient.defaults.adapter = server.adapter;
  Object.assign(globalThis, { WebSocket: server.WebSocket });
  if (signIn) {
    await saveCredentials(services, { token: server.records.token, user: server.records.user });
  }
  render(createElement(services));
  await waitFor(() => expect(useSessionStore.getState().isRestored).toBe(true));
  await act(async () => undefined);
  return { server, services };
}

function renderRoutes(routes: { name: string; params?: object }[], options: RenderOptions): Promise<TestEnvironment> {
  return renderInEnvironment(
    (services) => (
      <AppProviders services={services}>
        <RootNavigator initialState={{ routes }} />
      </AppProviders>
    ),
    options,
  );
}

/** Starts the whole app against the in-memory server. */
export function renderApp(options: RenderOptions = {}): Promise<TestEnvironment> {
  return renderInEnvironment((services) => <App services={services} />, options);
}

export function renderTab(name: keyof TabParamList, options: RenderOptions = {}): Promise<TestEnvironment> {
  return renderRoutes([{ name: 'Tabs', params: { screen: name } }], options);
}

/** Opens a registered stack screen above the Profile tab, which sends no request of its own. */
export function renderScreen<Name extends keyof RootStackParamList>(
  name: Name,
  params: RootStackParamList[Name],
  options: RenderOptions = {},
): Promise<TestEnvironment> {
  return renderRoutes(
    [
      { name: 'Tabs', params: { screen: 'Profile' } },
      { name, params },
    ],
    options,
  );
}

/** Renders `element` as the only screen, with the app's providers but without live events. */
export function renderComponent(element: ReactElement, options: RenderOptions = {}): Promise<TestEnvironment> {
  return renderInEnvironment(
    (services) => (
      <AppProviders services={services}>
        <NavigationContainer>
          <Stack.Navigator>
            <Stack.Screen name="Tabs">{() => element}</Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>
      </AppProviders>
    ),
    options,
  );
}
