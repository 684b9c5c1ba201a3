import { FORMER_MEMBER_NAME } from '../models/member';
import type { MentionSpan, Message } from '../models/message';
import { describeEvent } from './system-messages';

/** Replaces the member's name as sender, in mentions and in a system message. Idempotent. */
export function anonymizeMessage(
  message: Message,
  memberId: string,
  memberNames: ReadonlyMap<string, string>,
): Message {
  if (message.event) {
    const names = new Map(memberNames).set(memberId, FORMER_MEMBER_NAME);
    return { ...message, body: describeEvent(message.event, names) };
  }
  return {
    ...message,
    ...anonymizeMentions(message, memberId),
    sender_name: message.sender_member_id === memberId ? FORMER_MEMBER_NAME : message.sender_name,
  };
}

/** The replacement has another length, so every span is recomputed. */
function anonymizeMentions(
  message: Message,
  memberId: string,
): Pick<Message, 'body' | 'mention_spans'> {
  const spans: MentionSpan[] = [];
  let body = '';
  let sourceIndex = 0;
  for (const { member_id, start, end } of message.mention_spans) {
    const mention =
      member_id === memberId ? `@${FORMER_MEMBER_NAME}` : message.body.slice(start, end);
    body += message.body.slice(sourceIndex, start);
    spans.push({ member_id, start: body.length, end: body.length + mention.length });
    body += mention;
    sourceIndex = end;
  }
  return { body: body + message.body.slice(sourceIndex), mention_spans: spans };
}
