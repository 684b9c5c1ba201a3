import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodType } from 'zod';
import type { Session } from '../types/session';

const OWNER_KEY = 'baton/owner';
const USER_KEY_PREFIX = 'baton/user/';

// Incrementing a version abandons that namespace's entries; `setStorageOwner` then deletes them.
const CACHE_NAMESPACE = 'cache-v1';
const DURABLE_NAMESPACE = 'durable-v1';

/** A `Session`, or a `uid` alone for entries that belong to no workspace. */
export type StorageScope = Pick<Session, 'uid'> & Partial<Session>;

let ownerUid: string | null = null;

function getKeyPrefix(namespace: string, uid: string): string {
  return `${USER_KEY_PREFIX}${uid}/${namespace}/`;
}

function getKey(namespace: string, scope: StorageScope, name: string): string {
  return `${getKeyPrefix(namespace, scope.uid)}${scope.workspaceId ?? ''}/${name}`;
}

function parseEntry<Value>(json: string | null, schema: ZodType<Value>): Value | null {
  try {
    return json === null ? null : schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

async function writeEntry(namespace: string, scope: StorageScope, name: string, value: unknown) {
  if (scope.uid !== ownerUid) return;
  await AsyncStorage.setItem(getKey(namespace, scope, name), JSON.stringify(value));
}

function isOwnerKey(key: string): boolean {
  return [CACHE_NAMESPACE, DURABLE_NAMESPACE].some(
    (namespace) => ownerUid !== null && key.startsWith(getKeyPrefix(namespace, ownerUid)),
  );
}

/**
 * Accepts writes from `uid` only and deletes every other user's entries. With null it deletes all
 * entries, and a write that arrives after the sign-out is discarded.
 */
export async function setStorageOwner(uid: string | null): Promise<void> {
  ownerUid = uid;
  await (uid ? AsyncStorage.setItem(OWNER_KEY, uid) : AsyncStorage.removeItem(OWNER_KEY));
  const keys = await AsyncStorage.getAllKeys();
  const staleKeys = keys.filter((key) => key.startsWith(USER_KEY_PREFIX) && !isOwnerKey(key));
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}

/** The `uid` of the last `setStorageOwner` call, which may have preceded a restart. */
export function readStorageOwner(): Promise<string | null> {
  return AsyncStorage.getItem(OWNER_KEY).catch(() => null);
}

/** Reads a copy of server data. Resolves to null if it is missing, unreadable or fails `schema`. */
export async function readCacheEntry<Value>(
  scope: StorageScope,
  name: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  const json = await AsyncStorage.getItem(getKey(CACHE_NAMESPACE, scope, name)).catch(() => null);
  return parseEntry(json, schema);
}

/** Never rejects: the server has the data, so a failed write costs only a cache miss. */
export function writeCacheEntry(scope: StorageScope, name: string, value: unknown): Promise<void> {
  return writeEntry(CACHE_NAMESPACE, scope, name, value).catch(console.warn);
}

export function removeCacheEntry(scope: StorageScope, name: string): Promise<void> {
  return AsyncStorage.removeItem(getKey(CACHE_NAMESPACE, scope, name)).catch(console.warn);
}

/** Reads data that exists only on this device. Resolves to null if it is missing or fails `schema`. */
export async function readDurableEntry<Value>(
  scope: StorageScope,
  name: string,
  schema: ZodType<Value>,
): Promise<Value | null> {
  return parseEntry(await AsyncStorage.getItem(getKey(DURABLE_NAMESPACE, scope, name)), schema);
}

/** Rejects if the write fails, so that the caller can keep the user's text. */
export function writeDurableEntry(
  scope: StorageScope,
  name: string,
  value: unknown,
): Promise<void> {
  return writeEntry(DURABLE_NAMESPACE, scope, name, value);
}
