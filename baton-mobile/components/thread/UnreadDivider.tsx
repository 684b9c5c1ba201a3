import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/Text';

export function UnreadDivider(): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-1 pt-3">
      <View className="h-px flex-1 bg-accent opacity-40" />
      <Text variant="caption" weight="semibold" color="accent">
        {t('thread.newMessages')}
      </Text>
      <View className="h-px flex-1 bg-accent opacity-40" />
    </View>
  );
}
