import * as Yup from 'yup';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;

const MAX_PHONE_LENGTH = 30;

/** Trimmed, optional text. Chain `.required(message)` for a required field. */
export function createTextSchema(maxLength: number): Yup.StringSchema {
  return Yup.string()
    .trim()
    .max(maxLength, `Use at most ${maxLength.toLocaleString('en-GB')} characters.`);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH);

export const phoneSchema = createTextSchema(MAX_PHONE_LENGTH).test(
  'phone',
  'Enter a phone number, such as +39 333 123 4567.',
  (text) => !text || /^\+?\d{5,15}$/.test(text.replace(/[\s()./-]/g, '')),
);
