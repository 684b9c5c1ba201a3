import {
  createUserWithEmailAndPassword,
  GoogleAuthProvider,
  signInWithCredential,
  updateEmail,
  type User,
} from 'firebase/auth';
import { beforeAll, describe, expect, it } from 'vitest';
import { createAuth, signInWithPassword } from '../../dev/client/auth';
import { createTeamCommandRunner } from '../../dev/client/commands';
import { createTestAccount, createUniqueEmail } from '../support/accounts';
import { setPasswordFromMail, waitForMail } from '../support/mailbox';
import { getOutcome } from '../support/outcome';
import { stack } from '../support/stack';
import { auth, firestore } from '../support/store';
import { readAccessRecords, readMember } from '../support/team-store';
import { createTestWorkspace, type TestWorkspace } from '../support/workspace';

const PASSWORD = 'a-new-password';
let workspace: TestWorkspace;

beforeAll(async () => {
  workspace = await createTestWorkspace();
});

async function inviteOperator(email: string): Promise<string> {
  return (await workspace.admin.run('inviteMember', { email, role: 'operator' })).member_id;
}

/** Calls `join` and returns the ids of the user's workspaces. */
async function joinWorkspaces(user: User): Promise<string[]> {
  const { memberships } = await createTeamCommandRunner({ stack, user })('join', {});
  return memberships.map(({ workspace_id }) => workspace_id);
}

async function signInFromMail(email: string): Promise<User> {
  await setPasswordFromMail(await waitForMail(email), PASSWORD);
  return signInWithPassword(stack, { email, password: PASSWORD });
}

async function signInWithGoogle(email: string): Promise<User> {
  const idToken = JSON.stringify({ sub: email, email, email_verified: true, name: 'Dara Singh' });
  return (await signInWithCredential(createAuth(stack), GoogleAuthProvider.credential(idToken)))
    .user;
}

async function registerAddress(email: string): Promise<User> {
  return (await createUserWithEmailAndPassword(createAuth(stack), email, PASSWORD)).user;
}

describe('an invitee', () => {
  it('joins after setting a password from the mail', async () => {
    const email = createUniqueEmail();
    const member_id = await inviteOperator(` ${email.toUpperCase()} `);
    const user = await signInFromMail(email);

    const { memberships } = await createTeamCommandRunner({ stack, user })('join', {});

    const expectedAccess = { workspace_id: workspace.id, member_id, role: 'operator' };
    expect(memberships).toEqual([{ ...expectedAccess, workspace_name: workspace.name }]);
    expect(await readAccessRecords(firestore, user.uid)).toEqual([expectedAccess]);
  });

  it('joins with Google under the Google account’s name', async () => {
    const email = createUniqueEmail();
    const memberId = await inviteOperator(email);

    expect(await joinWorkspaces(await signInWithGoogle(email))).toEqual([workspace.id]);
    expect(await readMember(firestore, workspace.id, memberId)).toMatchObject({
      display_name: 'Dara Singh',
      availability: 'online',
    });
  });

  it('joins with Google after an earlier sign-in without a workspace', async () => {
    const email = createUniqueEmail();
    await signInWithGoogle(email);
    await inviteOperator(email);

    expect(await joinWorkspaces(await signInWithGoogle(email))).toEqual([workspace.id]);
  });

  it('does not join while their address is unverified', async () => {
    const account = await createTestAccount({ isVerified: false });
    await inviteOperator(account.email);

    expect(await joinWorkspaces(account.user)).toEqual([]);
  });

  it('joins with an ID token that predates the verification', async () => {
    const account = await createTestAccount({ isVerified: false });
    await inviteOperator(account.email);
    await auth.updateUser(account.uid, { emailVerified: true });

    expect(await joinWorkspaces(account.user)).toEqual([workspace.id]);
  });

  it('does not join after verifying a different address', async () => {
    const account = await createTestAccount({ isVerified: false });
    await inviteOperator(account.email);
    const email = createUniqueEmail();
    await auth.updateUser(account.uid, { email, emailVerified: true });

    expect(await joinWorkspaces(await signInWithPassword(stack, { ...account, email }))).toEqual(
      [],
    );
  });

  it('does not join after the invitation is withdrawn', async () => {
    const account = await createTestAccount();
    await workspace.admin.run('removeMember', { member_id: await inviteOperator(account.email) });

    expect(await joinWorkspaces(account.user)).toEqual([]);
  });

  it('keeps the login that they use in another workspace', async () => {
    const otherWorkspace = await createTestWorkspace({ name: 'Kiln House' });
    await inviteOperator(otherWorkspace.operator.email);

    const user = await signInWithPassword(stack, otherWorkspace.operator);

    expect(await joinWorkspaces(user)).toEqual([workspace.id, otherWorkspace.id]);
  });
});

describe('a login that had the address before the invitation', () => {
  it('can no longer sign in', async () => {
    const email = createUniqueEmail();
    await registerAddress(email);
    await inviteOperator(email);

    await expect(signInWithPassword(stack, { email, password: PASSWORD })).rejects.toThrow(
      'auth/wrong-password',
    );
  });

  it('does not join once the real owner has verified the address with Google', async () => {
    const email = createUniqueEmail();
    const earlierUser = await registerAddress(email);
    await inviteOperator(email);
    await joinWorkspaces(await signInWithGoogle(email));

    expect(await joinWorkspaces(earlierUser)).toEqual([]);
  });

  it('does not join if the server created it for another address', async () => {
    const email = createUniqueEmail();
    const { user: earlierUser } = await createTestAccount();
    await updateEmail(earlierUser, email);
    await inviteOperator(email);
    await joinWorkspaces(await signInWithGoogle(email));

    expect(await joinWorkspaces(earlierUser)).toEqual([]);
  });

  it('is not invited if it is a member under another address', async () => {
    const email = createUniqueEmail();
    await updateEmail(workspace.secondOperator.user, email);

    expect(await getOutcome(inviteOperator(email))).toBe('INVALID_INPUT');
  });
});
