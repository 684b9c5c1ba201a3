import { memberSchema } from '@baton/core/models/member';
import { notificationPrefsSchema } from '@baton/core/models/notification';
import { getMemberCollectionPath, getWorkspaceCollectionPath } from '@baton/core/paths';
import { setAppState } from '../support/device';
import { expect, test } from '../support/fixtures';
import { readCollection, readDocument } from '../support/store';
import { InboxPage } from './pages/inbox';
import { SettingsPage } from './pages/settings';

const ADMIN_LINK_PATTERN = /^(Team|Tags|Workspace Settings)$/;
const DARK_TEXT_COLOR = 'rgb(245, 245, 247)';

test.describe('the system notification permission', () => {
  // Granting an empty list denies every permission.
  const DENIED_OPTIONS = { permissions: [] };

  test(
    'shows a warning with Open Settings when denied',
    { tag: '@acceptance' },
    async ({ openApp, workspace }) => {
      const settings = await SettingsPage.open(await openApp(workspace.operator, DENIED_OPTIONS));

      await expect(settings.permissionWarning).toBeVisible();
      await expect(settings.getButton('Open Settings')).toBeVisible();
    },
  );

  test('is rechecked when the app returns to the foreground', async ({ openApp, workspace }) => {
    const settings = await SettingsPage.open(await openApp(workspace.operator, DENIED_OPTIONS));
    await expect(settings.permissionWarning).toBeVisible();

    await settings.page.context().grantPermissions(['notifications']);
    await settings.page.waitForFunction(() => Notification.permission === 'granted');
    await setAppState(settings.page, 'foreground');

    await expect(settings.permissionWarning).toBeHidden();
  });

  test('is offered until the user answers the request', async ({ openApp, workspace }) => {
    const settings = await SettingsPage.open(await openApp(workspace.operator));
    const allowButton = settings.getButton('Allow notifications');
    await expect(allowButton).toBeVisible();

    await settings.page.context().grantPermissions(['notifications']);
    await allowButton.click();

    await expect(allowButton).toBeHidden();
  });
});

test('choosing Away stores the availability', async ({ openApp, workspace }) => {
  const settings = await SettingsPage.open(await openApp(workspace.operator));

  await settings.getOption('Away').click();

  const path = `${getWorkspaceCollectionPath(workspace.id, 'members')}/${workspace.operator.id}`;
  await expect(settings.getOption('Away')).toBeChecked();
  await expect.poll(() => readDocument(path, memberSchema)).toMatchObject({ availability: 'away' });
});

test('each push toggle stores only its own preference', async ({ openApp, workspace }) => {
  const settings = await SettingsPage.open(await openApp(workspace.operator));

  await settings.getSwitch('New conversations').uncheck();
  await settings.getSwitch('Mentions').uncheck();

  const path = getMemberCollectionPath(workspace.id, workspace.operator.id, 'prefs');
  await expect
    .poll(() => readCollection(path, notificationPrefsSchema))
    .toMatchObject([{ new_conversations: false, assigned_messages: true, mentions: false }]);
});

test('the theme follows the system by default', async ({ openApp, workspace }) => {
  const { page } = await SettingsPage.open(await openApp(workspace.operator));
  const heading = page.getByRole('heading', { name: 'Settings' });
  await expect(heading).not.toHaveCSS('color', DARK_TEXT_COLOR);

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect(heading).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('a chosen theme survives a restart', async ({ openApp, workspace }) => {
  const { page } = await SettingsPage.open(await openApp(workspace.operator));

  await new SettingsPage(page).getOption('Dark').click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS('color', DARK_TEXT_COLOR);
});

test('a confirmed deletion request shows as pending', async ({ openApp, workspace }) => {
  const settings = await SettingsPage.open(await openApp(workspace.operator));

  await settings.requestDeletion();

  await expect(settings.page.getByText('Pending', { exact: true })).toBeVisible();
  await expect(settings.getButton('Request data deletion')).toBeHidden();
});

test('controls that write to the server are disabled offline', async ({
  allowNetworkErrors,
  openApp,
  workspace,
}) => {
  allowNetworkErrors();
  const settings = await SettingsPage.open(await openApp(workspace.operator));
  await expect(settings.getSwitch('Mentions')).toBeEnabled();
  await expect(settings.getOption('Away')).toBeEnabled();

  await settings.page.context().setOffline(true);

  await expect(settings.getSwitch('Mentions')).toBeDisabled();
  await expect(settings.getOption('Away')).toBeDisabled();
  await expect(settings.getButton('Request data deletion')).toBeDisabled();
});

test('the admin links appear only with the admin role', async ({ openApp, workspace }) => {
  const settings = await SettingsPage.open(await openApp(workspace.operator));
  const adminLinks = settings.page.getByRole('button', { name: ADMIN_LINK_PATTERN });
  await expect(settings.profileCard).toBeVisible();
  await expect(adminLinks).toHaveCount(0);

  await workspace.admin.run('setRole', { member_id: workspace.operator.id, role: 'admin' });

  await expect(adminLinks).toHaveCount(3);
});

for (const path of ['/admin/tags', '/admin/workspace']) {
  test(`an operator who opens ${path} gets the inbox`, async ({ openApp, workspace }) => {
    const inbox = new InboxPage(await openApp(workspace.operator));
    await expect(inbox.heading).toBeVisible();

    await inbox.page.goto(path);

    await expect(inbox.heading).toBeVisible();
  });
}
