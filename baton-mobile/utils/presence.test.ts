import type { Presence } from '@baton/core/models/activity';
import { PRESENCE_TTL_MS, TYPING_TTL_MS } from '@baton/core/presence';
import { describe, expect, it } from 'vitest';
import { getNextExpiryTime, summarizePresence } from './presence';

function buildPresence(memberId: string | null, fields: Partial<Presence> = {}): Presence {
  return {
    member_id: memberId,
    is_viewing: true,
    typing: 'reply',
    seen_seq: 7,
    updated_at: 0,
    ...fields,
  };
}

describe('summarizePresence', () => {
  const records = [buildPresence(null), buildPresence('ben')];

  it('lists neither the member themselves nor a colleague who has left', () => {
    const absentRecords = [buildPresence('ana'), buildPresence('ben', { is_viewing: false })];
    expect(summarizePresence(absentRecords, 'ana', 0).colleagues).toEqual([]);
  });

  it('reports typing until it expires', () => {
    expect(summarizePresence(records, 'ana', TYPING_TTL_MS - 1)).toMatchObject({
      colleagues: [{ memberId: 'ben', typing: 'reply' }],
      isVisitorTyping: true,
    });
  });

  it('expires typing before viewing', () => {
    expect(summarizePresence(records, 'ana', TYPING_TTL_MS)).toMatchObject({
      colleagues: [{ memberId: 'ben', typing: null }],
      isVisitorOnline: true,
      isVisitorTyping: false,
    });
  });

  it('retains only the seen position after viewing has expired', () => {
    expect(summarizePresence(records, 'ana', PRESENCE_TTL_MS)).toEqual({
      colleagues: [],
      isVisitorOnline: false,
      isVisitorTyping: false,
      visitorSeenSeq: 7,
    });
  });
});

describe('getNextExpiryTime', () => {
  it.each([
    [0, TYPING_TTL_MS],
    [TYPING_TTL_MS, PRESENCE_TTL_MS],
    [PRESENCE_TTL_MS, null],
  ])('at %d ms is %s', (now, expectedTime) => {
    expect(getNextExpiryTime([buildPresence('ben')], now)).toBe(expectedTime);
  });
});
