import { RefusalError } from '@baton/core/errors';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { SessionEndedError } from '../lib/errors';
import { callTeam } from '../services/command.service';
import { useSessionStore } from '../store/session.store';
import { runCommand } from './command.sync';
import { handleAccessRemoved } from './session.sync';

vi.mock('../lib/client-id', () => ({ createClientId: () => 'generated-id' }));
vi.mock('../services/command.service', () => ({ callTeam: vi.fn() }));
vi.mock('./session.sync', () => ({ handleAccessRemoved: vi.fn() }));

const SESSION = { uid: 'user-1', workspaceId: 'workspace-1', memberId: 'member-1' };

beforeEach(() => {
  vi.resetAllMocks();
  vi.mocked(callTeam).mockResolvedValue({ server_time: 1 });
  useSessionStore.setState({ session: SESSION });
});

it('adds the active workspace and a new client id', async () => {
  await runCommand('deleteTag', { tag_id: 'tag-1' });

  expect(vi.mocked(callTeam).mock.lastCall?.[0]).toEqual({
    command: 'deleteTag',
    workspace_id: 'workspace-1',
    client_id: 'generated-id',
    tag_id: 'tag-1',
  });
});

it('keeps the client id of a retry', async () => {
  await runCommand('requestDeletion', { client_id: 'first-attempt' });

  expect(vi.mocked(callTeam).mock.lastCall?.[0]).toMatchObject({ client_id: 'first-attempt' });
});

it('signs out when the server reports that access was removed', async () => {
  vi.mocked(callTeam).mockRejectedValue(new RefusalError({ code: 'ACCESS_REMOVED' }));

  await expect(runCommand('requestDeletion', {})).rejects.toThrow(SessionEndedError);
  expect(handleAccessRemoved).toHaveBeenCalledOnce();
});

it.each([new RefusalError({ code: 'ADMIN_ONLY' }), new Error('Network failure')])(
  'does not treat "%s" as a removal',
  async (error) => {
    vi.mocked(callTeam).mockRejectedValue(error);

    await expect(runCommand('requestDeletion', {})).rejects.toBe(error);
    expect(handleAccessRemoved).not.toHaveBeenCalled();
  },
);

describe.each([
  ['a sign-out', null],
  ['a workspace switch', { ...SESSION, workspaceId: 'workspace-2' }],
  ['a new sign-in to the same workspace', { ...SESSION }],
])('after %s', (_description, nextSession) => {
  it('drops a late response', async () => {
    const result = runCommand('requestDeletion', {});
    useSessionStore.setState({ session: nextSession });

    await expect(result).rejects.toThrow(SessionEndedError);
  });

  it('does not apply a late removal to the next session', async () => {
    vi.mocked(callTeam).mockRejectedValue(new RefusalError({ code: 'ACCESS_REMOVED' }));

    const result = runCommand('requestDeletion', {});
    useSessionStore.setState({ session: nextSession });

    await expect(result).rejects.toThrow(SessionEndedError);
    expect(handleAccessRemoved).not.toHaveBeenCalled();
  });
});
