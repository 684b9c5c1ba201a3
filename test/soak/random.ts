import { createHash } from 'node:crypto';

/** A deterministic random sequence for `seed`. */
export class SeededRandom {
  private readonly seed: string;
  private drawCount = 0;

  constructor(seed: string) {
    this.seed = seed;
  }

  /** Returns a number in [0, 1). */
  drawFraction(): number {
    this.drawCount += 1;
    return (
      createHash('sha256').update(`${this.seed}:${this.drawCount}`).digest().readUInt32BE() /
      2 ** 32
    );
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  drawItem<Item>(items: readonly Item[]): Item {
    const item = items[Math.floor(this.drawFraction() * items.length)];
    if (item === undefined) throw new Error('drawItem() requires a non-empty array.');
    return item;
  }
}
