import type { Conversation } from '@baton/core/models/conversation';
import { create } from 'zustand';

interface ConversationState {
  conversationsById: Record<string, Conversation>;
}

/** The newest known version of each loaded conversation, from any listener or from the cache. */
export const useConversationStore = create<ConversationState>(() => ({ conversationsById: {} }));

export function upsertConversations(conversations: Conversation[]): void {
  const { conversationsById } = useConversationStore.getState();
  const newerEntries = conversations
    .filter(({ id, updated_at }) => updated_at > (conversationsById[id]?.updated_at ?? 0))
    .map((conversation) => [conversation.id, conversation] as const);
  if (newerEntries.length === 0) return;
  useConversationStore.setState({
    conversationsById: { ...conversationsById, ...Object.fromEntries(newerEntries) },
  });
}
