import { useIsOnline } from '../useIsOnline';
import { useNow } from '../useNow';

/** Returns the time by which the app auto-closes a cached visit. It is null online, when the server's clock decides. */
export function useOfflineNow(intervalMs?: number): Date | null {
  const now = useNow(intervalMs);
  return useIsOnline() ? null : now;
}
