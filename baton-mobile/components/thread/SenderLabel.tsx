import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BubbleVariant } from '../../utils/thread-rows';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { BUBBLE_STYLES } from './bubble-styles';

interface Props {
  variant: BubbleVariant;
  label: string;
}

export function SenderLabel({ variant, label }: Props): ReactElement {
  const { detailColor, senderIcon } = BUBBLE_STYLES[variant];

  return (
    <View className="flex-row items-center gap-1 pb-0.5">
      {senderIcon && <Icon name={senderIcon} size={12} color={detailColor} />}
      <Text
        variant="caption"
        weight="semibold"
        color={detailColor}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
