import { millisecondsInSecond } from 'date-fns/constants';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useNow } from '../../hooks/useNow';
import { formatCountdown } from '../../utils/conversation-labels';
import { Text } from '../ui/Text';

interface Props {
  autoReturnTime: number;
}

export function AutoReturnCountdown({ autoReturnTime }: Props): ReactElement {
  const remainingMs = autoReturnTime - useNow(millisecondsInSecond);
  // The sweep runs once a minute, so a conversation can be overdue for that long.
  const isOverdue = remainingMs <= 0;
  return (
    <Text role="timer" variant="caption" color="ai" style={{ fontVariant: ['tabular-nums'] }}>
      {isOverdue
        ? t('conversation.autoReturn.overdue')
        : t('conversation.autoReturn.countdown', { time: formatCountdown(remainingMs) })}
    </Text>
  );
}
