import { describe, expect, it } from 'vitest';
import {
  buildAiAnswer,
  buildAiFailure,
  buildAssign,
  buildReply,
  buildResolve,
  buildTakeOver,
  buildVisitorMessage,
  ConversationSimulator,
} from '../test/builders';

describe('an AI failure', () => {
  it('sets human mode with no assignee', () => {
    const chat = new ConversationSimulator();
    chat.applyAction(buildAssign('ben'));
    chat.applyAction(buildAiFailure(chat.conversation));
    expect(chat.conversation).toMatchObject({
      mode: 'human',
      assignee_id: null,
      needs_human: 'ai_failed',
      last_message_preview: 'AI unavailable — needs a human',
    });
  });

  it('alerts all online members, even if the chat was assigned', () => {
    const chat = new ConversationSimulator();
    chat.applyAction(buildAssign('ben'));
    expect(chat.applyAction(buildAiFailure(chat.conversation)).alerts).toMatchObject([
      { recipients: 'online_members' },
    ]);
  });
});

describe('an AI handoff', () => {
  it('keeps its reason from the visitor', () => {
    const chat = new ConversationSimulator();
    const { messages } = chat.applyAction(
      buildAiAnswer(chat.conversation, { handoffReason: 'wants a refund' }),
    );
    expect(messages).toMatchObject([
      { body: 'It ships today.', visible_to: expect.any(String) },
      { body: 'AI asked for a human — wants a refund', visible_to: null },
    ]);
  });

  it('posts no reply when nothing precedes the marker', () => {
    const chat = new ConversationSimulator();
    const { messages } = chat.applyAction(
      buildAiAnswer(chat.conversation, { body: '', handoffReason: '' }),
    );
    expect(messages).toMatchObject([{ sender_type: 'system' }]);
  });
});

describe('auto-return', () => {
  function createChat() {
    const chat = new ConversationSimulator();
    chat.autoReturnMinutes = 10;
    return chat;
  }

  function sweepAfter(chat: ConversationSimulator, minutes: number) {
    chat.advanceClock(minutes);
    chat.tryAction({ type: 'autoReturn' });
    return chat.conversation;
  }

  it.each([
    [9, 'human'],
    [10, 'ai'],
  ])('after %i minutes of silence leaves the mode %s', (minutes, mode) => {
    const chat = createChat();
    chat.applyAction(buildTakeOver('ana'));
    expect(sweepAfter(chat, minutes).mode).toBe(mode);
  });

  it('is off at 0 minutes', () => {
    expect(sweepAfter(new ConversationSimulator('human'), 5000).mode).toBe('human');
  });

  it.each([
    ['restarts at an operator’s reply', buildReply('ana'), 'human'],
    ['does not restart at a visitor’s message', buildVisitorMessage(), 'ai'],
  ])('%s', (_, action, mode) => {
    const chat = createChat();
    chat.applyAction(buildTakeOver('ana'));
    chat.advanceClock(6);
    chat.applyAction(action);
    expect(sweepAfter(chat, 6).mode).toBe(mode);
  });

  it('defers a resolved chat until the visitor reopens it', () => {
    const chat = createChat();
    chat.applyAction(buildTakeOver('ana'));
    chat.applyAction(buildResolve());
    expect(sweepAfter(chat, 30).mode).toBe('human');
    expect(chat.applyAction(buildVisitorMessage()).aiTurn).not.toBeNull();
  });

  it('does not clear needs_human', () => {
    const chat = createChat();
    chat.applyAction({ type: 'askForHuman' });
    expect(sweepAfter(chat, 10)).toMatchObject({ mode: 'ai', needs_human: 'human_requested' });
  });

  it('retries a failed message once and no more', () => {
    const chat = createChat();
    chat.applyAction(buildAiFailure(chat.conversation));
    chat.applyAction(buildAiFailure(sweepAfter(chat, 10)));
    expect(sweepAfter(chat, 1000).mode).toBe('human');
  });
});
