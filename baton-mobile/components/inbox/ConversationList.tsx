import type { InboxFilterName } from '@baton/core/conversation/inbox-filters';
import { LegendList } from '@legendapp/list/react-native';
import { useDeferredValue, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { AUTOSCROLL_THRESHOLD, LIST_KEYBOARD_PROPS } from '../../constants/list';
import { useDisplayedOrder } from '../../hooks/useDisplayedOrder';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useRefresh } from '../../hooks/useRefresh';
import { useScrollReset } from '../../hooks/useScrollReset';
import { recordTopRow, selectList, useInboxStore } from '../../store/inbox.store';
import { loadNextPage } from '../../sync/inbox.sync';
import { ConversationRow, type RowHandlers } from './ConversationRow';
import { ListPlaceholder } from './ListPlaceholder';
import { NextPageFooter } from './NextPageFooter';
import { ESTIMATED_ROW_HEIGHT } from './RowLayout';

interface Props extends RowHandlers {
  filterName: InboxFilterName;
  isSelected: boolean;
  isLayoutLocked: boolean;
}

export function ConversationList({
  filterName,
  isSelected,
  isLayoutLocked,
  layoutLock,
  onLongPress,
}: Props): ReactElement {
  const list = useInboxStore((state) => selectList(state, filterName));
  // A hidden list reorders in a later task than the one on screen.
  const deferredIds = useDeferredValue(list.conversationIds);
  const currentIds = isSelected ? list.conversationIds : deferredIds;
  const { ids, movedIds } = useDisplayedOrder(currentIds, isLayoutLocked);
  const { isRefreshing, refreshData } = useRefresh();
  // New chats arrive at the top, so a tab always opens there.
  const listRef = useScrollReset(isSelected);
  const isOffline = useIsOffline();
  const handleLoadNextPage = (): void => loadNextPage(filterName);

  return (
    <LegendList
      ref={listRef}
      data={ids}
      keyExtractor={(id) => id}
      renderItem={({ item }) => (
        <ConversationRow conversationId={item} layoutLock={layoutLock} onLongPress={onLongPress} />
      )}
      recycleItems
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      maintainVisibleContentPosition={{
        data: true,
        autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
        // Anchoring on a row that moved to the top would scroll the list there with it.
        shouldRestorePosition: (id) => !movedIds.has(id),
      }}
      style={{ flex: 1 }}
      contentContainerStyle={{ flexGrow: 1 }}
      {...LIST_KEYBOARD_PROPS}
      // iOS ignores a tap on the status bar if several lists accept it.
      {...Platform.select({ ios: { scrollsToTop: isSelected } })}
      refreshing={isRefreshing}
      onRefresh={refreshData}
      {...layoutLock.scrollHandlers}
      onFirstVisibleItemChanged={({ index }) => recordTopRow(filterName, index)}
      onEndReached={handleLoadNextPage}
      onEndReachedThreshold={1}
      ListEmptyComponent={
        <ListPlaceholder filterName={filterName} status={list.status} onRetry={refreshData} />
      }
      ListFooterComponent={
        <NextPageFooter
          status={isOffline ? 'none' : list.nextPageStatus}
          onLoad={handleLoadNextPage}
        />
      }
    />
  );
}
