// The search index has two levels. Both store sets as maps, because Firestore intersects any
// number of equality filters but accepts only one `array-contains`.
//
// - `search_entries`, under a conversation: the exact terms of one message or of the visitor.
// - `search_filters`, under a workspace: one Bloom filter per conversation, over all its entries.
//   Its size is bounded, so a long conversation never exceeds Firestore's limit on index entries.
import { crc32 } from 'node:zlib';
import type { Conversation } from '@baton/core/models/conversation';
import type { Message } from '@baton/core/models/message';
import { getVisitorLabel, type Visitor } from '@baton/core/models/visitor';
import { getIndexTerms } from '@baton/core/search/terms';
import {
  FieldPath,
  type CollectionReference,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import { getConversationRef, getWorkspaceRef } from './references';
import type { Writer } from './unit-of-work';

/** Bounds a filter's bits and an entry's terms. A field costs 2 of a document's 40,000 index entries. */
const MAX_SET_SIZE = 16_384;
const VISITOR_ENTRY_ID = '0';

/** Firestore accepts at most 100 components in a query. */
export const MAX_TERMS_PER_QUERY = 60;

type IndexedConversation = Pick<Conversation, 'id' | 'workspace_id' | 'created_at'>;

export interface SearchCandidate {
  conversationId: string;
  cursor: string;
}

export interface SearchEntry {
  /** The message's document id. Null for the entry of the visitor's name and email. */
  messageId: string | null;
}

/** Stages the index entry of a reply or note, replacing any earlier one. */
export function indexMessage(
  db: Firestore,
  writer: Writer,
  conversation: IndexedConversation,
  message: Message,
): void {
  if (message.sender_type === 'system') return;
  writeEntry(db, writer, conversation, {
    id: toDescendingKey(message.seq),
    messageId: message.client_id,
    text: message.body,
  });
}

export function indexVisitor(
  db: Firestore,
  writer: Writer,
  conversation: IndexedConversation,
  visitor: Visitor,
): void {
  const text = `${getVisitorLabel(visitor)} ${visitor.email ?? ''}`;
  writeEntry(db, writer, conversation, { id: VISITOR_ENTRY_ID, messageId: null, text });
}

/** Conversations that may contain all `terms`, newest first. False positives are possible. */
export async function listCandidates(
  db: Firestore,
  workspaceId: string,
  terms: string[],
  page: { cursor: string | null; limit: number },
): Promise<SearchCandidate[]> {
  const query = filterBySet(getFilterCollection(db, workspaceId), 'bits', terms.map(hashTerm))
    .orderBy(FieldPath.documentId())
    .select('conversation_id')
    .limit(page.limit);
  const { docs } = await (page.cursor ? query.startAt(page.cursor) : query).get();
  return docs.map((snapshot) => ({
    conversationId: snapshot.get('conversation_id') as string,
    cursor: snapshot.id,
  }));
}

/** The visitor's entry if it has all `terms`, else that of the newest message that does, else null. */
export async function findEntry(
  db: Firestore,
  workspaceId: string,
  conversationId: string,
  terms: string[],
): Promise<SearchEntry | null> {
  const query = filterBySet(getEntryCollection(db, workspaceId, conversationId), 'terms', terms);
  const [snapshot] = (await query.select('message_id').limit(1).get()).docs;
  return snapshot ? { messageId: snapshot.get('message_id') as string | null } : null;
}

function writeEntry(
  db: Firestore,
  writer: Writer,
  { id, workspace_id, created_at }: IndexedConversation,
  entry: SearchEntry & { id: string; text: string },
): void {
  const terms = getIndexTerms(entry.text).slice(0, MAX_SET_SIZE);
  // Merging an empty map would replace the filter's bits.
  if (terms.length === 0) return;
  writer.set(getEntryCollection(db, workspace_id, id).doc(entry.id), {
    message_id: entry.messageId,
    terms: toSetMap(terms),
  });
  writer.set(
    getFilterCollection(db, workspace_id).doc(`${toDescendingKey(created_at)}_${id}`),
    { conversation_id: id, bits: toSetMap(terms.map(hashTerm)) },
    { merge: true },
  );
}

function getFilterCollection(db: Firestore, workspaceId: string): CollectionReference {
  return getWorkspaceRef(db, workspaceId).collection('search_filters');
}

function getEntryCollection(
  db: Firestore,
  workspaceId: string,
  conversationId: string,
): CollectionReference {
  return getConversationRef(db, workspaceId, conversationId).collection('search_entries');
}

function filterBySet(collection: Query, field: string, keys: string[]): Query {
  return [...new Set(keys)]
    .slice(0, MAX_TERMS_PER_QUERY)
    .reduce((query, key) => query.where(new FieldPath(field, key), '==', true), collection);
}

function toSetMap(keys: string[]): Record<string, true> {
  // V8 stores an object without a prototype as a hash table, and builds no hidden class per key.
  const setMap = Object.create(null) as Record<string, true>;
  for (const key of keys) setMap[key] = true;
  return setMap;
}

function hashTerm(term: string): string {
  return `b${(crc32(term) % MAX_SET_SIZE).toString(36)}`;
}

/** A fixed-width key whose ascending order is the descending order of `value`. */
function toDescendingKey(value: number): string {
  return String(Number.MAX_SAFE_INTEGER - value);
}
