import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { showErrorToast } from '../../lib/toast';
import { signOut } from '../../sync/session.sync';
import { hasUnsentText } from '../../sync/unsent-text';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

/** Asks for confirmation if the sign-out would erase text that exists only on this device. */
export function SignOutButton(): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useMutation({ mutationFn: signOut, onError: showErrorToast });

  async function handlePress(): Promise<void> {
    // Storage that cannot be read may still hold text.
    if (await hasUnsentText().catch(() => true)) setIsConfirming(true);
    else mutate();
  }

  function handleConfirm(): void {
    setIsConfirming(false);
    mutate();
  }

  return (
    <>
      <Button
        label={t('auth.signOut')}
        variant="outline"
        isBusy={isPending}
        onPress={() => void handlePress()}
      />
      <Dialog
        isDestructive
        isOpen={isConfirming}
        title={t('auth.unsentText.title')}
        message={t('auth.unsentText.message')}
        confirmLabel={t('auth.unsentText.confirm')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
