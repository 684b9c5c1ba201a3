import { z } from 'zod';

/** A key of `auth.failures` in the locale file. */
export type AuthFailure =
  | 'invalidCredentials'
  | 'invalidEmail'
  | 'network'
  | 'tooManyAttempts'
  | 'accountDisabled'
  | 'passwordRequired'
  | 'googleRefused'
  | 'unknown';

const FAILURES_BY_CODE: Record<string, AuthFailure> = {
  // Projects without email enumeration protection return the second and third codes.
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/network-request-failed': 'network',
  'auth/timeout': 'network',
  'auth/too-many-requests': 'tooManyAttempts',
  'auth/user-disabled': 'accountDisabled',
  'auth/account-exists-with-different-credential': 'passwordRequired',
};

const codedErrorSchema = z.object({ code: z.string() });

/** Classifies an error from Firebase Auth. */
export function getAuthFailure(error: unknown): AuthFailure {
  const code = codedErrorSchema.safeParse(error).data?.code ?? '';
  return FAILURES_BY_CODE[code] ?? 'unknown';
}

/** Classifies an error from the Google flow, where a rejected credential is not a wrong password. */
export function getGoogleAuthFailure(error: unknown): AuthFailure {
  const failure = getAuthFailure(error);
  return failure === 'invalidCredentials' || failure === 'unknown' ? 'googleRefused' : failure;
}
