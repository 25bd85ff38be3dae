import type { FileStore, LocalFile } from '../device/types';
import { apiClient } from './apiClient';
import { ApiError } from './apiError';
import type { Attachment, FileKind } from './generated';

/** Longest interval without progress. A total timeout would abort a large upload on a slow connection. */
export const STALL_TIMEOUT_MS = 60_000;

export interface UploadOptions {
  /** Client-generated UUID that becomes the `fileKey`. Repeating it makes a retry idempotent. */
  id: string;
  kind: FileKind;
  file: LocalFile;
  /** Receives the fraction sent, from 0 to 1. */
  onProgress?: (progress: number) => void;
  /** Aborting rejects with axios's `CanceledError`. Every other failure is an `ApiError`. */
  signal?: AbortSignal;
  /** Overrides the current session's Authorization header. */
  headers?: Record<string, string>;
}

export function getFileUrl(apiUrl: string, fileKey: string, size: 'full' | 'thumbnail' = 'full'): string {
  return `${apiUrl}/files/${fileKey}${size === 'thumbnail' ? '?thumbnail=true' : ''}`;
}

async function createUploadForm(files: FileStore, { id, kind, file }: UploadOptions): Promise<FormData> {
  const form = new FormData();
  form.append('id', id);
  form.append('kind', kind);
  form.append('mime', file.mimeType);
  form.append('sizeBytes', String(file.sizeBytes));
  await files.appendToForm(form, 'file', file);
  return form;
}

/** Calls `POST /files` through axios, because the generated serializer breaks React Native's file parts. */
export async function uploadLocalFile(files: FileStore, options: UploadOptions): Promise<Attachment> {
  const { onProgress, signal, headers } = options;
  const form = await createUploadForm(files, options);
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
  let isSettled = false;

  if (signal?.aborted) {
    abortRequest();
  }
  signal?.addEventListener('abort', abortRequest);
  try {
    const { data } = await apiClient.post<Attachment>('/files', form, {
      // On React Native, axios would otherwise declare the body as URL-encoded.
      headers: { ...headers, 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        // axios throttles progress events, so the last one can follow the response.
        if (!isSettled) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
          onProgress?.(progress);
        }
      },
    });
    return data;
  } catch (error) {
    if (controller.signal.aborted && !signal?.aborted) {
      throw new ApiError({ code: 'timeout', message: 'The upload stopped. Check your connection and try again.' });
    }
    throw error;
  } finally {
    isSettled = true;
    clearTimeout(stallTimer);
    signal?.removeEventListener('abort', abortRequest);
  }
}
