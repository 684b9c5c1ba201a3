import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { MAX_COLUMN_WIDTH } from '../../constants/theme';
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

/** Centers the screens in one column, under the sheets and the toasts. */
function AppColumn({ children }: PropsWithChildren): ReactElement {
  const isSheetOpen = useSheetStore((state) => state.openSheetCount > 0);
  useFocusRestoration(isSheetOpen);

  return (
    <View className="flex-1 overflow-hidden bg-page">
      <BottomSheetModalProvider>
        {/* `aria-modal` alone lets screen readers and the Tab key reach behind a sheet. */}
        <View
          className="w-full flex-1 self-center overflow-hidden border-hairline md:border-x"
          style={{ maxWidth: MAX_COLUMN_WIDTH }}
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
  );
}
