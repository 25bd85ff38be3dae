import { HttpError, NetworkError } from '../../../dev/memoryServer';
import { createMemoryFileStore, createMemoryStorage } from '../../../dev/testing/memoryServices';
import storedQueueVersion1 from '../../../fixtures/offline-queue-v1.json';
import { buildLineWrite, buildUpdateWrite, connectQueueServer, JOB_ID, savePhoto } from '../../testing/queue';
import { discardTarget, enqueueWrite, retryTarget, retryWithoutFailedAttachment } from './queueActions';
import { getSyncStates } from './queueItems';
import { FIRST_RETRY_DELAY_MS, startQueueSender } from './queueSender';
import { useQueueStore } from './queueStore';

const handleRequest = jest.fn();
let router, storage, queue, sender;

const refuseWith = (status, code = 'refused') => new HttpError(status, { code, message: `Status ${status}` });
const getItems = () => queue.store.getState().items;
const getState = (targetId) => getSyncStates(getItems()).get(targetId);
const getPaths = () => router.getRequests().map(({ path }) => path.replace(/.*\//, ''));
const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function sendWrites(...writes) {
  for (const write of writes) {
    await enqueueWrite(queue, write);
  }
  sender = startQueueSender({ queue, token: 'token', isOnline: () => true, onAcknowledged: async () => {} });
  await advanceTime();
}

/** Returns the function that answers the next request. */
function holdNextRequest() {
  let respond;
  handleRequest.mockReturnValueOnce(new Promise((resolve) => (respond = resolve)));
  return () => respond({});
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  handleRequest.mockReset().mockResolvedValue({});
  router = connectQueueServer(handleRequest);
  storage = createMemoryStorage();
  queue = { store: await useQueueStore.load('user-1', storage), files: createMemoryFileStore() };
});

afterEach(() => {
  sender?.stop();
  jest.useRealTimers();
});

test.each([new NetworkError(), refuseWith(408), refuseWith(429), refuseWith(500)])(
  'retryable failure %# holds back the later items until its retry',
  async (error) => {
    handleRequest.mockRejectedValueOnce(error);
    await sendWrites(buildLineWrite('addLine', 'a'), buildLineWrite('addLine', 'b'));
    expect(getPaths()).toEqual(['a']);
    expect(getState('a').status).toBe('pending');

    await advanceTime(FIRST_RETRY_DELAY_MS);

    expect(getPaths()).toEqual(['a', 'a', 'b']);
  },
);

test('the delay doubles after each failure, up to a minute', async () => {
  const times = [];
  handleRequest.mockImplementation(() => times.push(Date.now()) && Promise.reject(refuseWith(503)));
  await sendWrites(buildLineWrite('addLine', 'a'));

  await advanceTime(200_000);

  expect(times.slice(1).map((time, index) => (time - times[index]) / 1000)).toEqual([2, 4, 8, 16, 32, 60, 60]);
});

test('Retry ends the delay', async () => {
  handleRequest.mockRejectedValueOnce(refuseWith(503));
  await sendWrites(buildLineWrite('addLine', 'a'));

  await retryTarget(queue, 'a');
  await advanceTime();

  expect(getItems()).toEqual([]);
});

test('a refusal fails the item and its dependants, and the rest continue', async () => {
  handleRequest.mockRejectedValueOnce(refuseWith(409));

  await sendWrites(buildLineWrite('addLine', 'a'), buildLineWrite('addLine', 'b'), buildLineWrite('editLine', 'a'));

  expect(getPaths()).toEqual(['a', 'b']);
  expect(getItems().map(({ error }) => error)).toEqual(Array(2).fill({ message: 'Status 409', isRetryable: false }));
});

test('editing a failed line replaces the refused write', async () => {
  handleRequest.mockRejectedValueOnce(refuseWith(422));
  await sendWrites(buildLineWrite('addLine', 'a', 100));

  await enqueueWrite(queue, buildLineWrite('editLine', 'a', 200));
  await advanceTime();

  expect(router.getRequests().map(({ body }) => body.unitPriceCents)).toEqual([100, 200]);
  expect(getItems()).toEqual([]);
});

test('deleting what the server no longer has succeeds', async () => {
  handleRequest.mockRejectedValueOnce(refuseWith(404, 'not_found'));

  await sendWrites({ type: 'deleteLine', jobId: JOB_ID, targetId: 'a' });

  expect(getItems()).toEqual([]);
});

test('a file stays on the phone until its update is acknowledged', async () => {
  const photo = await savePhoto(queue.files);
  handleRequest.mockResolvedValueOnce({});
  const respond = holdNextRequest();
  await sendWrites(buildUpdateWrite('a', [photo]));
  expect(await queue.files.find(photo.file)).not.toBeNull();

  respond();
  await advanceTime();

  expect(await queue.files.find(photo.file)).toBeNull();
});

test('a retry uploads only the files that were not sent', async () => {
  const photos = [await savePhoto(queue.files), await savePhoto(queue.files)];
  handleRequest.mockResolvedValueOnce({}).mockRejectedValueOnce(new NetworkError());
  await sendWrites(buildUpdateWrite('a', photos));
  expect(getItems()[0].update.attachments.map(({ uploadState }) => uploadState)).toEqual(['uploaded', 'failed']);

  await advanceTime(FIRST_RETRY_DELAY_MS);

  expect(getPaths()).toEqual(['files', 'files', 'files', 'updates']);
});

test('Retry of a refused update uploads again, since the server may have expired its files', async () => {
  handleRequest.mockResolvedValueOnce({}).mockRejectedValueOnce(refuseWith(404, 'not_found'));
  await sendWrites(buildUpdateWrite('a', [await savePhoto(queue.files)]));

  await retryTarget(queue, 'a');
  await advanceTime();

  expect(getPaths()).toEqual(['files', 'updates', 'files', 'updates']);
});

test('an update whose file is gone fails, and can be sent without it', async () => {
  const photos = [await savePhoto(queue.files), await savePhoto(queue.files)];
  await queue.files.removeDirectory(photos[0].file.directory);
  await sendWrites(buildUpdateWrite('a', photos));
  expect(getState('a')).toMatchObject({ status: 'failed', message: 'An attached file is no longer on this phone.' });

  await retryWithoutFailedAttachment(queue, 'a');
  await advanceTime();

  expect(router.getRequests().at(-1).body.fileKeys).toEqual([photos[1].fileKey]);
});

test('Discard removes a failed update and its files', async () => {
  const photo = await savePhoto(queue.files);
  handleRequest.mockRejectedValueOnce(refuseWith(413));
  await sendWrites(buildUpdateWrite('a', [photo]));

  await discardTarget(queue, 'a');

  expect(getItems()).toEqual([]);
  expect(await queue.files.find(photo.file)).toBeNull();
});

test('a sender that is stopped in mid-upload sends nothing more and keeps the item', async () => {
  const photos = [await savePhoto(queue.files), await savePhoto(queue.files)];
  const respond = holdNextRequest();
  await sendWrites(buildUpdateWrite('a', photos));

  sender.stop();
  respond();
  await advanceTime(FIRST_RETRY_DELAY_MS);

  expect(getPaths()).toEqual(['files']);
  expect(getItems()).toMatchObject([{ error: null, update: { attachments: photos } }]);
});

test('a write that cannot be stored is rejected and not sent', async () => {
  await sendWrites();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

  await expect(enqueueWrite(queue, buildLineWrite('addLine', 'a'))).rejects.toThrow('Disk full');
  await advanceTime();

  expect(getItems()).toEqual([]);
  expect(getPaths()).toEqual([]);
});

// Phones hold queues in this format. A later format must migrate it; the fixture never changes.
test('a stored version 1 queue opens and sends', async () => {
  await storage.setItem('offline-queue.user-1', JSON.stringify(storedQueueVersion1));
  await queue.files.write('%PDF', 'utf8', storedQueueVersion1.state.items[0].update.attachments[1].file);
  queue.store = await useQueueStore.load('user-1', storage);

  await sendWrites();

  expect(router.getRequests()).toMatchObject([
    { method: 'POST', path: '/files' },
    { method: 'POST', body: { id: 'update-1', note: 'The valve is seized.', fileKeys: ['file-1', 'file-2'] } },
    { method: 'PUT', path: '/jobs/job-1/report-lines/line-2', body: { writeId: 'write-3', hours: 2.5 } },
    { method: 'PUT', path: '/jobs/job-1/report-lines/line-3', body: { quantity: 1.5, unitPriceCents: 890 } },
    { method: 'DELETE', path: '/jobs/job-1/report-lines/line-4' },
    { method: 'DELETE', path: '/jobs/job-1/updates/update-2' },
  ]);
  expect(getItems()).toMatchObject([{ targetId: 'line-1', error: { isRetryable: false } }]);
});
