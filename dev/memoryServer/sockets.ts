import type { LiveEvent } from '../../src/types/api';

/** The part of `WebSocket` that the app uses. */
export interface MemorySocket {
  url: string;
  sentMessages: string[];
  isClosed: boolean;
  onopen: (() => void) | null;
  onmessage: ((event: { data: string }) => void) | null;
  onclose: ((event: { code: number }) => void) | null;
}

export interface SocketServer {
  /** Replaces the global `WebSocket`. */
  WebSocket: new (url: string) => MemorySocket;
  /** Every socket that the app has opened, oldest first. */
  sockets: MemorySocket[];
  /** Sends `event` to the open sockets. Nothing is sent otherwise, not even `ready`. */
  emit(event: LiveEvent): void;
  closeSockets(code: number): void;
}

export function createSocketServer(): SocketServer {
  const sockets: MemorySocket[] = [];
  const getOpenSockets = (): MemorySocket[] => sockets.filter((socket) => !socket.isClosed);

  class Socket implements MemorySocket {
    sentMessages: string[] = [];
    isClosed = false;
    onopen: MemorySocket['onopen'] = null;
    onmessage: MemorySocket['onmessage'] = null;
    onclose: MemorySocket['onclose'] = null;

    constructor(readonly url: string) {
      sockets.push(this);
      void Promise.resolve().then(() => this.onopen?.());
    }

    send(message: string): void {
      this.sentMessages.push(message);
    }

    close(): void {
      this.isClosed = true;
    }
  }

  return {
    WebSocket: Socket,
    sockets,
    emit: (event) => getOpenSockets().forEach((socket) => socket.onmessage?.({ data: JSON.stringify(event) })),
    closeSockets(code) {
      for (const socket of getOpenSockets()) {
        socket.isClosed = true;
        socket.onclose?.({ code });
      }
    },
  };
}
