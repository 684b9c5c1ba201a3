import { useEffect, useRef, useState } from 'react';

// Spans the transition from a touch to a drag, and the interval between two scroll events.
const UNLOCK_DELAY_MS = 300;

/** A press also covers a mouse. A native drag cancels the touch that started it. */
type Interaction = 'press' | 'touch' | 'drag';

export interface LayoutLockControls {
  beginInteraction: (interaction: Interaction) => void;
  endInteraction: (interaction: Interaction) => void;
  /** Props for a view that contains the touched rows. */
  touchHandlers: Record<'onTouchStart' | 'onTouchEnd' | 'onTouchCancel', () => void>;
  /** Props for the list. */
  scrollHandlers: Record<'onScrollBeginDrag' | 'onScrollEndDrag' | 'onScroll', () => void>;
}

/** Tracks whether the user is touching or scrolling a list, when its rows must not move. */
export function useLayoutLock(listKey?: string): [isLocked: boolean, controls: LayoutLockControls] {
  const [isLocked, setIsLocked] = useState(false);
  const interactions = useRef(new Set<Interaction>());
  const unlockTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  // A row that unmounts during an interaction never reports its end.
  useEffect(() => {
    const activeInteractions = interactions.current;
    return () => {
      activeInteractions.clear();
      setIsLocked(false);
    };
  }, [listKey]);

  function extendLock(): void {
    clearTimeout(unlockTimer.current);
    if (interactions.current.size > 0) return;
    unlockTimer.current = setTimeout(() => setIsLocked(false), UNLOCK_DELAY_MS);
  }

  function beginInteraction(interaction: Interaction): void {
    interactions.current.add(interaction);
    clearTimeout(unlockTimer.current);
    setIsLocked(true);
  }

  function endInteraction(interaction: Interaction): void {
    interactions.current.delete(interaction);
    extendLock();
  }

  const touchHandlers = {
    onTouchStart: () => beginInteraction('touch'),
    onTouchEnd: () => endInteraction('touch'),
    onTouchCancel: () => endInteraction('touch'),
  };
  const scrollHandlers = {
    onScrollBeginDrag: () => beginInteraction('drag'),
    onScrollEndDrag: () => endInteraction('drag'),
    onScroll: extendLock,
  };
  return [isLocked, { beginInteraction, endInteraction, touchHandlers, scrollHandlers }];
}
