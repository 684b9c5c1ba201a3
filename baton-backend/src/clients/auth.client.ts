import { createHash, randomBytes } from 'node:crypto';
import type { Auth, UserIdentifier, UserRecord } from 'firebase-admin/auth';

// Only the Admin SDK can choose a uid. A uid that starts with the hash of an address therefore
// proves that this server created the login, and that it did so for that address.
function getUidPrefix(email: string): string {
  return `${createHash('sha256').update(email).digest('hex').slice(0, 32)}-`;
}

export function generateUid(email: string): string {
  return getUidPrefix(email) + randomBytes(8).toString('hex');
}

export function isServerCreatedLogin(login: UserRecord, email: string): boolean {
  return login.uid.startsWith(getUidPrefix(email));
}

export async function findLogin(
  auth: Auth,
  identifier: UserIdentifier,
): Promise<UserRecord | null> {
  const { users } = await auth.getUsers([identifier]);
  return users[0] ?? null;
}

/** Succeeds if the login does not exist. */
export async function deleteLogin(auth: Auth, uid: string): Promise<void> {
  const [failure] = (await auth.deleteUsers([uid])).errors;
  if (failure) throw new Error(`Deleting a login failed with ${failure.error.code}.`);
}
