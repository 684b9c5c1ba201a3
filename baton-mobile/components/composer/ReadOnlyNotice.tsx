import { t } from 'i18next';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../ui/Text';

export function ReadOnlyNotice(): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="border-hairline border-t-hair bg-surface"
      style={{ paddingBottom: insets.bottom }}
    >
      <Text variant="preview" color="secondary" className="p-4 text-center">
        {t('composer.readOnly')}
      </Text>
    </View>
  );
}
