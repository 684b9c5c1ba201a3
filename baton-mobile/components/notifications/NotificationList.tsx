import { LegendList } from '@legendapp/list/react-native';
import { t } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { AUTOSCROLL_THRESHOLD } from '../../constants/list';
import { useDisplayedNotifications } from '../../hooks/useDisplayedNotifications';
import { useIsLive } from '../../hooks/useIsLive';
import type { LayoutLockControls } from '../../hooks/useLayoutLock';
import { useSession } from '../../hooks/useSession';
import { useNotificationStore } from '../../store/notification.store';
import { loadNotifications, loadOlderNotifications } from '../../sync/notification.sync';
import { LoadingState } from '../connection/LoadingState';
import { NextPageFooter } from '../inbox/NextPageFooter';
import { EmptyState } from '../ui/EmptyState';
import { ErrorState } from '../ui/ErrorState';
import { NotificationRow } from './NotificationRow';

const ESTIMATED_ROW_HEIGHT = 90;

interface Props {
  isLayoutLocked: boolean;
  layoutLock: LayoutLockControls;
}

export function NotificationList({ isLayoutLocked, layoutLock }: Props): ReactElement {
  const session = useSession();
  const isLive = useIsLive();
  const { notifications, movedIds } = useDisplayedNotifications(isLayoutLocked);
  const status = useNotificationStore((state) => state.listStatus);
  const handleRetry = (): void => loadNotifications(session);

  useEffect(() => loadNotifications(session), [session]);

  if (notifications.length === 0) {
    if (status === 'loaded')
      return <EmptyState icon="notifications-outline" message={t('notifications.empty')} />;
    if (status === 'failed')
      return <ErrorState message={t('notifications.loadFailed')} onRetry={handleRetry} />;
    return <LoadingState offlineMessage={t('notifications.offline')} />;
  }

  const footerStatus = status === 'loaded' || !isLive ? 'none' : status;
  return (
    <View
      role="region"
      aria-label={t('notifications.title')}
      className="flex-1"
      {...layoutLock.touchHandlers}
    >
      <LegendList
        data={notifications}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NotificationRow notification={item} />}
        recycleItems
        estimatedItemSize={ESTIMATED_ROW_HEIGHT}
        maintainVisibleContentPosition={{
          data: true,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
          // A chat's row moves to the top at each new message, so it cannot be the scroll anchor.
          shouldRestorePosition: ({ id }) => !movedIds.has(id),
        }}
        style={{ flex: 1 }}
        {...layoutLock.scrollHandlers}
        onEndReached={() => loadOlderNotifications(session)}
        ListFooterComponent={<NextPageFooter status={footerStatus} onLoad={handleRetry} />}
      />
    </View>
  );
}
