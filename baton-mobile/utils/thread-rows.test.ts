import type { Message } from '@baton/core/models/message';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { describe, expect, it } from 'vitest';
import {
  BASE_TIME,
  buildMessage,
  buildMessageRange,
  buildOutgoingMessage,
} from '../test/message-builders';
import type { OutboxEntry } from '../types/outbox';
import { areRowsEqual, buildThreadRows, type ThreadRow, type ThreadRowSource } from './thread-rows';

const FROM_ANA = { sender_type: 'operator', sender_member_id: 'ana' } as const;
const FROM_BEN = { sender_type: 'operator', sender_member_id: 'ben' } as const;

function buildRows(messages: Message[], source: Partial<ThreadRowSource> = {}): ThreadRow[] {
  return buildThreadRows({
    messages,
    outboxEntries: [],
    ownMemberId: 'ana',
    visitorSeenSeq: 0,
    firstUnreadSeq: null,
    targetSeq: null,
    ...source,
  });
}

function buildBubbles(messages: Message[], source: Partial<ThreadRowSource> = {}) {
  return buildRows(messages, source).filter((row) => row.type === 'bubble');
}

function buildSystemMessage(seq: number, clientId: string, body: string): Message {
  return buildMessage(seq, { sender_type: 'system', kind: 'note', client_id: clientId, body });
}

function buildSendingEntry(clientId: string): OutboxEntry {
  return { ...buildOutgoingMessage(clientId), state: { status: 'sending' } };
}

describe('system messages', () => {
  const messages = [
    buildSystemMessage(2, 'takeover', 'Taken over by Ana'),
    buildSystemMessage(3, 'takeover', 'Assigned to Ana'),
    buildSystemMessage(4, 'resolve', 'Resolved by Ana'),
  ];

  it('are folded into one row per command', () => {
    expect(buildRows(messages)).toMatchObject([
      { text: 'Taken over by Ana · Assigned to Ana' },
      { text: 'Resolved by Ana' },
    ]);
  });

  it('highlight their row when a folded one is the target', () => {
    expect(buildRows(messages, { targetSeq: 3 })).toMatchObject([
      { isTarget: true },
      { isTarget: false },
    ]);
  });
});

describe('a group of bubbles', () => {
  it.each([
    ['continues for the same sender', FROM_ANA, false],
    ['ends at another sender', FROM_BEN, true],
    ['ends at a note', { ...FROM_ANA, kind: 'note' }, true],
    ['ends after a pause', { ...FROM_ANA, created_at: BASE_TIME + millisecondsInHour }, true],
  ] as const)('%s', (_name, fields, isGroupStart) => {
    const bubbles = buildBubbles([buildMessage(1, FROM_ANA), buildMessage(2, fields)]);
    expect(bubbles[1]).toMatchObject({ isGroupStart });
  });
});

describe('separators', () => {
  it('label the first message of each day', () => {
    const nextDayMessage = buildMessage(3, { created_at: BASE_TIME + millisecondsInDay });
    const rows = buildRows([...buildMessageRange(1, 2), nextDayMessage]);
    expect(rows.map((row) => row.type)).toEqual(['day', 'bubble', 'bubble', 'day', 'bubble']);
  });

  it('mark the first unread message', () => {
    const rows = buildRows(buildMessageRange(5, 6), { firstUnreadSeq: 6 });
    expect(rows.map((row) => row.type)).toEqual(['bubble', 'unread', 'bubble']);
  });
});

describe('delivery', () => {
  it('is "seen" for replies up to the position of the visitor, and never for a note', () => {
    const messages = [
      buildMessage(1, FROM_ANA),
      buildMessage(2, { ...FROM_ANA, kind: 'note' }),
      buildMessage(3, FROM_ANA),
    ];
    const bubbles = buildBubbles(messages, { visitorSeenSeq: 2 });
    expect(bubbles.map((row) => row.delivery)).toEqual(['seen', 'sent', 'sent']);
  });

  it('places a pending message last, whatever its local time', () => {
    const bubbles = buildBubbles([buildMessage(1)], {
      outboxEntries: [buildSendingEntry('pending')],
    });
    expect(bubbles.map((row) => row.key)).toEqual(['client-1', 'pending']);
  });

  it('shows a pending message once after its server copy has arrived', () => {
    const bubbles = buildBubbles([buildMessage(1, FROM_ANA)], {
      outboxEntries: [buildSendingEntry('client-1')],
    });
    expect(bubbles).toMatchObject([{ delivery: 'sent' }]);
  });
});

it('leaves the existing rows shallowly equal when a message arrives', () => {
  const messages = buildMessageRange(1, 5);
  const previousRows = buildRows(messages);
  const changedRows = buildRows([...messages, buildMessage(6)]).filter(
    (row, index) => !previousRows[index] || !areRowsEqual(row, previousRows[index]),
  );
  expect(changedRows).toMatchObject([{ seq: 6 }]);
});
