import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BarTextScope } from './Text';

/** Extends under the status bar and ends in a hairline. */
export function HeaderSurface({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-hairline border-b-hair bg-surface" style={{ paddingTop: insets.top }}>
      <BarTextScope>{children}</BarTextScope>
    </View>
  );
}
