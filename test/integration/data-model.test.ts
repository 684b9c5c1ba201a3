import { createWorkspace } from '@baton/backend/services/workspace.service';
import { Timestamp, type DocumentData } from 'firebase-admin/firestore';
import { beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';
import { createUniqueEmail } from '../support/accounts';
import { createInProcessBackend } from '../support/backend';

const uuid = z.uuid();
const timestamp = z.custom((value) => value instanceof Timestamp);
const nullableText = z.string().nullable();
const mode = z.enum(['ai', 'human']);

// The stored format, declared apart from core's schemas so that a change to them cannot alter it
// unnoticed. Only clients write prefs and push subscriptions, so the rules tests cover those.
const FIELDS_BY_COLLECTION = {
  workspaces: {
    id: uuid,
    name: z.string().min(1).max(80),
    default_mode: mode,
    ai_instructions: z.string().max(4000),
    auto_return_minutes: z.int().min(0).max(1440),
    widget_key: z.string(),
    created_at: timestamp,
  },
  members: {
    id: uuid,
    workspace_id: uuid,
    user_id: z.string(),
    email: z.string(),
    display_name: z.string().min(1).max(60),
    avatar_url: nullableText,
    role: z.enum(['admin', 'operator']),
    availability: z.enum(['online', 'away']),
    active: z.boolean(),
    invited_at: timestamp,
    joined_at: timestamp.nullable(),
  },
  visitors: {
    id: uuid,
    workspace_id: uuid,
    name: nullableText,
    email: nullableText,
    country: nullableText,
    city: nullableText,
    browser: nullableText,
    device: nullableText,
    first_seen_at: timestamp,
    last_seen_at: timestamp,
    visit_count: z.int(),
  },
  page_views: {
    id: uuid,
    visitor_id: uuid,
    url: z.string(),
    title: nullableText,
    referrer: nullableText,
    viewed_at: timestamp,
  },
  conversations: {
    id: uuid,
    workspace_id: uuid,
    visitor_id: uuid,
    status: z.enum(['new', 'active', 'resolved']),
    mode,
    assignee_id: uuid.nullable(),
    tag_ids: z.array(uuid),
    last_message_at: timestamp,
    last_message_preview: z.string().max(140),
    last_operator_activity_at: timestamp.nullable(),
    created_at: timestamp,
    resolved_at: timestamp.nullable(),
  },
  messages: {
    id: uuid,
    conversation_id: uuid,
    client_id: z.string(),
    sender_type: z.enum(['visitor', 'ai', 'operator', 'system']),
    sender_member_id: uuid.nullable(),
    kind: z.enum(['reply', 'note']),
    body: z.string().min(1).max(5000),
    mentions: z.array(uuid),
    created_at: timestamp,
    delivery: z.enum(['sending', 'sent', 'failed']),
  },
  tags: {
    id: uuid,
    workspace_id: uuid,
    name: z.string().min(1).max(30),
    color: z.string().regex(/^#[0-9A-F]{6}$/),
  },
  read_markers: { member_id: uuid, conversation_id: uuid, last_read_at: timestamp },
  notifications: {
    id: uuid,
    member_id: uuid,
    conversation_id: uuid,
    message_id: uuid,
    type: z.enum(['new_conversation', 'new_message', 'mention']),
    read: z.boolean(),
    created_at: timestamp,
  },
  deletion_requests: {
    id: uuid,
    member_id: uuid,
    requested_at: timestamp,
    state: z.enum(['pending', 'done']),
  },
};

const backend = createInProcessBackend({ ai: { createCompletion: async () => 'It ships today.' } });
const { db } = backend.context;

async function readRawDocuments(collection: string): Promise<DocumentData[]> {
  return (await db.collectionGroup(collection).get()).docs.map((snapshot) => snapshot.data());
}

beforeAll(async () => {
  await createWorkspace(backend.context, { name: 'Kiln House', adminEmail: createUniqueEmail() });
  const { admin, operator, createVisitor } = await backend.createWorkspace();
  const { conversation_id } = await createVisitor().run('sendMessage', {
    body: 'Where is my order?',
    pages: [{ url: 'https://shop.example/delivery' }],
  });
  await backend.runJobs('ai_turn');
  const { tag_id } = await admin.run('createTag', { name: 'vip', color: '#0071e3' });
  await admin.run('addTag', { conversation_id, tag_id });
  await admin.run('takeOver', { conversation_id });
  await admin.run('sendMessage', {
    conversation_id,
    client_id: 'note',
    kind: 'note',
    body: '@Ben check the refund'.padEnd(5000, '.'),
  });
  await admin.run('setStatus', { conversation_id, status: 'resolved' });
  await operator.run('requestDeletion', {});
});

describe('stored documents', () => {
  it.each(Object.entries(FIELDS_BY_COLLECTION))(
    'in %s match the data model',
    async (collection, fields) => {
      const schema = z.array(z.object(fields)).nonempty();

      expect(schema.safeParse(await readRawDocuments(collection)).error).toBeUndefined();
    },
  );

  it('use a message’s client_id as its document id', async () => {
    const { docs } = await db.collectionGroup('messages').get();

    expect(docs.find(({ id }) => id === 'note')?.get('client_id')).toBe('note');
  });

  it('link a notification to its message by the message’s uuid', async () => {
    const note = (await readRawDocuments('messages')).find(({ client_id }) => client_id === 'note');

    expect(await readRawDocuments('notifications')).toContainEqual(
      expect.objectContaining({ type: 'mention', message_id: note?.id }),
    );
  });
});
