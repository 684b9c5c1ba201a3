import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  description?: string;
  icon?: IconName;
  /** Replaces `icon`, for example with an avatar. */
  leading?: ReactNode;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  isDestructive?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function SheetRow({
  label,
  description,
  icon,
  leading,
  role = 'button',
  isSelected = false,
  isDestructive,
  isBusy,
  disabled,
  ...props
}: Props): ReactElement {
  const selectionColor = isSelected ? 'accent' : 'primary';
  const color = isDestructive ? 'error' : selectionColor;
  // The description says why a row is disabled, so it keeps its contrast.
  const opacityClass = disabled && !isBusy ? 'opacity-40' : 'opacity-100';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      isBusy={isBusy}
      disabled={disabled}
      isDimmedWhenDisabled={false}
      className={`-mx-2 mb-0.5 min-h-[52px] flex-row items-center gap-3 rounded-xl px-2 py-2 ${isSelected ? 'bg-accent-tint' : 'bg-surface'}`}
      {...props}
    >
      <View className={opacityClass}>
        {leading ?? (icon && <Icon name={icon} color={color} />)}
      </View>
      <View className="flex-1">
        <Text
          variant="label"
          weight={isSelected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={2}
          className={opacityClass}
        >
          {label}
        </Text>
        {description ? (
          <Text variant="chip" weight="regular" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View aria-hidden className="w-7 items-center">
        {isBusy ? <Spinner /> : isSelected && <Icon name="checkmark" color="accent" />}
      </View>
    </Touchable>
  );
}
