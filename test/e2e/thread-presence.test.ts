import { isUnread } from '@baton/core/conversation/state';
import { presenceSchema, type Presence } from '@baton/core/models/activity';
import { readMarkerSchema } from '@baton/core/models/conversation';
import { getConversationCollectionPath, getMemberCollectionPath } from '@baton/core/paths';
import { createPausedAiQuestion } from '../support/ai';
import { setAppState } from '../support/device';
import { expect } from '../support/fixtures';
import { readConversation, readDocument } from '../support/store';
import { test } from '../support/thread-fixtures';
import type { TestWorkspace } from '../support/workspace';

function readOperatorPresence(
  workspace: TestWorkspace,
  conversationId: string,
): Promise<Presence | null> {
  const path = getConversationCollectionPath(workspace.id, conversationId, 'presence');
  return readDocument(`${path}/${workspace.operator.uid}`, presenceSchema);
}

async function isUnreadByOperator(
  workspace: TestWorkspace,
  conversationId: string,
): Promise<boolean> {
  const path = getMemberCollectionPath(workspace.id, workspace.operator.id, 'read_markers');
  const marker = await readDocument(`${path}/${conversationId}`, readMarkerSchema);
  return isUnread(
    await readConversation(workspace.id, conversationId),
    marker?.last_read_at ?? null,
  );
}

test('shows the draft of the AI as it is written, with a Take over that drops it', async ({
  workspace,
  conversation,
  openThread,
}) => {
  const thread = await openThread(conversation.id);
  await expect(thread.aiBubbles).toHaveCount(1);
  await expect
    .poll(() => readOperatorPresence(workspace, conversation.id))
    .toMatchObject({ is_viewing: true });
  const question = createPausedAiQuestion();
  await conversation.visitor.send(question.body);

  await expect(thread.aiDraft).toContainText(/AI is writing….+Not sent yet/);
  await thread.aiDraft.getByRole('button', { name: 'Take over' }).click();
  await expect(thread.getSystemLine('Taken over by Ben Okafor')).toBeVisible();
  await expect(thread.aiDraft).toBeHidden();
  await question.release();
});

test.describe('in human mode', () => {
  test.use({ workspaceSettings: { default_mode: 'human' } });

  test('shows the visitor typing dots for a reply and not for a note', async ({
    workspace,
    openWidgetThread,
  }) => {
    const { widget, thread, conversationId } = await openWidgetThread();
    await thread.getKindOption('Note').click();
    await expect(async () => {
      await thread.input.press('x');
      expect(await readOperatorPresence(workspace, conversationId)).toMatchObject({
        typing: 'note',
      });
    }).toPass();
    expect(await widget.typingIndicator.count()).toBe(0);

    await thread.getKindOption('Reply').click();
    await thread.input.fill('It ships');
    await expect(widget.typingIndicator).toBeVisible();
  });

  test('shows that the visitor is typing until the indicator expires', async ({
    openWidgetThread,
    allowNetworkErrors,
  }) => {
    allowNetworkErrors();
    const { widget, thread } = await openWidgetThread();
    await widget.composer.fill('It is order');
    await expect(thread.visitorTypingIndicator).toBeVisible();

    await widget.page.context().setOffline(true);
    await expect(thread.visitorTypingIndicator).toBeHidden();
  });

  test('marks a reply as seen once the visitor opens the chat', async ({ openWidgetThread }) => {
    const { widget, thread } = await openWidgetThread();
    await widget.close();
    await thread.sendReply('It ships today.');
    await expect(thread.getBubble('It ships today.')).toHaveAccessibleName(/Sent$/);

    await widget.open();
    await expect(thread.list.getByText('Seen', { exact: true })).toBeVisible();
  });

  test('marks a message as read only once the app is in the foreground', async ({
    workspace,
    conversation,
    openThread,
  }) => {
    const thread = await openThread(conversation.id);
    await setAppState(thread.page, 'background');
    await conversation.visitor.send('Any news?');
    await expect(thread.getBubble('Any news?')).toBeVisible();
    expect(await isUnreadByOperator(workspace, conversation.id)).toBe(true);

    await setAppState(thread.page, 'foreground');
    await expect.poll(() => isUnreadByOperator(workspace, conversation.id)).toBe(false);
  });
});
