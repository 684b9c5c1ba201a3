import type { Presence } from '@baton/core/models/activity';
import { PRESENCE_HEARTBEAT_MS, TYPING_HEARTBEAT_MS } from '@baton/core/presence';
import { doc, serverTimestamp, setDoc } from 'firebase/firestore';
import type { State } from '../store/state';
import { combineCleanups, watchState } from '../subscriptions';
import type { Unsubscribe } from '../types';
import { getCollection, type ConversationContext } from './context';
import { getSeenSeq, isViewing } from './unread.sync';

/** Publishes whether the visitor is viewing or typing, and the last message that they saw. */
export function startPresenceSync(context: ConversationContext): Unsubscribe {
  const { store, conversationId } = context;
  let previousDraft = store.getState().draft;
  let typingPublishedAt = 0;
  let wasViewing = false;

  const isTyping = (): boolean => Date.now() - typingPublishedAt < TYPING_HEARTBEAT_MS;
  const publishPresence = (): void => writePresence(context, isTyping());

  function handleDraftChange(draft: State['draft']): void {
    if (draft === previousDraft) return;
    previousDraft = draft;
    const isThrottled = Boolean(draft) && isTyping();
    if (isThrottled) return;
    typingPublishedAt = draft ? Date.now() : 0;
    publishIfViewing();
  }

  // Tabs share one presence document, so a background tab must not overwrite the active tab's.
  function publishIfViewing(): void {
    if (isViewing(store.getState())) publishPresence();
  }

  const heartbeatTimer = setInterval(publishIfViewing, PRESENCE_HEARTBEAT_MS);
  return combineCleanups(
    () => clearInterval(heartbeatTimer),
    watchState(store, (state) => state.draft, handleDraftChange),
    watchState(store, (state) => getSeenSeq(state, conversationId), publishIfViewing),
    watchState(store, isViewing, (isNowViewing) => {
      if (isNowViewing || wasViewing) publishPresence();
      wasViewing = isNowViewing;
    }),
  );
}

function writePresence(context: ConversationContext, isTyping: boolean): void {
  const state = context.store.getState();
  // The SDK would queue the write, and the server would later stamp it as current.
  if (state.isReconnecting) return;
  const presence: Omit<Presence, 'updated_at'> = {
    member_id: null,
    is_viewing: isViewing(state),
    typing: isTyping && isViewing(state) ? 'reply' : null,
    seen_seq: getSeenSeq(state, context.conversationId),
  };
  const reference = doc(getCollection(context, 'presence'), context.user.uid);
  setDoc(reference, { ...presence, updated_at: serverTimestamp() }).catch(() => {
    // Presence is best effort: it expires by itself, and the next heartbeat rewrites it.
  });
}
