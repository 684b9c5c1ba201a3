import { DEFAULT_RATE_LIMITS } from '@baton/backend/context';
import { describe, expect, it } from 'vitest';
import type { VisitorCommandRunner } from '../../dev/client/commands';
import type { Chat } from '../../dev/replay/chat-file';
import { findDifference } from '../../dev/replay/compare';
import { replayChat } from '../../dev/replay/replay-chat';
import { createInProcessBackend } from '../support/backend';

const CHAT: Chat = {
  id: 'chat-1',
  lineNumber: 1,
  turns: [
    { from: 'visitor', text: 'Do you sell ferns?' },
    { from: 'agent', text: 'We do.' },
    { from: 'visitor', text: '谢谢 🌿' },
  ],
};

describe('replayChat', () => {
  it('stores every turn in order', async () => {
    const { createWorkspace, store } = createInProcessBackend();
    const { id, operator, createVisitor } = await createWorkspace();

    const conversationId = await replayChat(CHAT, {
      runOperatorCommand: operator.run,
      runVisitorCommand: createVisitor().run,
    });

    expect(findDifference(CHAT.turns, await store.readMessages(id, conversationId))).toBeNull();
  });

  it('resends a turn that the rate limit refused', async () => {
    const backend = createInProcessBackend({
      rateLimits: { ...DEFAULT_RATE_LIMITS, visitorMessagesPerMinute: 1 },
    });
    const workspace = await backend.createWorkspace();
    const visitor = workspace.createVisitor();
    const runVisitorCommand: VisitorCommandRunner = (command, fields) =>
      visitor.run(command, fields).catch((error: unknown) => {
        backend.advanceTime(60_000);
        throw error;
      });

    const conversationId = await replayChat(CHAT, {
      runOperatorCommand: workspace.operator.run,
      runVisitorCommand,
    });

    const messages = await backend.store.readMessages(workspace.id, conversationId);
    expect(messages.at(-1)?.body).toBe('谢谢 🌿');
  });
});
