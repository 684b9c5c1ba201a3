import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ConnectionBanner } from '../../components/connection/ConnectionBanner';
import { MarkAllReadButton } from '../../components/notifications/MarkAllReadButton';
import { NotificationList } from '../../components/notifications/NotificationList';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';
import { useLayoutLock } from '../../hooks/useLayoutLock';

export default function NotificationsScreen(): ReactElement {
  const [isLayoutLocked, layoutLock] = useLayoutLock();
  return (
    <Screen
      background="surface"
      header={
        <Header title={t('notifications.title')} actions={<MarkAllReadButton />}>
          <ConnectionBanner isLayoutLocked={isLayoutLocked} />
        </Header>
      }
    >
      <NotificationList isLayoutLocked={isLayoutLocked} layoutLock={layoutLock} />
    </Screen>
  );
}
