import { randomUUID } from 'node:crypto';
import type { TeamCommand } from '@baton/core/commands/team';
import { RefusalError } from '@baton/core/errors';
import { isLastAdmin, type Member } from '@baton/core/models/member';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { enqueueJob } from '../repositories/job.repository';
import {
  queryActiveMembers,
  writeMembership,
  type MemberKey,
} from '../repositories/member.repository';
import { getCollection, getMemberRef } from '../repositories/references';
import { releaseOpenConversations } from './member-release.service';
import { runAdminCommand } from './workspace-command.service';

export function setRole(
  context: BackendContext,
  uid: string,
  command: TeamCommand<'setRole'>,
): Promise<void> {
  const { db } = context;
  return runAdminCommand(context, uid, command, async (transaction) => {
    const member = await requireActiveMember(db, transaction, command);
    if (member.role === command.role) return;
    await assertNotLastAdmin(db, transaction, member);
    writeMembership(db, transaction, { ...member, role: command.role });
  });
}

export async function removeMember(
  context: BackendContext,
  uid: string,
  command: TeamCommand<'removeMember'>,
): Promise<void> {
  const { db } = context;
  const { workspace_id, member_id } = command;
  await runAdminCommand(context, uid, command, async (transaction) => {
    await stageRemoval(db, transaction, await requireActiveMember(db, transaction, command));
    enqueueJob(db, transaction, {
      key: randomUUID(),
      task: { type: 'release_member', workspace_id, member_id },
      now: context.getTime(),
    });
  });
  // Open conversations must not wait for the job, which repeats this step in case it fails here.
  await releaseOpenConversations(context, command);
}

/** Stages the end of the member's access and of their pushes, or refuses with `LAST_ADMIN`. */
export async function stageRemoval(
  db: Firestore,
  transaction: Transaction,
  member: Member,
): Promise<void> {
  await assertNotLastAdmin(db, transaction, member);
  const subscriptions = await transaction.get(
    getCollection(getMemberRef(db, member.workspace_id, member.id), 'push_subscriptions'),
  );
  for (const { ref } of subscriptions.docs) transaction.delete(ref);
  writeMembership(db, transaction, { ...member, active: false, availability: 'away' });
}

/** Returns a joined member or an invitee, or refuses with `NOT_FOUND`. */
export async function requireActiveMember(
  db: Firestore,
  transaction: Transaction,
  { workspace_id, member_id }: MemberKey,
): Promise<Member> {
  const member = (await transaction.get(getMemberRef(db, workspace_id, member_id))).data();
  if (!member?.active) {
    throw new RefusalError({ code: 'NOT_FOUND' }, 'That person is no longer on the team.');
  }
  return member;
}

/** Locks the other admins, so that two admins cannot give up their role concurrently. */
async function assertNotLastAdmin(
  db: Firestore,
  transaction: Transaction,
  member: Member,
): Promise<void> {
  if (member.role !== 'admin') return;
  const { docs } = await transaction.get(
    queryActiveMembers(db, member.workspace_id).where('role', '==', 'admin'),
  );
  const admins = docs.map((snapshot) => snapshot.data());
  if (isLastAdmin(member, admins)) throw new RefusalError({ code: 'LAST_ADMIN' });
}
