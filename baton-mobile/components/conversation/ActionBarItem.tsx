import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Spinner } from '../ui/Spinner';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: IconName;
  label: string;
  /** Displayed instead of `label`, which remains the accessible name. */
  shortLabel?: string;
  isBusy?: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function ActionBarItem({ icon, label, shortLabel, isBusy, ...props }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      isBusy={isBusy}
      className="min-h-11 min-w-11 items-center justify-center px-0.5"
      {...props}
    >
      <View aria-hidden className="h-6 justify-center">
        {isBusy ? <Spinner /> : <Icon name={icon} color="secondary" />}
      </View>
      <Text variant="tab" color="secondary">
        {shortLabel ?? label}
      </Text>
    </Touchable>
  );
}
