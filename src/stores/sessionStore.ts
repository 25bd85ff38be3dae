import { create } from 'zustand';

import type { ReadCache } from '../services/api/readCache';
import type { User } from '../types/api';

export interface Session {
  token: string;
  user: User;
  readCache: ReadCache;
}

interface SessionState {
  /** False until the stored session, if any, has been read at start-up. */
  isRestored: boolean;
  session: Session | null;
  /** Whether the server ended the last session, as opposed to the user signing out. */
  hasExpired: boolean;
}

/** Written only by `sessionLifecycle`. Components read it through `useSession`. */
export const useSessionStore = create<SessionState>(() => ({ isRestored: false, session: null, hasExpired: false }));

export function getSession(): Session | null {
  return useSessionStore.getState().session;
}
