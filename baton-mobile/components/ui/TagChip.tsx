import type { TagFields } from '@baton/core/models/tag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';
import { getTintColors } from '../../utils/color';
import { Text } from './Text';

export function TagChip({ name, color }: TagFields): ReactElement {
  const { surface } = useThemeColors();
  const tint = getTintColors(color, surface);
  return (
    <View
      className="max-w-full shrink rounded-full px-2 py-0.5"
      style={{ backgroundColor: tint.background }}
    >
      <Text variant="caption" weight="semibold" numberOfLines={1} style={{ color: tint.text }}>
        {name}
      </Text>
    </View>
  );
}
