import type { Presence } from '@baton/core/models/activity';
import type { MessageKind } from '@baton/core/models/message';
import { ignorePermissionDenied } from '../lib/firestore';
import { getServerTime, subscribeToClockCorrections } from '../lib/server-clock';
import { isInBackground } from '../services/device.service';
import { listenToPresence, writePresence, writeReplyTyping } from '../services/presence.service';
import { deleteStoreKey } from '../store/keyed-store';
import { usePresenceStore } from '../store/presence.store';
import { isCurrentSession } from '../store/session.store';
import { getSeenSeq } from '../store/thread.store';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { createEmitter } from '../utils/emitter';
import { getNextExpiryTime, summarizePresence } from '../utils/presence';
import { combineUnsubscribes } from '../utils/subscriptions';
import { startPresencePublisher } from './presence-publisher';

const typingEvents = createEmitter<{ conversationId: string; kind: MessageKind | null }>();
const pendingWrites: (() => void)[] = [];

function flushWrites(): void {
  pendingWrites.splice(0).forEach((write) => write());
}

/**
 * Defers `write` to a later task, so that it does not delay the current frame. Android runs
 * simultaneous timers in any order, and none while the app is in the background.
 */
function enqueueWrite(write: () => void): void {
  pendingWrites.push(write);
  if (isInBackground()) flushWrites();
  else setTimeout(flushWrites);
}

/** Feeds one conversation's presence summary, and updates it whenever a record expires. */
export function syncPresence(session: Session, conversationId: string): Unsubscribe {
  let records: Presence[] = [];
  let expiryTimeout: ReturnType<typeof setTimeout> | undefined;

  function updateSummary(): void {
    const now = getServerTime();
    const summary = summarizePresence(records, session.memberId, now);
    usePresenceStore.setState({ [conversationId]: summary });

    clearTimeout(expiryTimeout);
    const expiryTime = getNextExpiryTime(records, now);
    if (expiryTime !== null) expiryTimeout = setTimeout(updateSummary, expiryTime - now);
  }

  return combineUnsubscribes([
    listenToPresence(session, conversationId, {
      onValue: (value) => {
        records = value;
        updateSummary();
      },
    }),
    subscribeToClockCorrections(updateSummary),
    () => clearTimeout(expiryTimeout),
    () => deleteStoreKey(usePresenceStore, conversationId),
  ]);
}

/** Publishes this member's presence in one conversation until unsubscribed. */
export function publishPresence(session: Session, conversationId: string): Unsubscribe {
  // After the session has ended a write would be denied, and the records expire without one.
  function runWrite(write: () => Promise<void>): void {
    enqueueWrite(() => {
      if (isCurrentSession(session)) write().catch(ignorePermissionDenied).catch(console.warn);
    });
  }

  let seenSeq = 0;
  const publisher = startPresencePublisher({
    writePresence: (fields) => {
      seenSeq = getSeenSeq(conversationId) ?? seenSeq;
      runWrite(() => writePresence(session, conversationId, { ...fields, seen_seq: seenSeq }));
    },
    writeReplyTyping: (isTyping) =>
      runWrite(() => writeReplyTyping(session, conversationId, isTyping)),
  });
  const unsubscribe = typingEvents.subscribe((event) => {
    if (event.conversationId === conversationId) publisher.reportTyping(event.kind);
  });
  return combineUnsubscribes([unsubscribe, publisher.stop]);
}

/** Reports a keystroke, or with a null `kind` that typing has ended. */
export function reportTyping(conversationId: string, kind: MessageKind | null): void {
  typingEvents.emit({ conversationId, kind });
}
