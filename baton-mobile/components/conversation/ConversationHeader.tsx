import type { Conversation } from '@baton/core/models/conversation';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePresence } from '../../hooks/usePresence';
import { ConnectionBanner } from '../connection/ConnectionBanner';
import { Avatar } from '../ui/Avatar';
import { BackButton } from '../ui/BackButton';
import { HeaderSurface } from '../ui/HeaderSurface';
import { Text } from '../ui/Text';
import { HolderStrip } from './HolderStrip';
import { ModeToggle } from './ModeToggle';
import { StatusLine } from './StatusLine';

interface Props {
  conversation: Conversation;
  isReadOnly: boolean;
}

export function ConversationHeader({ conversation, isReadOnly }: Props): ReactElement {
  const { isVisitorOnline } = usePresence(conversation.id);

  return (
    <HeaderSurface>
      <View role="banner" aria-label={t('conversation.headerLabel')}>
        <View className="flex-row items-center pl-1 pt-1">
          <BackButton />
          <Avatar
            name={conversation.visitor_label}
            presence={isVisitorOnline ? 'online' : undefined}
          />
          <View className="ml-2.5 flex-1">
            <View className="min-h-11 flex-row items-center gap-2 pr-3">
              <Text role="heading" variant="label" numberOfLines={1} className="flex-1 pt-2">
                {conversation.visitor_label}
              </Text>
              {!isReadOnly && <ModeToggle conversation={conversation} />}
            </View>
            <StatusLine conversation={conversation} isReadOnly={isReadOnly} />
          </View>
        </View>
        {!isReadOnly && <HolderStrip conversation={conversation} />}
      </View>
      <ConnectionBanner />
    </HeaderSurface>
  );
}
