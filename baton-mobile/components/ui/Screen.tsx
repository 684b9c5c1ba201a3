import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Keeps a focused field's error line above the keyboard.
const KEYBOARD_OFFSET = 64;

interface Props {
  header?: ReactNode;
  /** Wraps the content in a padded scroll view that avoids the keyboard and the safe areas. */
  isScrollable?: boolean;
  background?: 'page' | 'surface';
  children: ReactNode;
}

export function Screen({
  header,
  isScrollable,
  background = 'page',
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${background === 'page' ? 'bg-page' : 'bg-surface'}`}
      style={{ paddingTop: header ? 0 : insets.top }}
    >
      {header}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom }}
        >
          <View className="grow gap-6 p-4">{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        <View className="flex-1">{children}</View>
      )}
    </View>
  );
}
