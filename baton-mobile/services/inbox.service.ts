import type { InboxCondition, InboxFilter } from '@baton/core/conversation/inbox-filters';
import { conversationSchema, type Conversation } from '@baton/core/models/conversation';
import { getWorkspaceCollectionPath } from '@baton/core/paths';
import {
  collection,
  doc,
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  where,
  type CollectionReference,
  type Query,
  type QueryConstraint,
} from 'firebase/firestore';
import { getDependencies } from '../lib/dependencies';
import { fetchQuery, listenToDocument, listenToQuery } from '../lib/firestore';
import type { Observer, Unsubscribe } from '../types/subscription';

/** The conversations that match one filter, in its order. */
export interface PageSource {
  listenToFirstPage(size: number, observer: Observer<Conversation[]>): Unsubscribe;
  fetchPageAfter(cursor: Conversation, size: number): Promise<Conversation[]>;
}

/** A workspace's conversations by descending `updated_at`. */
export interface ChangeSource {
  listenToLatestChanges(size: number, observer: Observer<Conversation[]>): Unsubscribe;
  fetchChangesSince(time: number, size: number): Promise<Conversation[]>;
}

function getConversationCollection(workspaceId: string): CollectionReference {
  return collection(getDependencies().db, getWorkspaceCollectionPath(workspaceId, 'conversations'));
}

function createConstraint({ field, values }: InboxCondition): QueryConstraint {
  // An `in` filter does not match null.
  return values.length === 1 ? where(field, '==', values[0]) : where(field, 'in', values);
}

export function createPageSource(workspaceId: string, filter: InboxFilter): PageSource {
  const { field, direction } = filter.order;
  const filterQuery = query(
    getConversationCollection(workspaceId),
    ...filter.conditions.map(createConstraint),
    orderBy(field, direction),
    orderBy(documentId(), direction),
  );
  return {
    listenToFirstPage: (size, observer) =>
      listenToQuery(query(filterQuery, limit(size)), conversationSchema, observer),
    fetchPageAfter: (cursor, size) => {
      const afterCursor = startAfter(new Date(cursor[field] ?? 0), cursor.id);
      return fetchQuery(query(filterQuery, afterCursor, limit(size)), conversationSchema);
    },
  };
}

export function createChangeSource(workspaceId: string): ChangeSource {
  const createQuery = (...constraints: QueryConstraint[]): Query =>
    query(getConversationCollection(workspaceId), orderBy('updated_at', 'desc'), ...constraints);
  return {
    listenToLatestChanges: (size, observer) =>
      listenToQuery(createQuery(limit(size)), conversationSchema, observer),
    fetchChangesSince: (time, size) =>
      fetchQuery(
        createQuery(where('updated_at', '>=', new Date(time)), limit(size)),
        conversationSchema,
      ),
  };
}

export function listenToConversation(
  workspaceId: string,
  conversationId: string,
  observer: Observer<Conversation | null>,
): Unsubscribe {
  const reference = doc(getConversationCollection(workspaceId), conversationId);
  return listenToDocument(reference, conversationSchema, observer);
}
