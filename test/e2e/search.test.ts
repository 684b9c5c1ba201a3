import { writeConversations } from '../support/bulk-conversations';
import { expect, test } from '../support/fixtures';
import { appendVisitorMessages } from '../support/message-history';
import { InboxPage } from './pages/inbox';
import { ThreadPage } from './pages/thread';

test.use({ workspaceSettings: { default_mode: 'human' } });

test('opens an old message in a chat that no tab has loaded', async ({ workspace, openApp }) => {
  const { id } = await workspace.createConversation({
    name: 'Mara Olsen',
    body: 'The Café planter arrived cracked',
  });
  await appendVisitorMessages(workspace.id, id, 80);
  await workspace.admin.run('setStatus', { conversation_id: id, status: 'resolved' });
  const inbox = new InboxPage(await openApp(workspace.operator));

  await inbox.searchField.fill('  CAFE ');
  await inbox.getRow('Mara Olsen').getByText('Café', { exact: true }).tap();

  await expect(
    new ThreadPage(inbox.page).getBubble('The Café planter arrived cracked'),
  ).toBeInViewport();
});

test('loads more hits at the end of the list', async ({ workspace, openApp }) => {
  const conversations = await writeConversations(workspace.id, 22);
  for (const { id } of [...conversations].reverse()) {
    await workspace.admin.run('sendMessage', {
      conversation_id: id,
      kind: 'note',
      body: 'Refund due',
    });
  }
  const inbox = new InboxPage(await openApp(workspace.operator));

  await inbox.searchField.fill('refund');

  await expect(inbox.getRow('Guest 1').getByText('Refund', { exact: true })).toBeVisible();
  expect(await inbox.scrollToRow('Guest 22')).toEqual(
    conversations.map(({ visitor_label }) => visitor_label),
  );
});

test('searches saved chats while offline and says so', async ({
  workspace,
  openApp,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  await writeConversations(workspace.id, 2);
  await workspace.createConversation({ name: 'Zoë Müller' });
  const inbox = new InboxPage(await openApp(workspace.operator));
  await expect(inbox.rows).toHaveCount(3);
  await inbox.page.context().setOffline(true);

  await inbox.searchField.fill('zoe');

  await expect(inbox.list.getByText('Searching saved conversations only')).toBeVisible();
  await expect(inbox.rows).toHaveText([/Zoë Müller/]);
});

test('keeps an overlong search and names the limit', async ({ workspace, openApp }) => {
  const inbox = new InboxPage(await openApp(workspace.operator));
  const query = 'a'.repeat(201);

  await inbox.searchField.fill(query);

  await expect(inbox.searchField).toHaveAccessibleDescription(
    'A search can be at most 200 characters.',
  );
  await expect(inbox.searchField).toHaveValue(query);
});
