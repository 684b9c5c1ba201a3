import { conversationSchema, type Conversation } from '@baton/core/models/conversation';
import { getWorkspaceCollectionPath } from '@baton/core/paths';
import { collection, doc, type CollectionReference } from 'firebase/firestore';
import { getDependencies } from '../lib/dependencies';
import { listenToDocument } from '../lib/firestore';
import type { Observer, Unsubscribe } from '../types/subscription';

function getConversationCollection(workspaceId: string): CollectionReference {
  return collection(getDependencies().db, getWorkspaceCollectionPath(workspaceId, 'conversations'));
}

export function listenToConversation(
  workspaceId: string,
  conversationId: string,
  observer: Observer<Conversation | null>,
): Unsubscribe {
  const reference = doc(getConversationCollection(workspaceId), conversationId);
  return listenToDocument(reference, conversationSchema, observer);
}
