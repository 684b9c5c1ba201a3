import { tagSchema } from '@baton/core/models/tag';
import { getWorkspaceCollectionPath } from '@baton/core/paths';
import { test as baseTest, expect } from '../support/fixtures';
import { readCollection } from '../support/store';
import { SettingsPage } from './pages/settings';
import { TagsPage } from './pages/tags';

const test = baseTest.extend<{ tags: TagsPage }>({
  tags: async ({ openApp, workspace }, provide) => {
    await workspace.admin.run('createTag', { name: 'Refund', color: '#0071E3' });
    const settings = await SettingsPage.open(await openApp(workspace.admin));
    await settings.getButton('Tags').click();
    await provide(new TagsPage(settings.page));
  },
});

test('markup in a new tag stays text', async ({ tags }) => {
  const name = '<b>vip</b> <img src=x> &amp;';

  await tags.createTag(name);

  await expect(tags.getRow(name)).toContainText(name);
});

test('an edit stores the new name and color', async ({ tags, workspace }) => {
  await tags.getRow('Refund').click();

  await tags.nameField.fill('Returns');
  await tags.sheet.getByRole('radio', { name: 'Green' }).click();
  await tags.submitButton.click();

  await expect(tags.getRow('Returns')).toBeVisible();
  expect(
    await readCollection(getWorkspaceCollectionPath(workspace.id, 'tags'), tagSchema),
  ).toMatchObject([{ name: 'Returns', color: '#34C759' }]);
});

test('a name that differs only in case and spaces is refused beside its field', async ({
  tags,
}) => {
  await tags.createTag(' REFUND ');

  await expect(tags.nameField).toHaveAccessibleDescription(/already/);
  await expect(tags.nameField).toHaveValue(' REFUND ');
});

test('deleting the last tag shows the empty state', async ({ tags }) => {
  await tags.deleteTag('Refund');

  await expect(tags.page.getByText('No tags yet.')).toBeVisible();
});

test('Escape closes an unedited sheet', async ({ tags }) => {
  await tags.newTagButton.click();
  await expect(tags.nameField).toBeVisible();

  await tags.page.keyboard.press('Escape');

  await expect(tags.sheet).toBeHidden();
});

test('a sheet with typed text closes only after confirmation', async ({ tags }) => {
  await tags.newTagButton.click();
  await tags.nameField.fill('Shipping');

  await tags.sheet.getByRole('button', { name: 'Close' }).click();
  await tags.page.getByRole('button', { name: 'Discard' }).click();

  await expect(tags.sheet).toBeHidden();
});

test('Escape closes a dialog and leaves the sheet under it open', async ({ tags }) => {
  const dialog = tags.page.getByRole('dialog', { name: 'Discard changes?' });
  await tags.newTagButton.click();
  await tags.nameField.fill('Shipping');
  await tags.sheet.getByRole('button', { name: 'Close' }).click();
  await expect(dialog).toBeVisible();

  await tags.page.keyboard.press('Escape');

  await expect(dialog).toBeHidden();
  await expect(tags.nameField).toHaveValue('Shipping');
});

test('tags are readable but not editable offline', async ({ allowNetworkErrors, tags }) => {
  allowNetworkErrors();
  await expect(tags.getRow('Refund')).toBeEnabled();

  await tags.page.context().setOffline(true);

  await expect(tags.getRow('Refund')).toBeDisabled();
  await expect(tags.newTagButton).toBeDisabled();
});
