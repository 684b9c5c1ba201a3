import type { Locator } from '@playwright/test';
import { findAccessibilityViolations } from '../support/accessibility';
import { test } from '../support/control-fixtures';
import { expect } from '../support/fixtures';
import { InboxPage } from './pages/inbox';
import { NotificationsPage } from './pages/notifications';
import { SettingsPage } from './pages/settings';
import { SignInPage } from './pages/sign-in';
import { TeamPage } from './pages/team';
import { ThreadPage } from './pages/thread';

const MIN_TARGET_SIZE = 44;

/** Waits until `content` is fully on screen, then runs axe on its page in both themes. */
async function expectNoSeriousViolations(content: Locator): Promise<void> {
  await expect(content).toBeInViewport({ ratio: 1 });
  for (const colorScheme of ['dark', 'light'] as const) {
    await content.page().emulateMedia({ colorScheme });
    const violations = await findAccessibilityViolations(content.page());
    const seriousViolations = violations.filter(({ isSerious }) => isSerious);
    expect(seriousViolations, `${colorScheme} theme`).toEqual([]);
  }
}

test('the sign-in form and its errors have no serious violations', async ({ openApp }) => {
  const signIn = new SignInPage(await openApp(null));

  await signIn.submitButton.click();

  await expectNoSeriousViolations(signIn.page.getByRole('alert').first());
});

test('the three tabs and Team have no serious violations', async ({ openApp, workspace }) => {
  await workspace.createConversation({ name: 'Mara Olsen' });
  const page = await openApp(workspace.admin);

  const inbox = new InboxPage(page);
  await inbox.selectTab('All');
  await expectNoSeriousViolations(inbox.getRow('Mara Olsen'));

  const notifications = new NotificationsPage(page);
  await notifications.tab.click();
  await expectNoSeriousViolations(notifications.getRow('Mara Olsen'));

  const settings = await SettingsPage.open(page);
  await expectNoSeriousViolations(settings.getSwitch('Mentions'));

  await settings.getButton('Team').click();
  await expectNoSeriousViolations(new TeamPage(page).getRow('Ben Okafor'));
});

test('a conversation and its sheets have no serious violations', async ({
  conversation,
  openControls,
  workspace,
}) => {
  const message = { conversation_id: conversation.id, take_over: true };
  await workspace.operator.run('sendMessage', { ...message, kind: 'reply', body: 'Let me look.' });
  await workspace.operator.run('sendMessage', { ...message, kind: 'note', body: 'Sent twice.' });
  const controls = await openControls(conversation.id);
  await expectNoSeriousViolations(new ThreadPage(controls.page).getBubble('Sent twice.'));

  for (const sheetName of ['Assign', 'Status', 'Tags', 'Visitor info'] as const) {
    const sheet = await controls.openSheet(sheetName);
    await expectNoSeriousViolations(sheet.getByRole('heading', { name: sheetName }));
    await controls.closeSheet(sheetName);
  }
});

test('a sheet holds the keyboard focus only while it is open', async ({
  conversation,
  openControls,
}) => {
  const controls = await openControls(conversation.id);
  const { keyboard } = controls.page;

  await expect(await controls.openSheet('Status')).toBeFocused();
  const { input } = new ThreadPage(controls.page);
  await input.focus();
  await expect(input).not.toBeFocused();

  await keyboard.press('Escape');
  await expect(controls.actionBar.getByRole('button', { name: 'Status' })).toBeFocused();
});

test('a hidden bottom tab takes no keyboard focus', async ({ openApp, workspace }) => {
  const { page, searchField } = new InboxPage(await openApp(workspace.operator));
  await SettingsPage.open(page);

  await searchField.focus();

  await expect(searchField).not.toBeFocused();
});

test('a switch has a full-height touch target', async ({ openApp, workspace }) => {
  const settings = new SettingsPage(await openApp(workspace.operator, { path: '/settings' }));

  const box = await settings.getSwitch('Mentions').boundingBox();

  expect(box?.height).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
});
