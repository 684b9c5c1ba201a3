import { t } from 'i18next';
import type { ReactElement } from 'react';
import { ConnectionBanner } from '../../components/connection/ConnectionBanner';
import { MarkAllReadButton } from '../../components/notifications/MarkAllReadButton';
import { NotificationList } from '../../components/notifications/NotificationList';
import { Header } from '../../components/ui/Header';
import { Screen } from '../../components/ui/Screen';

export default function NotificationsScreen(): ReactElement {
  return (
    <Screen
      background="surface"
      header={
        <Header title={t('notifications.title')} actions={<MarkAllReadButton />}>
          <ConnectionBanner />
        </Header>
      }
    >
      <NotificationList />
    </Screen>
  );
}
