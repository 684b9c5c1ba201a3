import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  message: string;
}

export function InlineAlert({ message }: Props): ReactElement {
  useAnnouncement(message);

  return (
    <View
      accessible
      role="alert"
      className="flex-row items-center gap-2 rounded-xl bg-error-tint p-3"
    >
      <Icon name="alert-circle-outline" size={20} color="error" />
      <Text color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
