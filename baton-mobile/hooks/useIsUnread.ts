import { isUnread } from '@baton/core/conversation/state';
import type { Conversation } from '@baton/core/models/conversation';
import { useReadMarkerStore } from '../store/read-marker.store';

/** False until the marker has loaded, so that a read conversation never flashes as unread. */
export function useIsUnread(conversation: Conversation): boolean {
  const lastReadAt = useReadMarkerStore((state) => state.lastReadAtById[conversation.id]);
  return lastReadAt !== undefined && isUnread(conversation, lastReadAt);
}
