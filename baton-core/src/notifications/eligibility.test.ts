import { describe, expect, it } from 'vitest';
import type { Action, Alert } from '../conversation/actions';
import {
  buildAssign,
  buildMember,
  buildNote,
  buildVisitorMessage,
  ConversationSimulator,
} from '../test/builders';
import { getPrefName, getRecipientIds, isPushEnabled } from './eligibility';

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

const DISABLED_PREFS = {
  member_id: 'ana',
  new_conversations: false,
  assigned_messages: false,
  mentions: false,
};

describe.each<[Alert['type'], Alert['recipients'], string]>([
  ['new_conversation', 'online_members', 'new_conversations'],
  ['new_message', ['ana'], 'assigned_messages'],
  ['mention', ['ana'], 'mentions'],
])('a %s push to %j', (type, recipients, expectedPref) => {
  const prefName = getPrefName({ type, recipients });

  it('is enabled by default', () => {
    expect(isPushEnabled(prefName, null)).toBe(true);
  });

  it.each([true, false])(`follows ${expectedPref}: %s`, (isEnabled) => {
    expect(isPushEnabled(prefName, { ...DISABLED_PREFS, [expectedPref]: isEnabled })).toBe(
      isEnabled,
    );
  });
});

it('no pref disables the push for a message in an unassigned human chat', () => {
  const prefName = getPrefName({ type: 'new_message', recipients: 'online_members' });

  expect(isPushEnabled(prefName, DISABLED_PREFS)).toBe(true);
});
