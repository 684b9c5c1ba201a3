import { setStringAsync } from 'expo-clipboard';
import { i18n } from './i18n';
import { showToast } from './toast';

interface CopyToasts {
  successText: string;
  failureText: string;
}

/** Never rejects: a toast reports either outcome. */
export async function copyText(
  text: string,
  { successText, failureText }: CopyToasts,
): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  if (isCopied) showToast(successText);
  else showToast(failureText, 'error');
}

export function copyMessage(body: string): Promise<void> {
  return copyText(body, {
    successText: i18n.t('thread.copied'),
    failureText: i18n.t('thread.copyFailed'),
  });
}
