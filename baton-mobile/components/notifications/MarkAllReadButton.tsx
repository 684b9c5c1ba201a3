import { useMutation } from '@tanstack/react-query';
import { t } from 'i18next';
import type { ReactElement } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useSession } from '../../hooks/useSession';
import { useUnreadNotificationCount } from '../../hooks/useUnreadNotificationCount';
import { showErrorToast } from '../../lib/toast';
import { markAllNotificationsRead } from '../../services/notification.service';
import { Button } from '../ui/Button';

export function MarkAllReadButton(): ReactElement {
  const session = useSession();
  const isOffline = useIsOffline();
  const unreadCount = useUnreadNotificationCount();
  const { isPending, mutate } = useMutation({ mutationFn: markAllNotificationsRead });

  return (
    <Button
      variant="text"
      size="compact"
      className="max-w-[45%]"
      label={t('notifications.markAllRead')}
      isBusy={isPending}
      disabled={isOffline || unreadCount === 0}
      onPress={() => mutate(session, { onError: showErrorToast })}
    />
  );
}
