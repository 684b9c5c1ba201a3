import { decodeTimestamps } from '@baton/core/timestamps';
import { FirebaseError } from 'firebase/app';
import {
  getDocsFromServer,
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { ZodType } from 'zod';
import type { Observer, Unsubscribe } from '../types/subscription';
import { deferSubscription, waitForNextTask, type StreamObserver } from '../utils/deferral';
import { createEmitter } from '../utils/emitter';
import { subscribeWithRetry, type ListenerCallbacks } from './listener-recovery';

// The transition from cached to confirmed data is a metadata change.
const LISTEN_OPTIONS = { includeMetadataChanges: true };

const resyncs = createEmitter();

/** Notifies when the server confirms a listener that had fallen back to cached data. */
export const subscribeToResyncs = resyncs.subscribe;

function parseSnapshot<Value>(snapshot: QueryDocumentSnapshot, schema: ZodType<Value>): Value {
  return schema.parse(decodeTimestamps(snapshot.data({ serverTimestamps: 'estimate' })));
}

/** Forwards server snapshots to `observer`. A snapshot that `parse` rejects becomes an error. */
function createSnapshotObserver<Snapshot extends DocumentSnapshot | QuerySnapshot, Value>(
  parse: (snapshot: Snapshot) => Value,
  observer: Observer<Value>,
  { onSuccess, onFailure }: ListenerCallbacks,
): StreamObserver<Snapshot> {
  let wasFromCache = false;

  function handleError(error: Error): void {
    onFailure();
    observer.onError?.(error);
  }

  function handleSnapshot(snapshot: Snapshot): void {
    const { fromCache } = snapshot.metadata;
    if (wasFromCache && !fromCache) resyncs.emit();
    wasFromCache = fromCache;
    if (fromCache) return;

    let value: Value;
    try {
      value = parse(snapshot);
    } catch (cause: unknown) {
      console.error(cause);
      handleError(new Error('A snapshot does not match its schema.', { cause }));
      return;
    }
    onSuccess();
    observer.onValue(value);
  }

  return { next: handleSnapshot, error: handleError };
}

/** A rejection handler that rethrows every error except a denial by the security rules. */
export function ignorePermissionDenied(error: unknown): void {
  if (!(error instanceof FirebaseError && error.code === 'permission-denied')) throw error;
}

export async function fetchQuery<Value>(query: Query, schema: ZodType<Value>): Promise<Value[]> {
  await waitForNextTask();
  const snapshot = await getDocsFromServer(query);
  return snapshot.docs.map((document) => parseSnapshot(document, schema));
}

/**
 * Emits only snapshots that the server has confirmed, and resubscribes after an error.
 * An unchanged document has the same object identity in consecutive values.
 */
export function listenToQuery<Value>(
  query: Query,
  schema: ZodType<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  return subscribeWithRetry((callbacks) => {
    const valuesByPath = new Map<string, Value>();
    const parseOnce = (document: QueryDocumentSnapshot): Value => {
      const value = valuesByPath.get(document.ref.path) ?? parseSnapshot(document, schema);
      valuesByPath.set(document.ref.path, value);
      return value;
    };
    const { next, error } = createSnapshotObserver(
      (snapshot: QuerySnapshot) => snapshot.docs.map(parseOnce),
      observer,
      callbacks,
    );
    const handleSnapshot = (snapshot: QuerySnapshot): void => {
      for (const change of snapshot.docChanges()) valuesByPath.delete(change.doc.ref.path);
      next(snapshot);
    };
    return deferSubscription({ next: handleSnapshot, error }, (snapshotObserver) =>
      onSnapshot(query, LISTEN_OPTIONS, snapshotObserver),
    );
  });
}

/**
 * Emits only snapshots that the server has confirmed, and resubscribes after an error.
 * The value is null if the document does not exist.
 */
export function listenToDocument<Value>(
  reference: DocumentReference,
  schema: ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  const parse = (snapshot: DocumentSnapshot): Value | null =>
    snapshot.exists() ? parseSnapshot(snapshot, schema) : null;
  return subscribeWithRetry((callbacks) =>
    deferSubscription(createSnapshotObserver(parse, observer, callbacks), (snapshotObserver) =>
      onSnapshot(reference, LISTEN_OPTIONS, snapshotObserver),
    ),
  );
}
