import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  message: string;
}

export function InlineAlert({ message }: Props): ReactElement {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" className="flex-row gap-2 rounded-xl bg-error-tint p-3">
      <Icon name="alert-circle-outline" size={20} color="error" />
      <Text color="error" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
