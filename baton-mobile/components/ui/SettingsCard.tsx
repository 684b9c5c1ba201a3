import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function SettingsCard({ title, footer, children }: Props): ReactElement {
  return (
    <View className="gap-2">
      {title ? (
        <Text role="heading" aria-level={2} variant="chip" color="secondary" className="px-4">
          {title}
        </Text>
      ) : null}
      <View className="overflow-hidden rounded-2xl bg-surface">
        {/* The negative margin clips the last row's bottom border. */}
        <View className="-mb-px">{children}</View>
      </View>
      {footer ? (
        <Text variant="chip" weight="regular" color="secondary" className="px-4">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}
