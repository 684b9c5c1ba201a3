import { getDependencies } from '../lib/dependencies';
import { getDeviceId } from '../lib/device-id';
import { usePushStore } from '../store/push.store';
import { isCurrentSession, useSessionStore } from '../store/session.store';
import type { PushChannel } from '../types/push';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';
import { combineUnsubscribes } from '../utils/subscriptions';

const { getState, setState } = usePushStore;

export function dismissPush(): void {
  setState({ visiblePush: null });
}

/** Hides and suppresses the conversation's banner until the returned function is called. */
export function muteConversationPushes(conversationId: string): Unsubscribe {
  setState({ mutedConversationId: conversationId });
  if (getState().visiblePush?.conversation_id === conversationId) dismissPush();
  return () => {
    if (getState().mutedConversationId === conversationId) setState({ mutedConversationId: null });
  };
}

function listenToPushes(pushChannel: PushChannel): Unsubscribe {
  // Delivery is at least once.
  const receivedIds = new Set<string>();
  return pushChannel.onReceive((push) => {
    if (receivedIds.has(push.id)) return;
    receivedIds.add(push.id);
    if (push.conversation_id !== getState().mutedConversationId) setState({ visiblePush: push });
  });
}

/** Registers now and after each `join`, which retries a failure and covers a new membership. */
function keepDeviceRegistered(pushChannel: PushChannel, session: Session): Unsubscribe {
  // Concurrent first calls of `getDeviceId` would each create an id.
  const deviceIdPromise = getDeviceId();

  async function registerDevice(): Promise<void> {
    const deviceId = await deviceIdPromise;
    if (isCurrentSession(session)) await pushChannel.register(deviceId);
  }

  registerDevice().catch(console.warn);
  return useSessionStore.subscribe(({ joinStatus }, previousState) => {
    const hasJoined = previousState.joinStatus === 'pending' && joinStatus === 'idle';
    if (hasJoined) registerDevice().catch(console.warn);
  });
}

/** The registration outlives a workspace switch. `signOut` unregisters the device. */
export function startPushSync(session: Session): Unsubscribe {
  const { pushChannel } = getDependencies();
  const resetStore = (): void => setState(usePushStore.getInitialState());
  if (!pushChannel) return resetStore;

  return combineUnsubscribes([
    listenToPushes(pushChannel),
    keepDeviceRegistered(pushChannel, session),
    resetStore,
  ]);
}
