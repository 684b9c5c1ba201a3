import type { VNode } from 'preact';
import { getDelivery } from '../store/outbox';
import type { OutboxMessage } from '../store/state';
import type { Actions } from './actions';

const DELIVERY_LABELS = { sending: 'Sending…', sent: 'Sent', failed: 'Not sent' };

interface Props {
  message: OutboxMessage;
  actions: Actions;
}

export function OutboxRow({ message, actions }: Props): VNode {
  const delivery = getDelivery(message);

  return (
    <article class={`message visitor ${delivery}`}>
      <div class="bubble">
        <p dir="auto">{message.body}</p>
        <small>{DELIVERY_LABELS[delivery]}</small>
      </div>
      {delivery === 'failed' && (
        <div class="failure">
          <span role="alert">{message.refusalMessage ?? 'Couldn’t connect.'}</span>
          <button onClick={() => actions.discardMessage(message)}>Discard</button>
          <button class="error" onClick={() => actions.retryMessage(message)}>
            Retry
          </button>
        </div>
      )}
    </article>
  );
}
