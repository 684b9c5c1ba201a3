import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../types/subscription';

const OFFLINE_POLL_INTERVAL_MS = 2000;

/**
 * Emits the current state and then each change. It may repeat a value. While offline it also polls,
 * because Android can end on a stale "disconnected" event after it has frozen a background app.
 */
export function listenToNetworkState(onChange: (hasNetwork: boolean) => void): Unsubscribe {
  let pendingRead: Promise<NetworkState> | null = null;
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelRead(): void {
    pendingRead = null;
    clearTimeout(pollTimer);
  }

  function emitState({ isConnected }: NetworkState): void {
    cancelRead();
    // `isInternetReachable` is false on working networks that block Android's validation request.
    const hasNetwork = isConnected !== false;
    if (!hasNetwork) pollTimer = setTimeout(readState, OFFLINE_POLL_INTERVAL_MS);
    onChange(hasNetwork);
  }

  function readState(): void {
    const read = getNetworkStateAsync();
    pendingRead = read;
    read.then((state) => read === pendingRead && emitState(state), console.warn);
  }

  const subscription = addNetworkStateListener(emitState);
  readState();
  return () => {
    cancelRead();
    subscription.remove();
  };
}

/** iOS's transient `inactive` state counts as foreground, because connections stay open in it. */
export function listenToForegroundState(onChange: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) =>
    onChange(state !== 'background'),
  );
  return () => subscription.remove();
}
