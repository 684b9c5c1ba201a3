import type { SearchHit, TeamResults } from '@baton/core/commands/team';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { readAllCachedMessages } from '../services/message-cache.service';
import { upsertConversations, useConversationStore } from '../store/conversation.store';
import type { InboxListState } from '../store/inbox.store';
import { runCommand } from '../sync/command.sync';
import type { Session } from '../types/session';
import { searchSavedConversations } from '../utils/saved-search';
import { useDebouncedValue } from './useDebouncedValue';
import { useSession } from './useSession';

const DEBOUNCE_MS = 250;

type SearchPage = TeamResults['search'];

export interface SearchResult {
  /** The debounced query. */
  query: string;
  /** The previous query's hits while `isSearching`. */
  hits: SearchHit[];
  isSearching: boolean;
  /** The failure of the first page. */
  error: Error | null;
  nextPageStatus: InboxListState['nextPageStatus'];
  loadNextPage: () => void;
  retrySearch: () => void;
}

async function searchWorkspace(query: string, cursor: string | null): Promise<SearchPage> {
  const page = await runCommand('search', { query, cursor });
  // The server bounds the reads per page, so a page can be empty before the end.
  if (page.hits.length === 0 && page.cursor !== null) return searchWorkspace(query, page.cursor);
  // A hit then opens without waiting for the conversation's listener.
  upsertConversations(page.hits.map(({ conversation }) => conversation));
  return page;
}

async function searchDevice(session: Session, query: string): Promise<SearchPage> {
  const messages = await readAllCachedMessages(session);
  const conversations = Object.values(useConversationStore.getState().conversationsById);
  return { hits: searchSavedConversations(conversations, messages, query), cursor: null };
}

/** A conversation that changes between two requests can appear on both pages. */
function getUniqueHits(pages: SearchPage[]): SearchHit[] {
  const hits = pages.flatMap((page) => page.hits);
  return [...new Map(hits.map((hit) => [hit.conversation_id, hit])).values()];
}

/** Searches the workspace, or the saved conversations unless `isLive`. */
export function useSearch(typedQuery: string, isLive: boolean): SearchResult {
  const session = useSession();
  const query = useDebouncedValue(typedQuery, DEBOUNCE_MS) ?? '';
  const search = useInfiniteQuery({
    queryKey: ['search', session.workspaceId, query, isLive],
    queryFn: ({ pageParam }) =>
      isLive ? searchWorkspace(query, pageParam) : searchDevice(session, query),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.cursor,
    enabled: query !== '',
    placeholderData: keepPreviousData,
    gcTime: 0,
  });

  const availableStatus = search.isFetchNextPageError ? 'failed' : 'available';
  const pendingStatus = search.isFetchingNextPage ? 'loading' : availableStatus;
  return {
    query,
    hits: getUniqueHits(search.data?.pages ?? []),
    isSearching: query !== typedQuery || search.isPending || search.isPlaceholderData,
    error: search.isLoadingError ? search.error : null,
    nextPageStatus: search.hasNextPage ? pendingStatus : 'none',
    loadNextPage: () => void search.fetchNextPage({ cancelRefetch: false }),
    retrySearch: () => void search.refetch(),
  };
}
