import { create } from 'zustand';

interface ReadMarkerState {
  /** By conversation id. Null if the member has never read it; absent if the marker is not loaded. */
  lastReadAtById: Record<string, number | null>;
}

export const useReadMarkerStore = create<ReadMarkerState>(() => ({ lastReadAtById: {} }));

/** Null if the member has never read the conversation, or if its marker is not loaded. */
export function getLastReadAt(conversationId: string): number | null {
  return useReadMarkerStore.getState().lastReadAtById[conversationId] ?? null;
}

/** Merges markers from any source. For each conversation the later time is retained. */
export function mergeReadMarkers(markers: ReadMarkerState['lastReadAtById']): void {
  const { lastReadAtById } = useReadMarkerStore.getState();
  const laterEntries = Object.entries(markers).filter(
    ([id, lastReadAt]) => !(id in lastReadAtById) || (lastReadAt ?? 0) > (lastReadAtById[id] ?? 0),
  );
  if (laterEntries.length === 0) return;
  useReadMarkerStore.setState({
    lastReadAtById: { ...lastReadAtById, ...Object.fromEntries(laterEntries) },
  });
}
