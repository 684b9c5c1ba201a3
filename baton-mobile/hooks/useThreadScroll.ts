import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useState, type RefObject } from 'react';
import { clearThreadTarget, markThreadSeen } from '../store/thread.store';
import { loadPage } from '../sync/message.sync';
import type { Thread } from '../types/thread';
import { getLastSeq, hasNewerMessages } from '../utils/thread';
import type { ThreadRow } from '../utils/thread-rows';
import { useSession } from './useSession';

const HIGHLIGHT_DURATION_MS = 2000;

interface Options {
  conversationId: string;
  thread: Thread;
  rows: ThreadRow[];
  listRef: RefObject<LegendListRef | null>;
}

interface ThreadScroll {
  /** The row that the list opens at. Null for the end of the list. */
  initialIndex: number | null;
  isAtLatest: boolean;
  handleReady: () => void;
  loadOlderPage: () => void;
  loadNewerPage: () => void;
}

function findTargetIndex(rows: ThreadRow[]): number | null {
  const index = rows.findIndex((row) => 'isTarget' in row && row.isTarget);
  return index === -1 ? null : index;
}

/** Connects the list's scroll position to paging, to `seenSeq` and to the highlight of a jump. */
export function useThreadScroll({ conversationId, thread, rows, listRef }: Options): ThreadScroll {
  const session = useSession();
  const [initialIndex] = useState(() => findTargetIndex(rows));
  const [isReady, setIsReady] = useState(false);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const isOldRange = hasNewerMessages(thread);
  const isAtLatest = isAtEnd && !isOldRange;
  const lastSeq = getLastSeq(thread.messages);

  useEffect(
    () => listRef.current?.getState().listen('isWithinMaintainScrollAtEndThreshold', setIsAtEnd),
    [listRef],
  );

  useEffect(() => {
    if (isAtLatest) markThreadSeen(conversationId, lastSeq);
  }, [conversationId, isAtLatest, lastSeq]);

  useEffect(() => {
    if (!isReady || initialIndex === null) return;
    const timeout = setTimeout(() => clearThreadTarget(conversationId), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [conversationId, isReady, initialIndex]);

  function handleReady(): void {
    setIsReady(true);
    setIsAtEnd(listRef.current?.getState().isWithinMaintainScrollAtEndThreshold ?? true);
  }

  function loadOlderPage(): void {
    void loadPage(session, conversationId, 'older');
  }

  function loadNewerPage(): void {
    if (!isOldRange || thread.pageStatus.newer === 'loading') return;
    // Otherwise the list would skip to its end when this page reaches the newest messages.
    if (isAtEnd) listRef.current?.cancelScroll();
    void loadPage(session, conversationId, 'newer');
  }

  return { initialIndex, isAtLatest, handleReady, loadOlderPage, loadNewerPage };
}
