import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { useDeferredValue, type ReactElement, type Ref } from 'react';
import { StyleSheet } from 'react-native';
import { LIST_KEYBOARD_PROPS } from '../../constants/list';
import { CENTER_ALIGNMENT, type ThreadScroll } from '../../hooks/useThreadScroll';
import { areRowsEqual, type ThreadRow } from '../../utils/thread-rows';
import { MessageListRow } from './MessageListRow';

const ESTIMATED_ROW_HEIGHT = 64;
const ESTIMATED_HEADER_HEIGHT = 44;
const DRAW_DISTANCE = 250;

interface Props {
  ref: Ref<LegendListRef>;
  conversationId: string;
  rows: ThreadRow[];
  scroll: ThreadScroll;
  header: ReactElement;
  footer: ReactElement;
}

function getRowKey(row: ThreadRow): string {
  return row.key;
}

function getRowType(row: ThreadRow): string {
  return row.type === 'bubble' ? row.variant : row.type;
}

export function VirtualizedRows({
  ref,
  conversationId,
  rows,
  scroll,
  header,
  footer,
}: Props): ReactElement {
  const { initialIndex } = scroll;
  // The list is hidden until it has measured every row that it draws, so it starts with the fewest.
  const drawDistance = useDeferredValue(scroll.isReady ? DRAW_DISTANCE : 0);

  return (
    <LegendList
      ref={ref}
      style={StyleSheet.absoluteFill}
      data={rows}
      renderItem={({ item }) => <MessageListRow conversationId={conversationId} row={item} />}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      itemsAreEqual={areRowsEqual}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      estimatedHeaderSize={ESTIMATED_HEADER_HEIGHT}
      drawDistance={drawDistance}
      recycleItems
      alignItemsAtEnd
      initialScrollAtEnd={initialIndex === null}
      initialScrollIndex={
        initialIndex === null ? undefined : { index: initialIndex, ...CENTER_ALIGNMENT }
      }
      maintainScrollAtEnd={scroll.canFollowEnd}
      maintainVisibleContentPosition
      {...LIST_KEYBOARD_PROPS}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      onReady={scroll.handleReady}
      onStartReached={() => scroll.handleEdgeReached('older')}
      onEndReached={() => scroll.handleEdgeReached('newer')}
    />
  );
}
