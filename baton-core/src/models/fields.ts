import { z } from 'zod';
import { isWithinLength } from '../text/characters';
import { INVALID_EMAIL_MESSAGE, isEmailAddress } from '../text/email';

// Firestore reserves document ids of the form `__name__`.
const ID_PATTERN = /^(?!__.*__$)[A-Za-z0-9_-]{1,64}$/;
const LONE_SURROGATE_PATTERN = /\p{Cs}/gu;

/** Epoch milliseconds. */
export const timestampSchema = z.number();

/** An id supplied by a client. It excludes `.`, which only server-derived ids contain. */
export const idSchema = z.string().regex(ID_PATTERN, 'An id is 1 to 64 of A-Z, a-z, 0-9, _ and -.');

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine(isEmailAddress, INVALID_EMAIL_MESSAGE);

/** Trimmed, well-formed text of at most `maxLength` characters. `label` starts the error message. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .overwrite((text) => text.replace(LONE_SURROGATE_PATTERN, '\ufffd'))
    .refine(
      (text) => isWithinLength(text, maxLength),
      `${label} can be at most ${maxLength.toLocaleString('en-US')} characters.`,
    );
}

export function createRequiredTextSchema(label: string, maxLength: number): z.ZodString {
  return createTextSchema(label, maxLength).min(1, `${label} can’t be empty.`);
}
