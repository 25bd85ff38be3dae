import { createSocketServer } from '../../../dev/memoryServer/sockets';
import { CONNECT_TIMEOUT_MS, IDLE_TIMEOUT_MS, openLiveConnection } from './liveConnection';

const ABNORMAL_CLOSE_CODE = 1006;
const pushEvent = { type: 'push', id: 'message-1', title: 'Urgent job', body: 'Condominio Aurora', jobId: 'job-1' };

function openConnection() {
  const server = createSocketServer();
  Object.assign(globalThis, { WebSocket: server.WebSocket });
  const onEvent = jest.fn();
  const onSessionExpired = jest.fn();
  const connection = openLiveConnection({ apiUrl: 'https://portone.test', token: 'secret', onEvent, onSessionExpired });
  return { server, connection, onEvent, onSessionExpired };
}

function measureReconnectDelay(server) {
  const startTime = Date.now();
  server.closeSockets(ABNORMAL_CLOSE_CODE);
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('sends the token in the first message and not in the URL', async () => {
  const { server } = openConnection();
  await Promise.resolve();

  expect(server.sockets).toMatchObject([{ url: 'wss://portone.test/events', sentMessages: ['{"token":"secret"}'] }]);
});

test('passes on each event', () => {
  const { server, onEvent } = openConnection();

  server.emit({ type: 'ready' });

  expect(onEvent).toHaveBeenCalledWith({ type: 'ready' });
});

test('passes on a push message once, although a later socket repeats it', () => {
  const { server, connection, onEvent } = openConnection();
  const nextPushEvent = { ...pushEvent, id: 'message-2' };
  server.emit(pushEvent);
  connection.reconnect();

  server.emit(pushEvent);
  server.emit(nextPushEvent);

  expect(onEvent.mock.calls).toEqual([[pushEvent], [nextPushEvent]]);
});

test('acknowledges a push message on each socket that delivers it', () => {
  const { server, connection } = openConnection();
  server.emit(pushEvent);
  connection.reconnect();

  server.emit(pushEvent);

  const acknowledgement = '{"type":"ack","id":"message-1"}';
  expect(server.sockets.map((socket) => socket.sentMessages)).toEqual([[acknowledgement], [acknowledgement]]);
});

test('doubles the backoff after each failure, up to 30 seconds', () => {
  const { server } = openConnection();

  const delays = Array.from({ length: 7 }, () => measureReconnectDelay(server));

  expect(delays).toEqual([1_000, 2_000, 4_000, 8_000, 16_000, 30_000, 30_000]);
});

test('resets the backoff once an event arrives', () => {
  const { server } = openConnection();
  measureReconnectDelay(server);
  measureReconnectDelay(server);

  server.emit({ type: 'ready' });

  expect(measureReconnectDelay(server)).toBe(1_000);
});

test('replaces a socket that never answers', () => {
  const { server } = openConnection();

  jest.advanceTimersByTime(CONNECT_TIMEOUT_MS + 1_000);

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('keeps a socket that receives pings', () => {
  const { server } = openConnection();

  for (let pingCount = 0; pingCount < 5; pingCount++) {
    server.emit({ type: 'ping' });
    jest.advanceTimersByTime(25_000);
  }

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([false]);
});

test('replaces a socket whose pings stop', () => {
  const { server } = openConnection();
  server.emit({ type: 'ping' });

  jest.advanceTimersByTime(IDLE_TIMEOUT_MS + 1_000);

  expect(server.sockets.map((socket) => socket.isClosed)).toEqual([true, false]);
});

test('reports an invalid session and does not reconnect', () => {
  const { server, onSessionExpired } = openConnection();

  server.closeSockets(4401);

  expect(onSessionExpired).toHaveBeenCalledTimes(1);
  expect(jest.getTimerCount()).toBe(0);
});

test('close cancels a scheduled reconnection', () => {
  const { server, connection } = openConnection();
  server.closeSockets(ABNORMAL_CLOSE_CODE);

  connection.close();

  expect(jest.getTimerCount()).toBe(0);
});
