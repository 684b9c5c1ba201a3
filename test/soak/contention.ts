import type { AcknowledgedMessage } from './checker';

/** Operators choose among this many recently active conversations, so that they collide. */
const CONTENDED_CONVERSATION_COUNT = 8;

/** A killed worker's transaction locks its conversation for a minute. Operators move on meanwhile. */
export const OPERATOR_ROUND_TIMEOUT_MS = 3000;

export interface PendingRound {
  conversationId: string;
  startTime: number;
}

interface Activity {
  acknowledgedMessages: Pick<AcknowledgedMessage, 'sender' | 'conversationId'>[];
  pendingRounds: Set<PendingRound>;
}

/** Excludes a conversation with a timed-out round: more transactions would keep it locked. */
export function listContendedConversationIds(
  { acknowledgedMessages, pendingRounds }: Activity,
  now: number,
): string[] {
  const lockedIds = [...pendingRounds]
    .filter(({ startTime }) => now - startTime >= OPERATOR_ROUND_TIMEOUT_MS)
    .map(({ conversationId }) => conversationId);
  return acknowledgedMessages
    .filter(({ sender }) => sender.startsWith('visitor'))
    .map(({ conversationId }) => conversationId)
    .filter((conversationId) => !lockedIds.includes(conversationId))
    .slice(-CONTENDED_CONVERSATION_COUNT);
}
