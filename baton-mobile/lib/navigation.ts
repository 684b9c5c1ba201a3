import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** Pops the current screen. A screen that a deep link opened returns to the inbox. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens a conversation, scrolled to `messageId` if given. A repeated call adds no second screen. */
export function openConversation(id: string, messageId: string | null = null): void {
  Keyboard.dismiss();
  router.navigate({
    pathname: '/conversation/[id]',
    params: messageId ? { id, messageId } : { id },
  });
}
