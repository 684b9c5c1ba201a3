// The Firestore SDK does a call's work in microtasks, which run before the next frame. Moving the
// call to a later task lets the frame that answers a tap appear first.
import type { Unsubscribe } from '../types/subscription';

export interface StreamObserver<Value> {
  next: (value: Value) => void;
  error: (error: Error) => void;
}

export function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** Subscribes and unsubscribes in later tasks. `observer` is silenced as soon as it unsubscribes. */
export function deferSubscription<Value>(
  observer: StreamObserver<Value>,
  subscribe: (observer: StreamObserver<Value>) => Unsubscribe,
): Unsubscribe {
  let activeObserver: StreamObserver<Value> | null = observer;
  let unsubscribe: Unsubscribe | null = null;
  const subscribeTimer = setTimeout(() => {
    unsubscribe = subscribe({
      next: (value) => activeObserver?.next(value),
      error: (error) => activeObserver?.error(error),
    });
  });

  return () => {
    activeObserver = null;
    clearTimeout(subscribeTimer);
    if (unsubscribe) setTimeout(unsubscribe);
  };
}
