import type { Unsubscribe } from '../types/subscription';

const MAX_PARTIAL_BATCHES = 10;

interface Batch {
  keys: string[];
  unsubscribe: Unsubscribe;
}

/**
 * Keeps a changing set of keys subscribed, at most `batchSize` keys per subscription.
 * Resubscribing reads a batch again, so new keys get a new batch, and partial batches are merged
 * only after `MAX_PARTIAL_BATCHES` have accumulated.
 */
export class BatchedSubscriptions {
  private readonly batchSize: number;
  private readonly subscribe: (keys: string[]) => Unsubscribe;
  private readonly batches = new Set<Batch>();

  constructor(batchSize: number, subscribe: (keys: string[]) => Unsubscribe) {
    this.batchSize = batchSize;
    this.subscribe = subscribe;
  }

  setKeys(keys: string[]): void {
    const requiredKeys = new Set(keys);
    const countRequiredKeys = (batch: Batch): number =>
      batch.keys.filter((key) => requiredKeys.has(key)).length;

    this.removeBatches([...this.batches].filter((batch) => countRequiredKeys(batch) === 0));
    const partialBatches = [...this.batches].filter(
      (batch) => countRequiredKeys(batch) < this.batchSize,
    );
    if (partialBatches.length >= MAX_PARTIAL_BATCHES) this.removeBatches(partialBatches);

    const subscribedKeys = new Set([...this.batches].flatMap((batch) => batch.keys));
    this.addBatches([...requiredKeys].filter((key) => !subscribedKeys.has(key)));
  }

  private addBatches(keys: string[]): void {
    for (let start = 0; start < keys.length; start += this.batchSize) {
      const batchKeys = keys.slice(start, start + this.batchSize);
      this.batches.add({ keys: batchKeys, unsubscribe: this.subscribe(batchKeys) });
    }
  }

  private removeBatches(batches: Batch[]): void {
    for (const batch of batches) {
      batch.unsubscribe();
      this.batches.delete(batch);
    }
  }
}
