import { create } from 'zustand';
import type { Unsubscribe } from '../types/subscription';

export const useSheetStore = create<{ openSheetCount: number }>(() => ({ openSheetCount: 0 }));

/** Counts one sheet as open until the returned function is called. */
export function registerOpenSheet(): Unsubscribe {
  useSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
  return () => useSheetStore.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
}
