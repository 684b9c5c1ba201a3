import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import type { Unsubscribe } from '../types/subscription';

export function listenToBackButton(onPress: () => void): Unsubscribe {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    onPress();
    return true;
  });
  return () => subscription.remove();
}

function listenToEscapeKey(dialogId: string, onPress: () => void): Unsubscribe {
  function handleKeyUp(event: KeyboardEvent): void {
    const focusedDialog = document.activeElement?.closest('[aria-modal]');
    const isTopmost = !focusedDialog || focusedDialog.id === dialogId;
    if (event.key === 'Escape' && isTopmost) onPress();
  }
  document.addEventListener('keyup', handleKeyUp, { capture: true });
  return () => document.removeEventListener('keyup', handleKeyUp, { capture: true });
}

/** Calls `onRequest` on Android's back button, or on Escape while `dialogId` is topmost. */
export function useCloseRequest(dialogId: string, onRequest: () => void): void {
  const handleRequest = useEffectEvent(onRequest);
  useEffect(
    () =>
      Platform.OS === 'web'
        ? listenToEscapeKey(dialogId, () => handleRequest())
        : listenToBackButton(() => handleRequest()),
    [dialogId],
  );
}
