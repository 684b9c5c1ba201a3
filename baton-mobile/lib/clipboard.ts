import { setStringAsync } from 'expo-clipboard';
import { i18n } from './i18n';
import { showToast } from './toast';

export async function copyMessage(body: string): Promise<void> {
  const isCopied = await setStringAsync(body);
  if (isCopied) showToast(i18n.t('thread.copied'));
  else showToast(i18n.t('thread.copyFailed'), 'error');
}
