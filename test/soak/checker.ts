import type { Conversation } from '@baton/core/models/conversation';
import type { Message, SystemEvent } from '@baton/core/models/message';
import { NOTE_MARKER, type AiReplyTrace } from './faulty-ai';

export interface AcknowledgedMessage {
  id: string;
  sender: string;
  conversationId: string;
  body: string;
}

export interface SoakRecord {
  conversations: Conversation[];
  messages: Message[];
  /** Each sender's messages are in the order in which it sent them. */
  acknowledgedMessages: AcknowledgedMessage[];
}

// The checker replays system messages rather than calling the rules that it checks.
const EFFECT_BY_EVENT: Partial<
  Record<SystemEvent['type'], { isHuman?: boolean; isResolved?: boolean }>
> = {
  taken_over: { isHuman: true },
  ai_failed: { isHuman: true },
  ai_handoff: { isHuman: true },
  human_requested: { isHuman: true },
  returned_to_ai: { isHuman: false },
  auto_returned: { isHuman: false },
  resolved: { isResolved: true },
  reopened: { isResolved: false },
};

/** Returns one line per violated invariant. */
export function findViolations(record: SoakRecord): string[] {
  const conversationViolations = record.conversations.flatMap((conversation) => {
    const messages = record.messages
      .filter((message) => message.conversation_id === conversation.id)
      .sort((first, second) => first.seq - second.seq);
    return [
      ...checkSequence(conversation, messages),
      ...checkAiReplies(messages),
      ...checkVisibility(conversation, messages),
      ...checkAttention(conversation, messages),
    ];
  });
  return [...checkDelivery(record), ...conversationViolations];
}

function* checkDelivery({ messages, acknowledgedMessages }: SoakRecord): Generator<string> {
  const lastSeqByStream = new Map<string, number>();
  for (const { id, sender, conversationId, body } of acknowledgedMessages) {
    const [stored, ...duplicates] = messages.filter((message) => message.body === body);
    const stream = `${sender}:${conversationId}`;
    if (duplicates.length > 0) yield `Message ${id} is duplicated.`;
    if (stored?.conversation_id !== conversationId) yield `Message ${id} is lost.`;
    else if (stored.seq < (lastSeqByStream.get(stream) ?? 0))
      yield `Message ${id} is out of order.`;
    else lastSeqByStream.set(stream, stored.seq);
  }
}

function* checkSequence({ id, seq }: Conversation, messages: Message[]): Generator<string> {
  const isConsecutive = messages.every(
    (message, index) =>
      message.seq === index + 1 && message.created_at > (messages[index - 1]?.created_at ?? 0),
  );
  if (!isConsecutive || messages.length !== seq)
    yield `Conversation ${id} has a gap in seq or time out of order.`;
}

function* checkAiReplies(messages: Message[]): Generator<string> {
  let state = { isHuman: false, isResolved: false };
  let lastInterruptionTime = 0;
  const answeredBodies = new Set<string | undefined>();
  for (const { id, event, sender_type, body, created_at } of messages) {
    const effect = event && EFFECT_BY_EVENT[event.type];
    state = { ...state, ...effect };
    if (effect?.isHuman || effect?.isResolved) lastInterruptionTime = created_at;
    if (sender_type !== 'ai') continue;

    const trace = JSON.parse(body) as AiReplyTrace;
    if (state.isHuman || state.isResolved) yield `AI reply ${id} follows a takeover or resolve.`;
    else if (trace.startTime < lastInterruptionTime)
      yield `AI reply ${id} is from an earlier epoch.`;
    if (answeredBodies.has(trace.lastVisitorBody)) yield `AI reply ${id} answers a message twice.`;
    if (trace.hasSeenNote) yield `AI reply ${id} was prompted with a note.`;
    answeredBodies.add(trace.lastVisitorBody);
  }
}

function* checkVisibility({ visitor_uid }: Conversation, messages: Message[]): Generator<string> {
  for (const { id, visible_to, sender_type, kind, body } of messages) {
    const isInternal = sender_type === 'system' || kind === 'note' || body.includes(NOTE_MARKER);
    if (isInternal && visible_to !== null)
      yield `Internal message ${id} is visible to the visitor.`;
    if (!isInternal && visible_to !== visitor_uid) yield `Reply ${id} is hidden from its visitor.`;
  }
}

function* checkAttention(conversation: Conversation, messages: Message[]): Generator<string> {
  const { id, status, holder_id, needs_human, answered_seq } = conversation;
  const isUnanswered =
    messages.findLast(({ kind }) => kind === 'reply')?.sender_type === 'visitor' ||
    messages.some(({ sender_type, seq }) => sender_type === 'visitor' && seq > answered_seq);
  if (isUnanswered && status !== 'resolved' && holder_id === null && needs_human === null) {
    yield `Conversation ${id} has no answer, holder or needs_human.`;
  }
}
