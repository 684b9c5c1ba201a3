import { t } from 'i18next';
import type { ReactElement } from 'react';
import type { BubbleRow } from '../../utils/thread-rows';
import { Text } from '../ui/Text';
import { FailedSendActions } from './FailedSendActions';
import { MessageBubble } from './MessageBubble';

interface Props {
  conversationId: string;
  row: BubbleRow;
}

export function MessageItem({ conversationId, row }: Props): ReactElement {
  return (
    <>
      <MessageBubble row={row} />
      {row.hasSeenLabel && (
        <Text aria-hidden variant="caption" color="secondary" className="self-end px-1 pt-0.5">
          {t('thread.delivery.seen')}
        </Text>
      )}
      {row.delivery === 'failed' && (
        <FailedSendActions key={row.key} conversationId={conversationId} clientId={row.key} />
      )}
    </>
  );
}
