import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Conversation } from '../models/conversation';
import type { Message, SystemEvent } from '../models/message';
import {
  buildAiAnswer,
  buildAiFailure,
  buildNote,
  buildReply,
  buildReturnToAi,
  buildTakeOver,
  buildVisitorMessage,
  ConversationSimulator,
  VISITOR_UID,
} from '../test/builders';
import type { Action, Change } from './actions';

const SEED = 20270108;
const SEQUENCE_COUNT = 3000;

const parametersArbitrary = fc.record({
  actorId: fc.constantFrom('ana', 'ben'),
  assigneeId: fc.constantFrom('ana', 'ben', null),
  status: fc.constantFrom('new', 'active', 'resolved'),
  tag: fc.constantFrom({ id: 'vip', name: 'VIP' }, { id: 'refund', name: 'Refund' }),
  flag: fc.boolean(),
  /** How many changes old the state is that the action's author saw. */
  staleness: fc.constantFrom(0, 0, 0, 1, 2, 4),
  /** Negative values simulate clock skew between server instances. */
  elapsedMinutes: fc.integer({ min: -1, max: 8 }),
});
type Parameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

const ACTION_BUILDERS: ((parameters: Parameters, seen: Conversation) => Action)[] = [
  () => buildVisitorMessage(),
  () => ({ type: 'askForHuman' }),
  () => ({ type: 'autoReturn' }),
  ({ actorId, flag }, seen) => buildReply(actorId, { shouldTakeOver: flag, seenSeq: seen.seq }),
  ({ actorId }) => buildNote(actorId, ['ben']),
  ({ actorId }, seen) => buildTakeOver(actorId, seen.epoch),
  ({ actorId }, seen) => buildReturnToAi(actorId, seen.epoch),
  ({ actorId, assigneeId }) => ({ type: 'assign', actorId, assigneeId }),
  ({ actorId, status }, seen) => ({ type: 'setStatus', actorId, status, seenSeq: seen.seq }),
  ({ actorId, tag, flag }) => ({ type: flag ? 'addTag' : 'removeTag', actorId, tag }),
  ({ tag }) => ({ type: 'detachTag', tag }),
  ({ actorId }) => ({ type: 'releaseMember', memberId: actorId }),
  ({ flag }, seen) => buildAiAnswer(seen, { canRestart: flag }),
  ({ flag }, seen) =>
    buildAiAnswer(seen, { body: flag ? 'One moment.' : '', handoffReason: 'refund' }),
  (_, seen) => buildAiFailure(seen),
];

interface Transition extends Change {
  previous: Conversation;
  action: Action;
  /** Every message of the conversation, including this transition's. */
  history: Message[];
}

const sequenceArbitrary = fc.record({
  mode: fc.constantFrom('ai', 'human'),
  steps: fc.array(fc.tuple(fc.constantFrom(...ACTION_BUILDERS), parametersArbitrary), {
    maxLength: 40,
    size: 'max',
  }),
});

function assertInvariant(isSatisfied: (transition: Transition) => boolean) {
  const property = fc.property(sequenceArbitrary, ({ mode, steps }) => {
    const chat = new ConversationSimulator(mode);
    chat.autoReturnMinutes = 10;
    const states = [chat.conversation];
    return steps.every(([buildAction, parameters]) => {
      const previous = chat.conversation;
      const action = buildAction(parameters, states.at(-1 - parameters.staleness) ?? previous);
      chat.advanceClock(parameters.elapsedMinutes);
      const decision = chat.tryAction(action);
      if (decision.outcome !== 'changed') return true;
      states.push(decision.conversation);
      return isSatisfied({ ...decision, previous, action, history: chat.messages });
    });
  });
  expect(() => fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT })).not.toThrow();
}

function countEvents(messages: Message[], types: SystemEvent['type'][]) {
  return messages.filter(({ event }) => event && types.includes(event.type)).length;
}

function isAwaitingAnswer({ status, last_visitor_seq, answered_seq }: Conversation) {
  return status !== 'resolved' && last_visitor_seq > answered_seq;
}

describe('every sequence of actions', { timeout: 60_000 }, () => {
  it('posts an AI reply only in AI mode, in an open chat and in the turn’s epoch', () => {
    assertInvariant(
      ({ previous, action, messages }) =>
        messages.every(({ sender_type }) => sender_type !== 'ai') ||
        (previous.mode === 'ai' &&
          isAwaitingAnswer(previous) &&
          action.type === 'aiAnswer' &&
          action.turn.epoch === previous.epoch),
    );
  });

  it('increments the epoch at each mode change, resolve and reopen', () => {
    assertInvariant(({ previous, conversation }) => {
      const isFenced =
        previous.mode !== conversation.mode || previous.resolved_at !== conversation.resolved_at;
      return !isFenced || conversation.epoch > previous.epoch;
    });
  });

  it('writes exactly one system message per status change and per tag change', () => {
    assertInvariant(
      ({ previous, conversation, messages }) =>
        countEvents(messages, ['activated', 'resolved', 'reopened']) ===
          Number(previous.status !== conversation.status) &&
        countEvents(messages, ['tag_added', 'tag_removed', 'tag_deleted']) ===
          Math.abs(previous.tag_ids.length - conversation.tag_ids.length),
    );
  });

  it('writes exactly one system message per mode change', () => {
    assertInvariant(
      ({ previous, conversation, messages }) =>
        previous.mode === conversation.mode ||
        countEvents(messages, [
          'taken_over',
          'returned_to_ai',
          'auto_returned',
          'ai_failed',
          'ai_handoff',
          'human_requested',
        ]) === 1,
    );
  });

  it('writes exactly one system message per assignee change', () => {
    assertInvariant(
      ({ previous, conversation, messages }) =>
        previous.assignee_id === conversation.assignee_id ||
        countEvents(messages, ['assigned', 'unassigned']) === 1,
    );
  });

  it('numbers messages without gaps', () => {
    assertInvariant(
      ({ previous, conversation, messages }) =>
        messages.every(({ seq }, index) => seq === previous.seq + index + 1) &&
        conversation.seq === previous.seq + messages.length,
    );
  });

  it('gives each message a later time than the one before', () => {
    assertInvariant(({ history }) =>
      history.every(({ created_at }, index) => created_at > (history[index - 1]?.created_at ?? 0)),
    );
  });

  it('shows the visitor replies and nothing else', () => {
    assertInvariant(({ action, messages }) =>
      messages.every(
        ({ visible_to, sender_type }) =>
          visible_to === (sender_type === 'system' || action.type === 'note' ? null : VISITOR_UID),
      ),
    );
  });

  it('has a holder only in an active human chat', () => {
    assertInvariant(
      ({ conversation: { holder_id, mode, status } }) =>
        holder_id === null || (mode === 'human' && status === 'active'),
    );
  });

  it('gives each unanswered message a holder, needs_human or exactly one AI turn', () => {
    assertInvariant(({ previous, conversation, aiTurn }) => {
      if (!isAwaitingAnswer(conversation)) return aiTurn === null;
      if (conversation.mode === 'human')
        return conversation.holder_id !== null || conversation.needs_human !== null;
      const isSameTurn =
        isAwaitingAnswer(previous) &&
        previous.epoch === conversation.epoch &&
        previous.answered_seq === conversation.answered_seq;
      return isSameTurn === (aiTurn === null);
    });
  });
});
