import { useRef, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { uploadLocalFile } from '../../services/api/fileTransfer';
import type { LocalPhoto } from '../../types/photo';
import { useAuthorizationHeaders } from '../session/useAuthorizationHeaders';

export interface PhotoUpload {
  fileKey: string;
  /** Fraction sent, from 0 to 1. */
  progress: number;
  hasFailed?: boolean;
}

interface PhotoUploads {
  /** The running upload, or the one that failed last. */
  upload: PhotoUpload | null;
  /** Uploads in order, and skips the photos that an earlier call uploaded. Rejects at the first failure. */
  uploadPhotos: (photos: LocalPhoto[], signal: AbortSignal) => Promise<void>;
}

export function usePhotoUploads(): PhotoUploads {
  const { files } = useServices();
  const headers = useAuthorizationHeaders();
  const uploadedKeys = useRef(new Set<string>());
  const [upload, setUpload] = useState<PhotoUpload | null>(null);

  async function uploadPhoto({ fileKey, localFile }: LocalPhoto, signal: AbortSignal): Promise<void> {
    const onProgress = (progress: number): void => setUpload({ fileKey, progress });
    onProgress(0);
    try {
      const file = await files.find(localFile);
      if (file === null) {
        throw new Error('The marked photo is no longer on this phone. Remove it and send again.');
      }
      await uploadLocalFile(files, { id: fileKey, kind: 'photo', file, onProgress, signal, headers });
    } catch (error) {
      setUpload(signal.aborted ? null : { fileKey, progress: 0, hasFailed: true });
      throw error;
    }
    uploadedKeys.current.add(fileKey);
  }

  async function uploadPhotos(photos: LocalPhoto[], signal: AbortSignal): Promise<void> {
    for (const photo of photos.filter(({ fileKey }) => !uploadedKeys.current.has(fileKey))) {
      await uploadPhoto(photo, signal);
    }
    setUpload(null);
  }

  return { upload, uploadPhotos };
}
