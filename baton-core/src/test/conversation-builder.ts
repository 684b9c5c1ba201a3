import { createConversation } from '../conversation/state';
import type { Conversation } from '../models/conversation';

/** A new AI-mode conversation whose last change was a message at `time`. Its label is its id. */
export function buildConversation(
  id: string,
  time: number,
  overrides: Partial<Conversation> = {},
): Conversation {
  const identity = {
    id,
    workspace_id: 'workspace',
    visitor_id: id,
    visitor_uid: id,
    visitor_label: id,
  };
  return {
    ...createConversation(identity, 'ai', time),
    seq: 1,
    last_message_at: time,
    ...overrides,
  };
}
