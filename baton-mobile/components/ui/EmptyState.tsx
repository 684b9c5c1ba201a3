import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  message: string;
  /** Actions, rendered below the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, message, children }: Props): ReactElement {
  return (
    <View className="shrink grow items-center justify-center gap-4 overflow-hidden px-8 py-12">
      <Icon name={icon} size={64} color="line" />
      <Text color="secondary" className="max-w-72 text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}
