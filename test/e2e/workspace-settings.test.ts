import { workspaceSettingsSchema } from '@baton/core/models/workspace';
import { WORKSPACES_PATH } from '@baton/core/paths';
import { getOrigin } from '../../dev/stack/stack';
import { test as baseTest, expect } from '../support/fixtures';
import { stack } from '../support/stack';
import { readDocument } from '../support/store';
import { SettingsPage } from './pages/settings';

const MINUTES_LABEL = 'Auto-return to AI (minutes)';

const test = baseTest.extend<{ form: SettingsPage }>({
  form: async ({ openApp, workspace }, provide) => {
    const page = await openApp(workspace.admin, {
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    const settings = await SettingsPage.open(page);
    await settings.getButton('Workspace Settings').click();
    await provide(settings);
  },
});

test('Save stores all four settings', async ({ form, workspace }) => {
  await form.getField('Workspace name').fill(' Moss & Stone ');
  await form.getOption('Human').click();
  await form.getField('AI instructions').fill('Answer briefly.');
  await form.getField(MINUTES_LABEL).fill('30');

  await form.saveButton.click();

  await expect(form.page.getByText('Workspace settings saved')).toBeVisible();
  await expect(form.getField('Workspace name')).toBeEditable();
  await expect(form.saveButton).toBeDisabled();
  expect(await readDocument(`${WORKSPACES_PATH}/${workspace.id}`, workspaceSettingsSchema)).toEqual(
    {
      name: 'Moss & Stone',
      default_mode: 'human',
      ai_instructions: 'Answer briefly.',
      auto_return_minutes: 30,
    },
  );
});

test('each value outside its limit is refused beside its field', async ({ form }) => {
  await form.getField('Workspace name').fill('  ');
  await form.getField('AI instructions').fill('x'.repeat(4001));
  await form.getField(MINUTES_LABEL).fill('1441');

  await form.saveButton.click();

  await expect(form.getField('Workspace name')).toHaveAccessibleDescription(/can’t be empty/);
  await expect(form.getField('AI instructions')).toHaveAccessibleDescription(/at most 4,000/);
  await expect(form.getField(MINUTES_LABEL)).toHaveAccessibleDescription(/from 0 to 1,440/);
});

test('a failed save keeps the typed text', async ({ allowNetworkErrors, form }) => {
  allowNetworkErrors();
  await form.getField('AI instructions').fill('Answer briefly.');
  await form.page.route('**/team', (route) => route.abort());

  await form.saveButton.click();

  await expect(form.page.getByText('Couldn’t reach the server.')).toBeVisible();
  await expect(form.getField('AI instructions')).toHaveValue('Answer briefly.');
});

test('a change from another device updates only the unedited fields', async ({
  form,
  workspace,
}) => {
  await form.getField('AI instructions').fill('Typed here.');

  await workspace.admin.run('updateWorkspace', {
    name: 'Moss & Stone',
    default_mode: 'ai',
    ai_instructions: 'Typed elsewhere.',
    auto_return_minutes: 0,
  });

  await expect(form.getField('Workspace name')).toHaveValue('Moss & Stone');
  await expect(form.getField('AI instructions')).toHaveValue('Typed here.');
  await expect(form.saveButton).toBeEnabled();
});

test('Copy snippet copies the script tag with the widget key', async ({ form, workspace }) => {
  await form.getButton('Copy snippet').click();

  await expect(form.page.getByText('Snippet copied')).toBeVisible();
  const scriptUrl = `${getOrigin(stack, 'shop')}/baton/widget.js`;
  expect(await form.page.evaluate(() => navigator.clipboard.readText())).toBe(
    `<script src="${scriptUrl}" data-widget-key="${workspace.widgetKey}" async></script>`,
  );
});
