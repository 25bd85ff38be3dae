import fc from 'fast-check';

import { HttpError, NetworkError } from '../../../dev/memoryServer';
import { createMemoryFileStore, createMemoryStorage } from '../../../dev/testing/memoryServices';
import { buildLineWrite, buildUpdateWrite, connectQueueServer, JOB_ID, savePhoto } from '../../testing/queue';
import { enqueueWrite } from './queueActions';
import { MAX_RETRY_DELAY_MS, startQueueSender } from './queueSender';
import { useQueueStore } from './queueStore';

const USER_STEPS = ['addLine', 'postUpdate', 'edit', 'delete'];
const NETWORK_STEPS = ['respond', 'loseResponse', 'delayRequest', 'failWith503', 'failWith401', 'deliverDelayed'];

const stepArbitrary = fc.record({
  type: fc.constantFrom(...USER_STEPS, ...NETWORK_STEPS, 'respond', 'respond', 'restart', 'wait'),
  index: fc.nat(5),
});

const getTargetId = ({ path, body }) => (path.endsWith('/updates') ? body.id : path.split('/').at(-1));

/** Records each write that takes effect. Like the real server, it knows a replay only by the ID in the request. */
function createServer() {
  const effects = [];
  const seenIds = new Set();

  function applyRequest(request) {
    const { method, path, body } = request;
    if (path === '/files') {
      seenIds.add(body.get('id'));
      return {};
    }
    const targetId = getTargetId(request);
    const writeId = { POST: targetId, PUT: body?.writeId, DELETE: `deletion of ${targetId}` }[method];
    if (!seenIds.has(writeId)) {
      seenIds.add(writeId);
      const uploadedKeys = body?.fileKeys?.filter((fileKey) => seenIds.has(fileKey));
      effects.push({ method, targetId, value: body?.unitPriceCents ?? uploadedKeys });
    }
    return {};
  }
  return { effects, applyRequest };
}

async function runScenario(steps) {
  const server = createServer();
  const storage = createMemoryStorage();
  const files = createMemoryFileStore();
  const delayedRequests = [];
  const photos = [];
  let expectedEffects = [];
  let targets = [];
  let inFlight = null;
  let app;
  const router = connectQueueServer(
    (request) => new Promise((resolve, reject) => (inFlight = { request, resolve, reject })),
  );

  /** A process that has ended gets no response, but its last request may still arrive. */
  async function restartApp() {
    app?.sender.stop();
    if (inFlight) {
      delayedRequests.push(inFlight.request);
      inFlight = null;
    }
    const queue = { store: await useQueueStore.load('user-1', storage), files };
    const sender = startQueueSender({ queue, token: 'token', isOnline: () => true, onAcknowledged: async () => {} });
    app = { queue, sender };
  }

  async function runUserStep({ type, index }, stepNumber) {
    const target = targets[index % targets.length];
    if (type === 'postUpdate') {
      const targetId = `update-${stepNumber}`;
      const attachments = await Promise.all(Array.from({ length: index % 3 }, () => savePhoto(files)));
      photos.push(...attachments);
      targets.push({ targetId, deletionType: 'deleteUpdate' });
      expectedEffects.push({ method: 'POST', targetId, value: attachments.map(({ fileKey }) => fileKey) });
      await enqueueWrite(app.queue, buildUpdateWrite(targetId, attachments));
    } else if (type === 'addLine') {
      const targetId = `line-${stepNumber}`;
      targets.push({ targetId, deletionType: 'deleteLine' });
      expectedEffects.push({ method: 'PUT', targetId, value: index });
      await enqueueWrite(app.queue, buildLineWrite('addLine', targetId, index));
    } else if (type === 'edit' && target?.deletionType === 'deleteLine') {
      expectedEffects.push({ method: 'PUT', targetId: target.targetId, value: index });
      await enqueueWrite(app.queue, buildLineWrite('editLine', target.targetId, index));
    } else if (type === 'delete' && target) {
      const { targetId, deletionType } = target;
      const wasRequested = router.getRequests().some((request) => getTargetId(request) === targetId);
      targets = targets.filter((other) => other !== target);
      expectedEffects = wasRequested
        ? [...expectedEffects, { method: 'DELETE', targetId }]
        : expectedEffects.filter((effect) => effect.targetId !== targetId);
      await enqueueWrite(app.queue, { type: deletionType, jobId: JOB_ID, targetId });
    }
  }

  async function runNetworkStep(type) {
    if (type === 'deliverDelayed') {
      delayedRequests.splice(0).forEach(server.applyRequest);
      return;
    }
    if (!inFlight) {
      return;
    }
    const { request, resolve, reject } = inFlight;
    inFlight = null;
    if (type === 'respond') {
      resolve(server.applyRequest(request));
    } else if (type === 'loseResponse') {
      server.applyRequest(request);
      reject(new NetworkError());
    } else if (type === 'delayRequest') {
      delayedRequests.push(request);
      reject(new NetworkError());
    } else if (type === 'failWith503') {
      reject(new HttpError(503, { code: 'unavailable', message: 'Try again.' }));
    } else {
      reject(new HttpError(401, { code: 'unauthorized', message: 'Sign in again.' }));
      await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
      expect(inFlight).toBeNull();
      await restartApp();
    }
  }

  /** A request that is still unanswered times out first. */
  async function waitForRetry() {
    await runNetworkStep('delayRequest');
    await jest.advanceTimersByTimeAsync(MAX_RETRY_DELAY_MS);
  }

  await restartApp();
  for (const [stepNumber, step] of steps.entries()) {
    if (USER_STEPS.includes(step.type)) {
      await runUserStep(step, stepNumber);
    } else if (NETWORK_STEPS.includes(step.type)) {
      await runNetworkStep(step.type);
    } else if (step.type === 'restart') {
      await restartApp();
    } else {
      await waitForRetry();
    }
    await jest.advanceTimersByTimeAsync(0);
  }
  await waitForRetry();
  while (inFlight) {
    await runNetworkStep('respond');
    await jest.advanceTimersByTimeAsync(0);
  }
  await runNetworkStep('deliverDelayed');
  app.sender.stop();

  expect(server.effects).toEqual(expectedEffects);
  expect((await useQueueStore.load('user-1', storage)).getState().items).toEqual([]);
  expect(await Promise.all(photos.map(({ file }) => files.find(file)))).toEqual(photos.map(() => null));
  expect(router.getRequests().filter(({ authorization }) => authorization !== 'Bearer token')).toEqual([]);
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));
afterEach(() => jest.useRealTimers());

test('each write takes effect exactly once and in order, unless it was deleted before it was ever requested', () =>
  fc.assert(fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 50, size: 'max' }), runScenario), {
    seed: 20270110,
    numRuns: 200,
  }));
