import { INBOX_FILTER_NAMES } from '@baton/core/conversation/inbox-filters';
import { conversationSchema } from '@baton/core/models/conversation';
import { z } from 'zod';
import { MAX_CACHED_CONVERSATIONS } from '../services/message-cache.service';
import {
  getConversations,
  upsertConversations,
  useConversationStore,
} from '../store/conversation.store';
import { selectList, updateList, useInboxStore } from '../store/inbox.store';
import { mergeReadMarkers, useReadMarkerStore } from '../store/read-marker.store';

// At about 1 KB per conversation the entry stays under 0.5 MB of the 6 MB that Android allows.
const MAX_CACHED_ROWS_PER_LIST = 50;

export const cachedInboxSchema = z.object({
  lists: z.array(
    z.object({ name: z.enum(INBOX_FILTER_NAMES), conversationIds: z.array(z.string()) }),
  ),
  openedIds: z.array(z.string()),
  conversations: z.array(conversationSchema),
  lastReadAtById: z.record(z.string(), z.number().nullable()),
});
type CachedInbox = z.infer<typeof cachedInboxSchema>;

export function createCachedInbox(): CachedInbox {
  const lists = INBOX_FILTER_NAMES.map((name) => {
    const { conversationIds } = selectList(useInboxStore.getState(), name);
    return { name, conversationIds: conversationIds.slice(0, MAX_CACHED_ROWS_PER_LIST) };
  });
  const openedIds = useConversationStore.getState().openedIds.slice(0, MAX_CACHED_CONVERSATIONS);
  const cachedIds = new Set([...lists.flatMap((list) => list.conversationIds), ...openedIds]);
  const markers = Object.entries(useReadMarkerStore.getState().lastReadAtById);
  return {
    lists,
    openedIds,
    conversations: getConversations([...cachedIds]),
    lastReadAtById: Object.fromEntries(markers.filter(([id]) => cachedIds.has(id))),
  };
}

export function restoreInbox(cachedInbox: CachedInbox): void {
  upsertConversations(cachedInbox.conversations);
  mergeReadMarkers(cachedInbox.lastReadAtById);
  useConversationStore.setState(({ openedIds }) => ({
    openedIds: [...new Set([...openedIds, ...cachedInbox.openedIds])],
  }));
  for (const { name, conversationIds } of cachedInbox.lists) updateList(name, { conversationIds });
}
