import { createAuthorizationHeaders } from '../services/api/apiClient';
import { ApiError } from '../services/api/apiError';
import { signOut } from '../services/api/generated';
import type { KeyValueStorage } from '../services/device/types';

/** One entry is enough: the next sign-in, which needs the server, also sends this revocation. */
const UNREVOKED_TOKEN_KEY = 'session.unrevokedToken';

async function sendRevocation(secureStorage: KeyValueStorage): Promise<void> {
  const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  if (token === null) {
    return;
  }
  await signOut({ headers: createAuthorizationHeaders(token) }).catch((error: unknown) => {
    // A 401 means that the session has already ended.
    if (!(error instanceof ApiError && error.status === 401)) {
      throw error;
    }
  });
  if ((await secureStorage.getItem(UNREVOKED_TOKEN_KEY)) === token) {
    await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
  }
}

/** Sends the revocation that is still outstanding, if any. After a failure it stays stored for the next call. */
export function retryRevocation(secureStorage: KeyValueStorage): void {
  sendRevocation(secureStorage).catch(() => undefined);
}

/** Ends the session of `token` on the server, now or through a later `retryRevocation`. */
export async function revokeSession(secureStorage: KeyValueStorage, token: string): Promise<void> {
  await secureStorage.setItem(UNREVOKED_TOKEN_KEY, token);
  retryRevocation(secureStorage);
}
