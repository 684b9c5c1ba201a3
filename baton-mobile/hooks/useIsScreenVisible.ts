import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { listenToForegroundState } from '../services/device.service';

/** True while the calling screen is focused and the app is in the foreground. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const [isForeground, setIsForeground] = useState(true);
  useEffect(() => listenToForegroundState(setIsForeground), []);
  return isFocused && isForeground;
}
