import { MAX_ALERT_COUNT } from '../constants/inbox';
import {
  listenToNotifications,
  listenToUnreadInConversation,
  listenToUnreadNotifications,
  markNotificationsRead,
} from '../services/notification.service';
import { NOTIFICATION_PAGE_SIZE, useNotificationStore } from '../store/notification.store';
import type { Session } from '../types/session';
import type { Unsubscribe } from '../types/subscription';

const { getState, setState } = useNotificationStore;

let stopListListener: Unsubscribe | null = null;

/** Starts or restarts the list's listener, which then runs until the session ends. */
export function loadNotifications(session: Session): void {
  stopListListener?.();
  setState({ listStatus: 'loading' });
  stopListListener = listenToNotifications(session, getState().listLimit, {
    onValue: (notifications) => setState({ notifications, listStatus: 'loaded' }),
    onError: () => setState({ listStatus: 'failed' }),
  });
}

/** Does nothing unless the list has filled its current limit. */
export function loadOlderNotifications(session: Session): void {
  const { notifications, listLimit } = getState();
  if (notifications.length < listLimit) return;
  setState({ listLimit: listLimit + NOTIFICATION_PAGE_SIZE });
  loadNotifications(session);
}

/** Marks the conversation's unread notifications as read, including those that arrive later. */
export function keepNotificationsRead(session: Session, conversationId: string): Unsubscribe {
  return listenToUnreadInConversation(session, conversationId, {
    onValue: (notifications) => {
      if (notifications.length === 0) return;
      markNotificationsRead(session, notifications).catch(console.warn);
    },
  });
}

/** Listens only to the unread count. The list loads when its screen first opens. */
export function startNotificationSync(session: Session): Unsubscribe {
  const stopCountListener = listenToUnreadNotifications(session, MAX_ALERT_COUNT + 1, {
    onValue: (notifications) => setState({ unreadCount: notifications.length }),
  });
  return () => {
    stopCountListener();
    stopListListener?.();
    stopListListener = null;
    setState(useNotificationStore.getInitialState());
  };
}
