import { useState } from 'react';
import { appendLoadedIds, findMovedIds } from '../utils/inbox-rows';

interface DisplayedOrder {
  listKey: string;
  ids: string[];
  /** The rows that moved up in the latest change of `ids`. */
  movedIds: Set<string>;
}

/** Follows `currentIds`, but defers insertions, moves and removals while `isLocked`. */
export function useDisplayedOrder(
  listKey: string,
  currentIds: string[],
  isLocked: boolean,
): DisplayedOrder {
  const [order, setOrder] = useState<DisplayedOrder>({
    listKey,
    ids: currentIds,
    movedIds: new Set(),
  });
  const isSameList = listKey === order.listKey;
  const ids = isLocked && isSameList ? appendLoadedIds(order.ids, currentIds) : currentIds;
  if (ids !== order.ids || !isSameList) {
    setOrder({ listKey, ids, movedIds: findMovedIds(order.ids, ids) });
  }
  return order;
}
