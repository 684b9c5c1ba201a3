import { describe, expect, it } from 'vitest';
import { getAuthFailure, getGoogleAuthFailure } from './auth-failure';

describe('getAuthFailure', () => {
  it.each(['auth/invalid-credential', 'auth/wrong-password', 'auth/user-not-found'])(
    'does not reveal through %s whether the account exists',
    (code) => {
      expect(getAuthFailure({ code })).toBe('invalidCredentials');
    },
  );

  it.each([null, new Error('No code'), { code: 'auth/internal-error' }])(
    'classifies %s as unknown',
    (error) => {
      expect(getAuthFailure(error)).toBe('unknown');
    },
  );
});

describe('getGoogleAuthFailure', () => {
  it.each([
    ['auth/invalid-credential', 'googleRefused'],
    ['access_denied', 'googleRefused'],
    ['auth/account-exists-with-different-credential', 'passwordRequired'],
    ['auth/user-disabled', 'accountDisabled'],
  ])('classifies %s as %s', (code, expectedFailure) => {
    expect(getGoogleAuthFailure({ code })).toBe(expectedFailure);
  });
});
