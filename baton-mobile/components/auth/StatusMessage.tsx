import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** The buttons below the message. */
  children: ReactNode;
}

export function StatusMessage({ icon, title, message, children }: Props): ReactElement {
  return (
    <View className="grow justify-center gap-8">
      <View className="gap-2">
        <View className="mb-2 self-center rounded-3xl bg-accent-tint p-5">
          <Icon name={icon} size={40} color="accent" />
        </View>
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text color="secondary" className="text-center">
          {message}
        </Text>
      </View>
      <View className="gap-3">{children}</View>
    </View>
  );
}
