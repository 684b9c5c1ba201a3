import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useSession } from '../../hooks/useSession';
import type { Thread } from '../../types/thread';
import { countUnseenMessages } from '../../utils/thread';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  thread: Thread;
  onPress: () => void;
}

export function JumpToLatestButton({ thread, onPress }: Props): ReactElement {
  const { memberId } = useSession();
  const unseenCount = countUnseenMessages(thread, memberId);
  const unseenLabel = unseenCount > 0 ? t('thread.unseenCount', { count: unseenCount }) : null;
  const colorClass = unseenLabel
    ? 'border-accent-fill bg-accent-fill px-4'
    : 'border-line bg-surface';

  return (
    <Touchable
      aria-label={[t('thread.jumpToLatest'), unseenLabel].filter(Boolean).join(', ')}
      className={`absolute bottom-3 right-4 min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full border ${colorClass}`}
      onPress={onPress}
    >
      {unseenLabel && (
        <Text variant="chip" color="on-accent">
          {unseenLabel}
        </Text>
      )}
      <Icon name="arrow-down" size={18} color={unseenLabel ? 'on-accent' : 'primary'} />
    </Touchable>
  );
}
