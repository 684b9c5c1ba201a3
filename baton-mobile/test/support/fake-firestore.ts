type Fields = Record<string, unknown>;
type Entry = [path: string, fields: Fields];
type SnapshotHandler = (snapshot: object) => void;
type Constraint = (entries: Entry[]) => Entry[];

/** A document reference or, with `constraints`, a query. */
interface Reference {
  path: string;
  constraints?: Constraint[];
}

const documentsByPath = new Map<string, Fields>();
const listeners = new Set<(changedPath: string) => void>();

export function clearDocuments(): void {
  documentsByPath.clear();
}

export function readDocument(path: string): Fields | undefined {
  return documentsByPath.get(path);
}

/** Null `fields` delete the document. */
export function writeDocument(path: string, fields: Fields | null): void {
  if (fields) documentsByPath.set(path, fields);
  else documentsByPath.delete(path);
  listeners.forEach((listener) => listener(path));
}

function convertDates(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      value instanceof Date ? value.getTime() : value,
    ]),
  );
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

function joinPath(parent: Reference, segments: string[]): string {
  return [parent.path, ...segments].filter(Boolean).join('/');
}

function createSnapshot({ path, constraints }: Reference): object {
  const metadata = { fromCache: false, hasPendingWrites: false };
  if (!constraints) {
    const fields = readDocument(path);
    return { metadata, ref: { path }, exists: () => fields !== undefined, data: () => fields };
  }
  const entries = [...documentsByPath].filter(([entryPath]) => getParentPath(entryPath) === path);
  const docs = constraints
    .reduce((result, applyConstraint) => applyConstraint(result), entries)
    .map(([entryPath]) => createSnapshot({ path: entryPath }));
  return { metadata, docs, docChanges: () => docs.map((doc) => ({ doc })) };
}

function matchesFilter(value: unknown, operator: string, operand: unknown): boolean {
  switch (operator) {
    case '==':
      return value === operand;
    case 'in':
      return Array.isArray(operand) && operand.includes(value);
    case '>':
      return Number(value) > Number(operand);
    case '>=':
      return Number(value) >= Number(operand);
    default:
      throw new Error(`The fake Firestore does not implement the operator "${operator}".`);
  }
}

function listenToSnapshots(
  reference: Reference,
  _options: object,
  observer: SnapshotHandler | { next: SnapshotHandler },
): () => void {
  const onNext = 'next' in observer ? observer.next : observer;
  function handleChange(path: string): void {
    if (path !== reference.path && getParentPath(path) !== reference.path) return;
    // Like the SDK, it never emits synchronously or after unsubscription.
    void Promise.resolve().then(() => {
      if (listeners.has(handleChange)) onNext(createSnapshot(reference));
    });
  }
  listeners.add(handleChange);
  handleChange(reference.path);
  return () => listeners.delete(handleChange);
}

/** An in-memory replacement for the part of `firebase/firestore` that the tested flows call. */
export const firestoreSdk: object = {
  initializeFirestore: () => ({ path: '' }),
  memoryLocalCache: () => ({}),
  memoryEagerGarbageCollector: () => ({}),
  doc: (parent: Reference, ...segments: string[]) => ({ path: joinPath(parent, segments) }),
  collection: (parent: Reference, ...segments: string[]) => ({
    path: joinPath(parent, segments),
    constraints: [],
  }),
  query: ({ path }: Reference, ...constraints: Constraint[]) => ({ path, constraints }),
  where:
    (field: string, operator: string, operand: unknown): Constraint =>
    (entries) =>
      entries.filter(([, fields]) => matchesFilter(fields[field], operator, operand)),
  orderBy:
    (field: string, direction?: string): Constraint =>
    (entries) =>
      entries.sort(
        ([, first], [, second]) =>
          (Number(first[field]) - Number(second[field])) * (direction === 'desc' ? -1 : 1),
      ),
  documentId: () => 'id',
  limit:
    (count: number): Constraint =>
    (entries) =>
      entries.slice(0, count),
  onSnapshot: listenToSnapshots,
  getDocFromServer: (reference: Reference) => Promise.resolve(createSnapshot(reference)),
  getDocsFromServer: (reference: Reference) => Promise.resolve(createSnapshot(reference)),
  setDoc: ({ path }: Reference, fields: Fields) =>
    Promise.resolve(writeDocument(path, convertDates(fields))),
  updateDoc: ({ path }: Reference, fields: Fields) =>
    Promise.resolve(writeDocument(path, { ...readDocument(path), ...fields })),
  deleteDoc: ({ path }: Reference) => Promise.resolve(writeDocument(path, null)),
  serverTimestamp: () => Date.now(),
  disableNetwork: () => Promise.resolve(),
  enableNetwork: () => Promise.resolve(),
};
