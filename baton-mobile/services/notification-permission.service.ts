import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  getPermissionsAsync,
  PermissionStatus,
  requestPermissionsAsync,
  type NotificationPermissionsStatus,
} from 'expo-notifications';

const HAS_REQUESTED_KEY = 'baton/has-requested-notifications';

export type NotificationPermission = 'granted' | 'requestable' | 'denied';

// Android reports `denied` with `canAskAgain` both before the first request and after one denial.
function parsePermission(
  { granted, status, canAskAgain }: NotificationPermissionsStatus,
  hasRequested: boolean,
): NotificationPermission {
  // On Android, `granted` ignores whether the app's notifications are switched off.
  if (granted) return status === PermissionStatus.DENIED ? 'denied' : 'granted';
  if (hasRequested && status === PermissionStatus.DENIED) return 'denied';
  return canAskAgain ? 'requestable' : 'denied';
}

export async function getNotificationPermission(): Promise<NotificationPermission> {
  const hasRequested = (await AsyncStorage.getItem(HAS_REQUESTED_KEY)) !== null;
  return parsePermission(await getPermissionsAsync(), hasRequested);
}

export async function requestNotificationPermission(): Promise<NotificationPermission> {
  await requestPermissionsAsync();
  await AsyncStorage.setItem(HAS_REQUESTED_KEY, 'true');
  return getNotificationPermission();
}
