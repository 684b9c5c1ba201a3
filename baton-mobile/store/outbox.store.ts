import type { OutboxEntry } from '../types/outbox';
import { createKeyedStore } from './keyed-store';

export const NO_OUTBOX_ENTRIES: OutboxEntry[] = [];

/** Unconfirmed messages in submission order, by conversation id. */
export const useOutboxStore = createKeyedStore<OutboxEntry[]>();

export function getOutboxEntries(conversationId: string): OutboxEntry[] {
  return useOutboxStore.getState()[conversationId] ?? NO_OUTBOX_ENTRIES;
}
