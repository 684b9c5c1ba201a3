import { BULK_PAGE_SIZE } from '@baton/backend/repositories/bulk-update';
import { getDeletionRequestRef } from '@baton/backend/repositories/deletion-request.repository';
import {
  getCollection,
  getConversationRef,
  getMemberRef,
} from '@baton/backend/repositories/references';
import { JOB_LEASE_MS } from '@baton/backend/services/job.service';
import { DEFAULT_NOTIFICATION_PREFS } from '@baton/core/models/notification';
import { SINGLETON_ID } from '@baton/core/paths';
import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createInProcessBackend,
  type InProcessBackend,
  type InProcessMember,
  type InProcessWorkspace,
} from '../support/backend';
import { writePushSubscription } from '../support/push';
import { readAllDocuments } from '../support/team-store';

let backend: InProcessBackend;
let workspace: InProcessWorkspace;
let member: InProcessMember;

async function createTeam() {
  backend = createInProcessBackend();
  workspace = await backend.createWorkspace({ default_mode: 'human' });
  member = await workspace.addMember({ name: 'Zofia Wrzesniak' });
}

/** Copies the member's name to every kind of document that can hold it. */
async function createHistory(): Promise<string> {
  const { db, getTime } = backend.context;
  const { admin, operator } = workspace;
  const { id: conversation_id } = await workspace.createConversation();
  await writePushSubscription(db, workspace.id, member.id);
  await writePushSubscription(db, workspace.id, operator.id, {
    last_payload: `${member.name} mentioned you`,
  });
  await getCollection(getMemberRef(db, workspace.id, member.id), 'prefs')
    .doc(SINGLETON_ID)
    .set({ member_id: member.id, ...DEFAULT_NOTIFICATION_PREFS });
  await getCollection(getConversationRef(db, workspace.id, conversation_id), 'presence')
    .doc(member.uid)
    .set({
      member_id: member.id,
      is_viewing: true,
      typing: null,
      seen_seq: 1,
      updated_at: getTime(),
    });

  await admin.run('assign', { conversation_id, assignee_id: member.id });
  await member.run('sendMessage', { conversation_id, kind: 'reply', body: 'Let me check.' });
  await member.run('sendMessage', { conversation_id, kind: 'note', body: '@Ben is it late?' });
  await operator.run('sendMessage', {
    conversation_id,
    kind: 'note',
    body: '@zofia wrzesniak refund it',
  });
  await member.run('setStatus', { conversation_id, status: 'resolved' });
  return conversation_id;
}

async function deleteMember() {
  await member.run('requestDeletion', {});
  await workspace.admin.run('completeDeletion', { member_id: member.id });
  await backend.runJobs('erase_member');
}

async function readRequest() {
  return (await getDeletionRequestRef(backend.context.db, workspace.id, member.id).get()).data();
}

/** The collections in which a document's path or fields contain the member's name or address. */
async function findCollectionsWithPersonalData(): Promise<string[]> {
  const pattern = new RegExp(`zofi|wrze|${member.email}`, 'i');
  const documents = Object.entries(await readAllDocuments(backend.context.db));
  const matches = documents.filter((document) => pattern.test(JSON.stringify(document)));
  return [...new Set(matches.map(([path]) => path.split('/').at(-2)!))].sort();
}

describe('after a completed deletion', () => {
  let conversationId: string;
  let collectionsBeforeDeletion: string[];

  beforeAll(async () => {
    await createTeam();
    conversationId = await createHistory();
    collectionsBeforeDeletion = await findCollectionsWithPersonalData();
    await deleteMember();
  });

  it('no stored document contains the member’s name or address', async () => {
    expect(collectionsBeforeDeletion).toEqual([
      'conversations',
      'members',
      'messages',
      'push_subscriptions',
      'search_entries',
    ]);
    expect(await findCollectionsWithPersonalData()).toEqual([]);
  });

  it('messages name a former member and retain the text that people typed', async () => {
    const messages = await backend.store.readMessages(workspace.id, conversationId);

    expect(messages.map(({ sender_name, body }) => [sender_name, body])).toEqual([
      [null, 'Where is my order?'],
      [null, 'Assigned to Former member by Ana Reyes'],
      [null, 'Marked active'],
      ['Former member', 'Let me check.'],
      ['Former member', '@Ben is it late?'],
      ['Ben Okafor', '@Former member refund it'],
      [null, 'Resolved by Former member'],
      [null, 'Unassigned'],
    ]);
  });

  it('search finds a note by its text and not by the erased mention', async () => {
    const { run } = workspace.admin;

    expect((await run('search', { query: 'refund' })).hits).toHaveLength(1);
    expect((await run('search', { query: 'zofia' })).hits).toEqual([]);
  });

  it('only the request and expiring receipts are stored under the member’s ids', async () => {
    const paths = Object.keys(await readAllDocuments(backend.context.db));

    const collections = paths
      .filter((path) => path.includes(member.id) || path.includes(member.uid))
      .map((path) => path.split('/').at(-2));

    expect(new Set(collections)).toEqual(new Set(['deletion_requests', 'receipts']));
  });

  it('the login is deleted', async () => {
    await expect(backend.context.auth.getUser(member.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('the request is done', async () => {
    expect(await readRequest()).toMatchObject({ state: 'done' });
  });
});

describe('an erasure', () => {
  beforeEach(createTeam);

  it('keeps a login that has another workspace', async () => {
    const otherWorkspace = await backend.createWorkspace();
    await otherWorkspace.admin.run('inviteMember', { email: member.email, role: 'operator' });

    await deleteMember();

    expect((await member.run('join', {})).memberships).toMatchObject([
      { workspace_id: otherWorkspace.id },
    ]);
  });

  it('releases the member’s open conversations', async () => {
    const { id: conversation_id } = await workspace.createConversation();
    await member.run('takeOver', { conversation_id });

    await deleteMember();

    expect(await backend.store.readConversation(workspace.id, conversation_id)).toMatchObject({
      assignee_id: null,
      holder_id: null,
    });
  });

  it.each(['collectionGroup', 'recursiveDelete'] as const)(
    'resumes after a failure in %s',
    async (method) => {
      await createHistory();
      vi.spyOn(backend.context.db, method).mockImplementationOnce(() => {
        throw new Error('The database is unavailable.');
      });
      await deleteMember();
      expect(await readRequest()).toMatchObject({ state: 'pending' });

      backend.advanceTime(JOB_LEASE_MS);
      await backend.runJobs('erase_member');

      expect(await readRequest()).toMatchObject({ state: 'done' });
      expect(await findCollectionsWithPersonalData()).toEqual([]);
    },
  );

  it('covers more messages than one batch holds', async () => {
    const { db } = backend.context;
    const conversationId = await createHistory();
    const reply = await backend.store.waitForMessage(workspace.id, conversationId, {
      sender_name: member.name,
    });
    const collection = getCollection(
      getConversationRef(db, workspace.id, conversationId),
      'messages',
    );
    const batch = db.batch();
    for (let index = 0; index < BULK_PAGE_SIZE; index += 1) {
      batch.create(collection.doc(`copy-${index}`), { ...reply, id: `copy-${index}` });
    }
    await batch.commit();

    await deleteMember();

    expect((await collection.where('sender_name', '==', member.name).get()).size).toBe(0);
  });
});
