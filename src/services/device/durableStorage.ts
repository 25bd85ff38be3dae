import { File, Paths } from 'expo-file-system';

import type { KeyValueStorage } from './types';

/**
 * A value is written as `partial`, renamed to `complete`, then moved over `current`. The intermediate state is needed
 * because expo-file-system overwrites by deleting the destination first, which is not atomic.
 */
type WriteState = 'partial' | 'complete' | 'current';

function getFile(key: string, state: WriteState): File {
  return new File(Paths.document, 'storage', `${encodeURIComponent(key)}.${state}`);
}

/** Finishes a complete write of `key`, including one that a crash interrupted, and returns the current file. */
function commitWrite(key: string): File {
  const completeFile = getFile(key, 'complete');
  const currentFile = getFile(key, 'current');
  if (completeFile.exists) {
    completeFile.moveSync(currentFile, { overwrite: true });
  }
  return currentFile;
}

// The file operations are synchronous, so calls take effect in order and never interleave.
export const durableStorage: KeyValueStorage = {
  async getItem(key) {
    const file = commitWrite(key);
    return file.exists ? file.textSync() : null;
  },

  async setItem(key, value) {
    commitWrite(key);
    const partialFile = getFile(key, 'partial');
    partialFile.create({ intermediates: true, overwrite: true });
    partialFile.write(value);
    partialFile.moveSync(getFile(key, 'complete'));
    commitWrite(key);
  },

  async removeItem(key) {
    const file = commitWrite(key);
    if (file.exists) {
      file.delete();
    }
  },
};
