import { getConversationCollectionPath, type ConversationCollection } from '@baton/core/paths';
import { collection, type CollectionReference } from 'firebase/firestore';
import { getDependencies } from '../lib/dependencies';
import type { Session } from '../types/session';

export function getConversationCollection(
  session: Session,
  conversationId: string,
  name: ConversationCollection,
): CollectionReference {
  const path = getConversationCollectionPath(session.workspaceId, conversationId, name);
  return collection(getDependencies().db, path);
}
