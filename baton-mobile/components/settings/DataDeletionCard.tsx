import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useIsLastAdmin } from '../../hooks/useIsLastAdmin';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import { showErrorToast } from '../../lib/toast';
import { useSettingsStore } from '../../store/settings.store';
import { runCommand } from '../../sync/command.sync';
import { Badge } from '../ui/Badge';
import { Dialog } from '../ui/Dialog';
import { SettingsCard } from '../ui/SettingsCard';
import { SettingsRow } from '../ui/SettingsRow';

export function DataDeletionCard(): ReactElement {
  const isOffline = useIsOffline();
  const isLastAdmin = useIsLastAdmin(useSession().memberId);
  const deletionRequest = useSettingsStore((state) => state.deletionRequest);
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: requestDeletion, isPending } = useMutation({
    mutationFn: () => runCommand('requestDeletion', {}),
    onError: showErrorToast,
    onSettled: () => setIsConfirming(false),
  });
  const completion = t(
    isLastAdmin ? 'settings.deletion.lastAdminCompletion' : 'settings.deletion.completion',
  );

  if (deletionRequest?.state === 'pending') {
    const date = format(deletionRequest.requested_at, 'PP');
    return (
      <SettingsCard
        title={t('settings.privacy')}
        footer={t('settings.deletion.pendingHint', { date, completion })}
      >
        <SettingsRow
          icon="hourglass-outline"
          label={t('settings.deletion.requested')}
          badge={<Badge tone="note" label={t('settings.deletion.pending')} />}
        />
      </SettingsCard>
    );
  }

  return (
    <SettingsCard title={t('settings.privacy')}>
      <SettingsRow
        icon="trash-outline"
        label={t('settings.deletion.request')}
        isDestructive
        disabled={isOffline}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        title={t('settings.deletion.confirmTitle')}
        message={t('settings.deletion.confirmMessage', { completion })}
        confirmLabel={t('settings.deletion.confirm')}
        isDestructive
        isBusy={isPending}
        onConfirm={() => requestDeletion()}
        onCancel={() => setIsConfirming(false)}
      />
    </SettingsCard>
  );
}
