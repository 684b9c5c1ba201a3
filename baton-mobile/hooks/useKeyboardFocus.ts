import { useEffect } from 'react';
import { Platform } from 'react-native';

/** On web, moves the keyboard focus to the element `elementId` on mount. */
export function useInitialFocus(elementId: string): void {
  useEffect(() => {
    if (Platform.OS === 'web') document.getElementById(elementId)?.focus({ preventScroll: true });
  }, [elementId]);
}

/** On web, returns the keyboard focus to the element that had it when `isOverlayOpen` became true. */
export function useFocusRestoration(isOverlayOpen: boolean): void {
  useEffect(() => {
    if (Platform.OS !== 'web' || !isOverlayOpen) return;
    const { activeElement } = document;
    return () => {
      if (activeElement instanceof HTMLElement) activeElement.focus({ preventScroll: true });
    };
  }, [isOverlayOpen]);
}
