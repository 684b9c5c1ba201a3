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
    <View
      aria-current={row.isTarget}
      className={`px-4 pb-0.5 ${isContinuation ? 'pt-0.5' : 'pt-2.5'}`}
    >
      {row.isTarget && (
        <View
          className={`absolute inset-x-0 bottom-0 bg-accent opacity-20 ${isContinuation ? 'top-0' : 'top-2'}`}
        />
      )}
      {row.type === 'system' ? (
        <SystemLine row={row} />
      ) : (
        <MessageItem conversationId={conversationId} row={row} />
      )}
    </View>
  );
}
