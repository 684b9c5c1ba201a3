import type { Mailer } from '@baton/backend/clients/mail.client';
import { JOB_LEASE_MS, MAX_JOB_ATTEMPTS } from '@baton/backend/services/job.service';
import { runSweep } from '@baton/backend/services/sweep.service';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { writeMember } from '../../dev/seed/records';
import {
  createInProcessBackend,
  type InProcessBackend,
  type InProcessWorkspace,
} from '../support/backend';
import { getOutcome, getSortedOutcomes } from '../support/outcome';
import { readAccessRecords, readMember, readMembers } from '../support/team-store';
import { overlapNextTransactions } from '../support/transaction-order';

const EMAIL = 'dara.singh@shop.example';

const sendMail = vi.fn<Mailer['sendMail']>();
let backend: InProcessBackend;
let workspace: InProcessWorkspace;

beforeEach(async () => {
  sendMail.mockReset();
  backend = createInProcessBackend({ mailer: { sendMail } });
  workspace = await backend.createWorkspace();
});

async function inviteOperator(email = EMAIL, { admin } = workspace): Promise<string> {
  return (await admin.run('inviteMember', { email, role: 'operator' })).member_id;
}

async function readDelivery(memberId: string) {
  return (await readMember(backend.context.db, workspace.id, memberId))?.invitation_delivery;
}

async function runNextAttempt() {
  backend.advanceTime(JOB_LEASE_MS);
  await runSweep(backend.context);
}

describe('inviteMember', () => {
  it('stores an invitee who is away and has not joined', async () => {
    const memberId = await inviteOperator();

    expect(await readMember(backend.context.db, workspace.id, memberId)).toMatchObject({
      email: EMAIL,
      display_name: 'Dara Singh',
      availability: 'away',
      joined_at: null,
      invitation_delivery: 'sending',
    });
  });

  it('refuses the address of a member', async () => {
    await expect(inviteOperator(workspace.operator.email.toUpperCase())).rejects.toMatchObject({
      message: 'That person is already on the team.',
      details: { code: 'INVALID_INPUT', field: 'email' },
    });
  });

  it('refuses the address of an invitee', async () => {
    await inviteOperator();

    await expect(inviteOperator()).rejects.toThrow('That person has already been invited.');
  });

  it('stores one member for two concurrent invitations', async () => {
    overlapNextTransactions(backend.context.db);

    const outcomes = await getSortedOutcomes(inviteOperator(), inviteOperator());

    const members = await readMembers(backend.context.db, workspace.id);
    expect(outcomes).toEqual(['INVALID_INPUT', 'OK']);
    expect(members.filter(({ email }) => email === EMAIL)).toHaveLength(1);
  });

  it('shares one login between concurrent invitations from two workspaces', async () => {
    const { auth, db } = backend.context;
    await auth.createUser({ email: EMAIL });
    const workspaces = [workspace, await backend.createWorkspace()];

    const members = await Promise.all(
      workspaces.map(async (target) =>
        readMember(db, target.id, await inviteOperator(EMAIL, target)),
      ),
    );

    const { uid } = await auth.getUserByEmail(EMAIL);
    expect(members.map((member) => member?.user_id)).toEqual([uid, uid]);
  });

  it('keeps a member’s login that the server did not create', async () => {
    const { auth, db } = backend.context;
    const { uid } = await auth.createUser({ email: EMAIL });
    await writeMember(db, {
      workspace_id: 'other',
      user_id: uid,
      email: EMAIL,
      display_name: 'Dara',
    });

    await inviteOperator();

    expect((await auth.getUserByEmail(EMAIL)).uid).toBe(uid);
  });

  it('does not make the invitee assignable', async () => {
    const { id: conversation_id } = await workspace.createConversation();
    const assignee_id = await inviteOperator();

    expect(await getOutcome(workspace.admin.run('assign', { conversation_id, assignee_id }))).toBe(
      'NOT_FOUND',
    );
  });
});

describe('a new invitation to a removed member', () => {
  it('restores their member id with the new role once they join', async () => {
    const { admin, operator } = workspace;
    await admin.run('removeMember', { member_id: operator.id });
    await admin.run('inviteMember', { email: operator.email, role: 'admin' });
    expect(await readAccessRecords(backend.context.db, operator.uid)).toEqual([]);

    const { memberships } = await operator.run('join', {});

    expect(memberships).toMatchObject([{ member_id: operator.id, role: 'admin' }]);
  });

  it('is refused while their deletion request is pending', async () => {
    const { admin, operator } = workspace;
    await operator.run('requestDeletion', {});
    await admin.run('removeMember', { member_id: operator.id });

    await expect(inviteOperator(operator.email)).rejects.toThrow('deletion request');
  });
});

describe('the invitation mail', () => {
  it('names the inviter and explains how to replace an expired link', async () => {
    await inviteOperator();
    await backend.runJobs();

    const text = sendMail.mock.lastCall?.[0].text;
    expect(text).toContain('Ana Reyes invited you to join Fern & Field on Baton as an operator.');
    expect(text).toContain('If the link has expired, tap “Forgot password”');
  });

  it('is shown as failed after the first failed attempt', async () => {
    sendMail.mockRejectedValue(new Error('Connection refused.'));
    const memberId = await inviteOperator();

    await backend.runJobs();

    expect(await readDelivery(memberId)).toBe('failed');
  });

  it('is shown as sent after a successful retry', async () => {
    sendMail.mockRejectedValueOnce(new Error('Connection refused.'));
    const memberId = await inviteOperator();
    await backend.runJobs();

    await runNextAttempt();

    expect(await readDelivery(memberId)).toBe('sent');
  });

  it('is abandoned after the last attempt', async () => {
    sendMail.mockRejectedValue(new Error('Connection refused.'));
    await inviteOperator();

    for (let attempt = 0; attempt <= MAX_JOB_ATTEMPTS; attempt += 1) await runNextAttempt();

    expect(sendMail).toHaveBeenCalledTimes(MAX_JOB_ATTEMPTS);
    expect(await backend.listJobs()).toEqual([]);
  });

  it('is not sent after the invitation is withdrawn', async () => {
    await workspace.admin.run('removeMember', { member_id: await inviteOperator() });

    await backend.runJobs();

    expect(sendMail).not.toHaveBeenCalled();
  });
});

describe('resendInvitation', () => {
  it('sends another mail', async () => {
    const member_id = await inviteOperator();
    await backend.runJobs();

    await workspace.admin.run('resendInvitation', { member_id });
    await backend.runJobs();

    expect(sendMail.mock.calls.map(([mail]) => mail.to)).toEqual([EMAIL, EMAIL]);
  });

  it('ends the retries of an earlier mail', async () => {
    sendMail.mockRejectedValueOnce(new Error('Connection refused.'));
    const member_id = await inviteOperator();
    await backend.runJobs();
    await workspace.admin.run('resendInvitation', { member_id });
    await backend.runJobs();

    await runNextAttempt();

    expect(sendMail).toHaveBeenCalledTimes(2);
  });

  it('is refused for a member who has joined', async () => {
    const command = workspace.admin.run('resendInvitation', { member_id: workspace.operator.id });

    await expect(command).rejects.toThrow('That person has already joined.');
  });
});
