import { MAX_LENGTH } from '@baton/core/limits';
import { isWithinLength } from '@baton/core/text/characters';
import { INVALID_EMAIL_MESSAGE, isEmailAddress } from '@baton/core/text/email';

// Each function takes trimmed text and returns a user-facing error, or null if the text is valid.

function validateLength(text: string, label: string, maxLength: number): string | null {
  if (isWithinLength(text, maxLength)) return null;
  return `${label} can be at most ${maxLength.toLocaleString('en-US')} characters.`;
}

export function validateMessage(body: string): string | null {
  return validateLength(body, 'A message', MAX_LENGTH.messageBody);
}

export function validateName(name: string): string | null {
  return validateLength(name, 'Your name', MAX_LENGTH.displayName);
}

export function validateEmail(email: string): string | null {
  return email === '' || isEmailAddress(email) ? null : INVALID_EMAIL_MESSAGE;
}
