import type { DeletionRequest } from '@baton/core/models/member';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import type { MemberKey } from './member.repository';
import { getCollection, getCollectionGroup, getWorkspaceRef } from './references';

export function getDeletionRequestRef(
  db: Firestore,
  workspaceId: string,
  memberId: string,
): DocumentReference<DeletionRequest> {
  return getCollection(getWorkspaceRef(db, workspaceId), 'deletion_requests').doc(memberId);
}

/** The members, in all workspaces, whose pending request is due at `now`. */
export async function listDueDeletions(db: Firestore, now: number): Promise<MemberKey[]> {
  const { docs } = await getCollectionGroup(db, 'deletion_requests')
    .where('state', '==', 'pending')
    .where('due_at', '<=', new Date(now))
    .get();
  return docs.flatMap(({ id, ref }) => {
    const workspaceRef = ref.parent.parent;
    return workspaceRef ? { workspace_id: workspaceRef.id, member_id: id } : [];
  });
}
