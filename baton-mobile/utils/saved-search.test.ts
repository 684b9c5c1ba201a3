import type { Message } from '@baton/core/models/message';
import { buildConversation } from '@baton/core/test/conversation-builder';
import { describe, expect, it } from 'vitest';
import { buildMessage } from '../test/message-builders';
import { searchSavedConversations } from './saved-search';

const conversation = buildConversation('conversation', 1, {
  visitor_label: 'Zoë Müller',
  last_message_preview: 'Thanks for the voucher',
  preview_source: {
    message_id: 'message-9',
    sender_type: 'visitor',
    sender_member_id: null,
    kind: 'reply',
  },
});

function searchMessages(messages: Message[], query: string) {
  return searchSavedConversations([conversation], messages, query);
}

describe('searchSavedConversations', () => {
  it('matches the start of a name without case or accents', () => {
    expect(searchMessages([], 'MULL')).toMatchObject([
      { message_id: null, snippet: 'Zoë Müller', highlights: [{ start: 4, end: 8 }] },
    ]);
  });

  it('matches the preview of a conversation that was never opened', () => {
    expect(searchMessages([], 'voucher')).toMatchObject([{ message_id: 'message-9' }]);
  });

  it('prefers the message that contains every word', () => {
    const messages = [
      buildMessage(1, { body: 'A cracked pot' }),
      buildMessage(2, { body: 'Which pot?' }),
    ];

    expect(searchMessages(messages, 'pot cracked')).toMatchObject([{ message_id: 'message-1' }]);
  });

  it('requires every word somewhere in the conversation', () => {
    expect(searchMessages([], 'zoe voucher')).toHaveLength(1);
    expect(searchMessages([], 'zoe refund')).toEqual([]);
  });

  it('ignores system messages', () => {
    const systemMessage = buildMessage(1, { sender_type: 'system', body: 'Taken over by Ana' });

    expect(searchMessages([systemMessage], 'taken')).toEqual([]);
  });
});
