import { useState } from 'react';
import { appendLoadedIds, findMovedIds } from '../utils/inbox-rows';

interface DisplayedOrder {
  ids: string[];
  /** The rows that moved up in the latest change of `ids`. */
  movedIds: Set<string>;
}

/** Follows `currentIds`, but defers insertions, moves and removals while `isLocked`. */
export function useDisplayedOrder(currentIds: string[], isLocked: boolean): DisplayedOrder {
  const [order, setOrder] = useState<DisplayedOrder>({ ids: currentIds, movedIds: new Set() });
  const ids = isLocked ? appendLoadedIds(order.ids, currentIds) : currentIds;
  if (ids !== order.ids) setOrder({ ids, movedIds: findMovedIds(order.ids, ids) });
  return order;
}
