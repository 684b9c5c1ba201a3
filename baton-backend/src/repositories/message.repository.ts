import type { Conversation } from '@baton/core/models/conversation';
import type { Message } from '@baton/core/models/message';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, getConversationRef } from './references';
import { readQuery } from './unit-of-work';

const MAX_PROMPT_MESSAGES = 40;

/** The newest messages that the visitor can see, oldest first. The only input to AI prompts. */
export async function listRecentReplies(
  db: Firestore,
  conversation: Conversation,
): Promise<Message[]> {
  const query = getCollection(
    getConversationRef(db, conversation.workspace_id, conversation.id),
    'messages',
  )
    .where('visible_to', '==', conversation.visitor_uid)
    .orderBy('seq', 'desc')
    .limit(MAX_PROMPT_MESSAGES);
  return (await readQuery(query)).reverse();
}
