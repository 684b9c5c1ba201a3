const CONVERSATION_PATH_PATTERN = /\/conversation\/[\w.-]+(\?[^#]*)?/;

/** Extracts the route and query from a web or app link. Null if `url` opens no conversation. */
export function parseConversationLink(url: string | null): string | null {
  return url?.match(CONVERSATION_PATH_PATTERN)?.[0] ?? null;
}
