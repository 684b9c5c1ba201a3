import { useEffect, useState } from 'react';
import { listenToForegroundState } from '../services/device.service';
import {
  getNotificationPermission,
  requestNotificationPermission,
  type NotificationPermission,
} from '../services/notification-permission.service';

interface NotificationPermissionState {
  /** Null until the first check completes. */
  permission: NotificationPermission | null;
  requestPermission: () => void;
}

/** The operating system's permission, rechecked each time the app returns to the foreground. */
export function useNotificationPermission(): NotificationPermissionState {
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  useEffect(() => {
    function checkPermission(): void {
      getNotificationPermission().then(setPermission, console.warn);
    }
    checkPermission();
    return listenToForegroundState((isForeground) => {
      if (isForeground) checkPermission();
    });
  }, []);

  function requestPermission(): void {
    requestNotificationPermission().then(setPermission, console.warn);
  }

  return { permission, requestPermission };
}
