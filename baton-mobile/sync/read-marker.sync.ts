import type { InboxFilterName } from '@baton/core/conversation/inbox-filters';
import type { ReadMarker } from '@baton/core/models/conversation';
import {
  fetchReadMarkers,
  listenToReadMarkers,
  MAX_MARKERS_PER_LISTENER,
  saveReadMarker,
} from '../services/read-marker.service';
import { selectFilterName, selectList, useInboxStore } from '../store/inbox.store';
import { getLastReadAt, mergeReadMarkers, useReadMarkerStore } from '../store/read-marker.store';
import { isCurrentSession, useSessionStore } from '../store/session.store';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { BatchedSubscriptions } from '../utils/batched-subscriptions';
import { getNearbyIds } from '../utils/inbox-rows';

type ReadTimes = Record<string, number | null>;

/** Advances the member's marker to `time`, the `created_at` of the newest message on screen. */
export function markRead(conversationId: string, time: number): void {
  const { session } = useSessionStore.getState();
  if (!session || time <= (getLastReadAt(conversationId) ?? 0)) return;
  mergeReadMarkers({ [conversationId]: time });
  saveReadMarker(session, conversationId, time).catch(console.warn);
}

/** The later of the server's marker and this device's. Uses the latter if the request fails. */
export async function loadLastReadAt(
  session: Session,
  conversationId: string,
): Promise<number | null> {
  const [marker] = await fetchReadMarkers(session, [conversationId]).catch(() => []);
  if (marker && isCurrentSession(session)) {
    mergeReadMarkers({ [conversationId]: marker.last_read_at });
  }
  return getLastReadAt(conversationId);
}

function getReadTimes(conversationIds: string[], markers: ReadMarker[]): ReadTimes {
  const readTimes: ReadTimes = Object.fromEntries(conversationIds.map((id) => [id, null]));
  for (const marker of markers) readTimes[marker.conversation_id] = marker.last_read_at;
  return readTimes;
}

/** The SDK queues offline writes in memory only, so a restart loses them. */
function saveUnsentMarkers(session: Session, serverReadTimes: ReadTimes): void {
  for (const [conversationId, serverTime] of Object.entries(serverReadTimes)) {
    const localTime = getLastReadAt(conversationId) ?? 0;
    if (localTime > (serverTime ?? 0)) {
      saveReadMarker(session, conversationId, localTime).catch(console.warn);
    }
  }
}

function listenToBatch(session: Session, conversationIds: string[]): Unsubscribe {
  let isFirstSnapshot = true;
  return listenToReadMarkers(session, conversationIds, {
    onValue: (markers) => {
      const readTimes = getReadTimes(conversationIds, markers);
      if (isFirstSnapshot) saveUnsentMarkers(session, readTimes);
      isFirstSnapshot = false;
      mergeReadMarkers(readTimes);
    },
  });
}

/**
 * Listens to the markers of the rows near the viewport of each visited list. Listening to every
 * loaded row would slow each snapshot, because the SDK then revisits all listened documents.
 */
export function startReadMarkerSync(session: Session): Unsubscribe {
  const visitedNames = new Set<InboxFilterName>();
  const subscriptions = new BatchedSubscriptions(MAX_MARKERS_PER_LISTENER, (conversationIds) =>
    listenToBatch(session, conversationIds),
  );
  const unsubscribeFromInbox = useInboxStore.subscribe((state) => {
    visitedNames.add(selectFilterName(state));
    const nearbyIds = [...visitedNames].flatMap((name) => {
      const { status, conversationIds } = selectList(state, name);
      return status === 'synced'
        ? getNearbyIds(conversationIds, state.topBlockIndexes[name] ?? 0)
        : [];
    });
    subscriptions.setKeys(nearbyIds);
  });

  return () => {
    unsubscribeFromInbox();
    subscriptions.setKeys([]);
    useReadMarkerStore.setState(useReadMarkerStore.getInitialState());
  };
}
