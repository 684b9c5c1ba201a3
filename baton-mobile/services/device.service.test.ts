import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { listenToNetworkState } from './device.service';

vi.mock('react-native', () => ({}));
vi.mock('expo-network', () => ({
  addNetworkStateListener: vi.fn(() => ({ remove: vi.fn() })),
  getNetworkStateAsync: vi.fn(() => Promise.resolve({ isConnected: true })),
}));

const handleChange = vi.fn();

function emitNetworkEvent(state: NetworkState): void {
  vi.mocked(addNetworkStateListener).mock.lastCall?.[0](state);
}

beforeEach(() => {
  vi.useFakeTimers();
  vi.clearAllMocks();
});

afterEach(() => {
  vi.useRealTimers();
});

it('recovers from a stale disconnection event without another event', async () => {
  listenToNetworkState(handleChange);

  emitNetworkEvent({ isConnected: false });
  await vi.runAllTimersAsync();

  expect(handleChange.mock.calls).toEqual([[false], [true]]);
});

it('discards a read that an event has superseded', async () => {
  listenToNetworkState(handleChange);

  emitNetworkEvent({ isConnected: false });
  await vi.advanceTimersByTimeAsync(0);

  expect(handleChange.mock.calls).toEqual([[false]]);
});

it('stops polling when unsubscribed', async () => {
  const unsubscribe = listenToNetworkState(handleChange);
  emitNetworkEvent({ isConnected: false });

  unsubscribe();
  await vi.runAllTimersAsync();

  expect(getNetworkStateAsync).toHaveBeenCalledOnce();
});
