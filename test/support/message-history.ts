import { decideAction } from '@baton/core/conversation/decide';
import { getMessageDocumentId } from '@baton/core/models/message';
import { getConversationCollectionPath, getWorkspaceCollectionPath } from '@baton/core/paths';
import { encodeTimestamps } from '@baton/core/timestamps';
import { firestore, readConversation } from './store';

/**
 * Appends visitor messages through core's rules in one batch, which is much faster than one command
 * each. The message at `seq` has the id `message-{seq}` and the body `Message {seq}`.
 */
export async function appendVisitorMessages(
  workspaceId: string,
  conversationId: string,
  messageCount: number,
): Promise<void> {
  const conversations = firestore.collection(
    getWorkspaceCollectionPath(workspaceId, 'conversations'),
  );
  const messages = firestore.collection(
    getConversationCollectionPath(workspaceId, conversationId, 'messages'),
  );
  const batch = firestore.batch();
  let conversation = await readConversation(workspaceId, conversationId);

  for (let index = 0; index < messageCount; index += 1) {
    const seq = conversation.seq + 1;
    const decision = decideAction(
      conversation,
      { type: 'visitorMessage', body: `Message ${seq}`, visitorLabel: conversation.visitor_label },
      {
        clientId: `client-${seq}`,
        createMessageId: (messageSeq) => `message-${messageSeq}`,
        now: Date.now(),
        autoReturnMinutes: 0,
        memberNames: new Map(),
      },
    );
    if (decision.outcome !== 'changed')
      throw new Error(`Message ${seq} has outcome ${decision.outcome}.`);
    conversation = decision.conversation;
    decision.messages.forEach((message) =>
      batch.create(messages.doc(getMessageDocumentId(message)), encodeTimestamps(message)),
    );
  }
  await batch.set(conversations.doc(conversationId), encodeTimestamps(conversation)).commit();
}
