import { conversationSchema, type Conversation } from '@baton/core/models/conversation';
import {
  pageViewSchema,
  visitorSchema,
  type PageView,
  type Visitor,
} from '@baton/core/models/visitor';
import { getPageViewsPath, getWorkspaceCollectionPath } from '@baton/core/paths';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';
import { getDependencies } from '../lib/dependencies';
import { listenToDocument, listenToQuery } from '../lib/firestore';
import type { Observer, Unsubscribe } from '../types/subscription';

const MAX_PAGE_VIEW_COUNT = 50;
const MAX_CONVERSATION_COUNT = 50;

export function listenToVisitor(
  workspaceId: string,
  visitorId: string,
  observer: Observer<Visitor | null>,
): Unsubscribe {
  const path = getWorkspaceCollectionPath(workspaceId, 'visitors');
  return listenToDocument(doc(getDependencies().db, path, visitorId), visitorSchema, observer);
}

/** Emits the most recent page views, newest first. */
export function listenToPageViews(
  workspaceId: string,
  visitorId: string,
  observer: Observer<PageView[]>,
): Unsubscribe {
  const pageViewQuery = query(
    collection(getDependencies().db, getPageViewsPath(workspaceId, visitorId)),
    orderBy('viewed_at', 'desc'),
    limit(MAX_PAGE_VIEW_COUNT),
  );
  return listenToQuery(pageViewQuery, pageViewSchema, observer);
}

/** Emits the visitor's most recent conversations, newest first. */
export function listenToVisitorConversations(
  workspaceId: string,
  visitorId: string,
  observer: Observer<Conversation[]>,
): Unsubscribe {
  const conversationQuery = query(
    collection(getDependencies().db, getWorkspaceCollectionPath(workspaceId, 'conversations')),
    where('visitor_id', '==', visitorId),
    orderBy('last_message_at', 'desc'),
    limit(MAX_CONVERSATION_COUNT),
  );
  return listenToQuery(conversationQuery, conversationSchema, observer);
}
