import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { deferSubscription, type StreamObserver } from './deferral';

function startSubscription() {
  const sourceObservers = new Set<StreamObserver<string>>();
  const observer = { next: vi.fn(), error: vi.fn() };
  const unsubscribe = deferSubscription<string>(observer, (sourceObserver) => {
    sourceObservers.add(sourceObserver);
    return () => sourceObservers.delete(sourceObserver);
  });
  return { sourceObservers, observer, unsubscribe };
}

describe('deferSubscription', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('does not subscribe in the calling task', async () => {
    const { sourceObservers } = startSubscription();

    await Promise.resolve();

    expect(sourceObservers.size).toBe(0);
  });

  it('forwards values from the next task on', () => {
    const { sourceObservers, observer } = startSubscription();

    vi.runAllTimers();
    sourceObservers.forEach(({ next }) => next('snapshot'));

    expect(observer.next).toHaveBeenCalledExactlyOnceWith('snapshot');
  });

  it('forwards nothing while the unsubscription is pending', () => {
    const { sourceObservers, observer, unsubscribe } = startSubscription();
    vi.runAllTimers();

    unsubscribe();
    const [sourceObserver] = sourceObservers;
    sourceObserver!.next('snapshot');
    sourceObserver!.error(new Error('permission-denied'));

    expect(observer.next).not.toHaveBeenCalled();
    expect(observer.error).not.toHaveBeenCalled();
  });

  it('releases the source after unsubscribing', () => {
    const { sourceObservers, unsubscribe } = startSubscription();
    vi.runAllTimers();

    unsubscribe();
    vi.runAllTimers();

    expect(sourceObservers.size).toBe(0);
  });

  it('never subscribes if it is cancelled in the calling task', () => {
    const { sourceObservers, unsubscribe } = startSubscription();

    unsubscribe();
    vi.runAllTimers();

    expect(sourceObservers.size).toBe(0);
  });
});
