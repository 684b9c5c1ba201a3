import { hasAccess, type Member } from '@baton/core/models/member';
import type { Firestore, Query } from 'firebase-admin/firestore';
import { getCollection, getWorkspaceRef } from './references';
import { readQuery } from './unit-of-work';

function queryActiveMembers(db: Firestore, workspaceId: string): Query<Member> {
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
