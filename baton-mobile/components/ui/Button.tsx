import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text, type TextColor } from './Text';
import { Touchable } from './Touchable';

type Variant = 'filled' | 'outline' | 'text' | 'tinted';
type VariantStyles = Record<Variant, { containerClass: string; color: TextColor }>;

const DEFAULT_STYLES: VariantStyles = {
  filled: { containerClass: 'bg-accent-fill', color: 'on-accent' },
  outline: { containerClass: 'border border-line bg-surface', color: 'primary' },
  text: { containerClass: '', color: 'accent' },
  tinted: { containerClass: 'bg-accent-tint', color: 'accent' },
};

const DESTRUCTIVE_STYLES: VariantStyles = {
  filled: { containerClass: 'bg-error', color: 'surface' },
  outline: { ...DEFAULT_STYLES.outline, color: 'error' },
  text: { ...DEFAULT_STYLES.text, color: 'error' },
  tinted: { containerClass: 'bg-error-tint', color: 'error' },
};

const SIZES = {
  regular: { sizeClass: 'min-h-[50px] px-4', textVariant: 'label', iconSize: 20 },
  compact: { sizeClass: 'min-h-11 min-w-11 px-3', textVariant: 'body', iconSize: 18 },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isBusy?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button({
  label,
  variant = 'filled',
  size = 'regular',
  icon,
  isBusy,
  isDestructive,
  className = '',
  ...props
}: Props): ReactElement {
  const { containerClass, color } = (isDestructive ? DESTRUCTIVE_STYLES : DEFAULT_STYLES)[variant];
  const { sizeClass, textVariant, iconSize } = SIZES[size];
  return (
    <Touchable
      aria-label={label}
      isBusy={isBusy}
      className={`justify-center rounded-xl py-2 ${sizeClass} ${containerClass} ${className}`}
      {...props}
    >
      {/* The label stays in the layout while busy, so the button keeps its width. */}
      <View className={`flex-row items-center justify-center gap-2 ${isBusy ? 'opacity-0' : ''}`}>
        {icon && <Icon name={icon} size={iconSize} color={color} />}
        <Text variant={textVariant} weight="semibold" color={color} className="shrink text-center">
          {label}
        </Text>
      </View>
      {isBusy && (
        <View className="absolute inset-0 items-center justify-center">
          <Spinner color={color} />
        </View>
      )}
    </Touchable>
  );
}
