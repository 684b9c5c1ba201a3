import { isRefusal } from '@baton/core/errors';
import type { Conversation, Status } from '@baton/core/models/conversation';
import { showErrorToast } from '../lib/toast';
import {
  addPendingControl,
  selectIsControlPending,
  useControlStore,
  type Control,
} from '../store/control.store';
import { upsertConversations } from '../store/conversation.store';
import { useSessionStore } from '../store/session.store';
import type { Unsubscribe } from '../types/subscription';
import { runCommand } from './command.sync';

type SendCommand = () => Promise<{ conversation: Conversation }>;

const lastCommandByConversationId = new Map<string, Promise<void>>();

/**
 * Calls `sendCommand` unless `control` is pending. A conversation's commands are sent one at a time,
 * because concurrent ones contend for its lock and commit in any order.
 */
async function runControlCommand(
  conversation: Conversation,
  control: Control,
  sendCommand: SendCommand,
): Promise<void> {
  if (selectIsControlPending(useControlStore.getState(), conversation.id, control)) return;

  const removePendingControl = addPendingControl(conversation.id, control);
  const { session } = useSessionStore.getState();
  const previousCommand = lastCommandByConversationId.get(conversation.id) ?? Promise.resolve();
  const command = previousCommand.then(async () => {
    if (useSessionStore.getState().session === session)
      await applyCommand(conversation, sendCommand);
  });
  lastCommandByConversationId.set(conversation.id, command);
  await command;
  removePendingControl();
}

/** Never rejects: a failure is shown to the user. */
async function applyCommand(conversation: Conversation, sendCommand: SendCommand): Promise<void> {
  try {
    const response = await sendCommand();
    upsertConversations([response.conversation]);
  } catch (error: unknown) {
    if (isRefusal(error, 'NEWER_MESSAGE')) {
      useControlStore.setState({ conversationToResolve: conversation });
    } else {
      showErrorToast(error);
    }
  }
}

export function takeOver(conversation: Conversation): Promise<void> {
  return runControlCommand(conversation, 'mode', () =>
    runCommand('takeOver', { conversation_id: conversation.id, epoch: conversation.epoch }),
  );
}

export function returnToAi(conversation: Conversation): Promise<void> {
  return runControlCommand(conversation, 'mode', () =>
    runCommand('returnToAi', { conversation_id: conversation.id, epoch: conversation.epoch }),
  );
}

/** Unassigns the conversation if `assigneeId` is null. */
export function assignConversation(
  conversation: Conversation,
  assigneeId: string | null,
): Promise<void> {
  return runControlCommand(conversation, 'assignee', () =>
    runCommand('assign', { conversation_id: conversation.id, assignee_id: assigneeId }),
  );
}

/** A visitor message after `seenSeq` makes resolving require confirmation. Null skips that check. */
export function setStatus(
  conversation: Conversation,
  status: Status,
  seenSeq: number | null = conversation.seq,
): Promise<void> {
  return runControlCommand(conversation, 'status', () =>
    runCommand('setStatus', { conversation_id: conversation.id, status, seen_seq: seenSeq }),
  );
}

export function cancelResolve(): void {
  useControlStore.setState({ conversationToResolve: null });
}

export function confirmResolve(): void {
  const { conversationToResolve } = useControlStore.getState();
  useControlStore.setState({ conversationToResolve: null });
  if (conversationToResolve) void setStatus(conversationToResolve, 'resolved', null);
}

export function addTag(conversation: Conversation, tagId: string): Promise<void> {
  return runControlCommand(conversation, `tag:${tagId}`, () =>
    runCommand('addTag', { conversation_id: conversation.id, tag_id: tagId }),
  );
}

export function removeTag(conversation: Conversation, tagId: string): Promise<void> {
  return runControlCommand(conversation, `tag:${tagId}`, () =>
    runCommand('removeTag', { conversation_id: conversation.id, tag_id: tagId }),
  );
}

/** Commands have no listener, so this only resets their state when the session ends. */
export function startControlSync(): Unsubscribe {
  return () => {
    lastCommandByConversationId.clear();
    useControlStore.setState(useControlStore.getInitialState());
  };
}
