import type { ZodType } from 'zod';
import { readCacheEntry, writeCacheEntry } from '../lib/storage';
import { listenToForegroundState } from '../services/device.service';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { combineUnsubscribes } from '../utils/subscriptions';

const WRITE_DELAY_MS = 1000;

interface CachedSyncOptions<Value> {
  entryName: string;
  schema: ZodType<Value>;
  /** A change in any of these stores schedules a write of `createValue()`. */
  stores: { subscribe: (listener: () => void) => Unsubscribe }[];
  createValue: () => Value;
  restoreValue: (value: Value) => void;
  /** Called after `restoreValue`, so that cached data never overwrites server data. */
  startListeners: () => Unsubscribe;
}

/** Restores a cache entry, then starts the listeners and keeps the entry current. */
export function startCachedSync<Value>(
  session: Session,
  options: CachedSyncOptions<Value>,
): Unsubscribe {
  let isStopped = false;
  let stopListeners: Unsubscribe | null = null;
  let writeTimer: ReturnType<typeof setTimeout> | null = null;

  function scheduleWrite(): void {
    writeTimer ??= setTimeout(flushWrite, WRITE_DELAY_MS);
  }

  function flushWrite(): void {
    if (writeTimer === null) return;
    clearTimeout(writeTimer);
    writeTimer = null;
    void writeCacheEntry(session, options.entryName, options.createValue());
  }

  void readCacheEntry(session, options.entryName, options.schema).then((value) => {
    if (isStopped) return;
    if (value !== null) options.restoreValue(value);
    stopListeners = combineUnsubscribes([
      ...options.stores.map((store) => store.subscribe(scheduleWrite)),
      // The operating system may terminate a backgrounded app before the timer fires.
      listenToForegroundState(flushWrite),
      options.startListeners(),
    ]);
  });

  return () => {
    isStopped = true;
    flushWrite();
    stopListeners?.();
  };
}
