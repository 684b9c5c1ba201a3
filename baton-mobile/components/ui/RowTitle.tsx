import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: ReactNode;
  timeLabel: string;
  /** Rendered after `timeLabel`. */
  indicator?: ReactNode;
}

/** The first line of a list row. */
export function RowTitle({ title, timeLabel, indicator }: Props): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Text variant="label" numberOfLines={1} className="flex-1">
        {title}
      </Text>
      <Text variant="caption" color="secondary">
        {timeLabel}
      </Text>
      {indicator}
    </View>
  );
}
