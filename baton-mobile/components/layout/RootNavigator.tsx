import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useConnectionAnnouncement } from '../../hooks/useConnectionAnnouncement';
import { useDeferredLink } from '../../hooks/useDeferredLink';
import { useIsAdmin } from '../../hooks/useSession';
import { useSessionStore } from '../../store/session.store';
import { ResolveDialog } from '../conversation/ResolveDialog';
import { PushBanner } from '../notifications/PushBanner';
import { ScreenPane } from './ScreenPane';

// A phone keeps the layout of a covered screen. The web stack does so only under a transparent one.
const SCREEN_PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

/** When a guard rejects the current route, the router falls back to the first permitted screen. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useSessionStore((state) => state.user !== null);
  const session = useSessionStore((state) => state.session);
  const isAdmin = useIsAdmin();

  useDeferredLink();
  useConnectionAnnouncement();
  useEffect(() => hideSplashScreen(), []);

  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, presentation: SCREEN_PRESENTATION }}
        // The key discards every screen's state at a workspace switch.
        screenLayout={({ children }) => (
          <ScreenPane key={session?.workspaceId}>{children}</ScreenPane>
        )}
      >
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" options={{ animation: 'fade' }} />
          <Stack.Screen name="forgot-password" />
        </Stack.Protected>
        <Stack.Protected guard={isSignedIn && session === null}>
          <Stack.Screen name="join" options={{ animation: 'fade' }} />
        </Stack.Protected>
        <Stack.Protected guard={session !== null}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="conversation/[id]" />
          <Stack.Screen name="profile" />
          <Stack.Screen name="workspaces" />
        </Stack.Protected>
        <Stack.Protected guard={isAdmin}>
          <Stack.Screen name="admin/team" />
          <Stack.Screen name="admin/tags" />
          <Stack.Screen name="admin/workspace" />
        </Stack.Protected>
      </Stack>
      {session && <PushBanner />}
      <ResolveDialog />
    </>
  );
}
