import { openURL } from 'expo-linking';
import { i18n } from './i18n';
import { showToast } from './toast';

export function openLink(url: string): void {
  openURL(url).catch(() => showToast(i18n.t('thread.linkFailed'), 'error'));
}
