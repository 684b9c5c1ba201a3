import type { Presence } from '@baton/core/models/activity';
import type { MessageKind } from '@baton/core/models/message';
import { PRESENCE_HEARTBEAT_MS, TYPING_HEARTBEAT_MS } from '@baton/core/presence';

interface PresenceWriter {
  writePresence: (fields: Pick<Presence, 'is_viewing' | 'typing'>) => void;
  writeReplyTyping: (isTyping: boolean) => void;
}

export interface PresencePublisher {
  /** Call at each keystroke, and with null when the text is sent or cleared. */
  reportTyping: (kind: MessageKind | null) => void;
  stop: () => void;
}

/** Publishes that this member is viewing one conversation, and what they type, until stopped. */
export function startPresencePublisher(writer: PresenceWriter): PresencePublisher {
  let typing: MessageKind | null = null;
  let typingPublishedAt = 0;
  let idleTimeout: ReturnType<typeof setTimeout> | undefined;

  const publishViewing = (): void => writer.writePresence({ is_viewing: true, typing });
  const heartbeat = setInterval(publishViewing, PRESENCE_HEARTBEAT_MS);
  publishViewing();

  function reportTyping(kind: MessageKind | null): void {
    clearTimeout(idleTimeout);
    if (kind !== null) idleTimeout = setTimeout(() => reportTyping(null), TYPING_HEARTBEAT_MS);

    const isRenewalDue = kind !== null && Date.now() - typingPublishedAt >= TYPING_HEARTBEAT_MS;
    if (kind === typing && !isRenewalDue) return;
    if (kind === 'reply' || typing === 'reply') writer.writeReplyTyping(kind === 'reply');
    typing = kind;
    typingPublishedAt = Date.now();
    publishViewing();
  }

  function stop(): void {
    clearInterval(heartbeat);
    clearTimeout(idleTimeout);
    if (typing === 'reply') writer.writeReplyTyping(false);
    writer.writePresence({ is_viewing: false, typing: null });
  }

  return { reportTyping, stop };
}
