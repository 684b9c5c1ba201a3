import type { Message } from '@baton/core/models/message';
import {
  buildAiAnswer,
  buildNote,
  buildReturnToAi,
  buildTakeOver,
  ConversationSimulator,
} from '@baton/core/test/builders';
import { describe, expect, it } from 'vitest';
import { findViolations, type SoakRecord } from '../soak/checker';
import { NOTE_MARKER } from '../soak/faulty-ai';
import { runSoak } from '../soak/run-soak';

describe('a short soak', () => {
  it('violates no invariant', { timeout: 240_000 }, async () => {
    const result = await runSoak({
      seed: 'short',
      visitorCount: 20,
      operatorCount: 3,
      commandCount: 300,
    });
    expect(result.acknowledgedMessages.length).toBeGreaterThan(100);
    expect(findViolations(result)).toEqual([]);
  });
});

describe('the soak’s checker', () => {
  /** A question, a takeover, a note, a handback and the AI's answer. */
  function createRecord(): SoakRecord {
    const chat = new ConversationSimulator();
    for (const action of [buildTakeOver('ana'), buildNote('ana'), buildReturnToAi('ana')])
      chat.applyAction(action);
    chat.applyAction(
      buildAiAnswer(chat.conversation, {
        body: JSON.stringify({ startTime: chat.conversation.last_message_at }),
      }),
    );
    const { id, body } = chat.messages[0]!;
    return {
      conversations: [chat.conversation],
      messages: chat.messages,
      acknowledgedMessages: [{ id, body, sender: 'visitor', conversationId: chat.conversation.id }],
    };
  }

  it('accepts a valid record', () => {
    expect(findViolations(createRecord())).toEqual([]);
  });

  it.each<[string, number, Partial<Message>]>([
    ['is lost', 0, { body: 'Altered' }],
    ['is duplicated', -3, { body: 'Where is my order?' }],
    ['is visible to the visitor', -3, { body: NOTE_MARKER, visible_to: 'visitor-uid' }],
    ['is hidden from its visitor', -1, { visible_to: 'another-uid' }],
    ['was prompted with a note', -1, { body: '{"hasSeenNote":true}' }],
    ['follows a takeover', -2, { event: null }],
    ['is from an earlier epoch', -1, { body: '{"startTime":0}' }],
    ['has a gap in seq', -1, { seq: 99 }],
    ['has no answer', -1, { sender_type: 'visitor' }],
  ])('reports "%s"', (expected, messageIndex, corruption) => {
    const record = createRecord();
    Object.assign(record.messages.at(messageIndex)!, corruption);
    expect(findViolations(record)).toEqual([expect.stringContaining(expected)]);
  });

  it('reports a message that is stored before one acknowledged earlier', () => {
    const record = createRecord();
    const { id, body } = record.messages.at(-1)!;
    record.acknowledgedMessages.unshift({ ...record.acknowledgedMessages[0]!, id, body });
    expect(findViolations(record)).toEqual([expect.stringContaining('is out of order')]);
  });
});
