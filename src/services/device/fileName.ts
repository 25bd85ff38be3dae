const UNSAFE_CHARACTERS = /[^\p{L}\p{M}\p{N} .,'&()+_-]|^\./gu;
const EXTENSION = /\.[a-z0-9]{1,8}$/i;
// File systems allow 255 bytes, and a character takes up to 4 bytes in UTF-8.
const MAX_STEM_LENGTH = 60;

/** Converts `name`, which may be user input, to a single path segment that keeps the extension. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(UNSAFE_CHARACTERS, '_');
  const stem = [...safeName.replace(EXTENSION, '')].slice(0, MAX_STEM_LENGTH).join('');
  return (stem || '_') + (EXTENSION.exec(safeName)?.[0] ?? '');
}
