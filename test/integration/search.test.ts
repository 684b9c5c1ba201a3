import type { Message } from '@baton/core/models/message';
import { beforeAll, describe, expect, it } from 'vitest';
import { createInProcessBackend, type InProcessWorkspace } from '../support/backend';

describe('search', () => {
  const backend = createInProcessBackend();
  let workspace: InProcessWorkspace;
  let messages: Message[];

  async function searchHits(query: string, searchedWorkspace = workspace) {
    return (await searchedWorkspace.operator.run('search', { query })).hits;
  }

  beforeAll(async () => {
    workspace = await backend.createWorkspace();
    const visitor = workspace.createVisitor();
    const { conversation_id } = await visitor.run('sendMessage', {
      client_id: 'first',
      body: 'The terracotta pot arrived broken',
      name: 'Zoë Işık',
      email: 'zoe@garden.example',
    });
    await visitor.run('sendMessage', { client_id: 'chinese', body: '我想退货，花盆碎了' });
    await workspace.admin.run('sendMessage', {
      conversation_id,
      client_id: 'note',
      kind: 'note',
      body: 'Ask the constructor for a new pot',
    });
    await visitor.send('👍');
    await workspace.admin.run('takeOver', { conversation_id });
    await workspace.createConversation({ body: 'Do you sell lavender?' });
    messages = await backend.store.readMessages(workspace.id, conversation_id);
  });

  it.each([
    ['the start of a word', 'TERRA', 'first'],
    ['a note', 'constructor', 'note'],
    ['a word in text without spaces', '花盆', 'chinese'],
    ['the newest of several messages', 'pot', 'note'],
    ['the message that has every word', 'pot broken', 'first'],
    ['words in different messages', 'broken zoe 退货', 'first'],
  ])('finds %s', async (_, query, clientId) => {
    const expectedMessage = messages.find(({ client_id }) => client_id === clientId);
    expect(await searchHits(query)).toMatchObject([{ message_id: expectedMessage?.id }]);
  });

  it.each([
    ['a name without its accents', 'zoe isik'],
    ['an email address', 'zoe@garden.example'],
  ])('finds a visitor by %s', async (_, query) => {
    expect(await searchHits(query)).toMatchObject([{ message_id: null }]);
  });

  it.each([
    ['a system message', 'taken over'],
    ['words in different conversations', 'pot lavender'],
    ['the middle of a word', 'cotta'],
    ['punctuation', '?!'],
  ])('does not match %s', async (_, query) => {
    expect(await searchHits(query)).toEqual([]);
  });

  it('does not match another workspace', async () => {
    expect(await searchHits('terracotta', await backend.createWorkspace())).toEqual([]);
  });

  it('pages from the newest conversation to the oldest', async () => {
    const pagedWorkspace = await backend.createWorkspace();
    const expectedIds = [];
    for (let index = 0; index < 23; index += 1) {
      backend.advanceTime(1000);
      expectedIds.unshift((await pagedWorkspace.createConversation()).id);
    }
    const firstPage = await pagedWorkspace.admin.run('search', { query: 'order' });
    const lastPage = await pagedWorkspace.admin.run('search', {
      query: 'order',
      cursor: firstPage.cursor,
    });
    expect([...firstPage.hits, ...lastPage.hits].map((hit) => hit.conversation_id)).toEqual(
      expectedIds,
    );
    expect(lastPage.cursor).toBeNull();
  });
});
