import type { Conversation } from '@baton/core/models/conversation';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatDateTime } from '../../utils/visitor';
import { StatusBadge } from '../conversation/StatusBadge';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  conversation: Conversation;
  onPress: () => void;
}

export function PastConversationRow({ conversation, onPress }: Props): ReactElement {
  return (
    <Touchable
      className="min-h-11 flex-row items-center gap-2 border-hairline border-b-hair py-2"
      onPress={onPress}
    >
      <View className="flex-1 gap-1">
        <Text numberOfLines={1}>{conversation.last_message_preview}</Text>
        <View className="flex-row flex-wrap items-center gap-x-2">
          <StatusBadge status={conversation.status} />
          <Text variant="caption" color="secondary">
            {formatDateTime(conversation.last_message_at)}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}
