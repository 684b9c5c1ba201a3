import { SEND_TIMEOUT_MS } from '@baton/core/limits';
import { getWorkspaceCollectionPath } from '@baton/core/paths';
import { expect } from '@playwright/test';
import { auth, firestore } from '../support/store';
import { FIRST_MESSAGE, readSingleConversation, startChat, test } from '../support/widget-fixtures';
import type { TestWorkspace } from '../support/workspace';
import { WidgetPage } from './pages/widget';

test.use({ workspaceSettings: { default_mode: 'human' } });

async function deleteConversations(workspace: TestWorkspace): Promise<void> {
  for (const name of ['conversations', 'visitor_views'] as const) {
    await firestore.recursiveDelete(
      firestore.collection(getWorkspaceCollectionPath(workspace.id, name)),
    );
  }
}

test('starts afresh when its login and conversation are deleted under an open page', async ({
  widget,
  chat,
  workspace,
}) => {
  await auth.deleteUser(chat.conversation.visitor_uid);
  await deleteConversations(workspace);
  await expect(widget.messages).toHaveCount(0);

  await widget.sendMessage('Anyone there?');

  const { visitor_uid } = await readSingleConversation(workspace);
  expect(visitor_uid).not.toBe(chat.conversation.visitor_uid);
});

test('starts afresh when its stored login no longer exists at page load', async ({
  widget,
  chat,
}) => {
  await auth.deleteUser(chat.conversation.visitor_uid);
  await widget.page.reload();

  await widget.sendMessage('Anyone there?');

  await expect(widget.messages).toHaveCount(1);
});

test('says that it is reconnecting while offline, then catches up', async ({
  openShop,
  link,
  workspace,
}) => {
  const widget = new WidgetPage(await openShop({ proxy: link.proxy }));
  const chat = await startChat(widget, workspace);
  link.dropOpenConnections();
  link.stall();
  await widget.page.evaluate(() => dispatchEvent(new Event('offline')));
  await expect(widget.panel.getByText('Reconnecting…')).toBeVisible();
  await chat.sendReply('We do.');

  link.restore();

  await expect(widget.messages).toContainText([FIRST_MESSAGE, 'We do.']);
  await expect(widget.panel.getByText('Reconnecting…')).toBeHidden();
});

test('sends a message that was written while chat.js could not be loaded', async ({
  widget,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  await widget.page.route('**/chat.js', (route) => route.abort());

  await widget.submitMessage(FIRST_MESSAGE);

  await expect(widget.messages).toContainText([FIRST_MESSAGE]);
});

test('replaces a silently dropped stream when a sent message is not echoed', async ({
  openShop,
  link,
}) => {
  const page = await openShop({
    proxy: link.proxy,
    beforeNavigation: ({ clock }) => clock.install(),
  });
  const widget = new WidgetPage(page);
  await widget.sendMessage(FIRST_MESSAGE);
  link.dropOpenConnections();
  await widget.submitMessage('Still there?');
  await expect(widget.getMessage('Still there?').getByText('Sent', { exact: true })).toBeVisible();

  await page.clock.fastForward(SEND_TIMEOUT_MS);

  await expect(widget.messages).toContainText([FIRST_MESSAGE, 'Still there?']);
});
