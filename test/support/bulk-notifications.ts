import type { Notification } from '@baton/core/models/notification';
import { getMemberCollectionPath } from '@baton/core/paths';
import { encodeTimestamps } from '@baton/core/timestamps';
import { firestore } from './store';
import type { TestWorkspace } from './workspace';

/** Writes unread rows for `workspace.operator`, from "Visitor 1" (newest) to "Visitor {rowCount}". */
export async function writeNotifications(
  { id: workspaceId, operator }: TestWorkspace,
  rowCount: number,
): Promise<void> {
  const collection = firestore.collection(
    getMemberCollectionPath(workspaceId, operator.id, 'notifications'),
  );
  const batch = firestore.batch();
  for (let index = 1; index <= rowCount; index += 1) {
    const notification: Notification = {
      id: `notification-${index}`,
      member_id: operator.id,
      conversation_id: `conversation-${index}`,
      message_id: `message-${index}`,
      type: 'new_conversation',
      read: false,
      created_at: Date.now() - index * 60_000,
      visitor_label: `Visitor ${index}`,
      actor_id: null,
      preview: 'Hello',
    };
    batch.set(collection.doc(notification.id), encodeTimestamps(notification));
  }
  await batch.commit();
}
