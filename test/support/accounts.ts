import { randomBytes } from 'node:crypto';
import type { User } from 'firebase/auth';
import { signInWithPassword } from '../../dev/client/auth';
import { createTeamCommandRunner, type TeamCommandRunner } from '../../dev/client/commands';
import { createLogin } from '../../dev/seed/records';
import { stack } from './stack';
import { auth } from './store';

const PASSWORD = 'baton-test-login';

/** A signed-in login. */
export interface TestAccount {
  uid: string;
  name: string;
  email: string;
  password: string;
  idToken: string;
  user: User;
  run: TeamCommandRunner;
}

interface AccountOptions {
  name?: string;
  email?: string;
  isVerified?: boolean;
}

export function createUniqueEmail(): string {
  return `user-${randomBytes(5).toString('hex')}@example.com`;
}

/** Creates a login that belongs to no workspace. */
export async function createTestAccount({
  name = 'Noor Haddad',
  email = createUniqueEmail(),
  isVerified = true,
}: AccountOptions = {}): Promise<TestAccount> {
  const credentials = { email, password: PASSWORD };
  const uid = await createLogin(auth, {
    ...credentials,
    displayName: name,
    emailVerified: isVerified,
  });
  const user = await signInWithPassword(stack, credentials);
  return {
    ...credentials,
    uid,
    name,
    user,
    idToken: await user.getIdToken(),
    run: createTeamCommandRunner({ stack, user }),
  };
}
