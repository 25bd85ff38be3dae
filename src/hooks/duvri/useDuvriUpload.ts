import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { ApiError } from '../../services/api/apiError';
import { uploadLocalFile } from '../../services/api/fileTransfer';
import { addDuvriVersion } from '../../services/api/generated';
import type { LocalFile } from '../../services/device/types';
import { queryKeys } from '../queryKeys';

export const MAX_DUVRI_MEBIBYTES = 30;
const MAX_DUVRI_BYTES = MAX_DUVRI_MEBIBYTES * 1024 * 1024;

interface Selection {
  file: LocalFile;
  /** Every attempt sends the same key, so a retry after a lost response publishes one version. */
  fileKey: string;
  controller: AbortController;
}

interface UploadFailure {
  message: string;
  /** False when the file itself is refused. */
  isRetryable: boolean;
}

interface DuvriUpload {
  /** The picked file, until it is published or discarded. */
  file: LocalFile | undefined;
  /** From 0 to 1 while the file is being published, and null otherwise. */
  progress: number | null;
  failure: UploadFailure | null;
  pickFile: () => Promise<void>;
  publishFile: () => void;
  /** Forgets the picked file and aborts its upload. */
  discardFile: () => void;
}

function getFailure(file: LocalFile | undefined, error: Error | null): UploadFailure | null {
  if (file && file.sizeBytes > MAX_DUVRI_BYTES) {
    return { message: `A DUVRI can be at most ${MAX_DUVRI_MEBIBYTES} MB.`, isRetryable: false };
  }
  return error && { message: error.message, isRetryable: error instanceof ApiError && error.isRetryable };
}

/** Picks a PDF and publishes it as the building's current DUVRI version. Unmounting aborts the upload. */
export function useDuvriUpload(buildingId: string): DuvriUpload {
  const queryClient = useQueryClient();
  const { files, pdfPicker, haptics, snackbar } = useServices();
  const [selection, setSelection] = useState<Selection>();
  const [progress, setProgress] = useState(0);
  useEffect(() => () => selection?.controller.abort(), [selection]);

  const { mutate, reset, isPending, error } = useMutation({
    async mutationFn({ file, fileKey, controller: { signal } }: Selection) {
      await uploadLocalFile(files, { id: fileKey, kind: 'duvri', file, signal, onProgress: setProgress });
      await addDuvriVersion({ path: { buildingId }, body: { fileKey } });
    },
    onSuccess() {
      haptics.play('success');
      snackbar.show('DUVRI published');
      void queryClient.invalidateQueries({ queryKey: queryKeys.buildings.all });
    },
  });

  function selectFile(file: LocalFile | undefined): void {
    reset();
    setSelection(file && { file, fileKey: randomUUID(), controller: new AbortController() });
  }

  return {
    file: selection?.file,
    progress: isPending ? progress : null,
    failure: getFailure(selection?.file, error),
    async pickFile() {
      try {
        const [file] = await pdfPicker.pickPdfs({ allowsMultiple: false });
        if (file) {
          selectFile(file);
        }
      } catch {
        snackbar.show('That file could not be opened. Choose it again.');
      }
    },
    publishFile() {
      if (selection) {
        setProgress(0);
        mutate(selection, { onSuccess: () => selectFile(undefined), onError: () => haptics.play('error') });
      }
    },
    discardFile: () => selectFile(undefined),
  };
}
