import { describe, expect, it } from 'vitest';
import type { Conversation } from '../models/conversation';
import { buildConversation } from '../test/conversation-builder';
import { filterConversations, getInboxFilter, type InboxFilterName } from './inbox-filters';

function getMatchingIds(name: InboxFilterName, conversations: Conversation[]): string[] {
  return filterConversations(conversations, getInboxFilter(name, 'ana')).map(({ id }) => id);
}

describe('inbox filters', () => {
  const conversations = [
    buildConversation('resolved-unassigned', 1, { status: 'resolved' }),
    buildConversation('resolved-ana', 2, { status: 'resolved', assignee_id: 'ana' }),
    buildConversation('active-ben', 3, { status: 'active', assignee_id: 'ben' }),
    buildConversation('active-ana', 4, { status: 'active', assignee_id: 'ana' }),
    buildConversation('active-unassigned', 5, { status: 'active' }),
    buildConversation('new', 6),
  ];

  it.each<[InboxFilterName, string[]]>([
    ['new', ['new']],
    ['unassigned', ['new', 'active-unassigned']],
    ['mine', ['active-ana']],
    ['active', ['active-unassigned', 'active-ana', 'active-ben']],
    ['resolved', ['resolved-ana', 'resolved-unassigned']],
    ['all', conversations.map(({ id }) => id).reverse()],
  ])('lists the %s tab newest first', (name, expectedIds) => {
    expect(getMatchingIds(name, conversations)).toEqual(expectedIds);
  });

  it('lists the conversations that need a human by longest wait', () => {
    const ids = getMatchingIds('needs_human', [
      buildConversation('short-wait', 9, { needs_human: 'ai_failed', waiting_since: 8 }),
      buildConversation('long-wait', 7, { needs_human: 'unanswered', waiting_since: 2 }),
      buildConversation('answered', 5),
    ]);

    expect(ids).toEqual(['long-wait', 'short-wait']);
  });

  it('breaks ties by the code points of the id, as Firestore does', () => {
    const tied = ['B', 'a', 'C'].map((id) => buildConversation(id, 1));

    expect(getMatchingIds('all', tied)).toEqual(['a', 'C', 'B']);
  });
});
