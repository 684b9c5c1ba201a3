import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  getNotificationPermission,
  requestNotificationPermission,
} from './notification-permission.service';

const storedItems = vi.hoisted(() => new Map<string, string>());
const getPermissionsAsync = vi.hoisted(() => vi.fn());

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key: string) => storedItems.get(key) ?? null,
    setItem: async (key: string, value: string) => storedItems.set(key, value),
  },
}));
vi.mock('expo-notifications', () => ({
  PermissionStatus: { DENIED: 'denied' },
  getPermissionsAsync,
  requestPermissionsAsync: vi.fn(),
}));

describe('when Android reports a denial and can ask again', () => {
  beforeEach(() => {
    storedItems.clear();
    getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: true });
  });

  it('the permission is requestable before the first request', async () => {
    expect(await getNotificationPermission()).toBe('requestable');
  });

  it('the permission is denied after a request', async () => {
    await requestNotificationPermission();

    expect(await getNotificationPermission()).toBe('denied');
  });
});

it('the permission is denied when Android grants it but notifications are switched off', async () => {
  getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: true, canAskAgain: true });

  expect(await getNotificationPermission()).toBe('denied');
});
