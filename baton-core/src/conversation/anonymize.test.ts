import { describe, expect, it } from 'vitest';
import type { Message } from '../models/message';
import { buildAssign, buildMember, buildReply, ConversationSimulator } from '../test/builders';
import type { Action } from './actions';
import { anonymizeMessage } from './anonymize';
import { findMentions } from './mentions';

const MEMBERS = [
  buildMember('ana', { display_name: 'Ana' }),
  buildMember('ben', { display_name: 'Ben' }),
];
const MEMBER_NAMES = new Map(MEMBERS.map(({ id, display_name }) => [id, display_name]));

function createMessage(action: Action, senderType: Message['sender_type']): Message {
  const { messages } = new ConversationSimulator('human').applyAction(action);
  return messages.find((message) => message.sender_type === senderType)!;
}

function createNote(body: string): Message {
  const { memberIds: mentionIds, spans: mentionSpans } = findMentions(body, MEMBERS);
  return createMessage(
    { type: 'note', actorId: 'ana', body, mentionIds, mentionSpans },
    'operator',
  );
}

function anonymizeBen(message: Message): Message {
  return anonymizeMessage(message, 'ben', MEMBER_NAMES);
}

describe('anonymizeMessage', () => {
  it('replaces the sender’s name and retains the text that they typed', () => {
    const reply = createMessage(buildReply('ben', { body: 'Ben here.' }), 'operator');

    expect(anonymizeBen(reply)).toEqual({ ...reply, sender_name: 'Former member' });
  });

  it('replaces only that member’s name in a system message', () => {
    const message = createMessage(buildAssign('ben'), 'system');

    expect(anonymizeBen(message).body).toBe('Assigned to Former member by Ana');
  });

  it('replaces each mention of the member', () => {
    const { body } = anonymizeBen(createNote('🌿 @ben, ask @Ana. Thanks @BEN!'));

    expect(body).toBe('🌿 @Former member, ask @Ana. Thanks @Former member!');
  });

  it('moves the spans of later mentions', () => {
    const { body, mention_spans } = anonymizeBen(createNote('🌿 @ben, ask @Ana.'));

    expect(mention_spans.map(({ start, end }) => body.slice(start, end))).toEqual([
      '@Former member',
      '@Ana',
    ]);
  });

  it('is idempotent', () => {
    const note = anonymizeBen(createNote('@Ben, ask @Ana.'));

    expect(anonymizeBen(note)).toEqual(note);
  });
});
