import { decodeTimestamps } from '@baton/core/timestamps';
import {
  getDocsFromServer,
  onSnapshot,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { ZodType } from 'zod';
import type { Observer, Unsubscribe } from '../types/subscription';

function parseSnapshot<Value>(snapshot: QueryDocumentSnapshot, schema: ZodType<Value>): Value {
  return schema.parse(decodeTimestamps(snapshot.data({ serverTimestamps: 'estimate' })));
}

export async function fetchQuery<Value>(query: Query, schema: ZodType<Value>): Promise<Value[]> {
  const snapshot = await getDocsFromServer(query);
  return snapshot.docs.map((document) => parseSnapshot(document, schema));
}

/** Emits only snapshots that the server has confirmed. */
export function listenToQuery<Value>(
  query: Query,
  schema: ZodType<Value>,
  observer: Observer<Value[]>,
): Unsubscribe {
  return onSnapshot(
    query,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      observer.onValue(snapshot.docs.map((document) => parseSnapshot(document, schema)));
    },
    observer.onError,
  );
}

/** Emits only snapshots that the server has confirmed; null if the document does not exist. */
export function listenToDocument<Value>(
  reference: DocumentReference,
  schema: ZodType<Value>,
  observer: Observer<Value | null>,
): Unsubscribe {
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      observer.onValue(snapshot.exists() ? parseSnapshot(snapshot, schema) : null);
    },
    observer.onError,
  );
}
