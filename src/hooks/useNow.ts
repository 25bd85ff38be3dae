import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const DEFAULT_INTERVAL_MS = 15_000;

/** Returns the current time, updated every `intervalMs` and when the app returns to the foreground. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const intervalId = setInterval(updateNow, intervalMs);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [intervalMs]);
  return now;
}
