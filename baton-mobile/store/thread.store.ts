import type { Thread } from '../types/thread';
import { createKeyedStore } from './keyed-store';

/** The messages of each open conversation, by conversation id. */
export const useThreadStore = createKeyedStore<Thread>();

/** The `seen_seq` for a command. Null unless the conversation is open and has loaded messages. */
export function getSeenSeq(conversationId: string): number | null {
  const thread = useThreadStore.getState()[conversationId];
  return thread && thread.messages.length > 0 ? thread.seenSeq : null;
}
