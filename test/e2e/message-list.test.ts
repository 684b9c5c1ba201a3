import { readMarkerSchema } from '@baton/core/models/conversation';
import { getMemberCollectionPath } from '@baton/core/paths';
import type { Locator } from '@playwright/test';
import { getOrigin } from '../../dev/stack/stack';
import { expect } from '../support/fixtures';
import { appendVisitorMessages } from '../support/message-history';
import { stack } from '../support/stack';
import { readCollection } from '../support/store';
import { test } from '../support/thread-fixtures';

test.use({ workspaceSettings: { default_mode: 'human' } });

async function getCenterY(locator: Locator): Promise<number> {
  const { y, height } = (await locator.boundingBox())!;
  return y + height / 2;
}

test.describe('message text', () => {
  test('has its own direction in each bubble', async ({ conversation, openThread }) => {
    await conversation.visitor.send('أين طلبي AB-12');
    const { bubbles } = await openThread(conversation.id);

    await expect(bubbles.getByText('أين طلبي AB-12')).toHaveCSS('direction', 'rtl');
    await expect(bubbles.getByText('Where is my order?')).toHaveCSS('direction', 'ltr');
  });

  test('links an address without its trailing full stop', async ({ workspace, openThread }) => {
    const body = 'https://example.com/a_b?x=1&y=2.';
    const { id } = await workspace.createConversation({ body });
    const thread = await openThread(id);

    await expect(thread.getBubble(body).getByRole('link')).toHaveText(
      'https://example.com/a_b?x=1&y=2',
    );
  });

  test('opens a link outside the app', async ({ workspace, openThread }) => {
    const url = `${getOrigin(stack, 'mailbox')}/`;
    const { id } = await workspace.createConversation({ body: url });
    const { page, bubbles } = await openThread(id);
    const openedPage = page.context().waitForEvent('page');

    await bubbles.getByRole('link').tap();

    await expect(await openedPage).toHaveURL(url);
  });

  test('does not open a link that is long-pressed', async ({ workspace, openThread }) => {
    const origin = getOrigin(stack, 'shop');
    const { id } = await workspace.createConversation({ body: `${origin}/care\n${origin}/plants` });
    const { page, bubbles } = await openThread(id, { permissions: ['clipboard-write'] });
    const firstOpenedPage = page.context().waitForEvent('page');

    await bubbles.getByRole('link', { name: '/care' }).hover();
    await page.mouse.down();
    await expect(page.getByText('Message copied')).toBeVisible();
    await page.mouse.up();
    await bubbles.getByRole('link', { name: '/plants' }).tap();

    await expect(await firstOpenedPage).toHaveURL(`${origin}/plants`);
  });

  test('shows markup as text', async ({ workspace, openThread }) => {
    const body = '<b>bold</b> <img src=x> **bold** [link](javascript:void(0)) {{name}}';
    const { id } = await workspace.createConversation({ body });
    const thread = await openThread(id);

    await expect(thread.getBubble(body)).toBeVisible();
    await expect(thread.bubbles.getByRole('link')).toHaveCount(0);
  });

  test('is copied by a long press', async ({ conversation, openThread }) => {
    const { page, bubbles } = await openThread(conversation.id, {
      permissions: ['clipboard-read', 'clipboard-write'],
    });
    await bubbles.hover();
    await page.mouse.down();

    await expect(page.getByText('Message copied')).toBeVisible();
    expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('Where is my order?');
  });
});

test('draws a line above the messages that arrived since a visit on another device', async ({
  workspace,
  conversation,
  openThread,
}) => {
  const markersPath = getMemberCollectionPath(workspace.id, workspace.operator.id, 'read_markers');
  const otherDevice = await openThread(conversation.id);
  await expect.poll(() => readCollection(markersPath, readMarkerSchema)).toHaveLength(1);
  await otherDevice.page.getByRole('button', { name: 'Back' }).click();
  await expect(otherDevice.list).toBeHidden();
  await conversation.visitor.send('Any news?');

  const thread = await openThread(conversation.id);

  await expect(async () => {
    const dividerY = await getCenterY(thread.list.getByText('New messages'));
    expect(dividerY).toBeGreaterThan(await getCenterY(thread.getBubble('Where is my order?')));
    expect(dividerY).toBeLessThan(await getCenterY(thread.getBubble('Any news?')));
  }).toPass();
});

test.describe('in a conversation of 200 messages', () => {
  test.beforeEach(({ workspace, conversation }) =>
    appendVisitorMessages(workspace.id, conversation.id, 199),
  );

  test('follows new messages at the bottom', async ({ workspace, conversation, openThread }) => {
    const thread = await openThread(conversation.id);
    await expect(thread.getBubble('Message 200')).toBeInViewport();
    await appendVisitorMessages(workspace.id, conversation.id, 60);

    await expect(thread.getBubble('Message 260')).toBeInViewport();
    await expect(thread.jumpButton).toBeHidden();
  });

  test('shows a reply of several lines in full after sending it', async ({
    conversation,
    openThread,
  }) => {
    const body = 'It ships today.\nIt arrives tomorrow.\nHere is the tracking number.';
    const thread = await openThread(conversation.id);
    await thread.sendReply(body);

    await expect(thread.getBubble(body)).toHaveAccessibleName(/Sent$/);
    await expect(thread.getBubble(body)).toBeInViewport({ ratio: 1 });
  });

  test('holds its position and counts new messages while scrolled up', async ({
    workspace,
    conversation,
    openThread,
  }) => {
    const thread = await openThread(conversation.id);
    await thread.scrollToBubble('Message 175', -300);
    const expectedY = await getCenterY(thread.getBubble('Message 175'));
    await appendVisitorMessages(workspace.id, conversation.id, 3);

    await expect(thread.jumpButton).toContainText('3 new messages');
    expect(await getCenterY(thread.getBubble('Message 175'))).toBeCloseTo(expectedY, 0);
    await thread.jumpButton.click();
    await expect(thread.getBubble('Message 203')).toBeInViewport();
  });

  test('holds its position when an older page loads', async ({
    conversation,
    openThread,
    link,
  }) => {
    const thread = await openThread(conversation.id, { proxy: link.proxy });
    link.stall();
    await thread.scrollToBubble('Message 151', -600);
    const expectedY = await getCenterY(thread.getBubble('Message 152'));
    link.restore();

    await expect(thread.getBubble('Message 150')).toBeVisible();
    await expect.poll(() => getCenterY(thread.getBubble('Message 152'))).toBeCloseTo(expectedY, 0);
  });

  test('centers a linked old message and highlights it briefly', async ({
    conversation,
    openThread,
  }) => {
    const thread = await openThread(conversation.id, { messageId: 'message-40' });
    await expect(thread.highlightedRow).toContainText('Message 40');
    await expect(thread.highlightedRow).toBeHidden();

    const offset =
      (await getCenterY(thread.getBubble('Message 40'))) - (await getCenterY(thread.list));
    expect(Math.abs(offset)).toBeLessThan(10);
  });

  test('pages forward from an old message without skipping to the end', async ({
    conversation,
    openThread,
    link,
  }) => {
    const thread = await openThread(conversation.id, {
      messageId: 'message-100',
      proxy: link.proxy,
    });
    await expect(thread.getBubble('Message 100')).toBeInViewport();
    link.stall();
    await thread.scrollToBubble('Message 120', 2000);
    link.restore();

    await expect(thread.getBubble('Message 121')).toBeVisible();
    await thread.scrollToBubble('Message 155', 400);
  });

  test('returns from an old message to the newest one when a reply is sent', async ({
    conversation,
    openThread,
  }) => {
    const thread = await openThread(conversation.id, { messageId: 'message-40' });
    await expect(thread.getBubble('Message 40')).toBeInViewport();
    await thread.sendReply('It ships today.');

    await expect(thread.getBubble('It ships today.')).toBeInViewport();
    await expect(thread.getBubble('Message 200')).toBeInViewport();
  });
});
