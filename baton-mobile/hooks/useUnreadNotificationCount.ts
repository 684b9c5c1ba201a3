import { useNotificationStore } from '../store/notification.store';

/** At most `MAX_ALERT_COUNT + 1`. */
export function useUnreadNotificationCount(): number {
  return useNotificationStore((state) => state.unreadCount);
}
