import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ThreadRow } from '../../utils/thread-rows';
import { DayLabel } from './DayLabel';
import { MessageItem } from './MessageItem';
import { SystemLine } from './SystemLine';
import { UnreadDivider } from './UnreadDivider';

interface Props {
  conversationId: string;
  row: ThreadRow;
}

export function MessageListRow({ conversationId, row }: Props): ReactElement {
  if (row.type === 'day') return <DayLabel time={row.time} />;
  if (row.type === 'unread') return <UnreadDivider />;

  const isContinuation = row.type === 'bubble' && !row.isGroupStart;
  return (
    <View className={isContinuation ? 'pt-0' : 'pt-2'}>
      <View aria-current={row.isTarget} className="px-4 py-0.5">
        {row.isTarget && <View className="absolute inset-0 bg-accent opacity-20" />}
        {row.type === 'system' ? (
          <SystemLine row={row} />
        ) : (
          <MessageItem conversationId={conversationId} row={row} />
        )}
      </View>
    </View>
  );
}
