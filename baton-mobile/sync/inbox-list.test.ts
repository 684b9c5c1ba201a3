import { getInboxFilter } from '@baton/core/conversation/inbox-filters';
import { array, assert, asyncProperty, constantFrom, nat, oneof, record } from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { InboxListState } from '../store/inbox.store';
import { FakeConversationServer } from '../test/support/fake-conversation-server';
import { ChangeFeed } from './change-feed';
import { InboxList } from './inbox-list';

function flushPromises(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

function writeConversations(server: FakeConversationServer, prefix: string, count: number): void {
  for (let index = 0; index < count; index += 1) server.writeConversation(`${prefix}-${index}`);
}

/** Opens the New tab of a workspace in which `chat-0` is the oldest conversation. */
async function openList(conversationCount: number, laterPageCount = 0) {
  const filter = getInboxFilter('new', 'ana');
  const server = new FakeConversationServer(filter);
  writeConversations(server, 'chat', conversationCount);
  const state: InboxListState = { conversationIds: [], status: 'loading', nextPageStatus: 'none' };
  const feed = new ChangeFeed({
    source: server,
    onChanges: (changes) => list.applyChanges(changes),
    onOverflow: () => list.discardLaterPages(),
  });
  const list: InboxList = new InboxList({
    filter,
    source: server,
    firstPageSize: 21,
    startChangeFeed: () => feed.start(),
    onConversations: () => undefined,
    onState: (fields) => Object.assign(state, fields),
  });
  await flushPromises();
  for (let index = 0; index < laterPageCount; index += 1) await list.loadNextPage();
  return { server, list, state, getServerIds: () => server.getMatches().map(({ id }) => id) };
}

describe('InboxList', () => {
  it('loads only the first page of a large workspace', async () => {
    const { state, getServerIds } = await openList(500);

    expect(state.conversationIds).toEqual(getServerIds().slice(0, 21));
    expect(state.nextPageStatus).toBe('available');
  });

  it('pages to the end', async () => {
    const { state, getServerIds } = await openList(80, 2);

    expect(state).toMatchObject({ conversationIds: getServerIds(), nextPageStatus: 'none' });
  });

  it('has no repeat or gap when the oldest visitor writes while a page loads', async () => {
    const { server, list, state, getServerIds } = await openList(80);

    const secondPage = list.loadNextPage();
    server.writeConversation('chat-0');
    await secondPage;
    await list.loadNextPage();

    expect(state.conversationIds).toEqual(getServerIds());
  });

  it('retains the rows that new conversations displace from the first page', async () => {
    const { server, state, getServerIds } = await openList(80, 1);

    writeConversations(server, 'later', 5);

    expect(state.conversationIds).toEqual(getServerIds().slice(0, 56));
  });

  it('removes a row on a later page when it stops matching the filter', async () => {
    const { server, state } = await openList(40, 1);
    expect(state.conversationIds).toContain('chat-3');

    server.writeConversation('chat-3', { status: 'resolved' });

    expect(state.conversationIds).not.toContain('chat-3');
  });

  it('catches up on more changes than the feed window after an outage', async () => {
    const { server, state, getServerIds } = await openList(40, 1);

    server.setIsConnected(false);
    server.writeConversation('chat-3', { status: 'resolved' });
    writeConversations(server, 'later', 100);
    server.setIsConnected(true);
    await flushPromises();

    expect(state.conversationIds).toEqual(getServerIds());
  });

  it('restarts from the first page when an outage exceeds the catch-up limit', async () => {
    const { server, state, getServerIds } = await openList(40, 1);

    server.setIsConnected(false);
    writeConversations(server, 'later', 400);
    server.setIsConnected(true);
    await flushPromises();

    expect(state.conversationIds).toEqual(getServerIds().slice(0, 21));
  });

  it('retries a failed page after a reconnect', async () => {
    const { server, list, state, getServerIds } = await openList(80, 1);
    server.setIsConnected(false);
    await list.loadNextPage();
    expect(state.nextPageStatus).toBe('failed');

    server.setIsConnected(true);
    await flushPromises();

    expect(state.conversationIds).toEqual(getServerIds());
  });

  it('equals a prefix of the server’s list after any writes, outages and page loads', async () => {
    const write = record({ index: nat(150), status: constantFrom('new', 'resolved') });
    const step = oneof(
      constantFrom('page', 'disconnect', 'connect'),
      array(write, { maxLength: 80, size: 'max' }),
    );

    await assert(
      asyncProperty(array(step, { maxLength: 20, size: 'max' }), async (steps) => {
        const { server, list, state, getServerIds } = await openList(100);
        for (const step of [...steps, 'connect' as const]) {
          if (step === 'page') void list.loadNextPage();
          else if (typeof step === 'string') server.setIsConnected(step === 'connect');
          else
            step.forEach(({ index, status }) =>
              server.writeConversation(`chat-${index}`, { status }),
            );
          await flushPromises();
        }
        const rowCount = state.nextPageStatus === 'none' ? Infinity : state.conversationIds.length;
        expect(state.conversationIds).toEqual(getServerIds().slice(0, rowCount));
      }),
      { seed: 1 },
    );
  });
});
