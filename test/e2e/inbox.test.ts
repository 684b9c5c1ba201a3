import { AI_PHRASES } from '../../dev/ai/phrases';
import { writeConversations } from '../support/bulk-conversations';
import { startTouch } from '../support/device';
import { expect, test } from '../support/fixtures';
import { InboxPage, TAB_NAMES } from './pages/inbox';
import { ThreadPage } from './pages/thread';
import { WidgetPage } from './pages/widget';

test('shows the empty state in every tab of a new workspace @acceptance', async ({
  workspace,
  openApp,
}) => {
  const inbox = new InboxPage(await openApp(workspace.admin));

  for (const name of TAB_NAMES) {
    await inbox.selectTab(name);
    await expect(inbox.getTab(name)).toHaveAttribute('aria-selected', 'true');
    await expect(inbox.emptyState).toBeVisible();
  }
});

test('shows a visitor’s first message in New within 3 seconds, and then the AI’s reply @acceptance', async ({
  workspace,
  openApp,
  openShop,
}) => {
  const inbox = new InboxPage(await openApp(workspace.operator));
  const widget = new WidgetPage(await openShop());
  await expect(inbox.emptyState).toBeVisible();

  await widget.sendMessage('Where is my order?');

  await expect(inbox.rows.getByText('AI', { exact: true })).toBeVisible({ timeout: 3000 });
  await inbox.rows.tap();
  await expect(new ThreadPage(inbox.page).aiBubbles).toHaveCount(1);
});

test('summarizes the chats that need a human and narrows the list to them', async ({
  workspace,
  openApp,
}) => {
  const [page] = await Promise.all([
    openApp(workspace.operator),
    writeConversations(workspace.id, 2),
    workspace.createConversation({ name: 'Mara Olsen', body: AI_PHRASES.handoff }),
  ]);
  const inbox = new InboxPage(page);
  await expect(inbox.rows).toHaveCount(3);
  await expect(inbox.needsHumanStrip).toHaveAccessibleName('1 needs a human, waiting <1m');

  await inbox.needsHumanStrip.tap();

  await expect(inbox.rows).toHaveText([/Mara Olsen.*Waiting <1m/]);
});

test('advances relative times without a new message', async ({ workspace, openApp }) => {
  await writeConversations(workspace.id, 1);
  const page = await openApp(workspace.operator, {
    beforeNavigation: (page) => page.clock.install(),
  });
  await page.waitForResponse((response) => response.url().endsWith('/team'));
  const row = new InboxPage(page).getRow('Guest 1');
  await expect(row.getByText('now', { exact: true })).toBeVisible();

  await page.clock.fastForward('05:00');

  await expect(row.getByText('5m', { exact: true })).toBeVisible();
});

test.describe('where chats start with a person', () => {
  test.use({ workspaceSettings: { default_mode: 'human' } });

  test('moves an assigned chat to Mine live, with its assignee and tags', async ({
    workspace,
    openApp,
  }) => {
    const { admin, operator } = workspace;
    const { id } = await workspace.createConversation({ name: 'Mara Olsen' });
    const { tag_id } = await admin.run('createTag', { name: 'shipping', color: '#0071E3' });
    await admin.run('addTag', { conversation_id: id, tag_id });
    const inbox = new InboxPage(await openApp(operator));
    await inbox.selectTab('Mine');
    await expect(inbox.getTab('Unassigned')).toHaveAccessibleName('Unassigned 1');

    await admin.run('assign', { conversation_id: id, assignee_id: operator.id });

    await expect(inbox.rows).toHaveAccessibleName(
      /^Mara Olsen now Unread Where is my order\? Human .*(shipping) Assigned to Ben Okafor$/,
    );
    await expect(inbox.getTab('Mine')).toHaveAccessibleName('Mine 1');
    await expect(inbox.getTab('Unassigned')).toHaveAccessibleName('Unassigned');
  });

  test('takes over a chat with a long press', async ({ workspace, openApp }) => {
    await workspace.createConversation({ name: 'Mara Olsen' });
    const inbox = new InboxPage(await openApp(workspace.operator));
    const takeOverButton = inbox.page
      .getByRole('dialog')
      .getByRole('button', { name: 'Take over' });
    await expect(inbox.needsHumanStrip).toBeVisible();

    const touch = await startTouch(inbox.getRow('Mara Olsen'));
    await takeOverButton.waitFor();
    await touch.release();
    await takeOverButton.tap();

    await expect(inbox.getTab('Mine')).toHaveAccessibleName('Mine 1');
    await expect(inbox.needsHumanStrip).toBeHidden();
  });

  test('asks before resolving a chat whose visitor wrote after the long press', async ({
    workspace,
    openApp,
  }) => {
    const { visitor } = await workspace.createConversation({ name: 'Mara Olsen' });
    const inbox = new InboxPage(await openApp(workspace.operator));
    const sheet = await inbox.openQuickActions('Mara Olsen');
    await visitor.send('One more thing');
    await expect(inbox.page.getByText('One more thing').first()).toBeAttached();

    await sheet.getByRole('button', { name: 'Resolve' }).tap();

    await expect(inbox.page.getByText('Resolve anyway?')).toBeVisible();
  });

  test('clears the unread dot on one device when another opens the chat', async ({
    workspace,
    openApp,
  }) => {
    const { id } = await workspace.createConversation({ name: 'Mara Olsen' });
    const inbox = new InboxPage(await openApp(workspace.operator));
    await expect(inbox.getUnreadDot('Mara Olsen')).toBeVisible();

    await openApp(workspace.operator, { path: `/conversation/${id}` });

    await expect(inbox.getUnreadDot('Mara Olsen')).toBeHidden();
  });

  test('keeps a read chat read after "Assign to me", until someone else writes', async ({
    workspace,
    openApp,
  }) => {
    const { visitor } = await workspace.createConversation({ name: 'Mara Olsen' });
    const inbox = new InboxPage(await openApp(workspace.operator));
    await inbox.selectTab('All');
    await inbox.openConversation('Mara Olsen');
    await expect(new ThreadPage(inbox.page).bubbles).toHaveCount(1);
    await inbox.page.goBack();

    await inbox.runQuickAction('Mara Olsen', 'Assign to me');

    await expect(inbox.rows).toHaveAccessibleName(
      /^Mara Olsen now Where .* Assigned to Ben Okafor$/,
    );
    await visitor.send('Hello?');
    await expect(inbox.getUnreadDot('Mara Olsen')).toBeVisible();
  });
});
