import { buildConversation } from '@baton/core/test/conversation-builder';
import { beforeEach, expect, it, vi } from 'vitest';
import { selectIsControlPending, useControlStore } from '../store/control.store';
import { useSessionStore } from '../store/session.store';
import { runCommand } from './command.sync';
import { assignConversation, setStatus, startControlSync } from './control.sync';

vi.mock('../lib/toast', () => ({ showErrorToast: vi.fn() }));
vi.mock('./command.sync', () => ({ runCommand: vi.fn() }));

const SESSION = { uid: 'user-1', workspaceId: 'workspace-1', memberId: 'member-1' };
const conversation = buildConversation('chat', 0);

let failAssignment: () => void;

function getSentCommandNames(): string[] {
  return vi.mocked(runCommand).mock.calls.map(([name]) => name);
}

// Each test starts with an assignment that awaits its response.
beforeEach(() => {
  const assignmentResponse = new Promise<never>((_resolve, reject) => {
    failAssignment = () => reject(new Error('Network failure'));
  });
  vi.mocked(runCommand)
    .mockReset()
    .mockReturnValueOnce(assignmentResponse)
    .mockRejectedValue(new Error('Network failure'));
  useSessionStore.setState({ session: SESSION });
  void assignConversation(conversation, 'member-2');
  return startControlSync();
});

it('delays a command only behind those of its own conversation', async () => {
  void setStatus(conversation, 'resolved');

  await assignConversation(buildConversation('other-chat', 0), 'member-2');

  expect(getSentCommandNames()).toEqual(['assign', 'assign']);
});

it('marks a queued command as pending at once', () => {
  void setStatus(conversation, 'resolved');

  expect(selectIsControlPending(useControlStore.getState(), conversation.id, 'status')).toBe(true);
});

it('sends a queued command even if the previous one fails', async () => {
  const queuedCommand = setStatus(conversation, 'resolved');

  failAssignment();
  await queuedCommand;

  expect(getSentCommandNames()).toEqual(['assign', 'setStatus']);
});

it('drops a queued command after a workspace switch', async () => {
  await expect.poll(getSentCommandNames).toEqual(['assign']);
  const queuedCommand = setStatus(conversation, 'resolved');

  useSessionStore.setState({ session: { ...SESSION, workspaceId: 'workspace-2' } });
  failAssignment();
  await queuedCommand;

  expect(getSentCommandNames()).toEqual(['assign']);
});
