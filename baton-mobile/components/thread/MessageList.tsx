import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { t } from 'i18next';
import { useDeferredValue, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { LIST_KEYBOARD_PROPS } from '../../constants/list';
import { useThreadRows } from '../../hooks/useThreadRows';
import { CENTER_ALIGNMENT, useThreadScroll } from '../../hooks/useThreadScroll';
import type { Thread } from '../../types/thread';
import { hasNewerMessages } from '../../utils/thread';
import type { ThreadRow } from '../../utils/thread-rows';
import { AiDraftBubble } from './AiDraftBubble';
import { JumpToLatestButton } from './JumpToLatestButton';
import { MessageListRow } from './MessageListRow';
import { PageStatusRow } from './PageStatusRow';
import { VisitorTypingBubble } from './VisitorTypingBubble';

const ESTIMATED_ROW_HEIGHT = 64;
const PAGE_STATUS_ROW_HEIGHT = 44;
const DRAW_DISTANCE = 250;

export interface MessageListProps {
  conversationId: string;
  thread: Thread;
  isReadOnly: boolean;
  listRef: RefObject<LegendListRef | null>;
  onShowLatest: () => void;
}

function getRowKey(row: ThreadRow): string {
  return row.key;
}

function getRowType(row: ThreadRow): string {
  return row.type === 'bubble' ? row.variant : row.type;
}

export function MessageList({
  conversationId,
  thread,
  isReadOnly,
  listRef,
  onShowLatest,
}: MessageListProps): ReactElement {
  const rows = useThreadRows(conversationId, thread);
  const {
    initialIndex,
    isReady,
    isAtLatest,
    canFollowEnd,
    handleReady,
    loadOlderPage,
    loadNewerPage,
  } = useThreadScroll({
    conversationId,
    thread,
    rows,
    listRef,
  });
  // The list is hidden until it has measured every row that it draws, so it starts with the fewest.
  const drawDistance = useDeferredValue(isReady ? DRAW_DISTANCE : 0);
  const isOldRange = hasNewerMessages(thread);

  const footer = isOldRange ? (
    <PageStatusRow status={thread.pageStatus.newer} onRetry={loadNewerPage} />
  ) : (
    <View className="px-4 pb-3">
      <VisitorTypingBubble conversationId={conversationId} />
      {!isReadOnly && <AiDraftBubble conversationId={conversationId} />}
    </View>
  );

  return (
    <View role="region" aria-label={t('thread.messages')} className="flex-1">
      <LegendList
        ref={listRef}
        style={StyleSheet.absoluteFill}
        data={rows}
        renderItem={({ item }) => <MessageListRow conversationId={conversationId} row={item} />}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        itemsAreEqual={shallow}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        estimatedHeaderSize={PAGE_STATUS_ROW_HEIGHT}
        drawDistance={drawDistance}
        recycleItems
        alignItemsAtEnd
        initialScrollAtEnd={initialIndex === null}
        initialScrollIndex={
          initialIndex === null ? undefined : { index: initialIndex, ...CENTER_ALIGNMENT }
        }
        maintainScrollAtEnd={canFollowEnd}
        maintainVisibleContentPosition
        {...LIST_KEYBOARD_PROPS}
        ListHeaderComponent={
          <PageStatusRow status={thread.pageStatus.older} onRetry={loadOlderPage} />
        }
        ListFooterComponent={footer}
        onReady={handleReady}
        onStartReached={loadOlderPage}
        onEndReached={loadNewerPage}
      />
      {!isAtLatest && <JumpToLatestButton thread={thread} onPress={onShowLatest} />}
    </View>
  );
}
