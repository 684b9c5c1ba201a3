import { tagSchema } from '@baton/core/models/tag';
import { getWorkspaceCollectionPath } from '@baton/core/paths';
import { beforeEach, describe, expect, it } from 'vitest';
import { createInProcessBackend, type InProcessWorkspace } from '../support/backend';
import { getOutcome, getSortedOutcomes } from '../support/outcome';
import { overlapNextTransactions, runBeforeNextTransaction } from '../support/transaction-order';

const color = '#0071E3';
const backend = createInProcessBackend();
const { db } = backend.context;
let workspace: InProcessWorkspace;

beforeEach(async () => {
  workspace = await backend.createWorkspace();
});

const createTag = async (name: string) =>
  (await workspace.admin.run('createTag', { name, color })).tag_id;
const renameTag = (tag_id: string, name: string) =>
  workspace.admin.run('updateTag', { tag_id, name, color });
const deleteTag = (tag_id: string) => workspace.admin.run('deleteTag', { tag_id });
const readTags = () =>
  backend.store.readCollection(getWorkspaceCollectionPath(workspace.id, 'tags'), tagSchema);

describe('createTag', () => {
  it('stores the trimmed name as text', async () => {
    const id = await createTag('  <b>VIP</b> ');

    expect(await readTags()).toEqual([
      { id, workspace_id: workspace.id, name: '<b>VIP</b>', color },
    ]);
  });

  it.each([
    ['vip', ' VIP '],
    ['Straße', 'STRASSE'],
    ['café', 'CAFE\u0301'],
    ['возврат', 'Возврат'],
  ])('refuses a duplicate of %j that is typed as %j', async (name, duplicateName) => {
    await createTag(name);

    await expect(createTag(duplicateName)).rejects.toMatchObject({
      details: { code: 'INVALID_INPUT', field: 'name' },
    });
  });

  it('accepts names that differ in an accent', async () => {
    await createTag('bán');

    expect(await getOutcome(createTag('bàn'))).toBe('OK');
  });

  it('accepts one of two concurrent tags with the same name', async () => {
    overlapNextTransactions(db);

    expect(await getSortedOutcomes(createTag('vip'), createTag('VIP'))).toEqual([
      'INVALID_INPUT',
      'OK',
    ]);
  });
});

describe('updateTag', () => {
  it('changes the color and the case of its own name', async () => {
    const tag_id = await createTag('vip');

    await workspace.admin.run('updateTag', { tag_id, name: 'VIP', color: '#ff9500' });

    expect(await readTags()).toMatchObject([{ name: 'VIP', color: '#FF9500' }]);
  });

  it('refuses the name of another tag', async () => {
    await createTag('vip');

    expect(await getOutcome(renameTag(await createTag('refund'), 'Vip'))).toBe('INVALID_INPUT');
  });

  it('does not restore a tag whose deletion commits first', async () => {
    const tagId = await createTag('vip');
    runBeforeNextTransaction(db, () => deleteTag(tagId));

    expect(await getOutcome(renameTag(tagId, 'priority'))).toBe('NOT_FOUND');
    expect(await readTags()).toEqual([]);
  });
});

describe('a conversation’s tags', () => {
  let conversation_id: string;
  let vipTagId: string;
  let refundTagId: string;

  beforeEach(async () => {
    conversation_id = (await workspace.createConversation()).id;
    vipTagId = await createTag('vip');
    refundTagId = await createTag('refund');
  });

  const addTag = (tag_id: string, member = workspace.operator) =>
    member.run('addTag', { conversation_id, tag_id });
  const readConversation = () => backend.store.readConversation(workspace.id, conversation_id);

  it('include both of two concurrent additions', async () => {
    overlapNextTransactions(db);

    await Promise.all([addTag(vipTagId), addTag(refundTagId, workspace.secondOperator)]);

    expect(new Set((await readConversation()).tag_ids)).toEqual(new Set([vipTagId, refundTagId]));
  });

  it('lose a deleted tag without a change of inbox order or unread state', async () => {
    await addTag(vipTagId);
    await addTag(refundTagId);
    const previous = await readConversation();

    await deleteTag(vipTagId);
    await backend.runJobs('detach_tag');

    expect(await readConversation()).toEqual({
      ...previous,
      tag_ids: [refundTagId],
      seq: previous.seq + 1,
      updated_at: previous.updated_at + 1,
    });
  });

  it('record a tag’s deletion in one system message', async () => {
    const { conversation } = await addTag(vipTagId);

    await deleteTag(vipTagId);
    await backend.runJobs('detach_tag');

    const messages = await backend.store.readMessages(workspace.id, conversation_id);
    expect(messages.slice(conversation.seq)).toMatchObject([
      { seq: conversation.seq + 1, body: 'Tag “vip” was deleted from the workspace' },
    ]);
  });

  it('lose a tag whose addition commits just before its deletion', async () => {
    runBeforeNextTransaction(db, () => addTag(vipTagId));

    await deleteTag(vipTagId);
    await backend.runJobs('detach_tag');

    expect((await readConversation()).tag_ids).toEqual([]);
  });

  it('do not gain a tag whose deletion commits first', async () => {
    runBeforeNextTransaction(db, () => deleteTag(vipTagId));

    expect(await getOutcome(addTag(vipTagId))).toBe('NOT_FOUND');
  });

  it('lose a deleted tag in every conversation', async () => {
    await addTag(vipTagId);
    conversation_id = (await workspace.createConversation()).id;
    await addTag(vipTagId);

    await deleteTag(vipTagId);
    await backend.runJobs('detach_tag');

    const conversations = await backend.store.readConversations(workspace.id);
    expect(conversations.flatMap(({ tag_ids }) => tag_ids)).toEqual([]);
  });
});
