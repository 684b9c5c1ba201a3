import { expect } from '../support/fixtures';
import { pauseCommand, type PausedCommand } from '../support/paused-command';
import { waitForMessage } from '../support/store';
import { test as baseTest } from '../support/thread-fixtures';
import type { ThreadPage } from './pages/thread';

const REPLY = 'It ships today.';
const COLLEAGUE_REPLY = 'Let me check.';
const CLOCK_SKEW_MS = 5 * 60_000;

interface RaceFixtures {
  thread: ThreadPage;
  /** The next `sendMessage` request of `thread`. */
  pausedSend: PausedCommand;
  sendColleagueReply: (fields?: { take_over: boolean }) => Promise<unknown>;
}

const test = baseTest.extend<RaceFixtures>({
  thread: async ({ conversation, openThread }, provide) =>
    provide(await openThread(conversation.id)),
  pausedSend: async ({ thread }, provide) =>
    provide(await pauseCommand(thread.page, 'sendMessage')),
  sendColleagueReply: ({ conversation, workspace }, provide) =>
    provide((fields) =>
      workspace.admin.run('sendMessage', {
        conversation_id: conversation.id,
        kind: 'reply',
        body: COLLEAGUE_REPLY,
        ...fields,
      }),
    ),
});

test(
  'asks before a reply in AI mode, then takes over and delivers it',
  { tag: '@acceptance' },
  async ({ openWidgetThread }) => {
    const { widget, thread } = await openWidgetThread();
    const { page } = thread;
    await expect(page.getByRole('radio', { name: 'AI' })).toBeChecked();

    await thread.takeOverAndSend(REPLY);

    await expect(page.getByRole('radio', { name: 'Human' })).toBeChecked();
    await expect(widget.getMessage(REPLY)).toBeVisible();
  },
);

test('orders question, takeover and reply when the device clock is five minutes slow', async ({
  workspace,
  conversation,
  openThread,
}) => {
  await waitForMessage(workspace.id, conversation.id, { sender_type: 'ai' });
  const thread = await openThread(conversation.id, {
    beforeNavigation: (page) => page.clock.setSystemTime(Date.now() - CLOCK_SKEW_MS),
  });
  await thread.takeOverAndSend(REPLY);

  await expect
    .poll(() => thread.getRowTexts())
    .toEqual([
      expect.stringContaining('Visitor: Where is my order?'),
      expect.stringContaining('AI: '),
      expect.stringContaining('Taken over by Ben Okafor'),
      expect.stringContaining(`Ben Okafor: ${REPLY}`),
    ]);
});

test('returns the text to the composer when a colleague takes over first', async ({
  conversation,
  thread,
  pausedSend,
  sendColleagueReply,
  readMemberBodies,
}) => {
  await thread.takeOverAndSend(REPLY);
  await sendColleagueReply({ take_over: true });
  await pausedSend.resume();

  await expect(
    thread.page.getByText('Already taken over by Ana Reyes', { exact: true }),
  ).toBeVisible();
  await expect(thread.input).toHaveValue(REPLY);
  await expect(thread.getBubble(REPLY)).toBeHidden();
  expect(await readMemberBodies(conversation.id)).toEqual([COLLEAGUE_REPLY]);
});

test.describe('in a conversation that the member holds', () => {
  test.beforeEach(({ workspace, conversation }) =>
    workspace.operator.run('takeOver', { conversation_id: conversation.id }),
  );

  test('asks to take over when a handback commits first, and Cancel keeps the text', async ({
    workspace,
    conversation,
    thread,
    pausedSend,
    readMemberBodies,
  }) => {
    await thread.sendReply(REPLY);
    await workspace.admin.run('returnToAi', { conversation_id: conversation.id });
    await pausedSend.resume();
    await thread.answerDialog('Take over and send?', 'Cancel');

    await expect(thread.input).toHaveValue(REPLY);
    expect(await readMemberBodies(conversation.id)).toEqual([]);
  });

  test('asks before sending a reply that crossed with the reply of a colleague', async ({
    conversation,
    thread,
    pausedSend,
    sendColleagueReply,
    readMemberBodies,
  }) => {
    await thread.sendReply(REPLY);
    await sendColleagueReply();
    await pausedSend.resume();
    await thread.answerDialog('Ana Reyes just replied. Send anyway?', 'Send anyway');

    await expect.poll(() => readMemberBodies(conversation.id)).toEqual([COLLEAGUE_REPLY, REPLY]);
  });
});
