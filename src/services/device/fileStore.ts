import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { sanitizeFileName } from './fileName';
import type { FileStore, LocalFile, StoredFile } from './types';

// iOS changes the absolute path of the document directory on an app update, so only relative paths are persisted.
function getDirectory(directory: string): Directory {
  return new Directory(Paths.document, 'files', directory);
}

function getFile({ directory, name }: StoredFile): File {
  return new File(getDirectory(directory), sanitizeFileName(name));
}

function toLocalFile(storedFile: StoredFile): LocalFile {
  const { uri, size } = getFile(storedFile);
  return { uri, name: storedFile.name, mimeType: storedFile.mimeType, sizeBytes: size };
}

/** Lets `fillFile` write a temporary file and then moves it, so that `destination` never holds partial content. */
async function replaceFile(destination: StoredFile, fillFile: (file: File) => unknown): Promise<LocalFile> {
  const temporaryUri = Paths.join(Paths.cache, randomUUID());
  try {
    await fillFile(new File(temporaryUri));
    getDirectory(destination.directory).create({ intermediates: true, idempotent: true });
    new File(temporaryUri).moveSync(getFile(destination), { overwrite: true });
  } finally {
    const remainingFile = new File(temporaryUri);
    if (remainingFile.exists) {
      remainingFile.delete();
    }
  }
  return toLocalFile(destination);
}

export const fileStore: FileStore = {
  async save({ uri, name, mimeType }, directory) {
    const storedFile = { directory: `${directory}/${randomUUID()}`, name, mimeType };
    await replaceFile(storedFile, (file) => new File(uri).copy(file));
    return storedFile;
  },

  download({ url, headers }, destination) {
    return replaceFile(destination, (file) => File.downloadFileAsync(url, file, { headers }));
  },

  write(content, encoding, destination) {
    return replaceFile(destination, (file) => file.write(content, { encoding }));
  },

  async find(file) {
    return getFile(file).exists ? toLocalFile(file) : null;
  },

  async removeDirectory(directory) {
    const target = getDirectory(directory);
    if (target.exists) {
      target.delete();
    }
  },

  async appendToForm(form, fieldName, { uri, name, mimeType }) {
    // React Native's FormData streams a part of this shape from disk; the DOM typings only know Blob.
    form.append(fieldName, { uri, name, type: mimeType } as unknown as Blob);
  },
};

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}
