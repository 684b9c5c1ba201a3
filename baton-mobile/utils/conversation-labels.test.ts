import type { Conversation } from '@baton/core/models/conversation';
import { buildConversation } from '@baton/core/test/conversation-builder';
import { getTextDirection } from '@baton/core/text/direction';
import { describe, expect, it } from 'vitest';
import '../lib/i18n';
import {
  describeAssignee,
  describeHolder,
  describePresence,
  formatCountdown,
  formatPreview,
} from './conversation-labels';

const MEMBERS = { ana: { display_name: 'Ana' }, ben: { display_name: 'Ben' } };

describe('describeHolder', () => {
  it.each<[Partial<Conversation>, string]>([
    [{ mode: 'ai', assignee_id: 'ben' }, 'The AI is handling this'],
    [{ mode: 'human', holder_id: 'ana' }, 'You’re handling this'],
    [{ mode: 'human', holder_id: 'ben', assignee_id: 'ana' }, 'Ben is handling this'],
    [{ mode: 'human', assignee_id: 'ben' }, 'Nobody is handling this'],
    [{ mode: 'ai', status: 'resolved' }, 'Nothing left to do'],
  ])('describes %o as "%s"', (fields, expected) => {
    expect(describeHolder(buildConversation('chat', 0, fields), MEMBERS, 'ana')).toBe(expected);
  });

  const heldConversation = buildConversation('chat', 0, { mode: 'human', holder_id: 'holder' });

  it('shortens a long name to its first word', () => {
    const members = { holder: { display_name: 'Alexandria Featherstonehaugh-Montgomery' } };
    expect(describeHolder(heldConversation, members, 'ana')).toBe('Alexandria is handling this');
  });

  it('keeps the sentence left-to-right around a right-to-left name', () => {
    const members = { holder: { display_name: 'ليلى' } };
    expect(describeHolder(heldConversation, members, 'ana')).toBe(
      '\u200e\u2067ليلى\u2069 is handling this',
    );
  });
});

describe('describeAssignee', () => {
  it('names an assignee who is not the holder', () => {
    const conversation = buildConversation('chat', 0, { assignee_id: 'ben', holder_id: 'ana' });
    expect(describeAssignee(conversation, MEMBERS, 'ana')).toBe('Assignee: Ben');
  });

  it('omits an assignee who is the holder', () => {
    const conversation = buildConversation('chat', 0, { assignee_id: 'ben', holder_id: 'ben' });
    expect(describeAssignee(conversation, MEMBERS, 'ana')).toBeNull();
  });
});

describe('describePresence', () => {
  it('is empty until the presence records have loaded', () => {
    expect(describePresence({ colleagues: [], isVisitorOnline: null }, MEMBERS)).toBe('');
  });

  it('prefers a colleague who types a reply to one who types a note', () => {
    const colleagues = [
      { memberId: 'ana', typing: 'note' as const },
      { memberId: 'ben', typing: 'reply' as const },
    ];
    expect(describePresence({ colleagues, isVisitorOnline: true }, MEMBERS)).toBe(
      'Ben is typing a reply…',
    );
  });

  it('counts the other colleagues with the same activity', () => {
    const colleagues = [
      { memberId: 'ana', typing: null },
      { memberId: 'ben', typing: null },
    ];
    expect(describePresence({ colleagues, isVisitorOnline: true }, MEMBERS)).toBe(
      'Ana +1 are viewing',
    );
  });

  it.each([
    [true, 'In the chat'],
    [false, 'Left the chat'],
  ])(
    'describes the visitor when no colleague is present (online: %s)',
    (isVisitorOnline, expected) => {
      expect(describePresence({ colleagues: [], isVisitorOnline }, MEMBERS)).toBe(expected);
    },
  );
});

describe('formatCountdown', () => {
  it.each([
    [1, '0:01'],
    [59_001, '1:00'],
    [245_000, '4:05'],
    [3_599_000, '59:59'],
    [3_600_000, '1h 0m'],
    [86_399_000, '23h 59m'],
  ])('formats %i ms as %s', (remainingMs, expected) => {
    expect(formatCountdown(remainingMs)).toBe(expected);
  });
});

describe('formatPreview', () => {
  it.each([
    ['You', 'مرحبا', 'rtl'],
    ['نور', 'Hello', 'ltr'],
  ])('gives the line from %s the direction of its text', (sender, text, expectedDirection) => {
    expect(getTextDirection(formatPreview('reply', sender, text))).toBe(expectedDirection);
  });
});
