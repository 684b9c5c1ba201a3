import type { Message } from '@baton/core/models/message';
import type { Thread } from '../types/thread';

export const EMPTY_THREAD: Thread = {
  status: 'loading',
  messages: [],
  latestMessages: [],
  rangeVersion: 0,
  pageStatus: { older: 'idle', newer: 'idle' },
  targetSeq: null,
  seenSeq: 0,
  initialSeq: 0,
  initialReadAt: undefined,
};

export function getFirstSeq(messages: Message[]): number {
  return messages[0]?.seq ?? 0;
}

export function getLastSeq(messages: Message[]): number {
  return messages.at(-1)?.seq ?? 0;
}

export function hasOlderMessages(thread: Thread): boolean {
  return getFirstSeq(thread.messages) > 1;
}

/** True if there is a gap between the displayed range and the newest page. */
export function hasNewerMessages(thread: Thread): boolean {
  return getLastSeq(thread.messages) < getLastSeq(thread.latestMessages);
}

/** Joins two gapless ranges, preferring copies from `update`. Null if a gap separates them. */
function joinRanges(range: Message[], update: Message[]): Message[] | null {
  if (range.length === 0) return update;
  const firstSeq = getFirstSeq(update);
  const lastSeq = getLastSeq(update);
  if (firstSeq > getLastSeq(range) + 1 || lastSeq < getFirstSeq(range) - 1) return null;
  return [
    ...range.filter(({ seq }) => seq < firstSeq),
    ...update,
    ...range.filter(({ seq }) => seq > lastSeq),
  ];
}

/** Extends the displayed range by `page`, and by the newest page once the two touch. */
export function applyPage(thread: Thread, page: Message[]): Thread {
  const messages = joinRanges(thread.messages, page) ?? thread.messages;
  return { ...thread, messages: joinRanges(messages, thread.latestMessages) ?? messages };
}

/** Displays `messages` instead of the current range, positioned at `targetSeq` or at the end. */
export function replaceRange(
  thread: Thread,
  messages: Message[],
  targetSeq: number | null,
): Thread {
  return applyPage(
    {
      ...thread,
      messages: [],
      rangeVersion: thread.rangeVersion + 1,
      pageStatus: EMPTY_THREAD.pageStatus,
      targetSeq,
    },
    messages,
  );
}

/** Applies a snapshot of the newest page, from the device's cache or from the server. */
export function applyLatestPage(
  thread: Thread,
  latestMessages: Message[],
  status: 'cached' | 'live',
): Thread {
  const updatedThread = applyPage({ ...thread, status, latestMessages }, latestMessages);
  if (thread.status === 'live') return updatedThread;

  const openedThread = {
    ...updatedThread,
    seenSeq: getLastSeq(latestMessages),
    initialSeq: getLastSeq(latestMessages),
  };
  // Dropping a stale cached range keeps the cost of opening a conversation at one page.
  return hasNewerMessages(openedThread)
    ? replaceRange(openedThread, latestMessages, null)
    : openedThread;
}

/**
 * The message that follows the "New messages" line. Null for a conversation that was never read,
 * and while the last read message is outside the displayed range.
 */
export function findFirstUnreadSeq({ messages, initialSeq, initialReadAt }: Thread): number | null {
  if (!initialReadAt || (messages[0]?.created_at ?? 0) > initialReadAt) return null;
  const firstUnread = messages.find(
    ({ seq, created_at, sender_type }) =>
      seq <= initialSeq && created_at > initialReadAt && sender_type !== 'system',
  );
  return firstUnread?.seq ?? null;
}

/**
 * Counts the messages that arrived while the list's end was off screen, except those that are
 * known to be system messages or the member's own.
 */
export function countUnseenMessages(thread: Thread, ownMemberId: string): number {
  const { messages, latestMessages, seenSeq } = thread;
  const excludedSeqs = [...messages, ...latestMessages]
    .filter(({ seq }) => seq > seenSeq)
    .filter(
      ({ sender_type, sender_member_id }) =>
        sender_type === 'system' || sender_member_id === ownMemberId,
    )
    .map(({ seq }) => seq);
  return getLastSeq(latestMessages) - seenSeq - new Set(excludedSeqs).size;
}
