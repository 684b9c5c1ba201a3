import type { Message } from '@baton/core/models/message';
import { splitLinks } from '@baton/core/text/links';
import { decodeTimestamps } from '@baton/core/timestamps';
import {
  limit,
  onSnapshot,
  orderBy,
  query,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { getOutbox, removeOutboxMessage } from '../store/outbox';
import type { ThreadMessage } from '../store/state';
import type { Store } from '../store/store';
import { watchState } from '../subscriptions';
import type { Unsubscribe } from '../types';
import { getCollection, type ConversationContext } from './context';

const MESSAGE_PAGE_SIZE = 50;

const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { timeStyle: 'short' });
const DATE_TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
});

export function startMessageSync(context: ConversationContext): Unsubscribe {
  return watchState(
    context.store,
    (state) => state.messagePageCount,
    (pageCount) => listenToMessages(context, pageCount * MESSAGE_PAGE_SIZE),
  );
}

function listenToMessages(context: ConversationContext, messageCount: number): Unsubscribe {
  const { store, user, onError } = context;
  const newestMessages = query(
    getCollection(context, 'messages'),
    where('visible_to', '==', user.uid),
    orderBy('seq', 'desc'),
    // The extra document shows whether earlier messages exist.
    limit(messageCount + 1),
  );
  return onSnapshot(
    newestMessages,
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      if (metadata.fromCache) return;
      const messages = docs.slice(0, messageCount).map(toThreadMessage).reverse();
      store.update({
        messages,
        hasEarlierMessages: docs.length > messageCount,
        isReconnecting: false,
      });
      pruneOutbox(store, messages);
    },
    onError,
  );
}

/** Only the server writes messages, so they are not parsed with zod, which is too large to bundle. */
function toThreadMessage(snapshot: QueryDocumentSnapshot): ThreadMessage {
  const message = decodeTimestamps(snapshot.data()) as Message;
  const isToday = new Date(message.created_at).toDateString() === new Date().toDateString();
  const timeLabel = (isToday ? TIME_FORMAT : DATE_TIME_FORMAT).format(message.created_at);
  return { ...message, segments: splitLinks(message.body), timeLabel };
}

function pruneOutbox(store: Store, messages: ThreadMessage[]): void {
  for (const message of getOutbox(store.getState())) {
    const hasServerCopy = messages.some(({ client_id }) => client_id === message.clientId);
    // The copy of an old acknowledged message can lie outside the query's limit.
    const isExpired = message.isAcknowledged && message.deadline < Date.now();
    if (hasServerCopy || isExpired) removeOutboxMessage(store, message);
  }
}
