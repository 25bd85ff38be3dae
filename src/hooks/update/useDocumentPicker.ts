import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import type { LocalFile } from '../../services/device/types';
import type { QueuedAttachment } from '../../stores/queue/types';

export const MAX_DOCUMENT_COUNT = 10;
const MAX_DOCUMENT_BYTES = 20 * 1024 * 1024;

interface DocumentPickerOptions {
  directory: string;
  /** Number of documents that the form already holds. */
  documentCount: number;
  onAdd: (documents: QueuedAttachment[]) => void;
}

export interface DocumentPicker {
  addDocuments: () => Promise<void>;
  isAdding: boolean;
  /** One line for each picked file that was left out. */
  errorMessage: string | null;
}

function findRefusal(file: LocalFile, remainingCount: number): string | null {
  if (file.sizeBytes > MAX_DOCUMENT_BYTES) {
    return `${file.name} was not added: a document can be at most 20 MB.`;
  }
  return remainingCount > 0 ? null : `${file.name} was not added: ${MAX_DOCUMENT_COUNT} documents is the limit.`;
}

/** Picks PDFs and copies them into `directory`, because the system may clear the picker's copies at any time. */
export function useDocumentPicker({ directory, documentCount, onAdd }: DocumentPickerOptions): DocumentPicker {
  const { pdfPicker, files } = useServices();
  const [isAdding, setIsAdding] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function addDocuments(): Promise<void> {
    setIsAdding(true);
    const documents: QueuedAttachment[] = [];
    const refusals: string[] = [];
    try {
      for (const pickedFile of await pdfPicker.pickPdfs({ allowsMultiple: true })) {
        const refusal = findRefusal(pickedFile, MAX_DOCUMENT_COUNT - documentCount - documents.length);
        if (refusal) {
          refusals.push(refusal);
        } else {
          const file = await files.save(pickedFile, directory);
          const { sizeBytes } = pickedFile;
          documents.push({ fileKey: randomUUID(), kind: 'document', file, sizeBytes, uploadState: 'pending' });
        }
      }
    } catch {
      refusals.push('A document could not be added. Check that the phone has free space, and try again.');
    }
    if (documents.length > 0) {
      onAdd(documents);
    }
    setErrorMessage(refusals.join('\n') || null);
    setIsAdding(false);
  }

  return { addDocuments, isAdding, errorMessage };
}
