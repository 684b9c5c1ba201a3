import { basename } from 'node:path';
import { InboxPage } from '../e2e/pages/inbox';
import { ThreadPage } from '../e2e/pages/thread';
import { WidgetPage } from '../e2e/pages/widget';
import { expect, type PageOptions } from './fixtures';
import { test as baseTest } from './link-fixtures';
import { readMessages } from './store';
import type { TestConversation } from './workspace';

interface ThreadOptions extends Omit<PageOptions, 'path'> {
  messageId?: string;
}

interface ThreadFixtures {
  /** A conversation of the visitor Mara Olsen, with the one message "Where is my order?". */
  conversation: TestConversation;
  /** Opens a conversation as `workspace.operator` and waits for its messages. */
  openThread: (conversationId: string, options?: ThreadOptions) => Promise<ThreadPage>;
  /** Sends "Where is my order?" from the real widget, then opens it as `workspace.operator`. */
  openWidgetThread: () => Promise<{
    widget: WidgetPage;
    thread: ThreadPage;
    conversationId: string;
  }>;
  /** The bodies of the stored replies and notes that members wrote, in `seq` order. */
  readMemberBodies: (conversationId: string) => Promise<string[]>;
}

export const test = baseTest.extend<ThreadFixtures>({
  conversation: async ({ workspace }, provide) =>
    provide(await workspace.createConversation({ name: 'Mara Olsen' })),

  openThread: ({ openApp, workspace }, provide) =>
    provide(async (conversationId, { messageId, ...options } = {}) => {
      const path = `/conversation/${conversationId}${messageId ? `?messageId=${messageId}` : ''}`;
      const thread = new ThreadPage(await openApp(workspace.operator, { path, ...options }));
      await expect(thread.bubbles.first()).toBeVisible();
      return thread;
    }),

  openWidgetThread: ({ openApp, openShop, workspace }, provide) =>
    provide(async () => {
      const [shopPage, appPage] = await Promise.all([openShop(), openApp(workspace.operator)]);
      const widget = new WidgetPage(shopPage);
      const thread = new ThreadPage(appPage);
      await widget.sendMessage('Where is my order?');
      await new InboxPage(appPage).rows.click();
      await expect(thread.getBubble('Where is my order?')).toBeVisible();
      return { widget, thread, conversationId: basename(new URL(appPage.url()).pathname) };
    }),

  readMemberBodies: ({ workspace }, provide) =>
    provide(async (conversationId) => {
      const messages = await readMessages(workspace.id, conversationId);
      return messages
        .filter(({ sender_type }) => sender_type === 'operator')
        .map(({ body }) => body);
    }),
});
