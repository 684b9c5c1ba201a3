import { writeConversations } from '../support/bulk-conversations';
import { setAppState, startTouch } from '../support/device';
import { expect } from '../support/fixtures';
import { test } from '../support/link-fixtures';
import { readConversation } from '../support/store';
import { InboxPage } from './pages/inbox';
import { ThreadPage } from './pages/thread';

test.use({ workspaceSettings: { default_mode: 'human' } });

test('returns to the top of a visited tab without the network', async ({
  workspace,
  openApp,
  link,
}) => {
  await writeConversations(workspace.id, 20);
  const inbox = new InboxPage(await openApp(workspace.operator, { proxy: link.proxy }));
  await inbox.selectTab('Unassigned');
  await inbox.scrollToRow('Guest 20');
  link.stall();

  await inbox.selectTab('New');

  await expect(inbox.getRow('Guest 1')).toBeInViewport();
});

test('shows a chat that arrived while its scrolled tab was hidden', async ({
  workspace,
  openApp,
}) => {
  await writeConversations(workspace.id, 15);
  const inbox = new InboxPage(await openApp(workspace.operator));
  await inbox.scrollToRow('Guest 15');
  await inbox.selectTab('Mine');
  await workspace.createConversation({ name: 'Mara Olsen' });
  await expect(inbox.getTab('New')).toHaveAccessibleName('New 16');

  await inbox.selectTab('New');

  await expect(inbox.getRow('Mara Olsen')).toBeInViewport({ ratio: 0.9 });
});

test('marks unread chats far down the list', async ({ workspace, openApp }) => {
  await writeConversations(workspace.id, 95);
  const inbox = new InboxPage(await openApp(workspace.operator));

  await inbox.scrollToRow('Guest 95');

  await expect(inbox.getUnreadDot('Guest 95')).toBeVisible();
});

test('pages without repeats or gaps when the oldest visitor writes', async ({
  workspace,
  openApp,
}) => {
  const { id, visitor } = await workspace.createConversation({ name: 'Mara Olsen' });
  const { created_at } = await readConversation(workspace.id, id);
  const conversations = await writeConversations(workspace.id, 79, { startTime: created_at });
  const inbox = new InboxPage(await openApp(workspace.operator));
  await expect(inbox.getRow('Guest 1')).toBeVisible();
  const namesBeforeMessage = await inbox.scrollToRow('Guest 20');

  await visitor.send('Any news?');

  const names = new Set([...namesBeforeMessage, ...(await inbox.scrollToRow('Guest 79'))]);
  expect([...names]).toEqual(conversations.map(({ visitor_label }) => visitor_label));
  await inbox.page.mouse.wheel(0, -10_000);
  await expect(inbox.getRow('Mara Olsen')).toBeInViewport();
});

test('removes a chat from a later page when it was resolved during a busy outage', async ({
  workspace,
  openApp,
  link,
}) => {
  const conversations = await writeConversations(workspace.id, 25);
  const inbox = new InboxPage(await openApp(workspace.operator, { proxy: link.proxy }));
  await inbox.scrollToRow('Guest 25');
  link.dropOpenConnections();
  await setAppState(inbox.page, 'background');
  await workspace.admin.run('setStatus', {
    conversation_id: conversations[24]!.id,
    status: 'resolved',
  });
  await writeConversations(workspace.id, 35, { startTime: Date.now() });

  await setAppState(inbox.page, 'foreground');

  await expect(inbox.getRow('Guest 25')).toBeHidden();
  await expect(inbox.getRow('Guest 24')).toBeInViewport();
});

test('stays scrolled when the visible rows move to the top', async ({ workspace, openApp }) => {
  const conversations = await writeConversations(workspace.id, 40);
  const inbox = new InboxPage(await openApp(workspace.operator));
  await inbox.scrollToRow('Guest 15');
  await inbox.getRow('Guest 15').evaluate((row) => row.scrollIntoView());

  for (const { id } of conversations.slice(14, 16)) {
    await workspace.admin.run('sendMessage', {
      conversation_id: id,
      kind: 'note',
      body: 'Checked',
    });
  }

  await expect(inbox.getRow('Guest 16')).not.toBeInViewport();
  await expect(inbox.getRow('Guest 17')).toBeInViewport();
});

test('keeps its scroll position behind a conversation that moves to the top', async ({
  workspace,
  openApp,
}) => {
  await writeConversations(workspace.id, 30);
  const inbox = new InboxPage(await openApp(workspace.operator));
  const thread = new ThreadPage(inbox.page);
  await inbox.scrollToRow('Guest 15');
  await inbox.getRow('Guest 14').evaluate((row) => row.scrollIntoView());
  await inbox.openConversation('Guest 15');
  await thread.sendNote('Checked');
  await expect(thread.getBubble('Checked')).toHaveAccessibleName(/Sent$/);

  await inbox.page.getByRole('button', { name: 'Back' }).click();

  await expect(inbox.getRow('Guest 16')).toBeInViewport();
  await expect(inbox.getRow('Guest 15')).not.toBeInViewport();
});

test('inserts a new chat only after the finger has lifted', async ({ workspace, openApp }) => {
  await writeConversations(workspace.id, 8);
  const inbox = new InboxPage(await openApp(workspace.operator));
  const touch = await startTouch(inbox.getRow('Guest 3'));
  const rowBox = await inbox.getRow('Guest 3').boundingBox();
  // The move cancels the long press. It does not scroll, because the list is at its top.
  await touch.moveBy(30);

  await workspace.createConversation({ name: 'Mara Olsen' });

  await expect(inbox.getTab('New')).toHaveAccessibleName('New 9');
  await expect(inbox.getRow('Mara Olsen')).toBeHidden();
  expect(await inbox.getRow('Guest 3').boundingBox()).toEqual(rowBox);
  await touch.release();
  await expect(inbox.getRow('Mara Olsen')).toBeInViewport({ ratio: 0.9 });
});

test('shows the offline banner only after the finger has lifted', async ({
  workspace,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  await writeConversations(workspace.id, 8);
  const inbox = new InboxPage(await openApp(workspace.operator));
  const touch = await startTouch(inbox.getRow('Guest 3'));
  const rowBox = await inbox.getRow('Guest 3').boundingBox();
  await touch.moveBy(30);

  await inbox.page.context().setOffline(true);

  await expect(inbox.availabilityToggle).toBeDisabled();
  expect(await inbox.getRow('Guest 3').boundingBox()).toEqual(rowBox);
  await touch.release();
  await expect(inbox.offlineBanner).toBeVisible();
});
