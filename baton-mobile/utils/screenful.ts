import type { ThreadRow } from './thread-rows';

// In points, at the default text size. Larger text only makes the screenful more than full.
const LINE_HEIGHT = 20;
const CHARACTERS_PER_LINE = 40;
const LABEL_ROW_HEIGHT = 32;
const BUBBLE_PADDING = 20;
const GROUP_SPACING = 8;
const SENDER_LABEL_HEIGHT = 18;

function estimateRowHeight(row: ThreadRow): number {
  if (row.type !== 'bubble') return LABEL_ROW_HEIGHT;
  const height = BUBBLE_PADDING + Math.ceil(row.body.length / CHARACTERS_PER_LINE) * LINE_HEIGHT;
  if (!row.isGroupStart) return height;
  return height + GROUP_SPACING + (row.variant === 'visitor' ? 0 : SENDER_LABEL_HEIGHT);
}

/** The fewest last rows whose estimated heights fill `viewportHeight`. */
export function takeLastScreenful(rows: ThreadRow[], viewportHeight: number): ThreadRow[] {
  const lastRows: ThreadRow[] = [];
  let remainingHeight = viewportHeight;
  for (const row of [...rows].reverse()) {
    if (remainingHeight <= 0) break;
    lastRows.unshift(row);
    remainingHeight -= estimateRowHeight(row);
  }
  return lastRows;
}
