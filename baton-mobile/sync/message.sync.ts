import type { Message } from '@baton/core/models/message';
import { t } from 'i18next';
import { showErrorToast, showToast } from '../lib/toast';
import { readCachedMessages, writeCachedMessages } from '../services/message-cache.service';
import {
  fetchMessage,
  fetchMessageRange,
  listenToLatestMessages,
} from '../services/message.service';
import { deleteStoreKey } from '../store/keyed-store';
import { isCurrentSession } from '../store/session.store';
import { getThread, updateThread, useThreadStore } from '../store/thread.store';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import type { PageDirection, PageStatus, Thread } from '../types/thread';
import {
  applyLatestPage,
  applyPage,
  EMPTY_THREAD,
  getFirstSeq,
  getLastSeq,
  hasNewerMessages,
  hasOlderMessages,
  replaceRange,
} from '../utils/thread';
import { loadLastReadAt } from './read-marker.sync';

/** The Firestore SDK processes a page in one task, at over half a millisecond per message. */
const SCROLL_PAGE_SIZE = 25;

/** A gap of at most this many messages is fetched at once. A larger one is paged in by scrolling. */
const MAX_BACKFILL_COUNT = 200;

/** The number of messages fetched on each side of a jump's target. */
const JUMP_CONTEXT_COUNT = 20;

/** Feeds one conversation's thread from the cache and the server until unsubscribed. */
export function syncMessages(session: Session, conversationId: string): Unsubscribe {
  useThreadStore.setState({ [conversationId]: EMPTY_THREAD });

  function handleCachedPage(page: Message[]): void {
    if (page.length === 0 || getThread(conversationId)?.status === 'live') return;
    updateThread(conversationId, (thread) => applyLatestPage(thread, page, 'cached'));
  }

  function handleServerPage(page: Message[]): void {
    updateThread(conversationId, (thread) => applyLatestPage(thread, page, 'live'));
    void writeCachedMessages(session, conversationId, page);
    backfillGap(session, conversationId);
    retryFailedPages(session, conversationId);
  }

  function handleReadMarker(initialReadAt: number | null): void {
    updateThread(conversationId, (thread) => ({ ...thread, initialReadAt }));
  }

  function handleError(): void {
    if (getThread(conversationId)?.status !== 'loading') return;
    updateThread(conversationId, (thread) => ({ ...thread, status: 'failed' }));
  }

  void loadLastReadAt(session, conversationId).then(handleReadMarker);
  void readCachedMessages(session, conversationId).then(handleCachedPage);
  const unsubscribe = listenToLatestMessages(session, conversationId, {
    onValue: handleServerPage,
    onError: handleError,
  });
  return () => {
    unsubscribe();
    deleteStoreKey(useThreadStore, conversationId);
  };
}

/** After an outage the listener delivers only the newest page, which can leave a gap before it. */
function backfillGap(session: Session, conversationId: string): void {
  const thread = getThread(conversationId);
  if (!thread) return;
  const lastSeq = getLastSeq(thread.messages);
  const missingCount = getFirstSeq(thread.latestMessages) - lastSeq - 1;
  // A range that ends before `seenSeq` is the result of a jump, not of an outage.
  if (missingCount > 0 && missingCount <= MAX_BACKFILL_COUNT && lastSeq >= thread.seenSeq) {
    void loadPage(session, conversationId, 'newer', missingCount);
  }
}

function retryFailedPages(session: Session, conversationId: string): void {
  const pageStatus = getThread(conversationId)?.pageStatus;
  if (pageStatus?.older === 'failed') void loadPage(session, conversationId, 'older');
  if (pageStatus?.newer === 'failed') void loadPage(session, conversationId, 'newer');
}

function applyPageStatus(thread: Thread, direction: PageDirection, status: PageStatus): Thread {
  return { ...thread, pageStatus: { ...thread.pageStatus, [direction]: status } };
}

/** Extends the displayed range. A failure is recorded in the thread's `pageStatus`. */
export async function loadPage(
  session: Session,
  conversationId: string,
  direction: PageDirection,
  messageCount: number = SCROLL_PAGE_SIZE,
): Promise<void> {
  const thread = getThread(conversationId);
  if (!thread || thread.pageStatus[direction] === 'loading') return;
  const isOlder = direction === 'older';
  if (!(isOlder ? hasOlderMessages(thread) : hasNewerMessages(thread))) return;

  const firstSeq = isOlder
    ? getFirstSeq(thread.messages) - messageCount
    : getLastSeq(thread.messages) + 1;
  const range = { firstSeq, lastSeq: firstSeq + messageCount - 1 };
  updateThread(conversationId, (current) => applyPageStatus(current, direction, 'loading'));
  const page = await fetchMessageRange(session, conversationId, range).catch(() => null);

  const isSameRange = getThread(conversationId)?.rangeVersion === thread.rangeVersion;
  if (!isCurrentSession(session) || !isSameRange) return;
  updateThread(conversationId, (current) =>
    page
      ? applyPageStatus(applyPage(current, page), direction, 'idle')
      : applyPageStatus(current, direction, 'failed'),
  );
}

/** Centers the list on a message. If it is not loaded, only its neighbors are fetched. */
export async function jumpToMessage(
  session: Session,
  conversationId: string,
  messageId: string,
): Promise<void> {
  const loadedTarget = getThread(conversationId)?.messages.find(({ id }) => id === messageId);
  if (loadedTarget) {
    updateThread(conversationId, (thread) =>
      replaceRange(thread, thread.messages, loadedTarget.seq),
    );
    return;
  }

  try {
    const target = await fetchMessage(session, conversationId, messageId);
    if (!target) {
      showToast(t('thread.messageNotFound'), 'error');
      return;
    }
    const messages = await fetchMessageRange(session, conversationId, {
      firstSeq: target.seq - JUMP_CONTEXT_COUNT,
      lastSeq: target.seq + JUMP_CONTEXT_COUNT,
    });
    if (!isCurrentSession(session)) return;
    updateThread(conversationId, (thread) => replaceRange(thread, messages, target.seq));
  } catch (error: unknown) {
    if (isCurrentSession(session)) showErrorToast(error);
  }
}

/** Returns from an old range to the newest page. */
export function showLatestPage(conversationId: string): void {
  updateThread(conversationId, (thread) =>
    hasNewerMessages(thread) ? replaceRange(thread, thread.latestMessages, null) : thread,
  );
}
