import type { Conversation } from '@baton/core/models/conversation';
import type { PageView, Visitor } from '@baton/core/models/visitor';
import { useEffect, useState } from 'react';
import {
  listenToPageViews,
  listenToVisitor,
  listenToVisitorConversations,
} from '../services/visitor.service';
import { combineUnsubscribes } from '../utils/subscriptions';

type VisitorDetails =
  | { status: 'loading' }
  | { status: 'failed'; retry: () => void }
  | { status: 'ready'; visitor: Visitor; pageViews: PageView[]; conversations: Conversation[] };

/** Listens to a visitor, their page views and their conversations while mounted. */
export function useVisitorDetails(workspaceId: string, visitorId: string): VisitorDetails {
  const [visitor, setVisitor] = useState<Visitor | null>();
  const [pageViews, setPageViews] = useState<PageView[]>();
  const [conversations, setConversations] = useState<Conversation[]>();
  const [attempt, setAttempt] = useState(1);
  const [failedAttempt, setFailedAttempt] = useState<number | null>(null);

  useEffect(() => {
    const onError = (): void => setFailedAttempt(attempt);
    return combineUnsubscribes([
      listenToVisitor(workspaceId, visitorId, { onValue: setVisitor, onError }),
      listenToPageViews(workspaceId, visitorId, { onValue: setPageViews, onError }),
      listenToVisitorConversations(workspaceId, visitorId, { onValue: setConversations, onError }),
    ]);
  }, [workspaceId, visitorId, attempt]);

  if (visitor && pageViews && conversations) {
    return { status: 'ready', visitor, pageViews, conversations };
  }
  if (failedAttempt === attempt || visitor === null) {
    return { status: 'failed', retry: () => setAttempt(attempt + 1) };
  }
  return { status: 'loading' };
}
