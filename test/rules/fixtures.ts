import { serverTimestamp } from 'firebase/firestore';

export type Fields = Record<string, unknown>;

/** An actor's uid is `{actor}-uid`. `owner` is the operator who owns the documents under test. */
export const ACTORS = [
  'nobody',
  'visitor',
  'otherVisitor',
  'invitee',
  'removedMember',
  'otherWorkspaceAdmin',
  'operator',
  'owner',
  'admin',
] as const;
export type Actor = (typeof ACTORS)[number];

export const WORKSPACE = 'workspaces/shop';
export const CONVERSATION = `${WORKSPACE}/conversations/chat`;
export const MEMBER = `${WORKSPACE}/members/owner`;

export const PAST_TIME = new Date('2024-05-01T10:00:00Z');

export interface TestDocument {
  path: string;
  fields: Fields;
}

function createMember(id: Actor, overrides: Fields = {}): TestDocument {
  return {
    path: `${WORKSPACE}/members/${id}`,
    fields: {
      id,
      workspace_id: 'shop',
      user_id: `${id}-uid`,
      email: `${id}@shop.example`,
      display_name: id,
      avatar_url: null,
      role: 'operator',
      availability: 'online',
      active: true,
      invited_at: PAST_TIME,
      joined_at: PAST_TIME,
      invitation_delivery: 'sent',
      ...overrides,
    },
  };
}

function createAccess(id: Actor, role: string, workspaceId = 'shop'): TestDocument {
  return {
    path: `users/${id}-uid/access/${workspaceId}`,
    fields: { workspace_id: workspaceId, member_id: id, role },
  };
}

function createPresence(actor: Actor, memberId: string | null): TestDocument {
  return {
    path: `${CONVERSATION}/presence/${actor}-uid`,
    fields: {
      member_id: memberId,
      is_viewing: true,
      typing: null,
      seen_seq: 3,
      updated_at: serverTimestamp(),
    },
  };
}

// The documents that a client may write, each with valid fields.
export const PROFILE = createMember('owner');
export const ADMIN_PROFILE = createMember('admin', { role: 'admin' });
export const MEMBER_PRESENCE = createPresence('owner', 'owner');
export const VISITOR_PRESENCE = createPresence('visitor', null);
export const REPLY_TYPING: TestDocument = {
  path: `${CONVERSATION}/reply_typing/owner`,
  fields: { updated_at: serverTimestamp() },
};
export const READ_MARKER: TestDocument = {
  path: `${MEMBER}/read_markers/chat`,
  fields: { member_id: 'owner', conversation_id: 'chat', last_read_at: PAST_TIME },
};
export const PREFS: TestDocument = {
  path: `${MEMBER}/prefs/current`,
  fields: { member_id: 'owner', new_conversations: true, assigned_messages: true, mentions: true },
};
export const SUBSCRIPTION: TestDocument = {
  path: `${MEMBER}/push_subscriptions/phone`,
  fields: {
    member_id: 'owner',
    device_id: 'phone',
    push_id: 'push-id',
    platform: 'ios',
    updated_at: serverTimestamp(),
  },
};
export const NOTIFICATION: TestDocument = {
  path: `${MEMBER}/notifications/mention`,
  fields: { member_id: 'owner', conversation_id: 'chat', type: 'mention', read: false },
};

export const OWNER_ACCESS = createAccess('owner', 'operator');
export const ADMIN_ACCESS = createAccess('admin', 'admin');
export const CONVERSATION_DOCUMENT: TestDocument = {
  path: CONVERSATION,
  fields: { visitor_uid: 'visitor-uid', mode: 'ai' },
};

/** The memberships and conversations that determine what each actor is. */
export const STORED_DOCUMENTS: Record<string, Fields> = Object.fromEntries(
  [
    PROFILE,
    OWNER_ACCESS,
    ADMIN_PROFILE,
    ADMIN_ACCESS,
    createMember('operator'),
    createAccess('operator', 'operator'),
    createMember('invitee', { role: 'admin', joined_at: null }),
    createMember('removedMember', { role: 'admin', active: false }),
    createAccess('otherWorkspaceAdmin', 'admin', 'other-shop'),
    CONVERSATION_DOCUMENT,
    { path: `${WORKSPACE}/conversations/other-chat`, fields: { visitor_uid: 'otherVisitor-uid' } },
  ].map(({ path, fields }) => [path, fields]),
);
