import type { UploadedPage } from '@baton/core/commands/visitor';
import type { Message } from '@baton/core/models/message';
import type { VisitorView } from '@baton/core/models/visitor';
import type { TextSegment } from '@baton/core/text/links';

/** A message that is stored locally until the server's copy arrives. */
export interface OutboxMessage {
  clientId: string;
  body: string;
  /** Sort key: the device's time when the message was first sent. */
  queuedAt: number;
  /** The device's time at which an unacknowledged message has failed. */
  deadline: number;
  isAcknowledged?: boolean;
  /** The server's reason for refusing the message. */
  refusalMessage?: string;
}

export interface PendingPageView {
  clientId: string;
  page: UploadedPage & { viewed_at: number };
}

export interface Contact {
  name: string;
  email: string;
}

export interface ThreadMessage extends Message {
  segments: TextSegment[];
  timeLabel: string;
}

/** Survives reloads and is shared between tabs. Each field is one `localStorage` entry. */
export interface StoredState {
  draft?: string;
  /** Defined once the server has accepted a message. */
  workspaceId?: string;
  contact?: Contact & { isUploaded?: boolean };
  pendingPageViews?: PendingPageView[];
  lastSeen?: { conversationId: string; seq: number };
  /** The resolved conversation that the visitor left with "Start a new conversation". */
  dismissedConversationId?: string;
  /** The server's clock minus the device's. */
  clockOffsetMs?: number;
  /** One entry per message, so that concurrent tabs cannot overwrite each other's messages. */
  [outboxKey: `outbox.${string}`]: OutboxMessage | undefined;
}

/** Is reset when the conversation changes. */
interface ConversationState {
  isScrolledUp: boolean;
  isReconnecting: boolean;
  view: VisitorView | null;
  /** Oldest first. Null until the first snapshot. */
  messages: ThreadMessage[] | null;
  /** The number of pages of messages to listen to. */
  messagePageCount: number;
  hasEarlierMessages: boolean;
  isReplyTyping: boolean;
  unreadCount: number;
}

/** Belongs to one page load. */
export interface PageState extends ConversationState {
  isOpen: boolean;
  /** Unset while the panel is open only because it was open on the previous page. */
  isOpenedByVisitor?: boolean;
  isPanelLoaded?: boolean;
  isPageVisible: boolean;
  /** The contact form's values. Defined while the form is shown. */
  contactDraft?: Contact;
}

export type State = StoredState & PageState;

export const INITIAL_CONVERSATION_STATE: ConversationState = {
  isScrolledUp: false,
  isReconnecting: false,
  view: null,
  messages: null,
  messagePageCount: 1,
  hasEarlierMessages: false,
  isReplyTyping: false,
  unreadCount: 0,
};
