import type { SearchHit, TeamCommand, TeamResults } from '@baton/core/commands/team';
import type { Conversation } from '@baton/core/models/conversation';
import { createSnippet } from '@baton/core/search/snippet';
import { getIndexTerms, parseQuery, type WordTerms } from '@baton/core/search/terms';
import type { Firestore } from 'firebase-admin/firestore';
import type { BackendContext } from '../context';
import { getCollection, getConversationRef, getWorkspaceRef } from '../repositories/references';
import {
  findEntry,
  listCandidates,
  MAX_TERMS_PER_QUERY,
  type SearchEntry,
} from '../repositories/search.repository';
import { requireData } from '../repositories/unit-of-work';
import { requireMember } from './access.service';

const MAX_PAGE_SIZE = 20;
const MAX_READS_PER_PAGE = 145;
/** The filter, one entry, the conversation and the message. */
const BASE_READS_PER_HIT = 4;

export async function searchConversations(
  context: BackendContext,
  uid: string,
  command: TeamCommand<'search'>,
): Promise<TeamResults['search']> {
  await requireMember(context, command.workspace_id, uid);
  const words = parseQuery(command.query);
  if (words.length === 0) return { hits: [], cursor: null };

  const pageSize = Math.min(
    MAX_PAGE_SIZE,
    Math.max(1, Math.floor(MAX_READS_PER_PAGE / (BASE_READS_PER_HIT + words.length))),
  );
  // A match also contains each word's shorter prefixes. Testing them too reduces false positives.
  const filterTerms = getIndexTerms(command.query).sort(
    (first, second) => second.length - first.length,
  );
  const candidates = await listCandidates(context.db, command.workspace_id, filterTerms, {
    cursor: command.cursor ?? null,
    limit: pageSize + 1,
  });
  const hits = await Promise.all(
    candidates
      .slice(0, pageSize)
      .map(({ conversationId }) => loadHit(context.db, command, conversationId, words)),
  );
  return { hits: hits.filter((hit) => hit !== null), cursor: candidates[pageSize]?.cursor ?? null };
}

async function loadHit(
  db: Firestore,
  { workspace_id, query }: TeamCommand<'search'>,
  conversationId: string,
  words: WordTerms[],
): Promise<SearchHit | null> {
  const [entry, snapshot] = await Promise.all([
    findBestEntry(words, (terms) => findEntry(db, workspace_id, conversationId, terms)),
    getConversationRef(db, workspace_id, conversationId).get(),
  ]);
  if (!entry) return null;
  const conversation = requireData(snapshot);
  const { messageId, text } = await readEntrySource(db, conversation, entry);
  return {
    conversation_id: conversationId,
    conversation,
    message_id: messageId,
    ...createSnippet(text, query),
  };
}

/** An entry with every word; else the first word's entry, if each word has one; else null. */
async function findBestEntry(
  words: WordTerms[],
  findByTerms: (terms: string[]) => Promise<SearchEntry | null>,
): Promise<SearchEntry | null> {
  const allTerms = words.flat();
  if (words.length > 1 && allTerms.length <= MAX_TERMS_PER_QUERY) {
    const entry = await findByTerms(allTerms);
    if (entry) return entry;
  }
  const entries = await Promise.all(words.map(findByTerms));
  return entries.includes(null) ? null : (entries[0] ?? null);
}

async function readEntrySource(
  db: Firestore,
  { id, workspace_id, visitor_id, visitor_label }: Conversation,
  entry: SearchEntry,
): Promise<{ messageId: string | null; text: string }> {
  if (entry.messageId) {
    const messages = getCollection(getConversationRef(db, workspace_id, id), 'messages');
    const message = requireData(await messages.doc(entry.messageId).get());
    return { messageId: message.id, text: message.body };
  }
  const visitors = getCollection(getWorkspaceRef(db, workspace_id), 'visitors');
  const { email } = requireData(await visitors.doc(visitor_id).get());
  const text = email && email !== visitor_label ? `${visitor_label} · ${email}` : visitor_label;
  return { messageId: null, text };
}
