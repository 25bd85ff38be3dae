import { randomUUID } from 'expo-crypto';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { FileStore, LocalFile, StoredFile } from '../../src/services/device/types';

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) {
    throw new Error(`GET ${url} returned status ${response.status}.`);
  }
  return response.blob();
}

export async function getFileSize(uri: string): Promise<number> {
  return (await fetchBlob(uri)).size;
}

function getPath({ directory, name }: StoredFile): string {
  return `${directory}/${name}`;
}

/** Keeps files in IndexedDB, so that they survive a reload as a phone's files survive a restart. */
export function createFileStore(): FileStore {
  const store = createStore('portone-files', 'files');
  // As on a phone, a file keeps its URI between calls.
  const objectUrls = new Map<string, string>();

  function toLocalFile(file: StoredFile, blob: Blob): LocalFile {
    const uri = objectUrls.get(getPath(file)) ?? URL.createObjectURL(blob);
    objectUrls.set(getPath(file), uri);
    return { uri, name: file.name, mimeType: file.mimeType, sizeBytes: blob.size };
  }

  async function writeBlob(content: BlobPart, destination: StoredFile): Promise<LocalFile> {
    const blob = new Blob([content], { type: destination.mimeType });
    await set(getPath(destination), blob, store);
    objectUrls.delete(getPath(destination));
    return toLocalFile(destination, blob);
  }

  return {
    async save({ uri, name, mimeType }, directory) {
      const storedFile = { directory: `${directory}/${randomUUID()}`, name, mimeType };
      await writeBlob(await fetchBlob(uri), storedFile);
      return storedFile;
    },

    async download({ url, headers }, destination) {
      return writeBlob(await fetchBlob(url, headers), destination);
    },

    async write(content, encoding, destination) {
      return writeBlob(encoding === 'base64' ? await fetchBlob(`data:;base64,${content}`) : content, destination);
    },

    async find(file) {
      const blob = await get<Blob>(getPath(file), store);
      return blob === undefined ? null : toLocalFile(file, blob);
    },

    async removeDirectory(directory) {
      const paths = await keys<string>(store);
      await delMany(
        paths.filter((path) => path.startsWith(`${directory}/`)),
        store,
      );
    },

    async appendToForm(form, fieldName, { uri, name, mimeType }) {
      // React Native's FormData percent-encodes the file name.
      form.append(fieldName, new Blob([await fetchBlob(uri)], { type: mimeType }), encodeURIComponent(name));
    },
  };
}
