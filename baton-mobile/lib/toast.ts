import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getErrorMessage } from './error-message';
import { SessionEndedError } from './errors';

export function showToast(text: string, type: 'info' | 'error' = 'info'): void {
  Toast.show({ type, text1: text });
  AccessibilityInfo.announceForAccessibility(text);
}

/** Reports a failed request, unless its session has already ended. */
export function showErrorToast(error: unknown): void {
  if (error instanceof SessionEndedError) return;
  showToast(getErrorMessage(error), 'error');
}
