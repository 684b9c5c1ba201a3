import { test } from '../support/control-fixtures';
import { expect } from '../support/fixtures';
import { pauseCommand } from '../support/paused-command';
import { ControlsPage } from './pages/controls';
import { InboxPage } from './pages/inbox';

const REFUND_TAG = { name: 'refund', color: '#D70015' };

test(
  'assigning moves the conversation to the assignee’s Mine tab and sends a push',
  { tag: '@acceptance' },
  async ({ workspace, conversation, openControls, openRegisteredDevice }) => {
    const [controls, assigneeDevice] = await Promise.all([
      openControls(conversation.id),
      openRegisteredDevice(workspace.secondOperator),
    ]);
    const assigneeInbox = new InboxPage(assigneeDevice.page);
    await assigneeInbox.selectTab('Mine');
    await expect(assigneeInbox.emptyState).toBeVisible();

    await controls.selectAssignee('Chloe Martin');

    await expect(assigneeDevice.getBanner('Ben Okafor assigned this chat to you')).toBeVisible();
    await expect(assigneeInbox.getRow('Mara Olsen')).toBeVisible();
    await expect(controls.getHeaderText('Active')).toBeVisible();
  },
);

test('Unassign clears the assignee', async ({ workspace, conversation, openControls }) => {
  await workspace.admin.run('assign', {
    conversation_id: conversation.id,
    assignee_id: workspace.admin.id,
  });
  const controls = await openControls(conversation.id);
  const sheet = await controls.openSheet('Assign');
  await expect(sheet.getByRole('radio', { name: 'Ana Reyes Online' })).toBeChecked();

  await sheet.getByRole('button', { name: 'Unassign' }).click();

  await expect(controls.getHeaderText('No assignee')).toBeVisible();
});

test(
  'a tagged conversation stays under Resolved until the visitor writes again',
  { tag: '@acceptance' },
  async ({ workspace, openWidgetThread }) => {
    await workspace.admin.run('createTag', REFUND_TAG);
    const { widget, thread, conversationId } = await openWidgetThread();
    await workspace.operator.run('setStatus', {
      conversation_id: conversationId,
      status: 'active',
    });
    const controls = new ControlsPage(thread.page);
    const inbox = new InboxPage(thread.page);

    const tagSheet = await controls.openSheet('Tags');
    await tagSheet.getByRole('checkbox', { name: 'refund' }).click();
    await controls.closeSheet('Tags');
    await controls.selectStatus('Resolved');
    await controls.navigateBack();
    await inbox.selectTab('Resolved');
    await expect(inbox.rows).toContainText('refund');

    await widget.sendMessage('One more thing');
    await expect(inbox.emptyState).toBeVisible();
    await inbox.selectTab('Active');
    await expect(inbox.rows).toContainText('refund');
  },
);

test('a visitor message that commits before Resolve requires confirmation', async ({
  conversation,
  openControls,
}) => {
  const controls = await openControls(conversation.id);
  const command = await pauseCommand(controls.page, 'setStatus');

  await controls.selectStatus('Resolved');
  await conversation.visitor.send('Wait, one more thing');
  await command.resume();
  await controls.resolveDialog.getByRole('button', { name: 'Resolve' }).click();

  await expect(controls.getHeaderText('Resolved')).toBeVisible();
});

test('a visitor message that arrives behind the Status sheet counts as unseen', async ({
  conversation,
  openThread,
}) => {
  const thread = await openThread(conversation.id);
  const controls = new ControlsPage(thread.page);
  const resolvedOption = (await controls.openSheet('Status')).getByRole('radio', {
    name: 'Resolved',
  });
  await expect(resolvedOption).toBeVisible();
  await conversation.visitor.send('Wait, one more thing');
  await expect(thread.page.getByText('Wait, one more thing').last()).toBeAttached();

  await resolvedOption.click();
  await controls.resolveDialog.getByRole('button', { name: 'Cancel' }).click();

  await expect(controls.resolveDialog).toBeHidden();
  await expect(controls.getHeaderText('New')).toBeVisible();
});

test('an open Tag sheet shows a tag that a colleague adds', async ({
  workspace,
  conversation,
  openControls,
}) => {
  const controls = await openControls(conversation.id);
  const sheet = await controls.openSheet('Tags');
  await expect(sheet).toContainText('An admin can create them.');

  const { tag_id } = await workspace.admin.run('createTag', REFUND_TAG);
  await workspace.admin.run('addTag', { conversation_id: conversation.id, tag_id });

  await expect(sheet.getByRole('checkbox', { name: 'refund' })).toBeChecked();
});

test('unchecking a tag removes it', async ({ workspace, conversation, openControls }) => {
  const { tag_id } = await workspace.admin.run('createTag', REFUND_TAG);
  await workspace.admin.run('addTag', { conversation_id: conversation.id, tag_id });
  const controls = await openControls(conversation.id);
  await expect(controls.getHeaderText('refund')).toBeVisible();

  const sheet = await controls.openSheet('Tags');
  await sheet.getByRole('checkbox', { name: 'refund' }).click();
  await controls.closeSheet('Tags');

  await expect(controls.header).not.toContainText('refund');
});

test('a tag that an admin creates inline is added to the conversation', async ({
  workspace,
  conversation,
  openControls,
}) => {
  const controls = await openControls(conversation.id, workspace.admin);
  const sheet = await controls.openSheet('Tags');

  await sheet.getByRole('button', { name: 'New tag' }).click();
  await sheet.getByRole('textbox').fill(' wholesale ');
  await sheet.getByRole('button', { name: 'Create' }).click();

  await expect(sheet.getByRole('checkbox', { name: 'wholesale' })).toBeChecked();
});
