import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import type { Unsubscribe } from '../types/subscription';

/** Emits the current state and then each change. It may repeat a value. */
export function listenToNetworkState(onChange: (hasNetwork: boolean) => void): Unsubscribe {
  let isInitialReadObsolete = false;

  function emitState({ isConnected }: NetworkState): void {
    isInitialReadObsolete = true;
    // `isInternetReachable` is false on working networks that block Android's validation request.
    onChange(isConnected !== false);
  }

  const subscription = addNetworkStateListener(emitState);
  getNetworkStateAsync().then((state) => {
    if (!isInitialReadObsolete) emitState(state);
  }, console.warn);
  return () => {
    isInitialReadObsolete = true;
    subscription.remove();
  };
}

export function isInBackground(): boolean {
  return AppState.currentState === 'background';
}

/** iOS's transient `inactive` state counts as foreground, because connections stay open in it. */
export function listenToForegroundState(onChange: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) =>
    onChange(state !== 'background'),
  );
  return () => subscription.remove();
}
