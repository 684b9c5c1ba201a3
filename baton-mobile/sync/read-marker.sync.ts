import { saveReadMarker } from '../services/read-marker.service';
import { getLastReadAt, mergeReadMarkers } from '../store/read-marker.store';
import { useSessionStore } from '../store/session.store';

/** Advances the member's marker to `time`, the `created_at` of the newest message on screen. */
export function markRead(conversationId: string, time: number): void {
  const { session } = useSessionStore.getState();
  if (!session || time <= (getLastReadAt(conversationId) ?? 0)) return;
  mergeReadMarkers({ [conversationId]: time });
  saveReadMarker(session, conversationId, time).catch(console.warn);
}
