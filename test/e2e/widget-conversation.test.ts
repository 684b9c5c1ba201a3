import { getWorkspaceCollectionPath } from '@baton/core/paths';
import { expect } from '@playwright/test';
import { AI_PHRASES } from '../../dev/ai/phrases';
import { getAnswer } from '../../dev/ai/topics';
import { createPausedAiQuestion } from '../support/ai';
import { firestore, readConversations } from '../support/store';
import { FIRST_MESSAGE, readSingleConversation, test } from '../support/widget-fixtures';

test.describe('with the AI', () => {
  test('shows typing dots, then the whole answer labelled as AI', async ({ widget }) => {
    const question = createPausedAiQuestion();
    await widget.sendMessage(question.body);
    await expect(widget.typingIndicator).toBeVisible();
    await expect(widget.aiMessages).toHaveCount(0);

    await question.release();

    await expect(widget.aiMessages).toContainText(getAnswer(question.body));
    await expect(widget.typingIndicator).toBeHidden();
  });

  test('says once that a person will follow after the AI fails', async ({ widget }) => {
    await widget.sendMessage(AI_PHRASES.failure);
    await expect(widget.waitingNotice).toBeVisible();

    await widget.sendMessage('Hello?');

    await expect(widget.waitingNotice).toHaveText(['A person will follow up here shortly.']);
    await expect(widget.typingIndicator).toBeHidden();
  });

  test('says that nobody is online when a visitor asks an away team for a person', async ({
    widget,
    workspace,
  }) => {
    const members = await firestore
      .collection(getWorkspaceCollectionPath(workspace.id, 'members'))
      .get();
    await Promise.all(members.docs.map(({ ref }) => ref.update({ availability: 'away' })));
    await widget.sendMessage(FIRST_MESSAGE);

    await widget.askForHuman();

    await expect(widget.waitingNotice).toContainText('Nobody is online right now.');
    expect(await readSingleConversation(workspace)).toMatchObject({
      needs_human: 'human_requested',
    });
  });
});

test.describe('with the team', () => {
  test.use({ workspaceSettings: { default_mode: 'human' } });

  test('shows replies under the operator’s name, and no notes or system lines', async ({
    widget,
    chat,
    workspace,
  }) => {
    await workspace.operator.run('sendMessage', {
      conversation_id: chat.conversation.id,
      kind: 'note',
      body: 'Internal',
    });
    await chat.sendReply('We do.');

    await expect(widget.getMessage('We do.')).toContainText('Ben Okafor');
    await expect(widget.messages).toHaveCount(2);
  });

  test('shows the thread in a second tab', async ({ widget, chat }) => {
    const secondTab = await widget.openSecondTab();
    await secondTab.open();

    await chat.sendReply('We do.');

    await expect(secondTab.messages).toContainText([FIRST_MESSAGE, 'We do.']);
  });

  test('counts unread replies on the launcher, across pages, until they are read', async ({
    widget,
    chat,
  }) => {
    await widget.close();
    await chat.sendReply('We do.');
    await expect(widget.launcher).toHaveText('1');
    await widget.page.getByRole('link', { name: 'Care', exact: true }).click();
    await chat.sendReply('Until noon.');
    await expect(widget.launcher).toHaveAccessibleDescription('2 unread messages');

    await widget.open();
    await widget.close();

    await expect(widget.launcher).toHaveText('');
  });

  test('reopens a resolved conversation when the visitor writes in it', async ({
    widget,
    chat,
    workspace,
  }) => {
    await chat.resolveConversation();
    await expect(widget.thread).toContainText('This conversation is resolved.');

    await widget.sendMessage('One more thing');

    await expect(widget.thread).not.toContainText('This conversation is resolved.');
    expect(await readSingleConversation(workspace)).toMatchObject({ status: 'active' });
  });

  test('starts a new conversation after a resolved one', async ({ widget, chat, workspace }) => {
    await chat.resolveConversation();
    await widget.getButton('Start a new conversation').click();

    await widget.sendMessage('A different question');

    await expect(widget.messages).toHaveCount(1);
    const conversations = await readConversations(workspace.id);
    expect(conversations.map(({ status }) => status).sort()).toEqual(['new', 'resolved']);
  });

  test('shows markup in messages and names as text', async ({ widget, workspace }) => {
    const markup = '<b>bold</b><img src="data:,">';
    const member = await workspace.addMember({ name: '<i>Ivy</i>' });
    await widget.sendMessage(markup);
    const { id } = await readSingleConversation(workspace);

    await member.run('sendMessage', { conversation_id: id, kind: 'reply', body: markup });

    await expect(widget.getMessage('<i>Ivy</i>')).toContainText(markup);
    await expect(widget.messages.locator('b, i, img')).toHaveCount(0);
  });

  test('links a web address without its full stop, and no other scheme', async ({ widget }) => {
    await widget.sendMessage('Not ftp://example.com but https://example.com/a_b?x=1&y=2.');

    await expect(widget.messages.getByRole('link')).toHaveAttribute(
      'href',
      'https://example.com/a_b?x=1&y=2',
    );
  });

  test('gives each bubble its own text direction', async ({ widget, chat }) => {
    await chat.sendReply('أين طلبي AB-12');

    await expect(widget.messages.getByText('أين طلبي')).toHaveCSS('direction', 'rtl');
    await expect(widget.messages.getByText(FIRST_MESSAGE)).toHaveCSS('direction', 'ltr');
  });
});
