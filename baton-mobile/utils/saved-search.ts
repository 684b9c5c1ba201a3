import type { SearchHit } from '@baton/core/commands/team';
import type { Conversation } from '@baton/core/models/conversation';
import type { Message } from '@baton/core/models/message';
import { createSnippet, findHighlights } from '@baton/core/search/snippet';
import { matchesQuery } from '@baton/core/search/terms';

type SearchableMessage = Pick<Message, 'id' | 'sender_type' | 'body'>;

/** The newest message with every word of `query`, or else the newest with any of them. */
function findBestMessage(
  messages: SearchableMessage[],
  query: string,
): SearchableMessage | undefined {
  return (
    messages.findLast(({ body }) => matchesQuery([body], query)) ??
    messages.findLast(({ body }) => findHighlights(body, query).length > 0)
  );
}

function findHit(
  conversation: Conversation,
  messages: SearchableMessage[],
  query: string,
): SearchHit | null {
  const { id, visitor_label } = conversation;
  if (!matchesQuery([visitor_label, ...messages.map(({ body }) => body)], query)) return null;
  const message = matchesQuery([visitor_label], query) ? null : findBestMessage(messages, query);
  return {
    conversation_id: id,
    conversation,
    message_id: message?.id ?? null,
    ...createSnippet(message?.body ?? visitor_label, query),
  };
}

/** The saved messages of one conversation, and its preview if that message is not among them. */
function getSearchableMessages(
  conversation: Conversation,
  savedMessages: Message[],
): SearchableMessage[] {
  const messages: SearchableMessage[] = savedMessages.filter(
    (message) => message.conversation_id === conversation.id,
  );
  const { preview_source: source, last_message_preview: body } = conversation;
  if (source && !messages.some(({ id }) => id === source.message_id)) {
    messages.push({ id: source.message_id, sender_type: source.sender_type, body });
  }
  return messages.filter((message) => message.sender_type !== 'system');
}

/** Applies the server's matching rules to the data on this device. Hits are newest first. */
export function searchSavedConversations(
  conversations: Conversation[],
  savedMessages: Message[],
  query: string,
): SearchHit[] {
  return conversations
    .flatMap(
      (conversation) =>
        findHit(conversation, getSearchableMessages(conversation, savedMessages), query) ?? [],
    )
    .sort(
      (first, second) => second.conversation.last_message_at - first.conversation.last_message_at,
    );
}
