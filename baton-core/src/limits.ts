/** Maximum text lengths, in characters as `countCharacters` counts them. */
export const MAX_LENGTH = {
  messageBody: 5000,
  messagePreview: 140,
  workspaceName: 80,
  aiInstructions: 4000,
  displayName: 60,
  email: 254,
  tagName: 30,
  searchQuery: 200,
  pageUrl: 2000,
  pageTitle: 300,
  handoffReason: 200,
} as const;

export const MAX_MENTIONS_PER_NOTE = 20;
export const MENTION_LIMIT_MESSAGE = `A note can mention at most ${MAX_MENTIONS_PER_NOTE} people.`;
export const MAX_TAGS_PER_CONVERSATION = 20;
export const MAX_PAGES_PER_UPLOAD = 50;
export const MAX_AUTO_RETURN_MINUTES = 1440;
export const MAX_AVATAR_BYTES = 20_000;

/** A message that is unacknowledged after this interval has the delivery state `failed`. */
export const SEND_TIMEOUT_MS = 15_000;
