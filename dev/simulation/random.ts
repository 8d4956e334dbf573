import { createHash } from 'node:crypto';
import { sumBy } from 'es-toolkit';

/** A seeded generator: each value is a hash of the seed and a counter. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: string) {}

  /** Returns an integer from 0 up to, but excluding, `limit`. */
  drawInteger(limit: number): number {
    return createHash('sha256').update(`${this.seed}/${this.drawCount++}`).digest().readUInt32BE() % limit;
  }

  drawBoolean(truePercentage: number): boolean {
    return this.drawInteger(100) < truePercentage;
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.drawInteger(items.length)];
    if (item === undefined) throw new Error('items must not be empty');
    return item;
  }

  pickWeightedItem<Item extends { weight: number }>(items: readonly Item[]): Item {
    let remainingWeight = this.drawInteger(sumBy(items, ({ weight }) => weight));
    for (const item of items) {
      remainingWeight -= item.weight;
      if (remainingWeight < 0) return item;
    }
    throw new Error('items must have a positive total weight');
  }
}
