const ROWS_PER_BLOCK = 30;

export function formatCount(count: number, maxCount: number): string {
  return count > maxCount ? `${maxCount}+` : `${count}`;
}

/**
 * The order to display during a touch. Displayed rows keep their index, and only a newly loaded
 * page is added. Returns `displayedIds` itself if there is nothing to add.
 */
export function appendLoadedIds(displayedIds: string[], currentIds: string[]): string[] {
  const displayed = new Set(displayedIds);
  const loadedIds = currentIds.slice(currentIds.findLastIndex((id) => displayed.has(id)) + 1);
  return loadedIds.length === 0 ? displayedIds : [...displayedIds, ...loadedIds];
}

/** The ids that precede, in `currentIds`, an id that they followed in `previousIds`. */
export function findMovedIds(previousIds: string[], currentIds: string[]): Set<string> {
  const previousIndexById = new Map(previousIds.map((id, index) => [id, index]));
  const movedIds = new Set<string>();
  let minPreviousIndex = Infinity;
  for (const id of [...currentIds].reverse()) {
    const previousIndex = previousIndexById.get(id);
    if (previousIndex === undefined) continue;
    if (previousIndex > minPreviousIndex) movedIds.add(id);
    else minPreviousIndex = previousIndex;
  }
  return movedIds;
}

export function getBlockIndex(rowIndex: number): number {
  return Math.floor(rowIndex / ROWS_PER_BLOCK);
}

/** The ids in the block at `blockIndex`, the one before it and the two after it. */
export function getNearbyIds(ids: string[], blockIndex: number): string[] {
  return ids.slice(Math.max(0, blockIndex - 1) * ROWS_PER_BLOCK, (blockIndex + 3) * ROWS_PER_BLOCK);
}
