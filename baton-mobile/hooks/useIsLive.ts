import { useConnectionStore } from '../store/connection.store';

/** True while listeners receive the server's changes. False while offline or reconnecting. */
export function useIsLive(): boolean {
  return useConnectionStore((state) => state.status === 'live');
}
