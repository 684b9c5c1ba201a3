import { describe, expect, it } from 'vitest';
import { buildMessageRange } from '../test/message-builders';
import { takeLastScreenful } from './screenful';
import { buildThreadRows } from './thread-rows';

function buildRows(messageCount: number, body: string) {
  return buildThreadRows({
    messages: buildMessageRange(1, messageCount).map((message) => ({ ...message, body })),
    outboxEntries: [],
    ownMemberId: 'ana',
    visitorSeenSeq: 0,
    firstUnreadSeq: null,
    targetSeq: null,
  });
}

describe('takeLastScreenful', () => {
  it('includes the one-line row that the top of the viewport cuts', () => {
    const rows = buildRows(50, 'Hello');

    expect(takeLastScreenful(rows, 410)).toEqual(rows.slice(-11));
  });

  it('takes only the last row if it is taller than the viewport', () => {
    const rows = buildRows(50, 'Hello '.repeat(500));

    expect(takeLastScreenful(rows, 410)).toEqual(rows.slice(-1));
  });

  it('takes every row of a thread that is shorter than the viewport', () => {
    const rows = buildRows(3, 'Hello');

    expect(takeLastScreenful(rows, 410)).toEqual(rows);
  });
});
