import { SEND_TIMEOUT_MS } from '@baton/core/limits';
import { expect } from '@playwright/test';
import { appendVisitorMessages } from '../support/message-history';
import { FIRST_MESSAGE, test } from '../support/widget-fixtures';

test.use({ workspaceSettings: { default_mode: 'human' } });

test.beforeEach(async ({ widget, chat, workspace }) => {
  await appendVisitorMessages(workspace.id, chat.conversation.id, 59);
  await expect(widget.getMessage('Message 60')).toBeInViewport();
});

test('prepends earlier messages without moving those on screen', async ({ widget }) => {
  const earlierButton = widget.getButton('Show earlier messages');
  const oldestMessage = widget.messages.getByText('Message 11', { exact: true });
  await earlierButton.hover();
  const expectedBox = await oldestMessage.boundingBox();

  await earlierButton.click();

  await expect(widget.messages.first()).toContainText(FIRST_MESSAGE);
  await expect(widget.messages).toHaveCount(60);
  expect(await oldestMessage.boundingBox()).toEqual(expectedBox);
});

test('offers a jump to a reply that arrives while the visitor is scrolled up', async ({
  widget,
  chat,
}) => {
  await widget.getMessage('Message 20').hover();

  await chat.sendReply('We do.');

  await expect(widget.getButton('1 new')).toBeInViewport();
  await expect(widget.getMessage('Message 20')).toBeInViewport();
  await widget.getButton('1 new').click();
  await expect(widget.getMessage('We do.')).toBeInViewport();
});

test('stays at the newest message when the window shrinks to phone size', async ({
  widget,
  chat,
}) => {
  await widget.page.setViewportSize({ width: 1024, height: 1000 });
  await expect(widget.panel).toHaveCSS('--viewport-width', '1024px');
  await widget.page.setViewportSize({ width: 360, height: 640 });

  await chat.sendReply('We do.');

  await expect(widget.getMessage('We do.')).toBeInViewport();
});

test('scrolls Retry into view when the newest message fails', async ({ widget }) => {
  await widget.page.clock.install();
  await widget.page.route('**/visitor', () => {});
  await widget.submitMessage('Still there?');

  await widget.page.clock.fastForward(SEND_TIMEOUT_MS);

  await expect(widget.retryButton).toBeInViewport({ ratio: 1 });
});
