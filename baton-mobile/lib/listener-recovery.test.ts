import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  retryFailedListeners,
  subscribeToFailedListenerCount,
  subscribeWithRetry,
} from './listener-recovery';

async function startFailingListener() {
  const state = { isFailing: true, subscribeTimes: [] as number[], failedCount: 0 };
  onTestFinished(subscribeToFailedListenerCount((count) => (state.failedCount = count)));
  const unsubscribe = subscribeWithRetry(({ onSuccess, onFailure }) => {
    state.subscribeTimes.push(Date.now());
    void Promise.resolve().then(state.isFailing ? onFailure : onSuccess);
    return () => undefined;
  });
  onTestFinished(unsubscribe);
  await vi.advanceTimersByTimeAsync(0);
  return { state, unsubscribe };
}

describe('subscribeWithRetry', () => {
  beforeEach(() => vi.useFakeTimers({ now: 0 }));
  afterEach(() => vi.useRealTimers());

  it('resubscribes with exponential backoff', async () => {
    const { state } = await startFailingListener();

    await vi.advanceTimersByTimeAsync(10_000);

    expect(state.subscribeTimes).toEqual([0, 1000, 3000, 7000]);
  });

  it('replaces the pending retry when asked to retry at once', async () => {
    const { state } = await startFailingListener();

    state.isFailing = false;
    retryFailedListeners();
    await vi.advanceTimersByTimeAsync(10_000);

    expect(state.subscribeTimes).toEqual([0, 0]);
  });

  it('counts a listener as failed until it receives a snapshot', async () => {
    const { state } = await startFailingListener();
    expect(state.failedCount).toBe(1);

    state.isFailing = false;
    await vi.advanceTimersByTimeAsync(1000);

    expect(state.failedCount).toBe(0);
  });

  it('neither retries nor counts a listener that has unsubscribed', async () => {
    const { state, unsubscribe } = await startFailingListener();

    unsubscribe();
    await vi.advanceTimersByTimeAsync(10_000);

    expect(state).toMatchObject({ subscribeTimes: [0], failedCount: 0 });
  });
});
