import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { backgroundClass: 'bg-hairline', color: 'secondary' },
  accent: { backgroundClass: 'bg-accent-tint', color: 'accent' },
  ai: { backgroundClass: 'bg-ai-tint', color: 'ai' },
  note: { backgroundClass: 'bg-note-tint', color: 'note' },
  error: { backgroundClass: 'bg-error-tint', color: 'error' },
  success: { backgroundClass: 'bg-success-tint', color: 'success' },
} as const;

interface Props {
  label: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: Props): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5 ${backgroundClass}`}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" weight="semibold" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
}
