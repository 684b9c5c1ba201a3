import type { ReactElement, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

interface Props extends PressableProps {
  /** Blocks presses like `disabled`, without dimming the content. */
  isBusy?: boolean;
  /** False for a disabled control that dims only part of its content. */
  isDimmedWhenDisabled?: boolean;
  ref?: Ref<View>;
}

export function Touchable({
  className = '',
  disabled,
  isBusy,
  isDimmedWhenDisabled = true,
  ...props
}: Props): ReactElement {
  const opacityClass =
    disabled && isDimmedWhenDisabled && !isBusy ? 'opacity-40' : 'active:opacity-70';
  return (
    <Pressable
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`${opacityClass} ${className}`}
      {...props}
    />
  );
}
