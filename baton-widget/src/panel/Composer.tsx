import type { RefObject, VNode } from 'preact';
import { Icon } from './Icon';
import type { ChatProps } from './props';
import { validateMessage } from './validation';

// Safari ends the composition before it dispatches the confirming Enter, with this key code.
const IME_KEY_CODE = 229;

interface Props extends ChatProps {
  inputRef: RefObject<HTMLTextAreaElement>;
}

export function Composer({ state: { draft = '' }, store, actions, inputRef }: Props): VNode {
  const body = draft.trim();
  const error = validateMessage(body);

  function handleKeyDown(event: KeyboardEvent): void {
    const isComposing = event.isComposing || event.keyCode === IME_KEY_CODE;
    if (event.key !== 'Enter' || event.shiftKey || isComposing) return;
    event.preventDefault();
    actions.sendDraft();
  }

  return (
    <div class="composer">
      <p id="message-error" class="error" role="alert">
        {error}
      </p>
      {/* The stylesheet sizes the field from a hidden copy of its text. */}
      <div class="autosize" data-text={draft}>
        <textarea
          ref={inputRef}
          rows={1}
          dir="auto"
          enterkeyhint="send"
          placeholder="Write a message…"
          value={draft}
          aria-label="Message"
          aria-invalid={Boolean(error)}
          aria-describedby="message-error"
          onInput={(event) => store.persist({ draft: event.currentTarget.value })}
          onKeyDown={handleKeyDown}
        />
      </div>
      <button
        class="primary"
        aria-label="Send"
        aria-disabled={!body || Boolean(error)}
        // Keeps focus in the field, so that a phone's keyboard stays open.
        onMouseDown={(event) => event.preventDefault()}
        onClick={actions.sendDraft}
      >
        <Icon name="send" />
      </button>
    </div>
  );
}
