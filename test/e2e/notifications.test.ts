import { writeNotifications } from '../support/bulk-notifications';
import { test } from '../support/control-fixtures';
import { expect } from '../support/fixtures';
import { readNotifications } from '../support/store';
import { NotificationsPage } from './pages/notifications';
import { ThreadPage } from './pages/thread';

test(
  'a mention notifies the teammate and never reaches the visitor',
  { tag: '@acceptance' },
  async ({ workspace, openWidgetThread, openRegisteredDevice }) => {
    const [{ widget, thread, conversationId }, teammate] = await Promise.all([
      openWidgetThread(),
      openRegisteredDevice(workspace.secondOperator),
    ]);

    await thread.sendNote('@Chloe check refund');

    await expect(teammate.getBanner('Ben Okafor mentioned you in a note')).toBeVisible();
    await teammate.tab.click();
    await expect(teammate.getRow('Ben Okafor mentioned you in a note')).toBeVisible();
    // A later reply proves that the widget has received everything up to the note.
    await workspace.operator.run('sendMessage', {
      conversation_id: conversationId,
      kind: 'reply',
      body: 'One moment',
      take_over: true,
    });
    await expect(widget.getMessage('One moment')).toBeVisible();
    await expect(widget.panel).not.toContainText('check refund');
  },
);

test('a row opens its conversation at the message', async ({
  workspace,
  conversation,
  openApp,
}) => {
  await workspace.admin.run('sendMessage', {
    conversation_id: conversation.id,
    kind: 'note',
    body: '@Ben check refund',
  });
  const notifications = new NotificationsPage(
    await openApp(workspace.operator, { path: '/notifications' }),
  );

  await notifications.getRow('Ana Reyes mentioned you').click();

  await expect(new ThreadPage(notifications.page).highlightedRow).toContainText('check refund');
});

test('opening a conversation marks only its own rows as read', async ({
  workspace,
  conversation,
  openControls,
}) => {
  await workspace.admin.run('assign', {
    conversation_id: conversation.id,
    assignee_id: workspace.operator.id,
  });
  await workspace.createConversation({ name: 'Tomas Berg' });
  const controls = await openControls(conversation.id);
  const notifications = new NotificationsPage(controls.page);

  await expect
    .poll(() => readNotifications(workspace.id, workspace.operator.id))
    .toMatchObject([{ read: true }, { read: true }, { read: false, visitor_label: 'Tomas Berg' }]);
  await controls.navigateBack();
  await expect(notifications.tab).toHaveAccessibleName('Notifications, 1 unread');
});

test('scrolling loads older rows', async ({ workspace, openApp }) => {
  await writeNotifications(workspace, 70);
  const notifications = new NotificationsPage(
    await openApp(workspace.operator, { path: '/notifications' }),
  );

  await notifications.list.hover();

  await expect(async () => {
    await notifications.page.mouse.wheel(0, 2000);
    await expect(notifications.getRow('Visitor 70')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test('Mark all read includes the rows that are not loaded', async ({ workspace, openApp }) => {
  await writeNotifications(workspace, 230);
  const notifications = new NotificationsPage(
    await openApp(workspace.operator, { path: '/notifications' }),
  );
  await expect(notifications.tab).toHaveAccessibleName('Notifications, 9+ unread');
  await expect(notifications.unreadDots.first()).toBeVisible();

  await notifications.markAllReadButton.click();

  await expect(notifications.unreadDots).toHaveCount(0);
  await expect
    .poll(() => readNotifications(workspace.id, workspace.operator.id))
    .not.toContainEqual(expect.objectContaining({ read: false }));
});
