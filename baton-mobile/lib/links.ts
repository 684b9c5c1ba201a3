import { openURL } from 'expo-linking';
import { t } from 'i18next';
import { Linking, Platform } from 'react-native';
import { showToast } from './toast';

export function openLink(url: string): void {
  // On web, expo-linking navigates the app's own tab, whereas React Native opens a new one.
  const request = Platform.OS === 'web' ? Linking.openURL(url) : openURL(url);
  request.catch(() => showToast(t('thread.linkFailed'), 'error'));
}
