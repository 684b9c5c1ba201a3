import { EMPTY_PRESENCE, usePresenceStore } from '../store/presence.store';
import type { PresenceSummary } from '../utils/presence';

/** Who else is in an open conversation. Expired states are removed without a server write. */
export function usePresence(conversationId: string): PresenceSummary {
  return usePresenceStore((state) => state[conversationId] ?? EMPTY_PRESENCE);
}
