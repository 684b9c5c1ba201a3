import type { Notification, NotificationType } from '@baton/core/models/notification';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RELATIVE_TIME_INTERVAL_MS } from '../../constants/inbox';
import { useMember } from '../../hooks/useMember';
import { useNow } from '../../hooks/useNow';
import { openConversation } from '../../lib/navigation';
import { useConversationStore } from '../../store/conversation.store';
import { getInlineName } from '../../utils/member-name';
import { formatRelativeTime } from '../../utils/time';
import { Avatar } from '../ui/Avatar';
import { Icon, type IconName } from '../ui/Icon';
import { RowTitle } from '../ui/RowTitle';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { UnreadDot } from '../ui/UnreadDot';

type NotificationKind = NotificationType | 'assignment';

const KIND_ICONS: Record<NotificationKind, IconName> = {
  new_conversation: 'add',
  new_message: 'chatbubble',
  mention: 'at',
  assignment: 'person',
};

/** An assignment is stored as a `new_message` that has an actor. */
function getNotificationKind({ type, actor_id }: Notification): NotificationKind {
  return type === 'new_message' && actor_id !== null ? 'assignment' : type;
}

interface Props {
  notification: Notification;
}

export function NotificationRow({ notification }: Props): ReactElement {
  const now = useNow(RELATIVE_TIME_INTERVAL_MS);
  const actorName = getInlineName(useMember(notification.actor_id)?.display_name);
  const { conversation_id, message_id, preview, read: isRead } = notification;
  // The visitor may have entered a name since the notification was written.
  const visitorLabel = useConversationStore(
    (state) => (state.conversationsById[conversation_id] ?? notification).visitor_label,
  );
  const kind = getNotificationKind(notification);

  return (
    <Touchable
      className={`flex-row items-start gap-3 border-hairline border-b-hair px-4 py-3 ${isRead ? 'bg-surface' : 'bg-accent-tint'}`}
      onPress={() => openConversation(conversation_id, message_id)}
    >
      <View>
        <Avatar name={visitorLabel} size={52} />
        <View className="absolute -bottom-1 -right-1 h-6 w-6 items-center justify-center rounded-full border-2 border-surface bg-accent-fill">
          <Icon name={KIND_ICONS[kind]} size={13} color="on-accent" />
        </View>
      </View>
      <View className="flex-1 gap-0.5">
        <RowTitle
          title={visitorLabel}
          timeLabel={formatRelativeTime(notification.created_at, now)}
          indicator={!isRead && <UnreadDot label={t('notifications.unread')} />}
        />
        <Text variant="preview" weight="medium" numberOfLines={2}>
          {t(`notifications.kind.${kind}`, { actorName })}
        </Text>
        {preview !== null && (
          <Text variant="preview" color="secondary" numberOfLines={2}>
            {preview}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
