import { RefusalError } from '@baton/core/errors';
import { encodeTimestamps } from '@baton/core/timestamps';
import {
  GrpcStatus,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type PartialWithFieldValue,
  type Precondition,
  type Query,
  type SetOptions,
  type WithFieldValue,
} from 'firebase-admin/firestore';
import pRetry, { type Options } from 'p-retry';

const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ABORTED,
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];
// After these the commit may have been applied. A rerun recognizes that as a replay.
const TRANSIENT_CODES: unknown[] = [GrpcStatus.INTERNAL, GrpcStatus.UNKNOWN];

const RETRY_OPTIONS: Options = {
  retries: Infinity,
  maxRetryTime: 30_000,
  // Shorter delays lengthen a burst, because failed attempts slow the one that succeeds.
  minTimeout: 20,
  maxTimeout: 250,
  factor: 1.15,
  randomize: true,
  shouldRetry: ({ error }) =>
    'code' in error && [...CONFLICT_CODES, ...TRANSIENT_CODES].includes(error.code),
};

/** The write methods that `Transaction` and `WriteBatch` share. */
export interface Writer {
  create<Model>(ref: DocumentReference<Model>, data: WithFieldValue<Model>): unknown;
  set<Model>(
    ref: DocumentReference<Model>,
    data: PartialWithFieldValue<Model>,
    options: SetOptions,
  ): unknown;
  set<Model>(ref: DocumentReference<Model>, data: WithFieldValue<Model>): unknown;
  update<Model>(
    ref: DocumentReference<Model>,
    data: DocumentData,
    precondition?: Precondition,
  ): unknown;
  delete<Model>(ref: DocumentReference<Model>): unknown;
}

export type Reader = Pick<Firestore, 'getAll'>;

/** Reads, then staged writes that commit atomically. It may run several times. */
export interface UnitOfWork {
  reader: Reader;
  writer: Writer;
  isTransaction: boolean;
}

type Work<Result> = (unit: UnitOfWork) => Promise<Result>;

/** Commits only if no document that `work` read has changed. */
export function runInTransaction<Result>(db: Firestore, work: Work<Result>): Promise<Result> {
  // `runTransaction` does not itself retry a failed precondition.
  return pRetry(
    () =>
      db.runTransaction((transaction) =>
        work({ reader: transaction, writer: transaction, isTransaction: true }),
      ),
    RETRY_OPTIONS,
  );
}

/** Takes no locks. `work` guards its writes with preconditions and is rerun when one fails. */
export function runOptimistically<Result>(db: Firestore, work: Work<Result>): Promise<Result> {
  return pRetry(async () => {
    const batch = db.batch();
    const result = await work({ reader: db, writer: batch, isTransaction: false });
    await batch.commit();
    return result;
  }, RETRY_OPTIONS);
}

export type References<Models> = { [Index in keyof Models]: DocumentReference<Models[Index]> };
export type Snapshots<Models> = { [Index in keyof Models]: DocumentSnapshot<Models[Index]> };

/** Reads documents of different models in one round trip. */
export function readDocuments<Models extends unknown[]>(
  reader: Reader,
  ...refs: References<Models>
): Promise<Snapshots<Models>> {
  // `getAll` applies each reference's converter, but its type admits only one model.
  return reader.getAll(...(refs as DocumentReference[])) as Promise<Snapshots<Models>>;
}

export async function readQuery<Model>(query: Query<Model>): Promise<Model[]> {
  return (await query.get()).docs.map((snapshot) => snapshot.data());
}

/** Returns the snapshot's data, or refuses with `NOT_FOUND`. */
export function requireData<Model>(snapshot: DocumentSnapshot<Model>, message?: string): Model {
  const data = snapshot.data();
  if (data === undefined) throw new RefusalError({ code: 'NOT_FOUND' }, message);
  return data;
}

/** Compare-and-set: stages a write that fails if the document has changed since `snapshot`. */
export function writeIfUnchanged<Model extends object>(
  writer: Writer,
  snapshot: Pick<DocumentSnapshot<Model>, 'ref' | 'updateTime'>,
  fields: Partial<Model>,
): void {
  const ref = snapshot.ref.withConverter(null);
  if (snapshot.updateTime)
    writer.update(ref, encodeTimestamps(fields), { lastUpdateTime: snapshot.updateTime });
  else writer.create(ref, encodeTimestamps(fields));
}
