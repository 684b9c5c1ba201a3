/** Every refusal: its callable status and its default user-facing message. */
export const ERROR_CATALOGUE = {
  INVALID_INPUT: { status: 'invalid-argument', message: 'That request is not valid.' },
  NOT_FOUND: { status: 'not-found', message: 'That no longer exists.' },
  RATE_LIMITED: { status: 'resource-exhausted', message: 'Too many requests. Try again soon.' },
  ACCESS_REMOVED: { status: 'permission-denied', message: 'Your access was removed' },
  UNAUTHENTICATED: { status: 'unauthenticated', message: 'Sign in to continue.' },
  ADMIN_ONLY: { status: 'permission-denied', message: 'Only an admin can do that.' },
  LAST_ADMIN: { status: 'failed-precondition', message: 'A workspace needs at least one admin.' },
  AI_MODE: { status: 'failed-precondition', message: 'Take over and send?' },
  ALREADY_TAKEN: { status: 'aborted', message: 'Already taken over' },
  STALE: { status: 'aborted', message: 'This conversation just changed. Check it and try again.' },
  NEWER_MESSAGE: { status: 'aborted', message: 'New message arrived. Resolve anyway?' },
  AI_UNAVAILABLE: { status: 'unavailable', message: 'The AI is unavailable right now.' },
} as const;

export type ErrorCode = keyof typeof ERROR_CATALOGUE;

/** The `details` of a refusal's `HttpsError`. */
export interface RefusalDetails {
  code: ErrorCode;
  /** With `INVALID_INPUT`: the command field that failed validation. */
  field?: string;
  /** With `ALREADY_TAKEN`: the member who holds the conversation. */
  holder_name?: string;
  /** With `NEWER_MESSAGE` from `sendMessage`: the member who replied. */
  sender_name?: string;
}

/** An expected rejection of a command. `message` is user-facing. */
export class RefusalError extends Error {
  override readonly name = 'RefusalError';
  readonly details: RefusalDetails;

  constructor(details: RefusalDetails, message: string = ERROR_CATALOGUE[details.code].message) {
    super(message);
    this.details = details;
  }
}

export function isRefusal(error: unknown, code: ErrorCode): error is RefusalError {
  return error instanceof RefusalError && error.details.code === code;
}

/** Extracts the refusal from a callable's error. Returns null for transport and server faults. */
export function parseRefusal(error: unknown): RefusalError | null {
  if (!(error instanceof Error) || !('details' in error) || !isRefusalDetails(error.details)) {
    return null;
  }
  // The Firebase SDK appends the HTTP status, as in "Already taken over by Ana [409]".
  return new RefusalError(error.details, error.message.replace(/ \[\d{3}\]$/, ''));
}

function isRefusalDetails(details: unknown): details is RefusalDetails {
  return (
    typeof details === 'object' &&
    details !== null &&
    'code' in details &&
    String(details.code) in ERROR_CATALOGUE
  );
}
