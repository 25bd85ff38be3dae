import { Image } from 'expo-image';

import { openReadCache } from '../services/api/readCache';
import type { Services } from '../services/device/types';
import type { User } from '../types/api';
import { retryRevocation } from './sessionRevocation';
import { getSession, useSessionStore } from './sessionStore';
import { activateUserStores } from './userStore';

const TOKEN_KEY = 'session.token';
const USER_KEY = 'session.user';

export interface Credentials {
  token: string;
  user: User;
}

async function activateSession(services: Services, { token, user }: Credentials): Promise<void> {
  const [readCache] = await Promise.all([
    openReadCache(user.id, services.cacheStorage),
    activateUserStores(user.id, services.durableStorage),
  ]);
  useSessionStore.setState({ isRestored: true, session: { token, user, readCache }, hasExpired: false });
}

/** Stores the credentials that `restoreSession` reads. The token is written last, so it never pairs with another user. */
export async function saveCredentials(services: Services, { token, user }: Credentials): Promise<void> {
  await services.secureStorage.removeItem(TOKEN_KEY);
  await services.durableStorage.setItem(USER_KEY, JSON.stringify(user));
  await services.secureStorage.setItem(TOKEN_KEY, token);
}

async function readCredentials(services: Services): Promise<Credentials | null> {
  const [token, userJson] = await Promise.all([
    services.secureStorage.getItem(TOKEN_KEY),
    services.durableStorage.getItem(USER_KEY),
  ]);
  return token && userJson ? { token, user: JSON.parse(userJson) as User } : null;
}

/** Resumes the stored session without a request, so that the app opens offline. */
export async function restoreSession(services: Services): Promise<void> {
  // Android remounts the app in the same JavaScript runtime when it recreates the activity. The screens then already
  // observe the session's query client, so a second one would leave them without live updates.
  if (useSessionStore.getState().isRestored) {
    return;
  }
  // Credentials can be unreadable, as after a backup is restored on another phone. Signing in replaces them.
  const credentials = await readCredentials(services).catch(() => null);
  if (credentials) {
    await activateSession(services, credentials);
  } else {
    useSessionStore.setState({ isRestored: true, session: null });
  }
}

export async function startSession(services: Services, credentials: Credentials): Promise<void> {
  retryRevocation(services.secureStorage);
  await saveCredentials(services, credentials);
  await activateSession(services, credentials);
}

/** Ignores a `user` other than the signed-in one, which a late response to an earlier session would carry. */
export async function updateSessionUser(services: Services, user: User): Promise<void> {
  const session = getSession();
  if (session?.user.id === user.id) {
    useSessionStore.setState({ session: { ...session, user } });
    await services.durableStorage.setItem(USER_KEY, JSON.stringify(user));
  }
}

/** Returns to Sign-in and erases everything read from the server. User stores (drafts, the offline queue) are kept. */
export async function endSession(services: Services, reason: 'signedOut' | 'expired'): Promise<void> {
  const session = getSession();
  if (session === null) {
    return;
  }
  useSessionStore.setState({ session: null, hasExpired: reason === 'expired' });
  await Promise.all([
    services.secureStorage.removeItem(TOKEN_KEY),
    services.durableStorage.removeItem(USER_KEY),
    session.readCache.erase(),
    services.files.removeDirectory('downloads'),
    services.push.dismissNotifications(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
