import { AI_PHRASES } from '../../dev/ai/phrases';
import { test } from '../support/control-fixtures';
import { expect } from '../support/fixtures';
import { ThreadPage } from './pages/thread';

test.describe('with auto-return after 10 minutes', () => {
  test.use({ workspaceSettings: { auto_return_minutes: 10 } });

  test('counts down from the takeover', async ({ conversation, openControls }) => {
    const controls = await openControls(conversation.id);
    await expect(controls.countdown).toBeHidden();

    await controls.getModeOption('Human').click();

    await expect(controls.countdown).toHaveText(/^Returns to AI in 9:\d\d$/);
    const initialText = await controls.countdown.innerText();
    await expect(controls.countdown).not.toHaveText(initialText);
  });
});

test('shows what a colleague is doing until they leave', async ({
  workspace,
  conversation,
  openControls,
}) => {
  const [controls, colleague] = await Promise.all([
    openControls(conversation.id),
    openControls(conversation.id, workspace.admin),
  ]);
  await expect(controls.getHeaderText('Ana is viewing')).toBeVisible();

  await new ThreadPage(colleague.page).input.fill('Let me check');
  await expect(controls.getHeaderText('Ana is typing a reply…')).toBeVisible();

  await colleague.navigateBack();
  await expect(controls.header).not.toContainText('Ana');
});

test('Catch me up shows what the visitor wants, what was promised and what is open', async ({
  conversation,
  openControls,
}) => {
  const controls = await openControls(conversation.id);

  await controls.summaryButton.click();

  await expect(controls.getSheet('Catch me up')).toContainText(/Wants.*order.*Promised.+Open.+/);
});

test('Catch me up closes with a toast when the AI fails', async ({ workspace, openControls }) => {
  const conversation = await workspace.createConversation({ body: AI_PHRASES.failure });
  const controls = await openControls(conversation.id);

  await controls.summaryButton.click();

  await expect(controls.page.getByText('The AI is unavailable right now.')).toBeVisible();
  await expect(controls.getSheet('Catch me up')).toBeHidden();
  await expect(controls.summaryButton).toBeEnabled();
});
