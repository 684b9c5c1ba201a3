import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useFocusRestoration } from '../../hooks/useKeyboardFocus';
import { useLoadAppearance } from '../../hooks/useLoadAppearance';
import { queryClient } from '../../lib/query-client';
import { useSheetStore } from '../../store/sheet.store';
import { ThemeProvider } from './ThemeProvider';
import { ToastHost } from './ToastHost';

/** Renders nothing until the fonts and the theme preference have loaded. */
export function AppProviders({ children }: PropsWithChildren): ReactElement | null {
  const isAppearanceLoaded = useLoadAppearance();
  if (!isAppearanceLoaded) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <AppColumn>{children}</AppColumn>
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Stacks screens, sheets and toasts in one column, centered in a wide window. */
function AppColumn({ children }: PropsWithChildren): ReactElement {
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);
  useFocusRestoration(isSheetOpen);

  return (
    <View className="flex-1 items-center bg-page">
      <View className="w-full max-w-2xl flex-1 overflow-hidden border-hairline md:border-x">
        <BottomSheetModalProvider>
          {/* `aria-modal` alone lets screen readers and the Tab key reach behind a sheet. */}
          <View
            className="flex-1"
            collapsable={false}
            accessibilityElementsHidden={isSheetOpen}
            importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
            {...Platform.select({ web: { inert: isSheetOpen } })}
          >
            {children}
          </View>
        </BottomSheetModalProvider>
        <ToastHost />
      </View>
    </View>
  );
}
