import type { LegendListRef } from '@legendapp/list/react-native';
import { useLayoutEffect, useRef, type RefObject } from 'react';

/**
 * Returns a list ref, and scrolls that list to its top when `resetKey` changes.
 * Remounting the list would do the same, but takes twice as long as recycling its rows.
 */
export function useScrollReset(resetKey: string | boolean): RefObject<LegendListRef | null> {
  const listRef = useRef<LegendListRef>(null);
  useLayoutEffect(() => {
    void listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [resetKey]);
  return listRef;
}
