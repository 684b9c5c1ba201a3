import type { TeamResults } from '@baton/core/commands/team';
import { deriveDisplayName } from '@baton/core/members/display-name';
import {
  displayNameSchema,
  hasAccess,
  type Member,
  type Membership,
} from '@baton/core/models/member';
import type { UserRecord } from 'firebase-admin/auth';
import { findLogin } from '../clients/auth.client';
import type { BackendContext } from '../context';
import { listActiveMembersByUid, writeMembership } from '../repositories/member.repository';
import { getMemberRef, getWorkspaceRef } from '../repositories/references';
import { requireData } from '../repositories/unit-of-work';

/** Accepts the user's open invitations and lists their memberships by workspace name. */
export async function joinWorkspaces(
  context: BackendContext,
  uid: string,
): Promise<TeamResults['join']> {
  const storedMembers = await listActiveMembersByUid(context.db, uid);
  const members = await Promise.all(
    storedMembers.map(async (member) =>
      hasAccess(member) ? member : acceptInvitation(context, member),
    ),
  );
  const memberships = await Promise.all(
    members.filter((member) => member !== null).map((member) => readMembership(context, member)),
  );
  memberships.sort((first, second) => first.workspace_name.localeCompare(second.workspace_name));
  return { memberships };
}

/** Returns the joined member, or null if the login may not accept the invitation. */
async function acceptInvitation(
  { auth, db, getTime }: BackendContext,
  invitee: Member,
): Promise<Member | null> {
  // An ID token can be an hour old, so this checks the login itself.
  const login = await findLogin(auth, { uid: invitee.user_id });
  if (!login?.emailVerified || login.email !== invitee.email) return null;

  return db.runTransaction(async (transaction) => {
    const member = (
      await transaction.get(getMemberRef(db, invitee.workspace_id, invitee.id))
    ).data();
    if (!member?.active || member.user_id !== login.uid) return null;
    if (hasAccess(member)) return member;

    const joinedMember: Member = {
      ...member,
      display_name: chooseDisplayName(member, login),
      availability: 'online',
      joined_at: getTime(),
    };
    writeMembership(db, transaction, joinedMember);
    return joinedMember;
  });
}

/** The name of a Google account replaces a name that was derived from the address. */
function chooseDisplayName({ display_name, email }: Member, login: UserRecord): string {
  if (display_name !== deriveDisplayName(email)) return display_name;
  return displayNameSchema.safeParse(login.displayName).data ?? display_name;
}

async function readMembership(
  { db }: BackendContext,
  { id, workspace_id, role }: Member,
): Promise<Membership> {
  const workspace = requireData(await getWorkspaceRef(db, workspace_id).get());
  return { workspace_id, workspace_name: workspace.name, member_id: id, role };
}
