import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  count?: number | string;
  isSelected?: boolean;
  role?: 'tab' | 'radio' | 'button';
  disabled?: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  count,
  isSelected = false,
  role = 'button',
  ...props
}: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-selected={role === 'tab' ? isSelected : undefined}
      aria-checked={role === 'radio' ? isSelected : undefined}
      className="min-h-11 min-w-11 justify-center"
      {...props}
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
