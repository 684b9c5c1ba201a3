import { getMemberCollectionPath } from '@baton/core/paths';
import { disableNetwork, doc, enableNetwork, getDocFromServer } from 'firebase/firestore';
import { getDependencies } from '../lib/dependencies';
import { ignorePermissionDenied } from '../lib/firestore';
import { retryFailedListeners } from '../lib/listener-recovery';
import type { Session } from '../types/session';

// No such document exists. The SDK would answer for a listened document without a round trip.
const PROBE_DOCUMENT_ID = 'connection-probe';

/** Resolves when Firestore responds. On a stalled connection it may never settle. */
export async function probeServer({ workspaceId, memberId }: Session): Promise<void> {
  const path = getMemberCollectionPath(workspaceId, memberId, 'read_markers');
  const reference = doc(getDependencies().db, path, PROBE_DOCUMENT_ID);
  // A denial is also a response.
  await getDocFromServer(reference).catch(ignorePermissionDenied);
}

/** Reopens Firestore's streams now, which bypasses the SDK's own backoff. */
export async function resetConnection(): Promise<void> {
  const { db } = getDependencies();
  await disableNetwork(db);
  await enableNetwork(db);
  retryFailedListeners();
}
