import { createContext, useContext } from 'react';

import type { Session } from '../stores/sessionStore';

export const SessionContext = createContext<Session | null>(null);

/** Returns the session of a signed-in screen. Such screens unmount when the session ends, so it is never null. */
export function useSession(): Session {
  const session = useContext(SessionContext);
  if (session === null) {
    throw new Error('useSession must be called inside a SessionContext that holds a session.');
  }
  return session;
}
