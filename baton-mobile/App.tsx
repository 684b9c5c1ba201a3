import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

// This module exports only a component, so Fast Refresh stops here and the entry does not rerun.
export function App(): ReactElement {
  return <ExpoRoot context={require.context('./app')} />;
}
