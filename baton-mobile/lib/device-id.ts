import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClientId } from './client-id';

const STORAGE_KEY = 'baton/device-id';

/** A random id for this installation, created on first use. It survives sign-out. */
export async function getDeviceId(): Promise<string> {
  const storedId = await AsyncStorage.getItem(STORAGE_KEY);
  if (storedId !== null) return storedId;
  const deviceId = createClientId();
  await AsyncStorage.setItem(STORAGE_KEY, deviceId);
  return deviceId;
}
