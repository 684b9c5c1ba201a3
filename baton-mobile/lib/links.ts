import { openURL } from 'expo-linking';
import { Linking, Platform } from 'react-native';
import { i18n } from './i18n';
import { showToast } from './toast';

export function openLink(url: string): void {
  // On web, expo-linking navigates the app's own tab, whereas React Native opens a new one.
  const request = Platform.OS === 'web' ? Linking.openURL(url) : openURL(url);
  request.catch(() => showToast(i18n.t('thread.linkFailed'), 'error'));
}
