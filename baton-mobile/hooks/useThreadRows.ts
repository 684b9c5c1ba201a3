import { NO_OUTBOX_ENTRIES, useOutboxStore } from '../store/outbox.store';
import { usePresenceStore } from '../store/presence.store';
import type { Thread } from '../types/thread';
import { findFirstUnreadSeq, hasNewerMessages } from '../utils/thread';
import { buildThreadRows, type ThreadRow } from '../utils/thread-rows';
import { useSession } from './useSession';

export function useThreadRows(conversationId: string, thread: Thread): ThreadRow[] {
  const { memberId } = useSession();
  const isOldRange = hasNewerMessages(thread);
  const outboxEntries = useOutboxStore((state) => state[conversationId] ?? NO_OUTBOX_ENTRIES);
  const visitorSeenSeq = usePresenceStore((state) => state[conversationId]?.visitorSeenSeq ?? 0);

  return buildThreadRows({
    messages: thread.messages,
    outboxEntries: isOldRange ? NO_OUTBOX_ENTRIES : outboxEntries,
    ownMemberId: memberId,
    visitorSeenSeq,
    firstUnreadSeq: findFirstUnreadSeq(thread),
    targetSeq: thread.targetSeq,
  });
}
