import { randomUUID } from 'expo-crypto';

import { createRouter, type MemoryRequest, type Router } from '../../dev/memoryServer/router';
import { apiClient, configureApiClient } from '../services/api/apiClient';
import type { FileStore } from '../services/device/types';
import type { QueuedAttachment, QueuedWrite } from '../stores/queue/types';

export const JOB_ID = 'job-1';

/** Routes every write of the queue to `handleRequest`. The client's own session is another user's. */
export function connectQueueServer(handleRequest: (request: MemoryRequest) => unknown): Router {
  const router = createRouter();
  for (const method of ['POST', 'PUT', 'DELETE'] as const) {
    router.addRoute(method, '/.*', handleRequest);
  }
  configureApiClient({
    baseUrl: 'http://portone.test',
    getToken: () => 'token-of-another-user',
    isOnline: () => true,
    onSessionExpired: () => undefined,
  });
  apiClient.defaults.adapter = router.adapter;
  return router;
}

export async function savePhoto(files: FileStore): Promise<QueuedAttachment> {
  const source = { uri: 'cache:photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg', sizeBytes: 2048 };
  return {
    fileKey: randomUUID(),
    kind: 'photo',
    file: await files.save(source, 'attachments'),
    uploadState: 'pending',
  };
}

export function buildUpdateWrite(targetId: string, attachments: QueuedAttachment[] = []): QueuedWrite {
  return { type: 'postUpdate', jobId: JOB_ID, targetId, update: { status: 'done', note: null, attachments } };
}

export function buildLineWrite(type: 'addLine' | 'editLine', targetId: string, unitPriceCents = 100): QueuedWrite {
  const material = { description: 'Copper pipe', quantity: 1, unit: 'm', unitPriceCents };
  return { type, jobId: JOB_ID, targetId, line: { kind: 'material', date: '2027-01-10', hours: null, ...material } };
}
