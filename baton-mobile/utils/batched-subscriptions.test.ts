import { describe, expect, it } from 'vitest';
import { BatchedSubscriptions } from './batched-subscriptions';

function createSubscriptions(batchSize: number) {
  const activeBatches = new Set<string[]>();
  const subscriptions = new BatchedSubscriptions(batchSize, (keys) => {
    activeBatches.add(keys);
    return () => activeBatches.delete(keys);
  });
  return { subscriptions, getBatches: () => [...activeBatches] };
}

describe('BatchedSubscriptions', () => {
  it('splits keys by the batch size', () => {
    const { subscriptions, getBatches } = createSubscriptions(2);

    subscriptions.setKeys(['a', 'b', 'a', 'c']);

    expect(getBatches()).toEqual([['a', 'b'], ['c']]);
  });

  it('subscribes to a new key without resubscribing the others', () => {
    const { subscriptions, getBatches } = createSubscriptions(30);
    subscriptions.setKeys(['a', 'b']);

    subscriptions.setKeys(['c', 'a', 'b']);

    expect(getBatches()).toEqual([['a', 'b'], ['c']]);
  });

  it('unsubscribes a batch when none of its keys is required', () => {
    const { subscriptions, getBatches } = createSubscriptions(2);
    subscriptions.setKeys(['a', 'b', 'c']);

    subscriptions.setKeys(['c']);

    expect(getBatches()).toEqual([['c']]);
  });

  it('bounds the number of batches when keys arrive one at a time', () => {
    const { subscriptions, getBatches } = createSubscriptions(30);
    const keys = Array.from({ length: 90 }, (_, index) => `key-${index}`);

    keys.forEach((_key, index) => subscriptions.setKeys(keys.slice(0, index + 1)));

    expect(getBatches().flat().sort()).toEqual(keys.sort());
    expect(getBatches().length).toBeLessThanOrEqual(13);
  });
});
