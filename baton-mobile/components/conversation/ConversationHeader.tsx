import type { Conversation } from '@baton/core/models/conversation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePresence } from '../../hooks/usePresence';
import { useConnectionStore } from '../../store/connection.store';
import { useDirectoryStore } from '../../store/directory.store';
import { describePresence } from '../../utils/conversation-labels';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Avatar } from '../ui/Avatar';
import { BackButton } from '../ui/BackButton';
import { HeaderSurface } from '../ui/HeaderSurface';
import { Text } from '../ui/Text';
import { HolderStrip } from './HolderStrip';
import { ModeToggle } from './ModeToggle';
import { StatusBadge } from './StatusBadge';
import { TagStrip } from './TagStrip';

interface Props {
  conversation: Conversation;
  isReadOnly: boolean;
}

export function ConversationHeader({ conversation, isReadOnly }: Props): ReactElement {
  const { t } = useTranslation();
  const { isVisitorOnline } = usePresence(conversation.id);
  const isLive = useConnectionStore((state) => state.status === 'live');

  return (
    <HeaderSurface>
      <View role="banner" aria-label={t('conversation.headerLabel')}>
        <View className="flex-row items-center pl-1 pr-3">
          <BackButton />
          <Avatar
            name={conversation.visitor_label}
            presence={isVisitorOnline ? 'online' : undefined}
          />
          <View className="ml-2.5 flex-1 pb-2">
            <View className="min-h-11 flex-row items-center gap-2">
              <Text role="heading" variant="label" numberOfLines={1} className="flex-1">
                {conversation.visitor_label}
              </Text>
              {!isReadOnly && <ModeToggle conversation={conversation} />}
            </View>
            <View className="pointer-events-none -mt-1.5 flex-row items-center gap-1.5">
              <StatusBadge status={conversation.status} />
              {isLive && !isReadOnly && <PresenceText conversationId={conversation.id} />}
            </View>
          </View>
        </View>
        <TagStrip tagIds={conversation.tag_ids} />
        {!isReadOnly && <HolderStrip conversation={conversation} />}
      </View>
      <ConnectionBanner />
    </HeaderSurface>
  );
}

function PresenceText({ conversationId }: { conversationId: string }): ReactElement {
  const presence = usePresence(conversationId);
  const membersById = useDirectoryStore((state) => state.membersById);
  const color = presence.colleagues.length > 0 ? 'accent' : 'secondary';
  return (
    <Text
      variant="caption"
      color={color}
      numberOfLines={1}
      ellipsizeMode="middle"
      className="shrink"
    >
      {describePresence(presence, membersById)}
    </Text>
  );
}
