import type { ReactElement } from 'react';
import type { ColorRole } from '../../constants/theme';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  variant?: 'plain' | 'filled';
  disabled?: boolean;
  isBusy?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'primary',
  variant = 'plain',
  isBusy,
  ...props
}: Props): ReactElement {
  const isFilled = variant === 'filled';
  const iconColor = isFilled ? 'on-accent' : color;
  return (
    <Touchable
      aria-label={label}
      isBusy={isBusy}
      className={`h-11 w-11 items-center justify-center rounded-full ${isFilled ? 'bg-accent-fill' : 'bg-transparent'}`}
      {...props}
    >
      {isBusy ? (
        <Spinner color={iconColor} />
      ) : (
        <Icon name={icon} size={isFilled ? 22 : 24} color={iconColor} />
      )}
    </Touchable>
  );
}
