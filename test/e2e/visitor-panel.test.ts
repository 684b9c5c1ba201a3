import { getOrigin } from '../../dev/stack/stack';
import { test } from '../support/control-fixtures';
import { expect } from '../support/fixtures';
import { stack } from '../support/stack';
import { ControlsPage } from './pages/controls';
import { ThreadPage } from './pages/thread';

const CARE_PAGE_URL = `${getOrigin(stack, 'shop')}/care`;

test('shows the context that the widget reports, and updates it live', async ({
  openWidgetThread,
}) => {
  const { widget, thread } = await openWidgetThread();
  const panel = await new ControlsPage(thread.page).openSheet('Visitor info');

  await expect(panel.getByText('In the chat', { exact: true })).toBeVisible();
  await expect(panel.getByRole('group', { name: 'Email' })).toContainText('Unknown');
  await expect(panel.getByRole('group', { name: 'Location' })).toContainText(/.+, .+/);
  await expect(panel.getByRole('group', { name: 'Browser' })).toContainText('Chrom');
  await expect(panel.getByRole('group', { name: 'Device' })).not.toContainText('Unknown');
  await expect(panel.getByRole('group', { name: 'First seen' })).toContainText(/\d:\d\d/);
  await expect(panel.getByRole('group', { name: 'Visits' })).toContainText('1');

  await widget.saveContact({ email: 'mara@example.com' });
  await expect(panel.getByRole('group', { name: 'Email' })).toContainText(
    /mara@example\.com.*Unverified/,
  );
  await widget.page.goto(CARE_PAGE_URL);
  await expect(panel.getByRole('link', { name: 'Current page' })).toContainText('/care');
});

test('shows markup in a page title as text', async ({ conversation, openControls }) => {
  const title = '<b>Sale</b> <img src="x"> & more';
  await conversation.visitor.run('updateVisitor', { pages: [{ url: CARE_PAGE_URL, title }] });
  const controls = await openControls(conversation.id);

  const panel = await controls.openSheet('Visitor info');

  await expect(panel.getByText(title, { exact: true })).toBeVisible();
});

test('opens a page address', async ({ conversation, openControls }) => {
  await conversation.visitor.run('updateVisitor', { pages: [{ url: CARE_PAGE_URL }] });
  const controls = await openControls(conversation.id);
  const panel = await controls.openSheet('Visitor info');

  const newPage = controls.page.context().waitForEvent('page');
  await panel.getByRole('link', { name: 'Current page' }).click();

  await expect(await newPage).toHaveURL(CARE_PAGE_URL);
});

test('opens a past conversation read-only', async ({ workspace, conversation, openControls }) => {
  await workspace.operator.run('setStatus', {
    conversation_id: conversation.id,
    status: 'resolved',
  });
  const { conversation_id } = await conversation.visitor.run('sendMessage', {
    body: 'A new question',
    start_new: true,
  });
  const controls = await openControls(conversation_id);
  const thread = new ThreadPage(controls.page);
  const panel = await controls.openSheet('Visitor info');

  await panel.getByRole('button', { name: 'Resolved' }).click();

  await expect(thread.getBubble('Where is my order?')).toBeVisible();
  await expect(thread.input).toBeHidden();
  await expect(controls.actionBar).toBeHidden();
  await expect(controls.getModeOption('AI')).toBeHidden();
});
