import { useEffect, useState } from 'react';

/** Longer than the interval between the two taps of a double tap. */
const SETTLE_DELAY_MS = 400;

/** Returns whether `visible` has been true for `SETTLE_DELAY_MS`. */
export function useIsSettled(visible: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    if (!visible) {
      return undefined;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), SETTLE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setHasDelayElapsed(false);
    };
  }, [visible]);

  return visible && hasDelayElapsed;
}
