import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import type { ChatProps } from './props';

interface Props extends ChatProps {
  /** Called when an action removes its own button, so that the parent can move focus. */
  onComplete: () => void;
}

export function QuickActions({ state, store, actions, onComplete }: Props): VNode {
  const [requestStatus, setRequestStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  const view = state.dismissedConversationId ? null : state.view;
  const canAskForHuman = view?.mode === 'ai' && !view.is_resolved;

  async function askForHuman(): Promise<void> {
    if (requestStatus === 'pending') return;
    setRequestStatus('pending');
    try {
      await actions.askForHuman();
      setRequestStatus('idle');
      onComplete();
    } catch {
      setRequestStatus('failed');
    }
  }

  function startNewConversation(): void {
    store.persist({ dismissedConversationId: view?.conversation_id });
    onComplete();
  }

  return (
    <div class="actions">
      {canAskForHuman && requestStatus === 'failed' && (
        <p class="error" role="alert">
          Couldn’t reach the team. Check your connection and try again.
        </p>
      )}
      {canAskForHuman && (
        <button
          class="chip"
          aria-disabled={requestStatus === 'pending'}
          onClick={() => void askForHuman()}
        >
          Talk to a person
        </button>
      )}
      {view?.is_resolved ? (
        <button class="chip primary" onClick={startNewConversation}>
          Start a new conversation
        </button>
      ) : (
        <button
          class="chip"
          onClick={() => store.update({ contactDraft: state.contact ?? { name: '', email: '' } })}
        >
          {state.contact ? 'Edit' : 'Add'} name and email
        </button>
      )}
    </div>
  );
}
