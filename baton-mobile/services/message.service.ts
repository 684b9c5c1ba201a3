import { messageSchema, type Message } from '@baton/core/models/message';
import { limit, orderBy, query, where, type Query, type QueryConstraint } from 'firebase/firestore';
import { fetchQuery, listenToQuery } from '../lib/firestore';
import type { Session } from '../types/session';
import type { Observer, Unsubscribe } from '../types/subscription';
import { getConversationCollection } from './conversation-collection';

const LATEST_PAGE_SIZE = 50;

function createMessageQuery(
  session: Session,
  conversationId: string,
  constraints: QueryConstraint[],
): Query {
  return query(getConversationCollection(session, conversationId, 'messages'), ...constraints);
}

/** Emits the newest page in ascending `seq` order. */
export function listenToLatestMessages(
  session: Session,
  conversationId: string,
  { onValue, onError }: Observer<Message[]>,
): Unsubscribe {
  const latestQuery = createMessageQuery(session, conversationId, [
    orderBy('seq', 'desc'),
    limit(LATEST_PAGE_SIZE),
  ]);
  return listenToQuery(latestQuery, messageSchema, {
    onValue: (messages) => onValue([...messages].reverse()),
    onError,
  });
}

/** Fetches the messages from `firstSeq` to `lastSeq` inclusive, in ascending order. */
export function fetchMessageRange(
  session: Session,
  conversationId: string,
  { firstSeq, lastSeq }: { firstSeq: number; lastSeq: number },
): Promise<Message[]> {
  const rangeQuery = createMessageQuery(session, conversationId, [
    where('seq', '>=', firstSeq),
    where('seq', '<=', lastSeq),
    orderBy('seq'),
  ]);
  return fetchQuery(rangeQuery, messageSchema);
}

export async function fetchMessage(
  session: Session,
  conversationId: string,
  messageId: string,
): Promise<Message | null> {
  // `messageId` comes from a link, so it is used as a value and never as a path segment.
  const idQuery = createMessageQuery(session, conversationId, [
    where('id', '==', messageId),
    limit(1),
  ]);
  const [message] = await fetchQuery(idQuery, messageSchema);
  return message ?? null;
}
