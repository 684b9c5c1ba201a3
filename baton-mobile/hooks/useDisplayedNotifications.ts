import type { Notification } from '@baton/core/models/notification';
import { useShallow } from 'zustand/shallow';
import { useNotificationStore } from '../store/notification.store';
import { useDisplayedOrder } from './useDisplayedOrder';

interface DisplayedNotifications {
  notifications: Notification[];
  movedIds: Set<string>;
}

/** The loaded notifications, with insertions and moves deferred while `isLocked`. */
export function useDisplayedNotifications(isLocked: boolean): DisplayedNotifications {
  const notifications = useNotificationStore((state) => state.notifications);
  const currentIds = useNotificationStore(
    useShallow((state) => state.notifications.map(({ id }) => id)),
  );
  const { ids, movedIds } = useDisplayedOrder(currentIds, isLocked);
  const notificationsById = new Map(
    notifications.map((notification) => [notification.id, notification]),
  );
  return { notifications: ids.flatMap((id) => notificationsById.get(id) ?? []), movedIds };
}
