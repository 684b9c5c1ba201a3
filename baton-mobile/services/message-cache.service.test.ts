import { beforeEach, expect, it, vi } from 'vitest';
import { buildMessage } from '../test/message-builders';
import {
  MAX_CACHED_BYTES,
  MAX_CACHED_CONVERSATIONS,
  readAllCachedMessages,
  readCachedMessages,
  writeCachedMessages,
} from './message-cache.service';

const SESSION = { uid: 'uid', workspaceId: 'workspace', memberId: 'ana' };

const storedEntries = vi.hoisted(() => new Map<string, unknown>());
vi.mock('../lib/storage', () => ({
  readCacheEntry: async (_scope: unknown, name: string) => storedEntries.get(name) ?? null,
  writeCacheEntry: async (_scope: unknown, name: string, value: unknown) =>
    storedEntries.set(name, value),
  removeCacheEntry: async (_scope: unknown, name: string) => storedEntries.delete(name),
}));

function cacheConversation(conversationId: string, body = 'Hello'): Promise<void> {
  return writeCachedMessages(SESSION, conversationId, [
    buildMessage(1, { conversation_id: conversationId, body }),
  ]);
}

async function getCachedConversationIds(): Promise<string[]> {
  return (await readAllCachedMessages(SESSION)).map((message) => message.conversation_id);
}

beforeEach(() => storedEntries.clear());

it('indexes every conversation when writes overlap', async () => {
  await Promise.all([cacheConversation('first'), cacheConversation('second')]);
  expect(await getCachedConversationIds()).toEqual(['second', 'first']);
});

it('deletes the least recently written conversation over the count cap', async () => {
  for (let index = 0; index <= MAX_CACHED_CONVERSATIONS; index += 1)
    await cacheConversation(`conversation-${index}`);
  expect(await readCachedMessages(SESSION, 'conversation-0')).toEqual([]);
  expect(await getCachedConversationIds()).toHaveLength(MAX_CACHED_CONVERSATIONS);
});

it('measures the byte cap in UTF-8', async () => {
  const body = '語'.repeat(MAX_CACHED_BYTES / 6);
  await cacheConversation('first', body);
  await cacheConversation('second', body);
  expect(await getCachedConversationIds()).toEqual(['second']);
});
