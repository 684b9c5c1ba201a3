import { setStringAsync } from 'expo-clipboard';
import { t } from 'i18next';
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
    successText: t('thread.copied'),
    failureText: t('thread.copyFailed'),
  });
}
