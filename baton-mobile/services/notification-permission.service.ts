import {
  getPermissionsAsync,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';

export type NotificationPermission = 'granted' | 'requestable' | 'denied';

// Android reports the status `denied` before the first request, so `canAskAgain` decides.
function parsePermission({
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): NotificationPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  return parsePermission(await getPermissionsAsync());
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  return parsePermission(await requestPermissionsAsync());
}
