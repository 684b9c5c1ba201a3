import { describe, expect, it } from 'vitest';
import type { Action } from '../conversation/actions';
import {
  buildAssign,
  buildMember,
  buildNote,
  buildVisitorMessage,
  ConversationSimulator,
} from '../test/builders';
import { getRecipientIds, isPushEnabled } from './eligibility';

const MEMBERS = [
  buildMember('ana'),
  buildMember('ben', { availability: 'away' }),
  buildMember('invitee', { joined_at: null }),
  buildMember('removed', { active: false }),
];

function getRecipientsOfAction(action: Action) {
  const { alerts } = new ConversationSimulator('human').applyAction(action);
  return alerts.flatMap((alert) => getRecipientIds(alert, MEMBERS));
}

describe('getRecipientIds', () => {
  it('limits a team-wide alert to online members with access', () => {
    expect(getRecipientsOfAction(buildVisitorMessage())).toEqual(['ana']);
  });

  it('includes a mentioned member who is away', () => {
    expect(getRecipientsOfAction(buildNote('ana', ['ben']))).toEqual(['ben']);
  });

  it.each([
    ['mention', buildNote('ana', ['ana'])],
    ['assignment', buildAssign('ana')],
  ])('excludes the sender of a %s', (_, action) => {
    expect(getRecipientsOfAction(action)).toEqual([]);
  });
});

describe.each([
  ['new_conversation', 'new_conversations'],
  ['new_message', 'assigned_messages'],
  ['mention', 'mentions'],
] as const)('a %s push', (type, pref) => {
  it('is enabled by default', () => {
    expect(isPushEnabled(type, null)).toBe(true);
  });

  it(`is disabled by the ${pref} pref`, () => {
    const prefs = {
      member_id: 'ana',
      new_conversations: true,
      assigned_messages: true,
      mentions: true,
    };
    expect(isPushEnabled(type, { ...prefs, [pref]: false })).toBe(false);
  });
});
