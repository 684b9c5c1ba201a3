import {
  getCollection,
  getMemberRef,
  getWorkspaceRef,
} from '@baton/backend/repositories/references';
import type { Firestore } from 'firebase-admin/firestore';
import type { SeedTeam } from './teams';

const UNREAD_WINDOW_MS = 60 * 60_000;

/** Marks all but the last hour's conversations and notifications read for every member. */
export async function markOlderActivityRead(
  firestore: Firestore,
  { workspace, members }: SeedTeam,
): Promise<void> {
  const cutoff = new Date(Date.now() - UNREAD_WINDOW_MS);
  const conversations = await getCollection(
    getWorkspaceRef(firestore, workspace.id),
    'conversations',
  )
    .where('last_message_at', '<', cutoff)
    .get();

  const batch = firestore.batch();
  for (const member of members) {
    const memberRef = getMemberRef(firestore, workspace.id, member.id);
    for (const snapshot of conversations.docs) {
      batch.set(getCollection(memberRef, 'read_markers').doc(snapshot.id), {
        member_id: member.id,
        conversation_id: snapshot.id,
        last_read_at: snapshot.data().last_message_at,
      });
    }
    const notifications = await getCollection(memberRef, 'notifications')
      .where('created_at', '<', cutoff)
      .get();
    for (const { ref } of notifications.docs) batch.update(ref, { read: true });
  }
  await batch.commit();
}
