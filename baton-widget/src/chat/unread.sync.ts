import type { State } from '../store/state';
import { combineCleanups, watchState } from '../subscriptions';
import type { Unsubscribe } from '../types';
import type { ConversationContext } from './context';

export function isViewing({ isOpen, isPageVisible, dismissedConversationId }: State): boolean {
  return isOpen && isPageVisible && dismissedConversationId === undefined;
}

export function getSeenSeq({ lastSeen }: State, conversationId: string): number {
  return lastSeen?.conversationId === conversationId ? lastSeen.seq : 0;
}

/** Advances `lastSeen` while the newest message is on screen, and derives `unreadCount` from it. */
export function startUnreadSync({ store, conversationId }: ConversationContext): Unsubscribe {
  function getVisibleSeq(state: State): number {
    return isViewing(state) && !state.isScrolledUp ? (state.messages?.at(-1)?.seq ?? 0) : 0;
  }

  function countUnread(state: State): number {
    const seenSeq = Math.max(getSeenSeq(state, conversationId), getVisibleSeq(state));
    const messages = state.messages ?? [];
    return messages.filter(({ seq, sender_type }) => seq > seenSeq && sender_type !== 'visitor')
      .length;
  }

  return combineCleanups(
    watchState(store, getVisibleSeq, (seq) => {
      if (seq > getSeenSeq(store.getState(), conversationId))
        store.persist({ lastSeen: { conversationId, seq } });
    }),
    watchState(store, countUnread, (unreadCount) => store.update({ unreadCount })),
  );
}
