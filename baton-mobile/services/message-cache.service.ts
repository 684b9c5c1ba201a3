import { messageSchema, type Message } from '@baton/core/models/message';
import { z } from 'zod';
import { readCacheEntry, removeCacheEntry, writeCacheEntry } from '../lib/storage';
import type { Session } from '../types/session';

// AsyncStorage on Android holds 6 MB in total, for all workspaces, and about 2 MB in one entry.
export const MAX_CACHED_BYTES = 1_500_000;
export const MAX_CACHED_CONVERSATIONS = 50;

const INDEX_ENTRY_NAME = 'message-index';

/** The cached conversations, most recently written first. */
const indexSchema = z.array(z.object({ conversationId: z.string(), byteCount: z.number() }));
type CacheIndex = z.infer<typeof indexSchema>;

const messagesSchema = z.array(messageSchema);

// Each write reads and rewrites the index, so writes run one at a time.
let lastWrite = Promise.resolve();

function getEntryName(conversationId: string): string {
  return `messages/${conversationId}`;
}

async function readIndex(session: Session): Promise<CacheIndex> {
  return (await readCacheEntry(session, INDEX_ENTRY_NAME, indexSchema)) ?? [];
}

export async function readCachedMessages(
  session: Session,
  conversationId: string,
): Promise<Message[]> {
  return (await readCacheEntry(session, getEntryName(conversationId), messagesSchema)) ?? [];
}

export async function readAllCachedMessages(session: Session): Promise<Message[]> {
  const index = await readIndex(session);
  const pages = await Promise.all(
    index.map(({ conversationId }) => readCachedMessages(session, conversationId)),
  );
  return pages.flat();
}

/** Replaces a conversation's cached page and evicts the least recently written ones over the caps. */
export function writeCachedMessages(
  session: Session,
  conversationId: string,
  messages: Message[],
): Promise<void> {
  lastWrite = lastWrite.then(() => writePage(session, conversationId, messages));
  return lastWrite;
}

async function writePage(
  session: Session,
  conversationId: string,
  messages: Message[],
): Promise<void> {
  const byteCount = new TextEncoder().encode(JSON.stringify(messages)).length;
  if (byteCount > MAX_CACHED_BYTES) return;

  const previousIndex = await readIndex(session);
  const index = [
    { conversationId, byteCount },
    ...previousIndex.filter((entry) => entry.conversationId !== conversationId),
  ];
  const retainedCount = countEntriesWithinCaps(index);
  for (const entry of index.slice(retainedCount)) {
    await removeCacheEntry(session, getEntryName(entry.conversationId));
  }
  // The index is written first, so that a crash cannot leave a page that is never evicted.
  await writeCacheEntry(session, INDEX_ENTRY_NAME, index.slice(0, retainedCount));
  await writeCacheEntry(session, getEntryName(conversationId), messages);
}

function countEntriesWithinCaps(index: CacheIndex): number {
  let totalBytes = 0;
  let entryCount = 0;
  for (const { byteCount } of index.slice(0, MAX_CACHED_CONVERSATIONS)) {
    totalBytes += byteCount;
    if (totalBytes > MAX_CACHED_BYTES) break;
    entryCount += 1;
  }
  return entryCount;
}
