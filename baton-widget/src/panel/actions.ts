import { SEND_TIMEOUT_MS } from '@baton/core/limits';
import { createClientId } from '../client-id';
import { getOutbox, removeOutboxMessage, saveOutboxMessage } from '../store/outbox';
import type { OutboxMessage } from '../store/state';
import type { Store } from '../store/store';
import type { Chat } from '../types';
import { validateMessage } from './validation';

/** The visitor's actions that involve the outbox or the server. */
export interface Actions {
  sendDraft: () => void;
  retryMessage: (message: OutboxMessage) => void;
  discardMessage: (message: OutboxMessage) => void;
  askForHuman: () => Promise<void>;
}

export function createActions(store: Store, loadChat: () => Promise<Chat>): Actions {
  function enqueueMessage(message: Omit<OutboxMessage, 'deadline'>): void {
    saveOutboxMessage(store, {
      ...message,
      refusalMessage: undefined,
      deadline: Date.now() + SEND_TIMEOUT_MS,
    });
    void loadChat().then((chat) => chat.flushOutbox());
  }

  return {
    // Reads the store, not rendered props, so that taps within one frame send one message.
    sendDraft() {
      const body = store.getState().draft?.trim();
      if (!body || validateMessage(body)) return;
      // Strictly increasing even if the browser coarsens the clock or the clock is set back.
      const lastQueuedAt = getOutbox(store.getState()).at(-1)?.queuedAt ?? 0;
      const queuedAt = Math.max(Date.now(), lastQueuedAt + 1);
      enqueueMessage({ clientId: createClientId(), body, queuedAt });
      store.persist({ draft: undefined });
      store.update({ isScrolledUp: false });
    },
    retryMessage: enqueueMessage,
    discardMessage: (message) => removeOutboxMessage(store, message),
    askForHuman: async () => (await loadChat()).askForHuman(),
  };
}
