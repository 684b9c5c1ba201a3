import { queryClient } from '../lib/query-client';
import { useSessionStore } from '../store/session.store';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { combineUnsubscribes } from '../utils/subscriptions';
import { startConnectionSync } from './connection.sync';
import { startControlSync } from './control.sync';
import { startDeletionRequestSync } from './deletion-request.sync';
import { startDeviceReleaseSync } from './device-release.sync';
import { startDirectorySync } from './directory.sync';
import { startDraftSync } from './draft.sync';
import { startInboxSync } from './inbox.sync';
import { startOutboxSync } from './outbox.sync';
import { startNotificationSync } from './notification.sync';
import { startPushSync } from './push.sync';
import { startAccessSync, startAuthSync, startMembershipSync } from './session.sync';
import { startSettingsSync } from './settings.sync';
import { startThreadSync } from './thread.sync';

/** Started in this order when a workspace opens, and stopped in reverse when its session ends. */
const SESSION_SYNCS: ((session: Session) => Unsubscribe)[] = [
  startAccessSync,
  startConnectionSync,
  startDirectorySync,
  startSettingsSync,
  startInboxSync,
  startThreadSync,
  startDraftSync,
  startOutboxSync,
  startControlSync,
  startNotificationSync,
  startDeletionRequestSync,
  startPushSync,
];

function startSessionSyncs(session: Session): Unsubscribe {
  const stopFunctions = SESSION_SYNCS.map((startSync) => startSync(session)).reverse();
  return combineUnsubscribes(stopFunctions);
}

/** Follows the signed-in user and runs each domain's sync for the lifetime of a session. */
export function startAppSync(): Unsubscribe {
  let stopSessionSyncs: Unsubscribe | null = null;
  const unsubscribeFromSession = useSessionStore.subscribe(({ session }, previousState) => {
    if (session === previousState.session) return;
    stopSessionSyncs?.();
    queryClient.clear();
    stopSessionSyncs = session && startSessionSyncs(session);
  });

  return combineUnsubscribes([
    startAuthSync(),
    startMembershipSync(),
    startDeviceReleaseSync(),
    () => useSessionStore.setState(useSessionStore.getInitialState()),
    unsubscribeFromSession,
  ]);
}
