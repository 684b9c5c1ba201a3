import { describe, expect, it } from 'vitest';
import {
  buildAssign,
  buildNote,
  buildReply,
  buildTakeOver,
  buildVisitorMessage,
  ConversationSimulator,
} from '../test/builders';

describe('a visitor message', () => {
  it('sets needs_human where chats start in human mode', () => {
    expect(new ConversationSimulator('human').conversation.needs_human).toBe('unanswered');
  });

  it('starts no second AI turn while one is pending', () => {
    expect(new ConversationSimulator().applyAction(buildVisitorMessage()).aiTurn).toBeNull();
  });

  it('alerts nobody in an unassigned AI chat', () => {
    expect(new ConversationSimulator().applyAction(buildVisitorMessage()).alerts).toEqual([]);
  });

  it('alerts online members in an unassigned human chat', () => {
    const { alerts } = new ConversationSimulator('human').applyAction(buildVisitorMessage());
    expect(alerts).toMatchObject([{ type: 'new_message', recipients: 'online_members' }]);
  });

  it('alerts only the assignee in an assigned chat', () => {
    const chat = new ConversationSimulator('human');
    chat.applyAction(buildAssign('ben'));
    expect(chat.applyAction(buildVisitorMessage()).alerts).toMatchObject([{ recipients: ['ben'] }]);
  });

  it('truncates the preview between emoji', () => {
    const { conversation } = new ConversationSimulator().applyAction(
      buildVisitorMessage('👨‍👩‍👧'.repeat(200)),
    );
    expect(conversation.last_message_preview).toBe(`${'👨‍👩‍👧'.repeat(139)}…`);
  });
});

describe('a reply', () => {
  it('is refused in AI mode without a takeover', () => {
    expect(new ConversationSimulator().tryAction(buildReply('ana'))).toMatchObject({
      refusal: { code: 'AI_MODE' },
    });
  });

  it('follows the system messages of its takeover', () => {
    const { messages } = new ConversationSimulator().applyAction(
      buildReply('ana', { shouldTakeOver: true }),
    );
    expect(messages.map(({ sender_type }) => sender_type)).toEqual([
      'system',
      'system',
      'system',
      'operator',
    ]);
  });

  it('takes a human chat that nobody holds', () => {
    expect(
      new ConversationSimulator('human').applyAction(buildReply('ben')).conversation.holder_id,
    ).toBe('ben');
  });

  it('leaves a colleague as the holder', () => {
    const chat = new ConversationSimulator();
    chat.applyAction(buildTakeOver('ana'));
    expect(chat.applyAction(buildReply('ben')).conversation.holder_id).toBe('ana');
  });

  it.each([
    ['a visitor message', buildVisitorMessage()],
    ['a colleague’s note', buildNote('ben')],
    ['the sender’s own reply', buildReply('ana')],
  ])('is sent without a question after %s that the sender has not seen', (_, action) => {
    const chat = new ConversationSimulator('human');
    chat.applyAction(action);
    expect(chat.tryAction(buildReply('ana', { seenSeq: 1 })).outcome).toBe('changed');
  });
});

describe('a note', () => {
  it('changes no status, mode or holder', () => {
    const { conversation } = new ConversationSimulator().applyAction(buildNote('ana'));
    expect(conversation).toMatchObject({
      status: 'new',
      mode: 'ai',
      holder_id: null,
      epoch: 0,
      answered_seq: 0,
    });
  });

  it('is refused with more than 20 mentions', () => {
    const memberIds = Array.from({ length: 21 }, (_, index) => `member-${index}`);
    expect(new ConversationSimulator().tryAction(buildNote('ana', memberIds))).toMatchObject({
      refusal: { message: 'A note can mention at most 20 people.' },
    });
  });
});

describe('Talk to a person', () => {
  it('enters human mode with no holder', () => {
    const { conversation } = new ConversationSimulator().applyAction({ type: 'askForHuman' });
    expect(conversation).toMatchObject({
      mode: 'human',
      holder_id: null,
      needs_human: 'human_requested',
    });
  });

  it('never displaces a holder', () => {
    const chat = new ConversationSimulator();
    chat.applyAction(buildTakeOver('ana'));
    expect(chat.tryAction({ type: 'askForHuman' })).toEqual({ outcome: 'unchanged' });
  });

  it('changes nothing while the visitor is already waiting', () => {
    const chat = new ConversationSimulator();
    chat.applyAction({ type: 'askForHuman' });
    expect(chat.tryAction({ type: 'askForHuman' })).toEqual({ outcome: 'unchanged' });
  });
});
