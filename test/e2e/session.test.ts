import type { Page } from '@playwright/test';
import { createTestAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { pauseCommand } from '../support/paused-command';
import { auth } from '../support/store';
import { createTestWorkspace } from '../support/workspace';
import { InboxPage } from './pages/inbox';
import { SettingsPage } from './pages/settings';
import { SignInPage } from './pages/sign-in';
import { ThreadPage } from './pages/thread';

const REMOVAL_TIMEOUT_MS = 3000;

async function switchWorkspace(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Switch workspace' }).click();
  await page.getByRole('button', { name }).click();
}

function readStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

test('a restart opens the inbox without showing the sign-in screen', async ({
  openApp,
  workspace,
}) => {
  const page = await openApp(null);
  const inbox = new InboxPage(page);
  await new SignInPage(page).signIn(workspace.operator);
  await expect(inbox.emptyState).toBeVisible();
  await page.addInitScript(() => {
    new MutationObserver(() => {
      if (document.querySelector('input[type=password]')) performance.mark('sign-in-rendered');
    }).observe(document, { childList: true, subtree: true });
  });

  await page.reload();

  await expect(inbox.emptyState).toBeVisible();
  expect(await page.evaluate(() => performance.getEntriesByName('sign-in-rendered').length)).toBe(
    0,
  );
});

test('a restart signs out a login that no longer exists', async ({ openApp, workspace }) => {
  const page = await openApp(workspace.operator);
  await expect(new InboxPage(page).emptyState).toBeVisible();
  await auth.deleteUser(workspace.operator.uid);

  await page.reload();

  await expect(page.getByRole('alert')).toContainText('You were signed out.');
});

test('an account without a workspace gets in once it is invited', async ({
  openApp,
  workspace,
}) => {
  const account = await createTestAccount();
  const page = await openApp(account);
  await expect(page.getByText('No active workspace for this account')).toBeVisible();
  await workspace.admin.run('inviteMember', { email: account.email, role: 'operator' });

  await page.getByRole('button', { name: 'Check again' }).click();

  await expect(new InboxPage(page).emptyState).toBeVisible();
});

test('removal signs out an idle app and erases what it saved', async ({ openApp, workspace }) => {
  await workspace.createConversation({ name: 'Mara Olsen' });
  const page = await openApp(workspace.operator);
  await expect.poll(() => readStorage(page)).toContain('Mara Olsen');

  await workspace.admin.run('removeMember', { member_id: workspace.operator.id });

  await expect(page.getByText('Your access was removed')).toBeVisible({
    timeout: REMOVAL_TIMEOUT_MS,
  });
  await expect
    .poll(() => readStorage(page))
    .not.toMatch(new RegExp(`Mara Olsen|${workspace.operator.uid}`));
});

test('the next user finds no draft of the previous one', async ({ openApp, workspace }) => {
  await workspace.createConversation({ name: 'Mara Olsen' });
  const page = await openApp(workspace.operator);
  const inbox = new InboxPage(page);
  const thread = new ThreadPage(page);
  await inbox.openConversation('Mara Olsen');
  await thread.input.fill('An unsent reply');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect.poll(() => readStorage(page)).toContain('An unsent reply');

  const settings = await SettingsPage.open(page);
  await settings.signOut({ hasUnsentText: true });
  await new SignInPage(page).signIn(workspace.admin);
  await inbox.openConversation('Mara Olsen');

  await expect(thread.input).toHaveValue('');
  expect(await readStorage(page)).not.toContain('An unsent reply');
});

test('a response that arrives after sign-out does not reach the next user', async ({
  openApp,
  workspace,
}) => {
  const page = await openApp(workspace.operator);
  await expect(new InboxPage(page).emptyState).toBeVisible();
  const join = await pauseCommand(page, 'join');
  await page.reload();
  const settings = await SettingsPage.open(page);
  await settings.signOut();
  await new SignInPage(page).signIn(await createTestAccount());
  await expect(page.getByText('No active workspace for this account')).toBeVisible();

  await join.resume();

  expect(await readStorage(page)).not.toContain(workspace.id);
  await expect(page.getByText('No active workspace for this account')).toBeVisible();
});

test.describe('with two memberships', () => {
  test.beforeEach(async ({ workspace }) => {
    const secondWorkspace = await createTestWorkspace({ name: 'Kiln House' });
    await Promise.all([
      secondWorkspace.addMember({ account: workspace.operator, role: 'admin' }),
      secondWorkspace.createConversation({ name: 'Kiln Visitor' }),
    ]);
  });

  test('the picker lists each workspace with its role', async ({ openApp, workspace }) => {
    const page = await openApp(workspace.operator);

    await expect(page.getByRole('button', { name: 'Fern & Field Operator' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Kiln House Admin' })).toBeVisible();
  });

  test('a restart opens the workspace that was chosen last', async ({ openApp, workspace }) => {
    const page = await openApp(workspace.operator);
    const inbox = new InboxPage(page);
    await page.getByRole('button', { name: 'Fern & Field' }).click();
    await switchWorkspace(page, 'Kiln House');
    await expect(inbox.getRow('Kiln Visitor')).toBeVisible();

    await page.reload();

    await expect(inbox.getRow('Kiln Visitor')).toBeVisible();
  });

  test('search results that arrive after a switch are dropped', async ({ openApp, workspace }) => {
    const page = await openApp(workspace.operator);
    const inbox = new InboxPage(page);
    await page.getByRole('button', { name: 'Kiln House' }).click();
    const search = await pauseCommand(page, 'search');
    await inbox.searchField.fill('Kiln');
    await search.waitForRequest();
    await switchWorkspace(page, 'Fern & Field');

    await search.resume();

    await expect(inbox.emptyState).toBeVisible();
    await expect(page.getByText('Kiln Visitor')).toHaveCount(0);
  });
});
