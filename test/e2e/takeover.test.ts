import { test } from '../support/control-fixtures';
import { expect } from '../support/fixtures';
import { pauseCommand } from '../support/paused-command';
import { readConversation, waitForMessage } from '../support/store';
import { ControlsPage } from './pages/controls';
import { ThreadPage } from './pages/thread';

test(
  'Take over assigns the conversation to me and stops the AI',
  { tag: '@acceptance' },
  async ({ workspace, openWidgetThread }) => {
    const { widget, thread, conversationId } = await openWidgetThread();
    const controls = new ControlsPage(thread.page);
    await expect(widget.aiMessages).toHaveCount(1);

    await controls.takeOverButton.click();

    await expect(controls.getModeOption('Human')).toBeChecked();
    await expect(thread.getSystemLine('Taken over by Ben Okafor')).toBeVisible();
    expect(await readConversation(workspace.id, conversationId)).toMatchObject({
      assignee_id: workspace.operator.id,
    });

    await widget.sendMessage('Can I return a plant?');
    // An AI turn for that message would finish before the turn of this later conversation.
    const laterConversation = await workspace.createConversation({ body: 'Can I return a plant?' });
    await waitForMessage(workspace.id, laterConversation.id, { sender_type: 'ai' });
    await expect(widget.aiMessages).toHaveCount(1);
  },
);

test(
  'Return to AI resumes AI answers and keeps the assignee',
  { tag: '@acceptance' },
  async ({ workspace, openWidgetThread }) => {
    const { widget, thread, conversationId } = await openWidgetThread();
    const controls = new ControlsPage(thread.page);
    await expect(widget.aiMessages).toHaveCount(1);
    await workspace.operator.run('takeOver', { conversation_id: conversationId });

    await controls.returnToAiButton.click();
    await expect(controls.getModeOption('AI')).toBeChecked();
    await widget.sendMessage('Can I return a plant?');

    await expect(widget.aiMessages).toHaveCount(2);
    await expect(controls.getHeaderText('Assignee: you')).toBeVisible();
  },
);

test(
  'the loser of two simultaneous takeovers is told who won',
  { tag: '@acceptance' },
  async ({ workspace, conversation, openControls }) => {
    const [winner, loser] = await Promise.all([
      openControls(conversation.id, workspace.admin),
      openControls(conversation.id, workspace.operator),
    ]);
    const winningCommand = await pauseCommand(winner.page, 'takeOver');
    const losingCommand = await pauseCommand(loser.page, 'takeOver');

    await Promise.all([winner.takeOverButton.click(), loser.takeOverButton.click()]);
    await winningCommand.resume();
    await losingCommand.resume();

    await expect(
      loser.page.getByText('Already taken over by Ana Reyes', { exact: true }),
    ).toBeVisible();
    await expect(loser.getHeaderText('Ana Reyes is handling this')).toBeVisible();
    await expect(winner.getHeaderText('You’re handling this')).toBeVisible();
    await expect(new ThreadPage(loser.page).getSystemLine('Taken over by')).toHaveCount(1);
  },
);

test('a double tap on Take over sends one command', async ({ conversation, openControls }) => {
  const controls = await openControls(conversation.id);
  const command = await pauseCommand(controls.page, 'takeOver');
  let requestCount = 0;
  controls.page.on('request', (request) => {
    if (request.postData()?.includes('"command":"takeOver"')) requestCount += 1;
  });

  await controls.takeOverButton.dblclick();
  await expect(controls.takeOverButton).toHaveAttribute('aria-busy', 'true');
  await command.resume();

  await expect(controls.returnToAiButton).toBeEnabled();
  expect(requestCount).toBe(1);
});

test('a delayed handback does not undo a newer takeover', async ({
  workspace,
  conversation,
  openControls,
}) => {
  const target = { conversation_id: conversation.id };
  await workspace.operator.run('takeOver', target);
  const controls = await openControls(conversation.id);
  const handback = await pauseCommand(controls.page, 'returnToAi');

  await controls.getModeOption('AI').click();
  await workspace.admin.run('returnToAi', target);
  await workspace.admin.run('takeOver', target);
  await handback.resume();

  await expect(controls.page.getByText('Already taken over by Ana Reyes')).toBeVisible();
  await expect(controls.getModeOption('Human')).toBeChecked();
  await expect(controls.getModeOption('AI')).toBeEnabled();
});

test('a conversation that needs a human offers both Take over and Return to AI at 360 wide', async ({
  conversation,
  openControls,
}) => {
  await conversation.visitor.run('askForHuman', {});
  const controls = await openControls(conversation.id);
  await controls.page.setViewportSize({ width: 360, height: 640 });

  await expect(controls.getHeaderText('The visitor asked for a person')).toBeVisible();
  for (const name of ['Take over', 'Return to AI', 'Assign', 'Status', 'Tags', 'Visitor info']) {
    await expect(controls.actionBar.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
  }
});
