import { SEND_TIMEOUT_MS } from '@baton/core/limits';
import { expect } from '../support/fixtures';
import { pauseCommand } from '../support/paused-command';
import { appendVisitorMessages } from '../support/message-history';
import { test as baseTest } from '../support/thread-fixtures';
import { InboxPage } from './pages/inbox';
import type { ThreadPage } from './pages/thread';

const REPLY = 'It ships today.';

const test = baseTest.extend<{ thread: ThreadPage }>({
  thread: async ({ conversation, link, openThread }, provide) =>
    provide(await openThread(conversation.id, { proxy: link.proxy })),
});

test.use({ workspaceSettings: { default_mode: 'human' } });

async function sendUntilTimeout(thread: ThreadPage): Promise<void> {
  await thread.page.clock.install();
  await thread.sendReply(REPLY);
  await expect(thread.getBubble(REPLY)).toHaveAccessibleName(/Sending$/);
  await thread.page.clock.fastForward(SEND_TIMEOUT_MS);
  await expect(thread.getBubble(REPLY)).toHaveAccessibleName(/Not sent$/);
}

test(
  'stays readable offline and catches up after reconnecting',
  { tag: '@acceptance' },
  async ({ openWidgetThread, allowNetworkErrors }) => {
    allowNetworkErrors();
    const { widget, thread } = await openWidgetThread();

    await thread.page.context().setOffline(true);
    await expect(new InboxPage(thread.page).offlineBanner).toBeVisible();
    await expect(thread.getBubble('Where is my order?')).toBeVisible();
    await expect(thread.input).toBeDisabled();

    await widget.sendMessage('Are you still there?');
    await thread.page.context().setOffline(false);
    await expect(thread.getBubble('Are you still there?')).toBeInViewport();
    await expect(thread.input).toBeEditable();
  },
);

test('fills the gap after an outage in which more than one page arrived', async ({
  workspace,
  conversation,
  openThread,
  link,
}) => {
  // The viewport is tall enough for the list to render every row.
  const thread = await openThread(conversation.id, {
    proxy: link.proxy,
    viewport: { width: 390, height: 3200 },
  });
  link.stall();
  await appendVisitorMessages(workspace.id, conversation.id, 60);
  link.restore();

  const expectedBodies = [
    'Where is my order?',
    ...Array.from({ length: 60 }, (_, index) => `Message ${index + 2}`),
  ];
  await expect
    .poll(() => thread.getRowTexts())
    .toEqual(expectedBodies.map((body) => expect.stringContaining(`: ${body},`)));
});

test('shows cached messages after a restart with no connection', async ({ thread, link }) => {
  link.disconnect();
  await thread.page.reload();

  await expect(thread.getBubble('Where is my order?')).toBeVisible();
});

test('keeps an unsent message across a restart and sends it only on Retry', async ({
  conversation,
  thread,
  link,
  readMemberBodies,
}) => {
  link.disconnect();
  await thread.sendReply(REPLY);
  await thread.page.reload();
  link.restore();

  await thread.sendReply('Hello again.');
  await expect.poll(() => readMemberBodies(conversation.id)).toEqual(['Hello again.']);
  await thread.retryButton.click();
  await expect.poll(() => readMemberBodies(conversation.id)).toEqual(['Hello again.', REPLY]);
});

test('fails a message over a cut link and removes it on Discard', async ({ thread, link }) => {
  link.disconnect();
  await sendUntilTimeout(thread);
  await thread.list.getByRole('button', { name: 'Discard' }).click();
  await thread.answerDialog('Discard this message?', 'Discard');

  await expect(thread.getBubble(REPLY)).toBeHidden();
});

test('shows a failed message as sent when its commit arrives late', async ({ thread }) => {
  const pausedSend = await pauseCommand(thread.page, 'sendMessage');
  await sendUntilTimeout(thread);
  await pausedSend.resume();

  await expect(thread.getBubble(REPLY)).toHaveAccessibleName(/Sent$/);
  await expect(thread.retryButton).toBeHidden();
});

test('stores one message when the original request arrives after Retry', async ({
  conversation,
  thread,
  readMemberBodies,
}) => {
  const pausedSend = await pauseCommand(thread.page, 'sendMessage');
  await sendUntilTimeout(thread);
  await thread.retryButton.click();
  await expect(thread.getBubble(REPLY)).toHaveAccessibleName(/Sent$/);
  await pausedSend.resume();

  expect(await readMemberBodies(conversation.id)).toEqual([REPLY]);
});
