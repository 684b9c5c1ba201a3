import { AI_PHRASES } from '../../dev/ai/phrases';
import { test } from '../support/control-fixtures';
import { expect } from '../support/fixtures';
import { appendVisitorMessages } from '../support/message-history';
import { readPushSubscriptions } from '../support/push';
import { createTestWorkspace } from '../support/workspace';
import { ControlsPage } from './pages/controls';
import { InboxPage } from './pages/inbox';
import { NotificationsPage } from './pages/notifications';
import { SettingsPage } from './pages/settings';
import { ThreadPage } from './pages/thread';
import { WidgetPage } from './pages/widget';

test('an AI failure alerts online members and not away members', async ({
  workspace,
  openShop,
  openRegisteredDevice,
}) => {
  const awayMember = await workspace.addMember({ name: 'Dana Cho', availability: 'away' });
  const [onlineDevice, awayDevice, shopPage] = await Promise.all([
    openRegisteredDevice(workspace.operator),
    openRegisteredDevice(awayMember),
    openShop(),
  ]);
  const widget = new WidgetPage(shopPage);

  await widget.submitMessage(AI_PHRASES.failure);

  await expect(onlineDevice.getBanner('AI unavailable — needs a human')).toBeVisible();
  await expect(widget.waitingNotice).toBeVisible();
  await expect(widget.typingIndicator).toBeHidden();
  await awayDevice.tab.click();
  await expect(awayDevice.emptyState).toBeVisible();
  const [awaySubscription] = await readPushSubscriptions(workspace.id, awayMember.id);
  expect(awaySubscription).not.toHaveProperty('last_push');
});

test('a push from another workspace switches to it and scrolls to an old message', async ({
  workspace,
  openApp,
}) => {
  const otherWorkspace = await createTestWorkspace({ name: 'Harbor Books', default_mode: 'human' });
  const { id: conversationId } = await otherWorkspace.createConversation();
  const otherMember = await otherWorkspace.addMember({ account: workspace.operator });
  const page = await openApp(workspace.operator);
  await page.getByRole('button', { name: workspace.name }).click();
  await expect.poll(() => readPushSubscriptions(otherWorkspace.id, otherMember.id)).toHaveLength(1);

  await otherWorkspace.admin.run('sendMessage', {
    conversation_id: conversationId,
    kind: 'note',
    body: 'Check this refund',
    mentions: [otherMember.id],
  });
  await appendVisitorMessages(otherWorkspace.id, conversationId, 80);
  await new NotificationsPage(page).getBanner('Harbor Books').click();

  await expect(new ThreadPage(page).getBubble('Check this refund')).toBeInViewport();
  await new ControlsPage(page).navigateBack();
  await expect(page.getByText('Harbor Books', { exact: true })).toBeVisible();
});

test('after signing out on one of two devices, only the other receives pushes', async ({
  workspace,
  openRegisteredDevice,
}) => {
  const signedInDevice = await openRegisteredDevice(workspace.operator);
  const { page } = await openRegisteredDevice(workspace.operator);
  const settings = await SettingsPage.open(page);
  await settings.signOut();

  await workspace.createConversation({ name: 'Mara Olsen' });

  await expect(signedInDevice.getBanner('Mara Olsen')).toBeVisible();
  expect(await readPushSubscriptions(workspace.id, workspace.operator.id)).toHaveLength(1);
});

test('an offline sign-out deletes the subscription once the device is online', async ({
  allowNetworkErrors,
  workspace,
  openRegisteredDevice,
}) => {
  allowNetworkErrors();
  const { page } = await openRegisteredDevice(workspace.operator);
  await page.context().setOffline(true);
  const settings = await SettingsPage.open(page);
  await settings.signOut();

  await page.context().setOffline(false);

  await expect.poll(() => readPushSubscriptions(workspace.id, workspace.operator.id)).toEqual([]);
});

test('a push for the open conversation shows no banner', async ({
  workspace,
  conversation,
  openRegisteredDevice,
}) => {
  await workspace.operator.run('takeOver', { conversation_id: conversation.id });
  const device = await openRegisteredDevice(workspace.operator);
  const thread = new ThreadPage(device.page);
  const inbox = new InboxPage(device.page);
  await inbox.selectTab('Mine');
  await inbox.openConversation('Mara Olsen');
  await expect(thread.list).toBeVisible();

  await conversation.visitor.send('Any news?');
  await expect
    .poll(() => readPushSubscriptions(workspace.id, workspace.operator.id))
    .toMatchObject([{ last_push: { body: 'Any news?' } }]);
  // Snapshots arrive in commit order, so the device has the push once it shows this note.
  await workspace.admin.run('sendMessage', {
    conversation_id: conversation.id,
    kind: 'note',
    body: 'Shipped today',
  });
  await expect(thread.getBubble('Shipped today')).toBeVisible();

  // A retrying assertion would pass once a banner had timed out.
  expect(await device.getBanner('Any news?').count()).toBe(0);
});

test('a restart reuses the subscription and does not replay its last push', async ({
  workspace,
  openRegisteredDevice,
}) => {
  const device = await openRegisteredDevice(workspace.operator);
  await workspace.createConversation({ name: 'Mara Olsen' });
  await expect(device.getBanner('Mara Olsen')).toBeVisible();

  await device.page.reload();

  await expect
    .poll(() => readPushSubscriptions(workspace.id, workspace.operator.id))
    .toEqual([expect.not.objectContaining({ last_push: expect.anything() })]);
  await expect(device.tab).toHaveAccessibleName('Notifications, 1 unread');
  expect(await device.getBanner('Mara Olsen').count()).toBe(0);
});
