import type { TagFields } from '@baton/core/models/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { getTintColors } from '../../utils/color';
import { Text } from './Text';

const SIZES = {
  regular: { paddingClass: 'px-2 py-0.5', textVariant: 'caption' },
  large: { paddingClass: 'px-3 py-1', textVariant: 'preview' },
} as const;

interface Props extends TagFields {
  size?: keyof typeof SIZES;
}

export function TagChip({ name, color, size = 'regular' }: Props): ReactElement {
  const { surface } = useThemeColors();
  const tint = getTintColors(color, surface);
  const { paddingClass, textVariant } = SIZES[size];
  return (
    <View
      className={`max-w-full shrink rounded-full ${paddingClass}`}
      style={{ backgroundColor: tint.background }}
    >
      <Text variant={textVariant} weight="semibold" numberOfLines={1} style={{ color: tint.text }}>
        {name}
      </Text>
    </View>
  );
}
