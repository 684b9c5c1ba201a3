import type { OutboxEntry, SendConflict } from '../types/outbox';
import { createKeyedStore } from './keyed-store';

export const NO_OUTBOX_ENTRIES: OutboxEntry[] = [];

/** Unconfirmed messages in submission order, by conversation id. */
export const useOutboxStore = createKeyedStore<OutboxEntry[]>();

export function getOutboxEntries(conversationId: string): OutboxEntry[] {
  return useOutboxStore.getState()[conversationId] ?? NO_OUTBOX_ENTRIES;
}

/** The conflict that pauses the queue, if any. */
export function selectConflict(entries: OutboxEntry[] = NO_OUTBOX_ENTRIES): SendConflict | null {
  const refusedState = entries
    .map(({ state }) => state)
    .find((state) => state.status === 'refused');
  return refusedState?.conflict ?? null;
}
