import type { VisitorView } from '@baton/core/models/visitor';
import type { VNode } from 'preact';
import { findSendingMessage, getOutbox } from '../store/outbox';
import { Icon } from './Icon';
import { MessageRow } from './MessageRow';
import { OutboxRow } from './OutboxRow';
import type { ChatProps } from './props';
import { useRenderAt } from './useRenderAt';
import { useThreadScroll } from './useThreadScroll';
import { Welcome } from './Welcome';

export function Thread({ state, store, actions }: ChatProps): VNode {
  const hasConversation = Boolean(state.workspaceId) && !state.dismissedConversationId;
  const isLoading = hasConversation && !state.messages;
  const messages = (hasConversation && state.messages) || [];
  const outbox = getOutbox(state);
  const { scrollerRef, handleScroll } = useThreadScroll(store, messages[0]?.id);
  useRenderAt(findSendingMessage(state)?.deadline);

  return (
    <div
      ref={scrollerRef}
      class="thread"
      role="group"
      aria-label="Conversation"
      tabIndex={0}
      onScroll={handleScroll}
    >
      {hasConversation && state.hasEarlierMessages ? (
        <button
          class="chip"
          onClick={() => store.update({ messagePageCount: state.messagePageCount + 1 })}
        >
          Show earlier messages
        </button>
      ) : (
        <Welcome isLoading={isLoading && outbox.length === 0} />
      )}
      <div role="log" aria-label="Messages" aria-busy={isLoading}>
        {messages.map((message, index) => (
          <MessageRow key={message.id} message={message} previousMessage={messages[index - 1]} />
        ))}
      </div>
      {outbox.map((message) => (
        <OutboxRow key={message.clientId} message={message} actions={actions} />
      ))}
      {hasConversation && state.isReplyTyping && (
        <div class="bubble typing" role="img" aria-label="Typing a reply">
          <i />
          <i />
          <i />
        </div>
      )}
      <div role="status">{hasConversation && state.view && <Notice view={state.view} />}</div>
      {state.isScrolledUp && state.unreadCount > 0 && (
        <button class="chip primary jump" onClick={() => store.update({ isScrolledUp: false })}>
          <Icon name="collapse" />
          {state.unreadCount} new
        </button>
      )}
    </div>
  );
}

function Notice({ view }: { view: VisitorView }): VNode | null {
  if (view.is_resolved) {
    return (
      <p class="notice">
        <Icon name="check" />
        This conversation is resolved. Write again to reopen it.
      </p>
    );
  }
  if (!view.is_waiting) return null;
  return (
    <p class="notice">
      <Icon name="person" />
      {view.is_team_online
        ? 'A person will follow up here shortly.'
        : 'Nobody is online right now. A person will follow up here when the team is back.'}
    </p>
  );
}
