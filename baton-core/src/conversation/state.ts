import type { Conversation, Mode } from '../models/conversation';

const MINUTE_MS = 60_000;

type ConversationIdentity = Pick<
  Conversation,
  'id' | 'workspace_id' | 'visitor_id' | 'visitor_uid' | 'visitor_label'
>;

/** The state before the first message. It is never stored without that message. */
export function createConversation(
  identity: ConversationIdentity,
  mode: Mode,
  now: number,
): Conversation {
  return {
    ...identity,
    status: 'new',
    mode,
    assignee_id: null,
    holder_id: null,
    tag_ids: [],
    is_superseded: false,
    epoch: 0,
    needs_human: null,
    waiting_since: null,
    silent_since: null,
    seq: 0,
    last_visitor_seq: 0,
    answered_seq: 0,
    escalated_seq: 0,
    last_operator_reply: null,
    last_message_at: 0,
    last_message_preview: '',
    preview_source: null,
    last_operator_activity_at: null,
    created_at: now,
    updated_at: now,
    resolved_at: null,
  };
}

export function hasUnansweredMessage(conversation: Conversation): boolean {
  return (
    conversation.status !== 'resolved' && conversation.last_visitor_seq > conversation.answered_seq
  );
}

/** Identifies one AI answer. A result is accepted only while its turn is the pending one. */
export type AiTurn = Pick<Conversation, 'epoch' | 'answered_seq'>;

export function getPendingAiTurn(conversation: Conversation): AiTurn | null {
  if (conversation.mode !== 'ai' || !hasUnansweredMessage(conversation)) return null;
  return { epoch: conversation.epoch, answered_seq: conversation.answered_seq };
}

export function isAiTurnPending(conversation: Conversation, turn: AiTurn): boolean {
  const pendingTurn = getPendingAiTurn(conversation);
  return pendingTurn?.epoch === turn.epoch && pendingTurn.answered_seq === turn.answered_seq;
}

export function canTakeOver(conversation: Conversation): boolean {
  return conversation.holder_id === null;
}

export function canReturnToAi(conversation: Conversation): boolean {
  return conversation.mode === 'human';
}

/** When the conversation returns to the AI, or null if it does not. */
export function getAutoReturnTime(
  conversation: Conversation,
  autoReturnMinutes: number,
): number | null {
  const { silent_since, status } = conversation;
  if (autoReturnMinutes === 0 || silent_since === null || status === 'resolved') return null;
  return silent_since + autoReturnMinutes * MINUTE_MS;
}

export function isUnread(conversation: Conversation, lastReadAt: number | null): boolean {
  return lastReadAt === null || conversation.last_message_at > lastReadAt;
}

/** The next `updated_at`. It increases strictly, because clients use it to order versions. */
export function getNextUpdateTime(conversation: Conversation, now: number): number {
  return Math.max(now, conversation.updated_at + 1);
}
