import type { LegendListRef } from '@legendapp/list/react-native';
import { useEffect, useState, type RefObject } from 'react';
import { clearThreadTarget, getThread, markThreadSeen } from '../store/thread.store';
import { loadPage } from '../sync/message.sync';
import type { PageDirection, Thread } from '../types/thread';
import { getLastSeq, hasNewerMessages } from '../utils/thread';
import type { ThreadRow } from '../utils/thread-rows';
import { useSession } from './useSession';

const HIGHLIGHT_DURATION_MS = 2000;

/** Centers a row, or aligns its start if it is taller than the list. */
export const CENTER_ALIGNMENT = { viewPosition: 0.5, viewPositionFallback: 'start' } as const;

/**
 * `oldRangeEnd` outlasts the render in which an old range joins the newest page. Following the end
 * in that render would skip every message between the two.
 */
type ScrollPosition = 'latest' | 'oldRangeEnd' | 'aboveEnd';

interface Options {
  conversationId: string;
  thread: Thread;
  rows: ThreadRow[];
  listRef: RefObject<LegendListRef | null>;
}

export interface ThreadScroll {
  /** The row that the list opens at. Null for the end of the list. */
  initialIndex: number | null;
  /** True once the list has displayed its initial position. */
  isReady: boolean;
  isAtLatest: boolean;
  canFollowEnd: boolean;
  handleReady: () => void;
  handleEdgeReached: (direction: PageDirection) => void;
  loadOlderPage: () => void;
  loadNewerPage: () => void;
}

function findTargetIndex(rows: ThreadRow[]): number | null {
  const index = rows.findIndex((row) => 'isTarget' in row && row.isTarget);
  return index === -1 ? null : index;
}

function getScrollPosition(conversationId: string, isAtEnd: boolean): ScrollPosition {
  if (!isAtEnd) return 'aboveEnd';
  const thread = getThread(conversationId);
  return thread && hasNewerMessages(thread) ? 'oldRangeEnd' : 'latest';
}

/** Connects the list's scroll position to paging, to `seenSeq` and to the highlight of a jump. */
export function useThreadScroll({ conversationId, thread, rows, listRef }: Options): ThreadScroll {
  const session = useSession();
  const [initialIndex] = useState(() => findTargetIndex(rows));
  const [isReady, setIsReady] = useState(false);
  const [position, setPosition] = useState<ScrollPosition>('latest');
  const isOldRange = hasNewerMessages(thread);
  const isAtLatest = position === 'latest' && !isOldRange;
  const lastSeq = getLastSeq(thread.messages);

  useEffect(() => {
    const listState = isReady ? listRef.current?.getState() : undefined;
    if (!listState) return;
    const updatePosition = (isAtEnd: boolean): void =>
      setPosition(getScrollPosition(conversationId, isAtEnd));
    updatePosition(listState.isWithinMaintainScrollAtEndThreshold);
    return listState.listen('isWithinMaintainScrollAtEndThreshold', updatePosition);
  }, [conversationId, isReady, listRef]);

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
    // The initial position can include estimated row heights.
    const index = findTargetIndex(rows);
    if (index !== null)
      void listRef.current?.scrollToIndex({ index, ...CENTER_ALIGNMENT, animated: false });
  }

  function loadOlderPage(): void {
    void loadPage(session, conversationId, 'older');
  }

  function loadNewerPage(): void {
    if (!isOldRange || thread.pageStatus.newer === 'loading') return;
    // Paging through the gap of a long outage releases the following that preceded the outage.
    if (position === 'latest') listRef.current?.cancelScroll();
    void loadPage(session, conversationId, 'newer');
  }

  function handleEdgeReached(direction: PageDirection): void {
    // The list reports an edge again when its content resizes, which would retry in a loop.
    if (thread.pageStatus[direction] === 'failed') return;
    if (direction === 'older') loadOlderPage();
    else loadNewerPage();
  }

  return {
    initialIndex,
    isReady,
    isAtLatest,
    canFollowEnd: !isOldRange && position !== 'oldRangeEnd',
    handleReady,
    handleEdgeReached,
    loadOlderPage,
    loadNewerPage,
  };
}
