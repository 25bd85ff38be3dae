import * as Yup from 'yup';

export const MAX_NAME_LENGTH = 120;
export const MAX_NOTE_LENGTH = 1000;

const MAX_PHONE_LENGTH = 30;
// A number pasted from the phone's contacts also holds typographic dashes and invisible direction marks.
const PHONE_SEPARATORS = /[\s()./\-\u2010-\u2015\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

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
  (text) => !text || /^\+?\d{5,15}$/.test(text.replace(PHONE_SEPARATORS, '')),
);
