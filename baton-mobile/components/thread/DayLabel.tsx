import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { formatDayLabel } from '../../utils/message-time';
import { Text } from '../ui/Text';

interface Props {
  time: number;
}

export function DayLabel({ time }: Props): ReactElement {
  const now = useNow(millisecondsInMinute);

  return (
    <View className="items-center px-4 pb-1 pt-4">
      <Text variant="caption" weight="semibold" color="secondary">
        {formatDayLabel(time, now)}
      </Text>
    </View>
  );
}
