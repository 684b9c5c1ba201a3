import { readMarkerSchema } from '@baton/core/models/conversation';
import { getMemberCollectionPath } from '@baton/core/paths';
import { writeConversations } from '../support/bulk-conversations';
import { setAppState } from '../support/device';
import { expect } from '../support/fixtures';
import { test } from '../support/link-fixtures';
import { readConversation, readDocument } from '../support/store';
import { InboxPage } from './pages/inbox';
import { ThreadPage } from './pages/thread';

test.use({ workspaceSettings: { default_mode: 'human' } });

test('keeps the rows and disables quick actions while offline', async ({
  workspace,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  await writeConversations(workspace.id, 1);
  const inbox = new InboxPage(await openApp(workspace.operator));
  await expect(inbox.rows).toHaveCount(1);

  await inbox.page.context().setOffline(true);

  await expect(inbox.offlineBanner).toBeVisible();
  const sheet = await inbox.openQuickActions('Guest 1');
  await expect(sheet.getByRole('button', { disabled: true })).toHaveText([
    /Take over/,
    /Assign to me/,
    /Resolve/,
  ]);
});

test('reports a silent drop within 15 seconds and catches up afterwards', async ({
  workspace,
  openApp,
  link,
}) => {
  const inbox = new InboxPage(await openApp(workspace.operator, { proxy: link.proxy }));
  await expect(inbox.emptyState).toBeVisible();

  link.stall();
  link.dropOpenConnections();

  await expect(inbox.reconnectingBanner).toBeVisible({ timeout: 15_000 });
  await writeConversations(workspace.id, 1);
  link.restore();
  await expect(inbox.getRow('Guest 1')).toBeVisible();
  await expect(inbox.reconnectingBanner).toBeHidden();
});

test('catches up at once on returning to the foreground', async ({ workspace, openApp, link }) => {
  const inbox = new InboxPage(await openApp(workspace.operator, { proxy: link.proxy }));
  await expect(inbox.emptyState).toBeVisible();
  await setAppState(inbox.page, 'background');
  link.dropOpenConnections();
  await workspace.createConversation({ name: 'Mara Olsen' });

  await setAppState(inbox.page, 'foreground');

  // A probe's timeout and the first retry delay together take 6 seconds.
  await expect(inbox.getRow('Mara Olsen')).toBeVisible({ timeout: 5000 });
});

test('starts with the saved inbox when the server is unreachable', async ({
  workspace,
  openApp,
  link,
}) => {
  const { id } = await workspace.createConversation({ name: 'Mara Olsen' });
  await workspace.admin.run('assign', { conversation_id: id, assignee_id: workspace.operator.id });
  const inbox = new InboxPage(await openApp(workspace.operator, { proxy: link.proxy }));
  await inbox.selectTab('Mine');
  await expect(inbox.getUnreadDot('Mara Olsen')).toBeVisible();

  link.disconnect();
  await inbox.page.reload();

  await expect(inbox.reconnectingBanner).toBeVisible();
  await expect(inbox.emptyState).toBeHidden();
  await inbox.selectTab('Mine');
  await expect(inbox.rows).toHaveAccessibleName(
    /^Mara Olsen now Unread .* Assigned to Ben Okafor$/,
  );
});

test('loads from the server when the cache is damaged', async ({ workspace, openApp }) => {
  await writeConversations(workspace.id, 1);
  const inbox = new InboxPage(await openApp(workspace.operator));
  const getCacheKeys = () =>
    inbox.page.evaluate(() =>
      Object.keys(localStorage).filter((key) => /\/(inbox|directory)$/.test(key)),
    );
  await expect.poll(getCacheKeys).toHaveLength(2);

  await inbox.page.addInitScript(
    ([firstKey, secondKey]) => {
      localStorage.setItem(firstKey!, '{"lists":[{"name":"new","conversationIds":7}],"members":7}');
      localStorage.setItem(secondKey!, '{"trunc');
    },
    await getCacheKeys(),
  );
  await inbox.page.reload();

  await expect(inbox.getRow('Guest 1')).toBeVisible();
  await expect(inbox.availabilityToggle).toBeVisible();
});

test('retains the later read marker when a device with an earlier one reconnects', async ({
  workspace,
  openApp,
}) => {
  const { operator } = workspace;
  const { id, visitor } = await workspace.createConversation({ name: 'Mara Olsen' });
  const markerPath = `${getMemberCollectionPath(workspace.id, operator.id, 'read_markers')}/${id}`;
  const readLastReadAt = async () =>
    (await readDocument(markerPath, readMarkerSchema))?.last_read_at;
  let releaseWrites = (): void => undefined;
  const writesReleased = new Promise<void>((resolve) => (releaseWrites = resolve));
  const slowDevice = new InboxPage(await openApp(operator));
  await slowDevice.page.route(/Firestore\/Write/, (route) =>
    writesReleased.then(() => route.continue()),
  );
  await slowDevice.openConversation('Mara Olsen');
  await expect(new ThreadPage(slowDevice.page).bubbles).toHaveCount(1);
  await slowDevice.page.goBack();
  await visitor.send('Any news?');
  const { last_message_at } = await readConversation(workspace.id, id);
  const fastDevice = new InboxPage(await openApp(operator));
  await fastDevice.openConversation('Mara Olsen');
  await expect.poll(readLastReadAt).toBe(last_message_at);
  await fastDevice.page.goBack();

  // Writes commit in order, so this one proves that the server has processed the earlier marker.
  await slowDevice.availabilityToggle.dispatchEvent('click');
  releaseWrites();
  await expect(fastDevice.availabilityToggle).toHaveText('Away');

  expect(await readLastReadAt()).toBe(last_message_at);
  await expect(slowDevice.getUnreadDot('Mara Olsen')).toBeHidden();
});
