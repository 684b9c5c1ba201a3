import { RefusalError } from '@baton/core/errors';
import pRetry from 'p-retry';
import { deleteLogin, findLogin, generateUid, isServerCreatedLogin } from '../clients/auth.client';
import type { BackendContext } from '../context';
import { listActiveMembersByUid } from '../repositories/member.repository';

type LoginContext = Pick<BackendContext, 'auth' | 'db'>;

/** Returns the uid of a login that only the owner of `email` can sign in to. Idempotent. */
export async function provisionLogin(context: LoginContext, email: string): Promise<string> {
  try {
    return await pRetry(() => reuseOrReplaceLogin(context, email), {
      retries: 3,
      minTimeout: 50,
      // A concurrent invitation or sign-up created the login first.
      shouldRetry: ({ error }) => hasErrorCode(error, 'auth/email-already-exists'),
    });
  } catch (error: unknown) {
    if (!hasErrorCode(error, 'auth/invalid-email')) throw error;
    throw createEmailRefusal('That address can’t be used to sign in.');
  }
}

/** Deletes the login unless it has a membership or an open invitation. */
export async function deleteUnusedLogin({ auth, db }: LoginContext, uid: string): Promise<void> {
  const members = await listActiveMembersByUid(db, uid);
  if (members.length === 0) await deleteLogin(auth, uid);
}

export function createEmailRefusal(message: string): RefusalError {
  return new RefusalError({ code: 'INVALID_INPUT', field: 'email' }, message);
}

// Anyone can register any address with Firebase Auth, or move their login to it. `emailVerified`
// does not exclude them, because the real owner's Google sign-in verifies that same login.
async function reuseOrReplaceLogin({ auth, db }: LoginContext, email: string): Promise<string> {
  const login = await findLogin(auth, { email });
  if (login) {
    if (isServerCreatedLogin(login, email)) return login.uid;
    const members = await listActiveMembersByUid(db, login.uid);
    if (members.some((member) => member.email === email)) return login.uid;
    if (members.length > 0) {
      throw createEmailRefusal('That address is used by someone who joined with another address.');
    }
    await deleteLogin(auth, login.uid);
  }
  const { uid } = await auth.createUser({ uid: generateUid(email), email });
  return uid;
}

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code;
}
