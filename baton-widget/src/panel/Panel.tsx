import type { VNode } from 'preact';
import { useLayoutEffect, useRef } from 'preact/hooks';
import type { State } from '../store/state';
import { Composer } from './Composer';
import { ContactForm } from './ContactForm';
import { Icon } from './Icon';
import type { ChatProps } from './props';
import { QuickActions } from './QuickActions';
import { Thread } from './Thread';
import { trackVisualViewport } from './visual-viewport';

// Keep in sync with the media query in panel.css.
const FULL_SCREEN_QUERY = '(max-width: 480px), (max-height: 480px)';

interface Props extends ChatProps {
  title: string;
  onClose: () => void;
}

export function Panel({ title, onClose, ...chat }: Props): VNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const composerRef = useRef<HTMLTextAreaElement>(null);
  const closeDialog = (): void => dialogRef.current?.close();
  const focusComposer = (): void => composerRef.current?.focus();

  useLayoutEffect(() => {
    const dialog = dialogRef.current;
    if (!dialog) return;
    if (matchMedia(FULL_SCREEN_QUERY).matches) {
      dialog.showModal();
    } else {
      dialog.open = true;
      // A restored panel must not take focus from the host page.
      if (chat.state.isOpenedByVisitor) focusComposer();
    }
    if (visualViewport) return trackVisualViewport(dialog, visualViewport);
  }, []);

  function handleKeyDown(event: KeyboardEvent): void {
    // Outside the shadow root the target is not a text field, so typing would trigger shortcuts.
    event.stopPropagation();
    if (event.key === 'Escape' && !event.isComposing) closeDialog();
  }

  function closeContactForm(): void {
    chat.store.update({ contactDraft: undefined });
    // The composer is mounted by the next render.
    requestAnimationFrame(focusComposer);
  }

  return (
    <dialog
      ref={dialogRef}
      class="panel"
      aria-label="Chat"
      onClose={onClose}
      onKeyDown={handleKeyDown}
    >
      <div class="header">
        <span class="logo">
          <Icon name="chat" />
        </span>
        <div>
          <h2>{title}</h2>
          <p role="status">{describeStatus(chat.state)}</p>
        </div>
        <button aria-label="Close chat" onClick={closeDialog}>
          <Icon name="close" />
        </button>
      </div>
      <Thread {...chat} />
      {chat.state.contactDraft ? (
        <ContactForm
          values={chat.state.contactDraft}
          store={chat.store}
          onClose={closeContactForm}
        />
      ) : (
        <>
          <QuickActions {...chat} onComplete={focusComposer} />
          <Composer {...chat} inputRef={composerRef} />
        </>
      )}
    </dialog>
  );
}

function describeStatus({ view, isReconnecting, dismissedConversationId }: State): string {
  if (isReconnecting) return 'Reconnecting…';
  if (!view || dismissedConversationId) return 'Ask us anything';
  if (view.is_resolved) return 'Resolved';
  if (view.is_waiting) return 'Waiting for a person';
  return view.mode === 'ai' ? 'You’re chatting with our AI' : 'You’re chatting with our team';
}
