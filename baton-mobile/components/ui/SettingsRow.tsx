import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ROW_CLASS =
  'min-h-[52px] flex-row items-center gap-3 border-b-hair border-hairline px-4 py-1';

interface Props {
  icon: IconName;
  label: string;
  description?: string;
  /** Shares the line of a short label and wraps below a long one. */
  badge?: ReactNode;
  /** A control at the end of the row. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  disabled?: boolean;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
}

export function SettingsRow({
  icon,
  label,
  description,
  badge,
  trailing,
  isDestructive,
  disabled,
  onPress,
}: Props): ReactElement {
  const color = isDestructive ? 'error' : 'primary';
  const content = (
    <>
      <Icon name={icon} color={color} />
      <View className="flex-1 py-2">
        <View className="flex-row flex-wrap items-center justify-between gap-1">
          <Text color={color} className="max-w-full">
            {label}
          </Text>
          {badge}
        </View>
        {description ? (
          <Text variant="chip" weight="regular" color="secondary">
            {description}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;
  return (
    <Touchable className={ROW_CLASS} disabled={disabled} onPress={onPress}>
      {content}
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}
