import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  count?: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One tab of a `tablist`. */
export function Chip({ label, count, isSelected, onPress }: Props): ReactElement {
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      className="min-h-11 min-w-11 justify-center"
      onPress={onPress}
    >
      <View
        className={`min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border-hair px-3.5 py-1 ${isSelected ? 'border-accent-fill bg-accent-fill' : 'border-hairline bg-field'}`}
      >
        <Text variant="chip" color={isSelected ? 'on-accent' : 'primary'}>
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="chip" color={isSelected ? 'on-accent' : 'secondary'}>
            {count}
          </Text>
        )}
      </View>
    </Touchable>
  );
}
