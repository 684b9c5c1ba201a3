import type { Conversation } from '@baton/core/models/conversation';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { RELATIVE_TIME_INTERVAL_MS } from '../../constants/inbox';
import { useNow } from '../../hooks/useNow';
import { formatRelativeTime } from '../../utils/time';
import { Avatar } from '../ui/Avatar';
import { RowTitle } from '../ui/RowTitle';
import { RowBadges } from './RowBadges';

export const ESTIMATED_ROW_HEIGHT = 99;

interface Props {
  conversation: Conversation;
  /** Replaces the plain visitor label. */
  title?: ReactNode;
  /** Rendered after the time. */
  indicator?: ReactNode;
  /** The preview line. */
  children: ReactNode;
}

/** The layout that inbox rows and search hits share. */
export function RowLayout({ conversation, title, indicator, children }: Props): ReactElement {
  const now = useNow(RELATIVE_TIME_INTERVAL_MS);
  // No child is a touch target, because a target that unmounts does not report the touch's end.
  return (
    <View className="pointer-events-none flex-row items-start gap-3 border-hairline border-b-hair bg-surface px-4 py-3">
      <Avatar name={conversation.visitor_label} size={52} />
      <View className="flex-1 gap-0.5">
        <RowTitle
          title={title ?? conversation.visitor_label}
          timeLabel={formatRelativeTime(conversation.last_message_at, now)}
          indicator={indicator}
        />
        {children}
        <RowBadges conversation={conversation} now={now} />
      </View>
    </View>
  );
}
