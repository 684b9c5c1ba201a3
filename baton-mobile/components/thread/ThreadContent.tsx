import { t } from 'i18next';
import type { ReactElement } from 'react';
import { retryFailedListeners } from '../../lib/listener-recovery';
import { useOutboxStore } from '../../store/outbox.store';
import { useThreadStore } from '../../store/thread.store';
import { EMPTY_THREAD } from '../../utils/thread';
import { ErrorState } from '../ui/ErrorState';
import { MessageList, type MessageListProps } from './MessageList';
import { ThreadPlaceholder } from './ThreadPlaceholder';

type Props = Omit<MessageListProps, 'thread'>;

export function ThreadContent(props: Props): ReactElement {
  const thread = useThreadStore((threads) => threads[props.conversationId] ?? EMPTY_THREAD);
  const outboxCount = useOutboxStore((outboxes) => outboxes[props.conversationId]?.length ?? 0);

  const hasMessages = thread.messages.length > 0;
  if (hasMessages || outboxCount > 0) {
    // Prepending the first page to a list of outbox rows would render each visible row three times.
    return (
      <MessageList key={hasMessages ? thread.rangeVersion : 'outbox'} thread={thread} {...props} />
    );
  }
  if (thread.status === 'failed') {
    return <ErrorState message={t('thread.loadFailed')} onRetry={retryFailedListeners} />;
  }
  return <ThreadPlaceholder />;
}
