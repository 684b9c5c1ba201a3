import { getConversationCollectionPath, type ConversationCollection } from '@baton/core/paths';
import type { User } from 'firebase/auth';
import { collection, type CollectionReference, type Firestore } from 'firebase/firestore';
import type { Store } from '../store/store';

export interface VisitorContext {
  db: Firestore;
  user: User;
  workspaceId: string;
  store: Store;
}

export interface ConversationContext extends VisitorContext {
  conversationId: string;
  /** Reports a listener that has terminated with an error. */
  onError: () => void;
}

export function getCollection(
  { db, workspaceId, conversationId }: ConversationContext,
  name: ConversationCollection,
): CollectionReference {
  return collection(db, getConversationCollectionPath(workspaceId, conversationId, name));
}
