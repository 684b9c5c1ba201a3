import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactElement } from 'react';
import { Platform } from 'react-native';
import { RetainedPane } from '../ui/RetainedPane';

/** Native navigators detach an unfocused screen. On web it would stay reachable by keyboard. */
export function ScreenPane({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();
  return <RetainedPane isVisible={isFocused || Platform.OS !== 'web'}>{children}</RetainedPane>;
}
