import { create } from 'zustand';

interface UploadProgress {
  fileKey: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The upload that the queue is running. It is kept apart from the queue, which is persisted on every change. */
export const useUploadProgressStore = create<{ upload: UploadProgress | null }>(() => ({ upload: null }));
