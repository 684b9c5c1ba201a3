import type { Notification } from '@baton/core/models/notification';
import { create } from 'zustand';

export const NOTIFICATION_PAGE_SIZE = 30;

interface NotificationState {
  /** At most `MAX_ALERT_COUNT + 1`. */
  unreadCount: number;
  /** Newest first. */
  notifications: Notification[];
  /** The limit of the list's listener. Each page raises it, so that every loaded row stays live. */
  listLimit: number;
  /** The status of the listener at the current `listLimit`. */
  listStatus: 'loading' | 'loaded' | 'failed';
}

export const useNotificationStore = create<NotificationState>(() => ({
  unreadCount: 0,
  notifications: [],
  listLimit: NOTIFICATION_PAGE_SIZE,
  listStatus: 'loading',
}));
