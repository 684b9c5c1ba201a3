import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClientId } from './client-id';

const STORAGE_KEY = 'baton/device-id';
const REVOKED_KEY_PREFIX = 'baton/revoked-device-id/';

/** A random id that lasts from first use until `revokeDeviceId`. */
export async function getDeviceId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedId !== null) return storedId;
  const deviceId = createClientId();
  await AsyncStorage.setItem(STORAGE_KEY, deviceId);
  return deviceId;
}

/** Moves the current id, if there is one, to the list of revoked ids. */
export async function revokeDeviceId(): Promise<void> {
  const deviceId = await AsyncStorage.getItem(STORAGE_KEY);
  if (deviceId === null) return;
  await AsyncStorage.setItem(`${REVOKED_KEY_PREFIX}${deviceId}`, deviceId);
  await AsyncStorage.removeItem(STORAGE_KEY);
}

export async function listRevokedDeviceIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys
    .filter((key) => key.startsWith(REVOKED_KEY_PREFIX))
    .map((key) => key.slice(REVOKED_KEY_PREFIX.length));
}

export function removeRevokedDeviceId(deviceId: string): Promise<void> {
  return AsyncStorage.removeItem(`${REVOKED_KEY_PREFIX}${deviceId}`);
}
