import { MAX_AVATAR_BYTES, MAX_LENGTH } from '@baton/core/limits';
import { deleteField } from 'firebase/firestore';
import { describe, expect, it } from 'vitest';
import { setUpRulesEnvironment } from './environment';
import {
  ADMIN_PROFILE,
  CONVERSATION,
  MEMBER,
  MEMBER_PRESENCE,
  NOTIFICATION,
  PAST_TIME,
  PREFS,
  PROFILE,
  READ_MARKER,
  REPLY_TYPING,
  SUBSCRIPTION,
  VISITOR_PRESENCE,
  type Actor,
  type Fields,
  type TestDocument,
} from './fixtures';

type Case = [description: string, changes: Fields];

const DAY_MS = 86_400_000;
const { isAllowed, storeDocument } = setUpRulesEnvironment();

async function canCreate(actor: Actor, { path, fields }: TestDocument, changes: Fields = {}) {
  await storeDocument(path, null);
  return isAllowed(actor, (database) => database.doc(path).set({ ...fields, ...changes }));
}

async function canUpdate(actor: Actor, { path, fields }: TestDocument, changes: Fields) {
  await storeDocument(path, fields);
  return isAllowed(actor, (database) => database.doc(path).update({ ...fields, ...changes }));
}

function createDataUrl(mediaType: string, byteCount: number): string {
  return `data:${mediaType};base64,${Buffer.alloc(byteCount, 0xfb).toString('base64')}`;
}

describe('profile', () => {
  const maxLength = MAX_LENGTH.displayName;

  it.each<Case>([
    ['a name of 60 letters', { display_name: 'a'.repeat(maxLength) }],
    ['a name of 60 accented letters', { display_name: 'e\u0301'.repeat(maxLength) }],
    ['a name of 60 emoji sequences', { display_name: '👩🏽‍🚀'.repeat(maxLength) }],
    ['a name of 60 flags', { display_name: '🇳🇴'.repeat(maxLength) }],
    ['a name in mixed scripts', { display_name: '王芳 نور Дара' }],
    [
      'an avatar of the maximum size',
      { avatar_url: createDataUrl('image/jpeg', MAX_AVATAR_BYTES) },
    ],
    ['no avatar', { avatar_url: null }],
    ['the availability away', { availability: 'away' }],
  ])('accepts %s', async (_description, changes) => {
    expect(await canUpdate('owner', PROFILE, changes)).toBe(true);
  });

  it.each<Case>([
    ['an empty name', { display_name: '' }],
    ['a name of spaces', { display_name: '   ' }],
    ['a name of invisible characters', { display_name: '\u200b\u200b' }],
    ['a name of 61 letters', { display_name: 'a'.repeat(maxLength + 1) }],
    ['a name of 61 emoji', { display_name: '🌿'.repeat(maxLength + 1) }],
    ['a name with unbounded combining marks', { display_name: `a${'\u0301'.repeat(1000)}` }],
    ['a name that is a number', { display_name: 7 }],
    ['the removal of the name', { display_name: deleteField() }],
    ['the removal of the avatar field', { avatar_url: deleteField() }],
    ['an oversized avatar', { avatar_url: createDataUrl('image/jpeg', MAX_AVATAR_BYTES + 100) }],
    ['an SVG avatar', { avatar_url: createDataUrl('image/svg+xml', 10) }],
    ['a remote avatar', { avatar_url: 'https://tracker.example/pixel.png' }],
    ['an unknown availability', { availability: 'busy' }],
  ])('rejects %s', async (_description, changes) => {
    expect(await canUpdate('owner', PROFILE, changes)).toBe(false);
  });

  describe.each<[Actor, TestDocument, string]>([
    ['owner', PROFILE, 'admin'],
    ['admin', ADMIN_PROFILE, 'operator'],
  ])('of the %s', (actor, profile, otherRole) => {
    it.each<[string, unknown]>([
      ['role', otherRole],
      ['active', false],
      ['plan', 'pro'],
      ['email', 'other@shop.example'],
      ['user_id', 'other-uid'],
      ['workspace_id', 'other-shop'],
      ['joined_at', null],
    ])('rejects their own write of %s', async (field, value) => {
      expect(await canUpdate(actor, profile, { [field]: value })).toBe(false);
    });
  });
});

describe.each<[string, Actor, TestDocument, Case[]]>([
  [
    'member presence',
    'owner',
    MEMBER_PRESENCE,
    [
      ['a colleague’s member id', { member_id: 'admin' }],
      ['the visitor’s null member id', { member_id: null }],
      ['a client-side timestamp', { updated_at: PAST_TIME }],
      ['an unknown typing kind', { typing: 'draft text' }],
      ['a negative seen_seq', { seen_seq: -1 }],
      ['a fractional seen_seq', { seen_seq: 1.5 }],
      ['a non-boolean is_viewing', { is_viewing: 'yes' }],
    ],
  ],
  [
    'visitor presence',
    'visitor',
    VISITOR_PRESENCE,
    [
      ['a member id', { member_id: 'admin' }],
      ['the typing kind note', { typing: 'note' }],
    ],
  ],
  ['reply typing', 'owner', REPLY_TYPING, [['a client-side timestamp', { updated_at: PAST_TIME }]]],
  [
    'read marker',
    'owner',
    READ_MARKER,
    [
      ['a colleague’s member id', { member_id: 'admin' }],
      ['another conversation’s id', { conversation_id: 'other-chat' }],
      ['a numeric time', { last_read_at: PAST_TIME.getTime() }],
      ['a time one day ahead', { last_read_at: new Date(Date.now() + DAY_MS) }],
    ],
  ],
  [
    'notification prefs',
    'owner',
    PREFS,
    [
      ['a colleague’s member id', { member_id: 'admin' }],
      ['a non-boolean new_conversations', { new_conversations: 1 }],
      ['a non-boolean assigned_messages', { assigned_messages: null }],
      ['a non-boolean mentions', { mentions: 'on' }],
    ],
  ],
  [
    'push subscription',
    'owner',
    SUBSCRIPTION,
    [
      ['a colleague’s member id', { member_id: 'admin' }],
      ['another device’s id', { device_id: 'tablet' }],
      ['an empty push id', { push_id: '' }],
      ['an oversized push id', { push_id: 'a'.repeat(4097) }],
      ['an unknown platform', { platform: 'desktop' }],
      ['a textual time', { updated_at: 'today' }],
    ],
  ],
])('%s', (_name, actor, document, invalidCases) => {
  const cases: Case[] = [...invalidCases, ['an unknown field', { plan: 'pro' }]];

  it.each(cases)('rejects a create with %s', async (_description, changes) => {
    expect(await canCreate(actor, document, changes)).toBe(false);
  });

  it.each(cases)('rejects an update with %s', async (_description, changes) => {
    expect(await canUpdate(actor, document, changes)).toBe(false);
  });

  it.each(Object.keys(document.fields))('requires %s', async (field) => {
    const { [field]: _omitted, ...fields } = document.fields;

    expect(await canCreate(actor, { ...document, fields })).toBe(false);
  });
});

describe('read marker order', () => {
  it('accepts a later time', async () => {
    const changes = { last_read_at: new Date(PAST_TIME.getTime() + 1) };

    expect(await canUpdate('owner', READ_MARKER, changes)).toBe(true);
  });

  it('rejects an earlier time', async () => {
    const changes = { last_read_at: new Date(PAST_TIME.getTime() - 1) };

    expect(await canUpdate('owner', READ_MARKER, changes)).toBe(false);
  });
});

describe('push subscription with a server-written field', () => {
  const subscription = { ...SUBSCRIPTION, fields: { ...SUBSCRIPTION.fields, failure_count: 2 } };

  it('accepts an update that retains the field', async () => {
    expect(await canUpdate('owner', subscription, { push_id: 'rotated' })).toBe(true);
  });

  it('accepts a new registration that replaces the document', async () => {
    await storeDocument(subscription.path, subscription.fields);

    expect(
      await isAllowed('owner', (database) =>
        database.doc(SUBSCRIPTION.path).set(SUBSCRIPTION.fields),
      ),
    ).toBe(true);
  });

  it('rejects a change to the field', async () => {
    expect(await canUpdate('owner', subscription, { failure_count: 0 })).toBe(false);
  });
});

describe('notification', () => {
  it('accepts a change of the read state', async () => {
    expect(await canUpdate('owner', NOTIFICATION, { read: true })).toBe(true);
  });

  it.each<Case>([
    ['a non-boolean read state', { read: 'yes' }],
    ['a change of another field', { read: true, conversation_id: 'other-chat' }],
    ['an unknown field', { plan: 'pro' }],
  ])('rejects %s', async (_description, changes) => {
    expect(await canUpdate('owner', NOTIFICATION, changes)).toBe(false);
  });
});

describe('document ids', () => {
  it('rejects a second prefs document', async () => {
    expect(await canCreate('owner', { ...PREFS, path: `${MEMBER}/prefs/second` })).toBe(false);
  });

  it('rejects a typing indicator in the AI’s name', async () => {
    const path = `${CONVERSATION}/reply_typing/ai`;

    expect(await canCreate('admin', { ...REPLY_TYPING, path })).toBe(false);
  });
});
