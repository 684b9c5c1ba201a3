import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Extends under the status bar and ends in a hairline. */
export function HeaderSurface({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="border-hairline border-b-hair bg-surface" style={{ paddingTop: insets.top }}>
      {children}
    </View>
  );
}
