import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { PushMessage } from '../../services/device/types';

const DISPLAY_DURATION_MS = 4_000;

interface IncomingMessage {
  message: PushMessage | null;
  dismiss: () => void;
}

/** Returns the latest foreground push message, for four seconds after it arrives. */
export function useIncomingMessage(): IncomingMessage {
  const { push, haptics } = useServices();
  const [message, setMessage] = useState<PushMessage | null>(null);

  useEffect(
    () =>
      push.onMessage((incomingMessage) => {
        haptics.play('success');
        setMessage(incomingMessage);
      }),
    [push, haptics],
  );

  useEffect(() => {
    if (message === null) {
      return undefined;
    }
    const timer = setTimeout(() => setMessage(null), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  return { message, dismiss: () => setMessage(null) };
}
