import type { LiveEvent, PushEvent } from '../../types/api';

const SESSION_INVALID_CLOSE_CODE = 4401;
const INITIAL_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 30_000;
/** Covers opening the socket and receiving the first event. */
export const CONNECT_TIMEOUT_MS = 15_000;
/** The server sends a ping every 25 seconds, so this allows one to be late. */
export const IDLE_TIMEOUT_MS = 40_000;

interface LiveConnectionOptions {
  apiUrl: string;
  token: string;
  onEvent: (event: LiveEvent) => void;
  onSessionExpired: () => void;
}

export interface LiveConnection {
  /** Replaces the socket at once, without backoff. */
  reconnect: () => void;
  close: () => void;
}

/** Exponential backoff with jitter, so that clients do not all return at the same instant after a server restart. */
function getBackoffMs(failureCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS) * (0.5 + Math.random() / 2);
}

/**
 * Keeps a WebSocket to `/events` open until `close` is called or the server refuses `token`.
 * The server repeats a push message on each new socket until it is acknowledged; `onEvent` gets it once.
 */
export function openLiveConnection({
  apiUrl,
  token,
  onEvent,
  onSessionExpired,
}: LiveConnectionOptions): LiveConnection {
  let socket: WebSocket | null = null;
  // Holds the idle timeout while there is a socket, and the backoff while there is none.
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  const receivedPushIds = new Set<string>();

  function startTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function close(): void {
    clearTimeout(timer);
    if (socket) {
      socket.onopen = socket.onmessage = socket.onclose = null;
      socket.close();
      socket = null;
    }
  }

  function scheduleReconnect(): void {
    close();
    startTimer(connect, getBackoffMs(failureCount++));
  }

  function handlePush(event: PushEvent): void {
    if (!receivedPushIds.has(event.id)) {
      receivedPushIds.add(event.id);
      onEvent(event);
    }
    socket?.send(JSON.stringify({ type: 'ack', id: event.id }));
  }

  function connect(): void {
    close();
    socket = new WebSocket(`${apiUrl.replace(/^http/, 'ws')}/events`);
    startTimer(scheduleReconnect, CONNECT_TIMEOUT_MS);

    socket.onopen = () => socket?.send(JSON.stringify({ token }));
    socket.onmessage = (message) => {
      failureCount = 0;
      startTimer(scheduleReconnect, IDLE_TIMEOUT_MS);
      const event = JSON.parse(message.data) as LiveEvent;
      if (event.type === 'push') {
        handlePush(event);
      } else {
        onEvent(event);
      }
    };
    socket.onclose = (event) => {
      if (event.code === SESSION_INVALID_CLOSE_CODE) {
        close();
        onSessionExpired();
      } else {
        scheduleReconnect();
      }
    };
  }

  connect();
  return { reconnect: connect, close };
}
