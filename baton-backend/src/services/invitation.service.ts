import { randomUUID } from 'node:crypto';
import type { TeamCommand, TeamResults } from '@baton/core/commands/team';
import { RefusalError } from '@baton/core/errors';
import { deriveDisplayName } from '@baton/core/members/display-name';
import { hasAccess, type Member, type Role } from '@baton/core/models/member';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getDeletionRequestRef } from '../repositories/deletion-request.repository';
import { enqueueJob } from '../repositories/job.repository';
import { writeMembership } from '../repositories/member.repository';
import { getCollection, getWorkspaceRef } from '../repositories/references';
import { createEmailRefusal, provisionLogin } from './login.service';
import { requireActiveMember } from './member.service';
import { runAdminCommand } from './workspace-command.service';

export type InvitationContext = Pick<BackendContext, 'auth' | 'db' | 'getTime'>;

interface Invitation {
  workspace_id: string;
  email: string;
  role: Role;
}

export async function inviteMember(
  context: BackendContext,
  uid: string,
  command: TeamCommand<'inviteMember'>,
): Promise<TeamResults['inviteMember']> {
  const memberId = await runAdminCommand(context, uid, command, (transaction, actor) =>
    stageInvitation(context, transaction, command, actor.id),
  );
  return { member_id: memberId };
}

export function resendInvitation(
  context: BackendContext,
  uid: string,
  command: TeamCommand<'resendInvitation'>,
): Promise<void> {
  return runAdminCommand(context, uid, command, async (transaction, actor) => {
    const member = await requireActiveMember(context.db, transaction, command);
    if (hasAccess(member)) {
      throw new RefusalError({ code: 'INVALID_INPUT' }, 'That person has already joined.');
    }
    stageInvitee(context, transaction, member, actor.id);
  });
}

/** Stages the invitee and their mail, and returns the member id. */
export async function stageInvitation(
  context: InvitationContext,
  transaction: Transaction,
  invitation: Invitation,
  inviterId: string | null,
): Promise<string> {
  const { workspace_id, email, role } = invitation;
  const storedMember = await findMemberByEmail(context.db, transaction, invitation);
  if (storedMember) await assertReinvitable(context.db, transaction, storedMember);

  // A removed member keeps their id, so that their earlier messages remain attributed to them.
  const member: Member = {
    id: storedMember?.id ?? randomUUID(),
    workspace_id,
    user_id: await provisionLogin(context, email),
    email,
    display_name: storedMember?.display_name ?? deriveDisplayName(email),
    avatar_url: storedMember?.avatar_url ?? null,
    role,
    availability: 'away',
    active: true,
    invited_at: context.getTime(),
    joined_at: null,
    invitation_delivery: null,
  };
  stageInvitee(context, transaction, member, inviterId);
  return member.id;
}

async function findMemberByEmail(
  db: Firestore,
  transaction: Transaction,
  { workspace_id, email }: Invitation,
): Promise<Member | undefined> {
  const members = getCollection(getWorkspaceRef(db, workspace_id), 'members');
  const { docs } = await transaction.get(members.where('email', '==', email));
  return docs[0]?.data();
}

async function assertReinvitable(
  db: Firestore,
  transaction: Transaction,
  member: Member,
): Promise<void> {
  if (hasAccess(member)) throw createEmailRefusal('That person is already on the team.');
  if (member.active) throw createEmailRefusal('That person has already been invited.');

  const request = await transaction.get(getDeletionRequestRef(db, member.workspace_id, member.id));
  if (request.exists) throw createEmailRefusal('Complete their data deletion request first.');
}

function stageInvitee(
  { db, getTime }: InvitationContext,
  transaction: Transaction,
  member: Member,
  inviterId: string | null,
): void {
  const { id, workspace_id } = member;
  writeMembership(db, transaction, { ...member, invitation_delivery: 'sending' });
  enqueueJob(db, transaction, {
    key: randomUUID(),
    task: { type: 'send_invitation', workspace_id, member_id: id, inviter_id: inviterId },
    now: getTime(),
  });
}
