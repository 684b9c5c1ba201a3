import { listRevokedDeviceIds, removeRevokedDeviceId, revokeDeviceId } from '../lib/device-id';
import { callReleaseDevice } from '../services/command.service';
import { listenToNetworkState } from '../services/device.service';
import { useSessionStore } from '../store/session.store';
import type { Unsubscribe } from '../types/subscription';
import { getBackoffDelay } from '../utils/backoff';
import { combineUnsubscribes } from '../utils/subscriptions';

async function releaseRevokedDevices(): Promise<void> {
  for (const deviceId of await listRevokedDeviceIds()) {
    await callReleaseDevice(deviceId);
    await removeRevokedDeviceId(deviceId);
  }
}

/** Also emits at a signed-out launch, in case the app was terminated during a sign-out. */
function listenToSignOuts(onSignOut: () => void): Unsubscribe {
  return useSessionStore.subscribe(({ user, isRestoring }, previousState) => {
    const hasUserLeft = previousState.user !== null && previousState.user.uid !== user?.uid;
    const isSignedOutLaunch = previousState.isRestoring && !isRestoring && user === null;
    if (hasUserLeft || isSignedOutLaunch) onSignOut();
  });
}

/**
 * A push channel cannot delete its subscriptions when a sign-in expires or ends offline. This
 * revokes the device id at each sign-out, and retries until the server has deleted them. The next
 * sign-in gets a new id, so a late request cannot affect it.
 */
export function startDeviceReleaseSync(): Unsubscribe {
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function releaseWithRetry(retryCount = 0): void {
    releaseRevokedDevices().catch(() => {
      clearTimeout(retryTimer);
      retryTimer = setTimeout(() => releaseWithRetry(retryCount + 1), getBackoffDelay(retryCount));
    });
  }

  return combineUnsubscribes([
    listenToSignOuts(() => void revokeDeviceId().then(() => releaseWithRetry(), console.warn)),
    listenToNetworkState(() => releaseWithRetry()),
    () => clearTimeout(retryTimer),
  ]);
}
