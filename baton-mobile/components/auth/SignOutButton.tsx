import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from '../../lib/toast';
import { signOut } from '../../sync/session.sync';
import { Button } from '../ui/Button';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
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
