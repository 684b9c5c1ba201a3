import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { showErrorToast } from '../../lib/toast';
import { signOut } from '../../sync/session.sync';
import { Button } from '../ui/Button';

export function SignOutButton(): ReactElement {
  const { mutate, isPending } = useMutation({ mutationFn: signOut, onError: showErrorToast });
  return (
    <Button
      label={t('auth.signOut')}
      variant="outline"
      isBusy={isPending}
      onPress={() => mutate()}
    />
  );
}
