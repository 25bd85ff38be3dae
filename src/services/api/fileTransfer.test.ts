import { CanceledError, isCancel } from 'axios';

import { createMemoryFileStore } from '../../../dev/testing/memoryServices';
import { apiClient } from './apiClient';
import { STALL_TIMEOUT_MS, uploadLocalFile } from './fileTransfer';

jest.useFakeTimers();

const FILE = { uri: 'memory:duvri.pdf', name: 'DUVRI.pdf', mimeType: 'application/pdf', sizeBytes: 30 * 1024 * 1024 };

/** Starts an upload whose request stays open until `respond` or an abort. `outcome` holds its result or error. */
async function startUpload(options = {}) {
  const request = {};
  apiClient.defaults.adapter = (config) =>
    new Promise((resolve, reject) => {
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
      Object.assign(request, { config, respond: (data) => resolve({ status: 201, data, config }) });
    });
  const outcome = uploadLocalFile(createMemoryFileStore(), {
    id: 'file-1',
    kind: 'duvri',
    file: FILE,
    ...options,
  }).catch((error) => error);
  await jest.advanceTimersByTimeAsync(0);
  return { ...request, outcome };
}

test('the form carries the client-generated ID and describes the file', async () => {
  const { config } = await startUpload();

  const values = ['id', 'kind', 'mime', 'sizeBytes', 'file'].flatMap((name) => config.data.getAll(name));
  expect(values).toEqual(['file-1', 'duvri', 'application/pdf', '31457280', FILE.uri]);
});

test('a slow upload that keeps moving outlasts the stall timeout', async () => {
  const onProgress = jest.fn();
  const { config, respond, outcome } = await startUpload({ onProgress });

  for (const progress of [0.25, 0.5, 0.75, 1]) {
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
    config.onUploadProgress({ progress });
  }
  respond({ fileKey: 'file-1' });

  expect(await outcome).toEqual({ fileKey: 'file-1' });
  expect(config.timeout).toBe(0);
  expect(onProgress.mock.calls.flat()).toEqual([0.25, 0.5, 0.75, 1]);
});

test('a stalled upload fails with a retryable error', async () => {
  const { outcome } = await startUpload();

  await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'timeout', isRetryable: true });
});

test('an abort by the caller is a cancellation, not a failure', async () => {
  const controller = new AbortController();
  const { outcome } = await startUpload({ signal: controller.signal });

  controller.abort();

  expect(isCancel(await outcome)).toBe(true);
});
