import type { VNode } from 'preact';
import type { ThreadMessage } from '../store/state';
import { Icon } from './Icon';

interface Props {
  message: ThreadMessage;
  previousMessage: ThreadMessage | undefined;
}

export function MessageRow({ message, previousMessage }: Props): VNode {
  const { sender_type, sender_member_id, segments, timeLabel } = message;
  const isSameSender =
    previousMessage?.sender_type === sender_type &&
    previousMessage.sender_member_id === sender_member_id;
  const isSenderVisible = sender_type !== 'visitor' && !isSameSender;

  return (
    <article class={`message ${sender_type}`}>
      <p class={isSenderVisible ? 'sender' : 'visually-hidden'}>
        <Icon name={sender_type === 'ai' ? 'ai' : 'person'} />
        <bdi>{getSenderLabel(message)}</bdi>
      </p>
      <div class="bubble">
        <p dir="auto">
          {segments.map((segment) =>
            segment.type === 'link' ? (
              <a href={segment.href} target="_blank" rel="noreferrer">
                {segment.text}
              </a>
            ) : (
              segment.text
            ),
          )}
        </p>
        <small>{timeLabel}</small>
      </div>
    </article>
  );
}

function getSenderLabel({ sender_type, sender_name }: ThreadMessage): string | null {
  if (sender_type === 'visitor') return 'You';
  return sender_type === 'ai' ? 'AI assistant' : sender_name;
}
