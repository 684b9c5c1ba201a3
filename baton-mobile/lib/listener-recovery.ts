import type { Unsubscribe } from '../types/subscription';
import { getBackoffDelay } from '../utils/backoff';
import { createEmitter } from '../utils/emitter';

export interface ListenerCallbacks {
  /** The listener has received a snapshot from the server. */
  onSuccess: () => void;
  /** The listener has terminated with an error, or has received an invalid snapshot. */
  onFailure: () => void;
}

/** The resubscribe function of each listener that has failed and has not yet recovered. */
const failedListeners = new Set<() => void>();
const failedCountChanges = createEmitter<number>();

export const subscribeToFailedListenerCount = failedCountChanges.subscribe;

/** Resubscribes every failed listener without waiting for its backoff delay. */
export function retryFailedListeners(): void {
  [...failedListeners].forEach((resubscribe) => resubscribe());
}

/** Calls `subscribe`, and again with exponential backoff after each failure. */
export function subscribeWithRetry(
  subscribe: (callbacks: ListenerCallbacks) => Unsubscribe,
): Unsubscribe {
  let retryCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  const callbacks = { onSuccess: clearFailure, onFailure: scheduleRetry };
  let unsubscribe = subscribe(callbacks);

  function resubscribe(): void {
    clearTimeout(retryTimer);
    unsubscribe();
    unsubscribe = subscribe(callbacks);
  }

  function scheduleRetry(): void {
    clearTimeout(retryTimer);
    retryTimer = setTimeout(resubscribe, getBackoffDelay(retryCount));
    retryCount += 1;
    failedListeners.add(resubscribe);
    failedCountChanges.emit(failedListeners.size);
  }

  function clearFailure(): void {
    retryCount = 0;
    if (failedListeners.delete(resubscribe)) failedCountChanges.emit(failedListeners.size);
  }

  return () => {
    clearTimeout(retryTimer);
    unsubscribe();
    clearFailure();
  };
}
