import { MAX_LENGTH } from '../limits';

const EMAIL_PATTERN =
  /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@([\p{L}\p{M}\p{N}-]+\.)+[\p{L}\p{M}\p{N}-]{2,}$/u;
// A local part has no leading, trailing or repeated dot.
const MISPLACED_DOT_PATTERN = /^\.|\.[.@]/;
// A domain label has no leading or trailing hyphen.
const MISPLACED_HYPHEN_PATTERN = /@(.*\.)?-|@.*-(\.|$)/;

export const INVALID_EMAIL_MESSAGE = 'Enter a valid email address.';

/** Separate from `emailSchema` so that the widget can validate without bundling zod. */
export function isEmailAddress(text: string): boolean {
  return (
    text.length <= MAX_LENGTH.email &&
    EMAIL_PATTERN.test(text) &&
    !MISPLACED_DOT_PATTERN.test(text) &&
    !MISPLACED_HYPHEN_PATTERN.test(text)
  );
}
