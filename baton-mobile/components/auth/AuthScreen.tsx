import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Screen } from '../ui/Screen';

interface Props {
  children: ReactNode;
}

/** A scrollable screen that has no header and centres its content. */
export function AuthScreen({ children }: Props): ReactElement {
  return (
    <Screen isScrollable>
      <View className="w-full max-w-md grow justify-center gap-6 self-center px-2">{children}</View>
    </Screen>
  );
}
