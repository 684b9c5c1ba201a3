import type { Thread } from '../types/thread';
import { createKeyedStore } from './keyed-store';

/** The messages of each open conversation, by conversation id. */
export const useThreadStore = createKeyedStore<Thread>();

export function getThread(conversationId: string): Thread | undefined {
  return useThreadStore.getState()[conversationId];
}

/** The `seen_seq` for a command. Null unless the conversation is open and has loaded messages. */
export function getSeenSeq(conversationId: string): number | null {
  const thread = getThread(conversationId);
  return thread && thread.messages.length > 0 ? thread.seenSeq : null;
}

/** Does nothing if the conversation is not open. */
export function updateThread(conversationId: string, update: (thread: Thread) => Thread): void {
  const thread = getThread(conversationId);
  if (thread) useThreadStore.setState({ [conversationId]: update(thread) });
}

/** Records that the newest message is on screen. */
export function markThreadSeen(conversationId: string, seq: number): void {
  if (seq <= (getSeenSeq(conversationId) ?? 0)) return;
  updateThread(conversationId, (thread) => ({ ...thread, seenSeq: seq }));
}

export function clearThreadTarget(conversationId: string): void {
  updateThread(conversationId, (thread) => ({ ...thread, targetSeq: null }));
}
