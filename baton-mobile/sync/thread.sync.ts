import { listenToAiDraft } from '../services/presence.service';
import { useAiDraftStore } from '../store/ai-draft.store';
import { deleteStoreKey } from '../store/keyed-store';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { combineUnsubscribes } from '../utils/subscriptions';
import { syncMessages } from './message.sync';
import { syncPresence } from './presence.sync';

interface ThreadSubscription {
  referenceCount: number;
  unsubscribe: Unsubscribe;
}

const subscriptionsByConversationId = new Map<string, ThreadSubscription>();

function syncAiDraft(session: Session, conversationId: string): Unsubscribe {
  return combineUnsubscribes([
    listenToAiDraft(session, conversationId, {
      onValue: (draft) => useAiDraftStore.setState({ [conversationId]: draft }),
    }),
    () => deleteStoreKey(useAiDraftStore, conversationId),
  ]);
}

/**
 * Syncs a conversation's messages, presence and AI draft, and frees them when the last caller
 * unsubscribes. The navigation stack can hold several screens for one conversation.
 */
export function openThread(session: Session, conversationId: string): Unsubscribe {
  const subscription = subscriptionsByConversationId.get(conversationId) ?? {
    referenceCount: 0,
    unsubscribe: combineUnsubscribes([
      syncMessages(session, conversationId),
      syncPresence(session, conversationId),
      syncAiDraft(session, conversationId),
    ]),
  };
  subscription.referenceCount += 1;
  subscriptionsByConversationId.set(conversationId, subscription);

  return () => {
    subscription.referenceCount -= 1;
    const isActive = subscriptionsByConversationId.get(conversationId) === subscription;
    if (!isActive || subscription.referenceCount > 0) return;
    subscriptionsByConversationId.delete(conversationId);
    subscription.unsubscribe();
  };
}

/** A session ends before its screens unmount, so its cleanup closes their threads. */
export function startThreadSync(): Unsubscribe {
  return () => {
    subscriptionsByConversationId.forEach(({ unsubscribe }) => unsubscribe());
    subscriptionsByConversationId.clear();
  };
}
