import { vars } from 'nativewind';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useThemeColors } from '../../hooks/useThemeColors';

/** Defines the variables that color classes read. The app root and each `Modal` need one. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-1" style={vars(colors)}>
      {children}
    </View>
  );
}
