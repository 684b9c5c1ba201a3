import { MAX_LENGTH } from '@baton/core/limits';
import { AI_PHRASES } from '../../dev/ai/phrases';
import { getAnswer } from '../../dev/ai/topics';
import { expect } from '../support/fixtures';
import { waitForMessage } from '../support/store';
import { test } from '../support/thread-fixtures';
import { InboxPage } from './pages/inbox';

test.use({ workspaceSettings: { default_mode: 'human' } });

test('suggests teammates at the caret and mentions the one who is picked', async ({
  workspace,
  conversation,
  openThread,
}) => {
  const teammate = await workspace.addMember({ name: 'Zoë Łukasik' });
  const thread = await openThread(conversation.id);
  const { keyboard } = thread.page;
  await thread.getKindOption('Note').click();
  await thread.input.fill('check the refund');
  await keyboard.press('Home');
  await keyboard.type('@zoe');

  await expect(thread.mentionSuggestions).toHaveText([/Zoë Łukasik/]);
  await thread.mentionSuggestions.click();
  await keyboard.type('please ');
  await thread.sendButton.click();

  expect(
    await waitForMessage(workspace.id, conversation.id, { sender_type: 'operator' }),
  ).toMatchObject({
    kind: 'note',
    body: '@Zoë Łukasik please check the refund',
    mentions: [teammate.id],
  });
  await expect(thread.bubbles.getByText('@Zoë Łukasik', { exact: true })).toBeVisible();
});

test('offers to send a reply that names a teammate as a note', async ({
  workspace,
  conversation,
  openThread,
}) => {
  const thread = await openThread(conversation.id);
  await thread.sendReply('@ana is this fraud?');
  await thread.answerDialog('Did you mean to write a note?', 'Send as note');

  expect(
    await waitForMessage(workspace.id, conversation.id, { sender_type: 'operator' }),
  ).toMatchObject({
    kind: 'note',
    visible_to: null,
    mentions: [workspace.admin.id],
  });
});

test('restores a note draft after a restart, in its own conversation only', async ({
  workspace,
  conversation,
  openThread,
}) => {
  await workspace.createConversation({ name: 'Ivo Brandt' });
  const thread = await openThread(conversation.id);
  await thread.getKindOption('Note').click();
  await thread.input.fill('The courier says');

  await thread.page.getByRole('button', { name: 'Back' }).click();
  await new InboxPage(thread.page).openConversation('Ivo Brandt');
  await expect(thread.getKindOption('Reply')).toBeChecked();
  await expect(thread.input).toHaveValue('');

  await thread.page.goto(`/conversation/${conversation.id}`);
  await expect(thread.input).toHaveValue('The courier says');
  await expect(thread.getKindOption('Note')).toBeChecked();
});

test('sends on Enter, except when Enter confirms an IME candidate', async ({
  conversation,
  openThread,
  readMemberBodies,
}) => {
  const thread = await openThread(conversation.id);
  const { page } = thread;
  const devtools = await page.context().newCDPSession(page);
  await thread.input.focus();
  await devtools.send('Input.imeSetComposition', {
    text: 'ちゅうもん',
    selectionStart: 5,
    selectionEnd: 5,
  });
  await devtools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', key: 'Enter' });
  await devtools.send('Input.insertText', { text: '注文' });
  await page.keyboard.press('Enter');

  await expect.poll(() => readMemberBodies(conversation.id)).toEqual(['注文']);
});

test('keeps text that is over the limit and says why it cannot be sent', async ({
  conversation,
  openThread,
}) => {
  const thread = await openThread(conversation.id);
  await thread.input.fill('👍'.repeat(MAX_LENGTH.messageBody + 1));
  await expect(thread.page.getByText('Too long to send: 5,001 / 5,000 characters')).toBeVisible();
  await expect(thread.sendButton).toBeDisabled();

  await thread.input.press('Backspace');
  await expect(thread.sendButton).toBeEnabled();
});

test('adds a suggested reply after the typed text and does not send it', async ({
  conversation,
  openThread,
  readMemberBodies,
}) => {
  const thread = await openThread(conversation.id);
  await thread.input.fill('Hi Mara,');
  await thread.suggestButton.click();

  await expect(thread.input).toHaveValue(`Hi Mara,\n\n${getAnswer('Where is my order?')}`);
  expect(await readMemberBodies(conversation.id)).toEqual([]);
});

test('keeps the typed text when a suggestion fails', async ({
  workspace,
  openThread,
  allowNetworkErrors,
}) => {
  allowNetworkErrors();
  const { id } = await workspace.createConversation({ body: AI_PHRASES.failure });
  const thread = await openThread(id);
  await thread.input.fill('Hi Mara,');
  await thread.suggestButton.click();

  await expect(thread.page.getByText('The AI is unavailable right now.')).toBeVisible();
  await expect(thread.input).toHaveValue('Hi Mara,');
});
