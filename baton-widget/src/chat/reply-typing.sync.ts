import type { ReplyTyping } from '@baton/core/models/activity';
import { TYPING_TTL_MS } from '@baton/core/presence';
import { decodeTimestamps } from '@baton/core/timestamps';
import { limit, onSnapshot, orderBy, query } from 'firebase/firestore';
import { combineCleanups } from '../subscriptions';
import type { Unsubscribe } from '../types';
import { getCollection, type ConversationContext } from './context';

/** Sets `isReplyTyping` until the newest typing record expires by the server's clock. */
export function startReplyTypingSync(context: ConversationContext): Unsubscribe {
  const { store, onError } = context;
  let expiryTimer: number | undefined;

  function setTypingDuration(durationMs: number): void {
    clearTimeout(expiryTimer);
    store.update({ isReplyTyping: durationMs > 0 });
    if (durationMs > 0) expiryTimer = window.setTimeout(() => setTypingDuration(0), durationMs);
  }

  const unsubscribe = onSnapshot(
    query(getCollection(context, 'reply_typing'), orderBy('updated_at', 'desc'), limit(1)),
    ({ docs: [newest] }) => {
      if (!newest) return setTypingDuration(0);
      const { updated_at } = decodeTimestamps(newest.data()) as ReplyTyping;
      const serverTime = Date.now() + (store.getState().clockOffsetMs ?? 0);
      setTypingDuration(Math.min(updated_at + TYPING_TTL_MS - serverTime, TYPING_TTL_MS));
    },
    onError,
  );
  return combineCleanups(unsubscribe, () => setTypingDuration(0));
}
