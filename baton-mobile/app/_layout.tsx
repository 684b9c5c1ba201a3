import { useEffect, type ReactElement } from 'react';
import { AppProviders } from '../components/layout/AppProviders';
import { RootNavigator } from '../components/layout/RootNavigator';
import { useSessionStore } from '../store/session.store';
import { startAppSync } from '../sync/app.sync';

// Puts the tabs under a screen that a link opens, so that Back leads to the inbox.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const isRestoring = useSessionStore((state) => state.isRestoring);

  useEffect(() => startAppSync(), []);

  // The splash screen covers the restore, so a signed-in user never sees the sign-in screen.
  return <AppProviders>{!isRestoring && <RootNavigator />}</AppProviders>;
}
