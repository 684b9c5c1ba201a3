import type { VisitorView } from '@baton/core/models/visitor';
import { getWorkspaceCollectionPath } from '@baton/core/paths';
import { doc, onSnapshot } from 'firebase/firestore';
import { getOutbox, removeOutboxMessage } from '../store/outbox';
import { INITIAL_CONVERSATION_STATE } from '../store/state';
import type { Store } from '../store/store';
import { combineCleanups, watchState } from '../subscriptions';
import type { Unsubscribe } from '../types';
import type { VisitorContext } from './context';
import { signOutIfDeleted } from './firebase';
import { startMessageSync } from './message.sync';
import { startPresenceSync } from './presence.sync';
import { subscribeWithReconnect } from './reconnect';
import { startReplyTypingSync } from './reply-typing.sync';
import { startUnreadSync } from './unread.sync';

/** Feeds the store from the visitor's view and from whichever conversation that view names. */
export function startConversationSync(visitor: VisitorContext): Unsubscribe {
  const { store } = visitor;
  const onError = (): void => store.update({ isReconnecting: true });

  function listenToConversation(conversationId: string | undefined): Unsubscribe | undefined {
    if (!conversationId) return;
    const context = { ...visitor, conversationId, onError };
    return combineCleanups(
      startMessageSync(context),
      startReplyTypingSync(context),
      startUnreadSync(context),
      startPresenceSync(context),
    );
  }

  return combineCleanups(
    subscribeWithReconnect(visitor, () =>
      combineCleanups(
        listenToView(visitor, onError),
        watchState(store, (state) => state.view?.conversation_id, listenToConversation),
      ),
    ),
    () => store.update(INITIAL_CONVERSATION_STATE),
  );
}

/** Clears the state of a chat that the server has deleted. Retains the draft and unsent messages. */
export function resetChat(store: Store): void {
  const { contact } = store.getState();
  store.persist({
    contact: contact && { ...contact, isUploaded: false },
    workspaceId: undefined,
    lastSeen: undefined,
    dismissedConversationId: undefined,
  });
  for (const message of getOutbox(store.getState())) {
    if (message.isAcknowledged) removeOutboxMessage(store, message);
  }
}

function listenToView(
  { db, user, workspaceId, store }: VisitorContext,
  onError: () => void,
): Unsubscribe {
  return onSnapshot(
    doc(db, getWorkspaceCollectionPath(workspaceId, 'visitor_views'), user.uid),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) onError();
      else if (snapshot.exists()) applyView(store, snapshot.data() as VisitorView);
      else void signOutIfDeleted(user).then(() => resetChat(store));
    },
    onError,
  );
}

function applyView(store: Store, view: VisitorView): void {
  const { view: previousView, dismissedConversationId } = store.getState();
  const isSameConversation = previousView?.conversation_id === view.conversation_id;
  store.update(isSameConversation ? { view } : { ...INITIAL_CONVERSATION_STATE, view });
  if (!view.is_resolved || view.conversation_id !== dismissedConversationId) {
    store.persist({ dismissedConversationId: undefined });
  }
}
