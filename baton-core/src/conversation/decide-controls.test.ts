import { describe, expect, it } from 'vitest';
import {
  buildAssign,
  buildNote,
  buildReply,
  buildResolve,
  buildReturnToAi,
  buildTakeOver,
  buildVisitorMessage,
  ConversationSimulator,
} from '../test/builders';

function createHeldChat() {
  const chat = new ConversationSimulator();
  chat.applyAction(buildTakeOver('ana'));
  return chat;
}

describe('take over', () => {
  it('sets human mode, and assigns and activates an unassigned chat', () => {
    expect(createHeldChat().conversation).toMatchObject({
      mode: 'human',
      holder_id: 'ana',
      assignee_id: 'ana',
      status: 'active',
    });
  });

  it('writes one system message per change', () => {
    const { messages } = new ConversationSimulator().applyAction(buildTakeOver('ana'));
    expect(messages.map(({ body }) => body)).toEqual([
      'Taken over by Ana',
      'Assigned to Ana',
      'Marked active',
    ]);
  });

  it('keeps an existing assignee', () => {
    const chat = new ConversationSimulator();
    chat.applyAction(buildAssign('ben'));
    chat.applyAction(buildTakeOver('ana'));
    expect(chat.conversation).toMatchObject({ holder_id: 'ana', assignee_id: 'ben' });
  });

  it('clears needs_human on a human chat that nobody holds', () => {
    const { conversation } = new ConversationSimulator('human').applyAction(buildTakeOver('ana'));
    expect(conversation).toMatchObject({
      holder_id: 'ana',
      needs_human: null,
      waiting_since: null,
    });
  });

  it('changes nothing when the holder repeats it', () => {
    expect(createHeldChat().tryAction(buildTakeOver('ana', 0))).toEqual({ outcome: 'unchanged' });
  });

  it('is refused with the holder when a colleague holds the chat', () => {
    expect(createHeldChat().tryAction(buildTakeOver('ben'))).toMatchObject({
      refusal: { code: 'ALREADY_TAKEN', holderId: 'ana' },
    });
  });

  it('is refused as stale when the chat was resolved meanwhile', () => {
    const chat = new ConversationSimulator();
    chat.applyAction(buildResolve());
    expect(chat.tryAction(buildTakeOver('ben', 0))).toMatchObject({ refusal: { code: 'STALE' } });
  });
});

describe('return to AI', () => {
  it('clears the holder and keeps the assignee', () => {
    const { conversation } = createHeldChat().applyAction(buildReturnToAi('ana'));
    expect(conversation).toMatchObject({ mode: 'ai', holder_id: null, assignee_id: 'ana' });
  });

  it('starts an AI turn for an unanswered message', () => {
    expect(createHeldChat().applyAction(buildReturnToAi('ana')).aiTurn).toEqual({
      epoch: 2,
      answered_seq: 0,
    });
  });

  it('starts no AI turn when an operator has answered', () => {
    const chat = createHeldChat();
    chat.applyAction(buildReply('ana'));
    expect(chat.applyAction(buildReturnToAi('ana')).aiTurn).toBeNull();
  });
});

describe('assign', () => {
  it('activates a new chat and leaves it with the AI', () => {
    const { conversation } = new ConversationSimulator().applyAction(buildAssign('ben'));
    expect(conversation).toMatchObject({
      status: 'active',
      mode: 'ai',
      assignee_id: 'ben',
      holder_id: null,
    });
  });

  it('moves the holder in human mode', () => {
    expect(createHeldChat().applyAction(buildAssign('ben')).conversation.holder_id).toBe('ben');
  });

  it('alerts the assignee on the system message', () => {
    const { alerts } = new ConversationSimulator().applyAction(buildAssign('ben'));
    expect(alerts).toMatchObject([
      { type: 'new_message', recipients: ['ben'], message: { body: 'Assigned to Ben by Ana' } },
    ]);
  });

  it('sets needs_human when unassigning leaves a message unanswered', () => {
    const { conversation } = createHeldChat().applyAction(buildAssign(null));
    expect(conversation).toMatchObject({ holder_id: null, needs_human: 'unanswered' });
  });
});

describe('status', () => {
  it('clears the holder on resolve', () => {
    const { conversation } = createHeldChat().applyAction(buildResolve());
    expect(conversation).toMatchObject({ holder_id: null, resolved_at: expect.any(Number) });
  });

  it.each([
    ['a visitor message', buildVisitorMessage()],
    ['a reply', buildReply('ben')],
    ['a takeover', buildTakeOver('ben')],
    ['an assignment to the same member', buildAssign('ana')],
  ])('reopens a resolved chat on %s', (_, action) => {
    const chat = createHeldChat();
    chat.applyAction(buildResolve());
    expect(chat.applyAction(action).conversation).toMatchObject({
      status: 'active',
      resolved_at: null,
    });
  });

  it.each([
    ['a visitor message', 'refused', buildVisitorMessage()],
    ['a colleague’s reply', 'changed', buildReply('ben')],
    ['a note', 'changed', buildNote('ben')],
    ['a system message', 'changed', buildAssign('ben')],
  ])('after %s that was not seen, gives a resolve the outcome %s', (_, outcome, action) => {
    const chat = createHeldChat();
    const seenSeq = chat.conversation.seq;
    chat.applyAction(action);
    expect(chat.tryAction(buildResolve(seenSeq)).outcome).toBe(outcome);
  });

  it('never returns to new', () => {
    const decision = createHeldChat().tryAction({
      type: 'setStatus',
      actorId: 'ana',
      status: 'new',
      seenSeq: null,
    });
    expect(decision).toMatchObject({ refusal: { code: 'INVALID_INPUT' } });
  });
});

describe('tags', () => {
  const buildAddTag = (id: string) =>
    ({ type: 'addTag', actorId: 'ana', tag: { id, name: id } }) as const;

  it('changes nothing when the tag is already set', () => {
    const chat = new ConversationSimulator();
    chat.applyAction(buildAddTag('vip'));
    expect(chat.tryAction(buildAddTag('vip'))).toEqual({ outcome: 'unchanged' });
  });

  it('refuses the 21st tag and names the limit', () => {
    const chat = new ConversationSimulator();
    for (let index = 0; index < 20; index += 1) chat.applyAction(buildAddTag(`tag-${index}`));
    expect(chat.tryAction(buildAddTag('extra'))).toMatchObject({
      refusal: { message: 'A conversation can have at most 20 tags.' },
    });
  });
});

describe('releasing a removed member', () => {
  it('keeps an assignee who is not that member', () => {
    const chat = new ConversationSimulator();
    chat.applyAction(buildAssign('ben'));
    chat.applyAction(buildTakeOver('ana'));
    chat.applyAction({ type: 'releaseMember', memberId: 'ana' });
    expect(chat.conversation).toMatchObject({
      holder_id: null,
      assignee_id: 'ben',
      needs_human: 'unanswered',
    });
  });
});
