import { beforeEach, describe, expect, it } from 'vitest';
import {
  createInProcessBackend,
  type InProcessBackend,
  type InProcessMember,
} from '../support/backend';
import { getOutcome } from '../support/outcome';
import { readAllDocuments } from '../support/team-store';

const client_id = 'replayed-command';
const INVITATION = { email: 'dara@shop.example', role: 'operator' } as const;
const TAG = { name: 'vip', color: '#0071E3' };
const SETTINGS = {
  name: 'Fern',
  default_mode: 'ai',
  ai_instructions: '',
  auto_return_minutes: 0,
} as const;

let backend: InProcessBackend;
let admin: InProcessMember;
let operator: InProcessMember;

beforeEach(async () => {
  backend = createInProcessBackend();
  ({ admin, operator } = await backend.createWorkspace());
});

/** Sends a command, then `sendLaterCommand`, then the first command again. */
async function expectReplayToChangeNothing(
  sendCommand: () => Promise<unknown>,
  sendLaterCommand?: () => Promise<unknown>,
) {
  const firstResult = await sendCommand();
  await sendLaterCommand?.();
  const expectedDocuments = await readAllDocuments(backend.context.db);

  expect(await sendCommand()).toEqual(firstResult);
  expect(await readAllDocuments(backend.context.db)).toEqual(expectedDocuments);
}

describe('a replay returns the first result and changes nothing', () => {
  it('for inviteMember', async () => {
    await expectReplayToChangeNothing(() =>
      admin.run('inviteMember', { client_id, ...INVITATION }),
    );
  });

  it('for resendInvitation', async () => {
    const { member_id } = await admin.run('inviteMember', INVITATION);

    await expectReplayToChangeNothing(() =>
      admin.run('resendInvitation', { client_id, member_id }),
    );
  });

  it('for setRole, after a later role change', async () => {
    await expectReplayToChangeNothing(
      () => admin.run('setRole', { client_id, member_id: operator.id, role: 'admin' }),
      () => admin.run('setRole', { member_id: operator.id, role: 'operator' }),
    );
  });

  it('for an admin’s own demotion', async () => {
    await admin.run('setRole', { member_id: operator.id, role: 'admin' });

    await expectReplayToChangeNothing(() =>
      admin.run('setRole', { client_id, member_id: admin.id, role: 'operator' }),
    );
  });

  it('for removeMember, after a new invitation', async () => {
    await expectReplayToChangeNothing(
      () => admin.run('removeMember', { client_id, member_id: operator.id }),
      () => admin.run('inviteMember', { email: operator.email, role: 'operator' }),
    );
  });

  it('for requestDeletion', async () => {
    await expectReplayToChangeNothing(() => operator.run('requestDeletion', { client_id }));
  });

  it('for completeDeletion', async () => {
    await operator.run('requestDeletion', {});

    await expectReplayToChangeNothing(() =>
      admin.run('completeDeletion', { client_id, member_id: operator.id }),
    );
  });

  it('for createTag', async () => {
    await expectReplayToChangeNothing(() => admin.run('createTag', { client_id, ...TAG }));
  });

  it('for updateTag, after the tag’s deletion', async () => {
    const { tag_id } = await admin.run('createTag', TAG);

    await expectReplayToChangeNothing(
      () => admin.run('updateTag', { client_id, tag_id, ...TAG, name: 'priority' }),
      () => admin.run('deleteTag', { tag_id }),
    );
  });

  it('for deleteTag', async () => {
    const { tag_id } = await admin.run('createTag', TAG);

    await expectReplayToChangeNothing(() => admin.run('deleteTag', { client_id, tag_id }));
  });

  it('for updateWorkspace, after a later update', async () => {
    await expectReplayToChangeNothing(
      () => admin.run('updateWorkspace', { client_id, ...SETTINGS }),
      () => admin.run('updateWorkspace', { ...SETTINGS, name: 'Field' }),
    );
  });
});

it('refuses a replay by a member who has since been removed', async () => {
  await operator.run('requestDeletion', { client_id });
  await admin.run('removeMember', { member_id: operator.id });

  expect(await getOutcome(operator.run('requestDeletion', { client_id }))).toBe('ACCESS_REMOVED');
});
