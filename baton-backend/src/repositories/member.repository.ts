import { hasAccess, type Access, type Member } from '@baton/core/models/member';
import type { DocumentReference, Firestore, Query } from 'firebase-admin/firestore';
import { getCollection, getCollectionGroup, getMemberRef, getWorkspaceRef } from './references';
import { readQuery, type Writer } from './unit-of-work';

export interface MemberKey {
  workspace_id: string;
  member_id: string;
}

export function queryActiveMembers(db: Firestore, workspaceId: string): Query<Member> {
  return getCollection(getWorkspaceRef(db, workspaceId), 'members').where('active', '==', true);
}

export async function listMembersWithAccess(db: Firestore, workspaceId: string): Promise<Member[]> {
  return (await readQuery(queryActiveMembers(db, workspaceId))).filter(hasAccess);
}

/** The user's joined and active membership in the workspace, or null. */
export async function findMemberByUid(
  db: Firestore,
  workspaceId: string,
  uid: string,
): Promise<Member | null> {
  const members = await readQuery(queryActiveMembers(db, workspaceId).where('user_id', '==', uid));
  return members.find(hasAccess) ?? null;
}

/** The user's memberships and open invitations, in all workspaces. */
export async function listActiveMembersByUid(db: Firestore, uid: string): Promise<Member[]> {
  const members = await readQuery(getCollectionGroup(db, 'members').where('user_id', '==', uid));
  return members.filter((member) => member.active);
}

/** Stages `member` together with the access record that the security rules read. */
export function writeMembership(db: Firestore, writer: Writer, member: Member): void {
  const { id, workspace_id, role } = member;
  const accessRef = getAccessRef(db, member);
  writer.set(getMemberRef(db, workspace_id, id), member);
  if (hasAccess(member)) writer.set(accessRef, { workspace_id, member_id: id, role });
  else writer.delete(accessRef);
}

/** Stages an update that changes nothing, and fails the commit if `member` has been removed. */
export function stageAccessPrecondition(db: Firestore, writer: Writer, member: Member): void {
  writer.update(getAccessRef(db, member), { workspace_id: member.workspace_id });
}

function getAccessRef(db: Firestore, { user_id, workspace_id }: Member): DocumentReference<Access> {
  return getCollection(db.doc(`users/${user_id}`), 'access').doc(workspace_id);
}
