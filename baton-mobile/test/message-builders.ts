import type { Message } from '@baton/core/models/message';
import type { OutgoingMessage } from '../types/outbox';

export const BASE_TIME = new Date(2027, 0, 8, 12).getTime();

/** A visitor message. Consecutive `seq` values are one second apart. */
export function buildMessage(seq: number, fields: Partial<Message> = {}): Message {
  return {
    id: `message-${seq}`,
    conversation_id: 'conversation',
    client_id: `client-${seq}`,
    seq,
    sender_type: 'visitor',
    sender_member_id: null,
    sender_name: null,
    kind: 'reply',
    body: `Message ${seq}`,
    mentions: [],
    mention_spans: [],
    visible_to: 'visitor',
    event: null,
    created_at: BASE_TIME + seq * 1000,
    delivery: 'sent',
    ...fields,
  };
}

export function buildMessageRange(firstSeq: number, lastSeq: number): Message[] {
  return Array.from({ length: lastSeq - firstSeq + 1 }, (_, index) =>
    buildMessage(firstSeq + index),
  );
}

export function buildOutgoingMessage(
  clientId: string,
  fields: Partial<OutgoingMessage> = {},
): OutgoingMessage {
  return {
    clientId,
    conversationId: 'conversation',
    kind: 'reply',
    body: clientId,
    mentionIds: [],
    shouldTakeOver: false,
    seenSeq: 3,
    createdAt: 0,
    ...fields,
  };
}
