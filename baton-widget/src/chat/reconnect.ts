import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { combineCleanups, listenToEvent, watchState } from '../subscriptions';
import type { Unsubscribe } from '../types';
import type { VisitorContext } from './context';
import { signOutIfDeleted } from './firebase';

const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 30_000;

/**
 * Calls `subscribe`, and calls it again with exponential backoff while `isReconnecting` is set.
 * The SDK never restarts a listener after an error, and its own backoff reaches 60 s.
 */
export function subscribeWithReconnect(
  { db, user, store }: VisitorContext,
  subscribe: () => Unsubscribe,
): Unsubscribe {
  let unsubscribe = subscribe();

  function reconnect(): void {
    unsubscribe();
    // The SDK runs these operations and the new listeners in the order of the calls.
    void disableNetwork(db);
    void enableNetwork(db);
    void signOutIfDeleted(user);
    unsubscribe = subscribe();
  }

  function startRetrying(): Unsubscribe {
    let timer: number;
    function scheduleAttempt(delayMs: number): void {
      timer = window.setTimeout(() => {
        reconnect();
        scheduleAttempt(Math.min(delayMs * 2, MAX_DELAY_MS));
      }, delayMs);
    }
    scheduleAttempt(INITIAL_DELAY_MS);
    return combineCleanups(() => clearTimeout(timer), listenToEvent(window, 'online', reconnect));
  }

  return combineCleanups(
    listenToEvent(window, 'offline', () => store.update({ isReconnecting: true })),
    watchState(
      store,
      (state) => state.isReconnecting,
      (isReconnecting) => (isReconnecting ? startRetrying() : undefined),
    ),
    () => unsubscribe(),
  );
}
