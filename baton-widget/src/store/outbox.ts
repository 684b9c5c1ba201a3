import type { Message } from '@baton/core/models/message';
import type { OutboxMessage, StoredState } from './state';
import type { Store } from './store';

/** Oldest first. */
export function getOutbox(state: StoredState): OutboxMessage[] {
  return Object.entries(state)
    .flatMap(([field, value]) =>
      field.startsWith('outbox.') && value ? [value as OutboxMessage] : [],
    )
    .sort((first, second) => first.queuedAt - second.queuedAt);
}

export function getDelivery({ isAcknowledged, deadline }: OutboxMessage): Message['delivery'] {
  if (isAcknowledged) return 'sent';
  return Date.now() < deadline ? 'sending' : 'failed';
}

export function findSendingMessage(state: StoredState): OutboxMessage | undefined {
  return getOutbox(state).find((message) => getDelivery(message) === 'sending');
}

export function saveOutboxMessage(store: Store, message: OutboxMessage): void {
  store.persist({ [`outbox.${message.clientId}`]: message });
}

export function removeOutboxMessage(store: Store, { clientId }: OutboxMessage): void {
  store.persist({ [`outbox.${clientId}`]: undefined });
}
