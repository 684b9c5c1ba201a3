import { randomUUID } from 'node:crypto';
import type { Conversation } from '@baton/core/models/conversation';
import { getWorkspaceCollectionPath } from '@baton/core/paths';
import { buildConversation } from '@baton/core/test/conversation-builder';
import { encodeTimestamps } from '@baton/core/timestamps';
import { firestore } from './store';

/**
 * Writes `count` new conversations without messages, which is much faster than sending commands.
 * Returns them newest first, labelled from "Guest 1". They are 1 ms apart and follow `startTime`.
 */
export async function writeConversations(
  workspaceId: string,
  count: number,
  {
    startTime = Date.now() - count,
    ...fields
  }: { startTime?: number } & Partial<Conversation> = {},
): Promise<Conversation[]> {
  const collection = firestore.collection(getWorkspaceCollectionPath(workspaceId, 'conversations'));
  const conversations = Array.from({ length: count }, (_, index) =>
    buildConversation(randomUUID(), startTime + count - index, {
      workspace_id: workspaceId,
      visitor_label: `Guest ${index + 1}`,
      last_message_preview: 'Where is my order?',
      ...fields,
    }),
  );
  const batch = firestore.batch();
  for (const conversation of conversations) {
    batch.create(collection.doc(conversation.id), encodeTimestamps(conversation));
  }
  await batch.commit();
  return conversations;
}
