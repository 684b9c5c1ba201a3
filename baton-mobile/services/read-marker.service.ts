import { readMarkerSchema, type ReadMarker } from '@baton/core/models/conversation';
import { getMemberCollectionPath } from '@baton/core/paths';
import { encodeTimestamps } from '@baton/core/timestamps';
import {
  collection,
  doc,
  limit,
  query,
  setDoc,
  where,
  type CollectionReference,
  type Query,
} from 'firebase/firestore';
import { getDependencies } from '../lib/dependencies';
import { fetchQuery, ignorePermissionDenied, listenToQuery } from '../lib/firestore';
import type { Session } from '../types/session';
import type { Observer, Unsubscribe } from '../types/subscription';

/** Firestore's limit on the values of an `in` filter. */
export const MAX_MARKERS_PER_LISTENER = 30;

function getMarkerCollection({ workspaceId, memberId }: Session): CollectionReference {
  const path = getMemberCollectionPath(workspaceId, memberId, 'read_markers');
  return collection(getDependencies().db, path);
}

function createMarkerQuery(session: Session, conversationIds: string[]): Query {
  return query(
    getMarkerCollection(session),
    where('conversation_id', 'in', conversationIds),
    limit(MAX_MARKERS_PER_LISTENER),
  );
}

export function fetchReadMarkers(
  session: Session,
  conversationIds: string[],
): Promise<ReadMarker[]> {
  return fetchQuery(createMarkerQuery(session, conversationIds), readMarkerSchema);
}

export function listenToReadMarkers(
  session: Session,
  conversationIds: string[],
  observer: Observer<ReadMarker[]>,
): Unsubscribe {
  return listenToQuery(createMarkerQuery(session, conversationIds), readMarkerSchema, observer);
}

export async function saveReadMarker(
  session: Session,
  conversationId: string,
  lastReadAt: number,
): Promise<void> {
  const marker: ReadMarker = {
    member_id: session.memberId,
    conversation_id: conversationId,
    last_read_at: lastReadAt,
  };
  const reference = doc(getMarkerCollection(session), conversationId);
  // The rules deny the write if another device has stored a later time.
  await setDoc(reference, encodeTimestamps(marker)).catch(ignorePermissionDenied);
}
