import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  createInProcessBackend,
  type InProcessMember,
  type InProcessVisitor,
  type InProcessWorkspace,
} from '../support/backend';
import { getOutcome } from '../support/outcome';
import { writePushSubscription } from '../support/push';
import {
  overlapNextTransactions,
  runBeforeNextCommit,
  runBeforeNextTransaction,
} from '../support/transaction-order';

const sendPush = vi.fn();
const backend = createInProcessBackend({ pushSender: { sendPush } });
const { db } = backend.context;
let workspace: InProcessWorkspace;
let admin: InProcessMember;
let operator: InProcessMember;
let visitor: InProcessVisitor;
let conversation_id: string;

beforeEach(async () => {
  workspace = await backend.createWorkspace();
  ({ admin, operator } = workspace);
  ({ id: conversation_id, visitor } = await workspace.createConversation());
});

const removeOperator = () => admin.run('removeMember', { member_id: operator.id });
const assignOperator = () => admin.run('assign', { conversation_id, assignee_id: operator.id });
const takeOverAsOperator = () => operator.run('takeOver', { conversation_id });
const mentionOperator = () =>
  admin.run('sendMessage', {
    conversation_id,
    kind: 'note',
    body: '@Ben look',
    mentions: [operator.id],
  });
const readConversation = () => backend.store.readConversation(workspace.id, conversation_id);
const readLastMessage = async () =>
  (await backend.store.readMessages(workspace.id, conversation_id)).at(-1);

describe('a removed member’s open conversation', () => {
  it('is released with a system message, without waiting for a job', async () => {
    await takeOverAsOperator();

    await removeOperator();

    expect(await readConversation()).toMatchObject({
      assignee_id: null,
      holder_id: null,
      needs_human: 'unanswered',
    });
    expect(await readLastMessage()).toMatchObject({ body: 'Unassigned' });
  });

  it('keeps a colleague as its assignee', async () => {
    await admin.run('assign', { conversation_id, assignee_id: admin.id });
    await takeOverAsOperator();

    await removeOperator();

    expect(await readConversation()).toMatchObject({ assignee_id: admin.id, holder_id: null });
  });

  it('is not released by a job that runs after they have joined again', async () => {
    await removeOperator();
    await admin.run('inviteMember', { email: operator.email, role: 'operator' });
    await operator.run('join', {});
    await assignOperator();

    await backend.runJobs('release_member');

    expect(await readConversation()).toMatchObject({ assignee_id: operator.id });
  });
});

describe('a removed member’s resolved conversation', () => {
  beforeEach(async () => {
    await takeOverAsOperator();
    await operator.run('setStatus', { conversation_id, status: 'resolved' });
    await removeOperator();
  });

  it('is unassigned without moving in the inbox', async () => {
    const previous = await readConversation();

    await backend.runJobs('release_member');

    expect(await readConversation()).toEqual({
      ...previous,
      assignee_id: null,
      seq: previous.seq + 1,
      updated_at: previous.updated_at + 1,
    });
  });

  it('is unassigned with a system message', async () => {
    await backend.runJobs('release_member');

    expect(await readLastMessage()).toMatchObject({ body: 'Unassigned' });
  });

  it('is unassigned without an alert', async () => {
    const previousNotifications = await backend.store.readNotifications(workspace.id, admin.id);

    await backend.runJobs('release_member');

    expect(await backend.store.readNotifications(workspace.id, admin.id)).toEqual(
      previousNotifications,
    );
  });

  it('is unassigned when the visitor reopens it', async () => {
    await backend.runJobs('release_member');

    await visitor.send('One more question.');

    expect(await readConversation()).toMatchObject({ status: 'active', assignee_id: null });
  });

  it('is released if the visitor reopens it before the job runs', async () => {
    await visitor.send('One more question.');

    await backend.runJobs('release_member');

    expect(await readConversation()).toMatchObject({ status: 'active', assignee_id: null });
  });
});

describe('a command that races with a removal', () => {
  it('has its assignment released if it commits first', async () => {
    runBeforeNextTransaction(db, assignOperator);

    await removeOperator();

    expect(await readConversation()).toMatchObject({ status: 'active', assignee_id: null });
  });

  it('has its assignment refused if the removal commits first', async () => {
    runBeforeNextTransaction(db, removeOperator);

    expect(await getOutcome(assignOperator())).toBe('NOT_FOUND');
  });

  it('leaves no assignment if the transactions overlap', async () => {
    overlapNextTransactions(db);

    await Promise.all([getOutcome(assignOperator()), removeOperator()]);

    expect(await readConversation()).toMatchObject({ assignee_id: null });
  });

  it('has the member’s own takeover refused if the removal commits first', async () => {
    runBeforeNextTransaction(db, removeOperator);

    expect(await getOutcome(takeOverAsOperator())).toBe('ACCESS_REMOVED');
  });

  it.each(['reply', 'note'] as const)(
    'has the member’s own %s refused if the removal commits first',
    async (kind) => {
      await admin.run('takeOver', { conversation_id });
      runBeforeNextCommit(db, removeOperator);

      const command = operator.run('sendMessage', { conversation_id, kind, body: 'Too late' });

      expect(await getOutcome(command)).toBe('ACCESS_REMOVED');
    },
  );

  it('has its mention’s push dropped if it commits first', async () => {
    await writePushSubscription(db, workspace.id, operator.id);
    runBeforeNextTransaction(db, mentionOperator);
    await removeOperator();

    await backend.runJobs('push');

    expect(sendPush).not.toHaveBeenCalled();
  });

  it('has its mention ignored if the removal commits first', async () => {
    runBeforeNextCommit(db, removeOperator);

    await mentionOperator();

    expect(await readLastMessage()).toMatchObject({ body: '@Ben look', mentions: [] });
  });
});
