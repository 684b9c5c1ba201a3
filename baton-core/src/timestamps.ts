// Timestamps are epoch milliseconds in memory and Firestore timestamps in storage.
// The name of every timestamp field ends in `_at` or `_since`.
const TIMESTAMP_FIELD_PATTERN = /_(at|since)$/;

type Fields = Record<string, unknown>;

function isFirestoreTimestamp(value: unknown): value is { toMillis(): number } {
  return typeof value === 'object' && value !== null && 'toMillis' in value;
}

/** Converts top-level timestamp fields to `Date`, which both Firestore SDKs store as timestamps. */
export function encodeTimestamps(fields: object): Fields {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]: [string, unknown]) => [
      name,
      typeof value === 'number' && TIMESTAMP_FIELD_PATTERN.test(name) ? new Date(value) : value,
    ]),
  );
}

/** Converts top-level Firestore timestamps to epoch milliseconds. */
export function decodeTimestamps(fields: Fields): Fields {
  return Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [
      name,
      isFirestoreTimestamp(value) ? Math.floor(value.toMillis()) : value,
    ]),
  );
}
