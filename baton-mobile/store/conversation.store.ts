import type { Conversation } from '@baton/core/models/conversation';
import { create } from 'zustand';

interface ConversationState {
  conversationsById: Record<string, Conversation>;
  /** The conversations that the member has opened, most recent first. */
  openedIds: string[];
}

/** The newest known version of each loaded conversation, from any listener or from the cache. */
export const useConversationStore = create<ConversationState>(() => ({
  conversationsById: {},
  openedIds: [],
}));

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

/** Omits ids that are not loaded. */
export function getConversations(ids: string[]): Conversation[] {
  const { conversationsById } = useConversationStore.getState();
  return ids.flatMap((id) => conversationsById[id] ?? []);
}

export function recordOpenedConversation(id: string): void {
  useConversationStore.setState(({ openedIds }) => ({
    openedIds: [...new Set([id, ...openedIds])],
  }));
}
