import type { Conversation } from '@baton/core/models/conversation';
import { getConversationCollectionPath, type ConversationCollection } from '@baton/core/paths';
import { WidgetPage } from '../e2e/pages/widget';
import { test as baseTest } from './link-fixtures';
import { readConversations } from './store';
import type { TestWorkspace } from './workspace';

export const FIRST_MESSAGE = 'Do you deliver on Saturdays?';
export const DESKTOP_CONTEXT_OPTIONS = {
  viewport: { width: 1280, height: 800 },
  hasTouch: false,
  isMobile: false,
};

interface WidgetChat {
  conversation: Conversation;
  getCollectionPath: (name: ConversationCollection) => string;
  /** Replies as `workspace.operator`, taking the conversation over if necessary. */
  sendReply: (body: string) => Promise<unknown>;
  resolveConversation: () => Promise<unknown>;
}

interface Fixtures {
  /** A new visitor's widget on the shop's home page, at phone size. */
  widget: WidgetPage;
  /** The conversation that `widget` has started with `FIRST_MESSAGE`. */
  chat: WidgetChat;
}

export const test = baseTest.extend<Fixtures>({
  widget: async ({ openShop }, provide) => provide(new WidgetPage(await openShop())),
  chat: async ({ widget, workspace }, provide) => provide(await startChat(widget, workspace)),
});

/** Throws unless `workspace` has exactly one conversation. */
export async function readSingleConversation(workspace: TestWorkspace): Promise<Conversation> {
  const conversations = await readConversations(workspace.id);
  if (conversations[0] && conversations.length === 1) return conversations[0];
  throw new Error(`Expected 1 conversation; found ${conversations.length}.`);
}

export async function startChat(widget: WidgetPage, workspace: TestWorkspace): Promise<WidgetChat> {
  await widget.sendMessage(FIRST_MESSAGE);
  const conversation = await readSingleConversation(workspace);
  const target = { conversation_id: conversation.id };
  return {
    conversation,
    getCollectionPath: (name) => getConversationCollectionPath(workspace.id, conversation.id, name),
    sendReply: (body) =>
      workspace.operator.run('sendMessage', { ...target, kind: 'reply', body, take_over: true }),
    resolveConversation: () =>
      workspace.operator.run('setStatus', { ...target, status: 'resolved' }),
  };
}
