import * as Yup from 'yup';

import { createTextSchema, nameSchema, noteSchema } from '../../utils/validation';

export const MAX_DESCRIPTION_LENGTH = 2000;

export const jobTextSchema = Yup.object({
  workType: nameSchema.required('Choose the type of work.'),
  damageDescription: createTextSchema(MAX_DESCRIPTION_LENGTH).required('Describe the damage.'),
  adminNotes: noteSchema,
});

/** Returns `limit` once `text` is near it, so that the character counter stays hidden until it matters. */
export function getVisibleLimit(text: string, limit: number): number | undefined {
  return text.length > limit * 0.8 ? limit : undefined;
}
