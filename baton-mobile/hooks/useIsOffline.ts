import { useConnectionStore } from '../store/connection.store';

/** True while the device has no network. False while reconnecting, when a command may succeed. */
export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.status === 'offline');
}
