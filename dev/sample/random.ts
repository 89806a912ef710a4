const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** A seeded Park-Miller generator: equal seeds give equal sample data. */
export class SeededRandom {
  private state: number;

  constructor(seed: number) {
    this.state = (Math.abs(seed) % (MODULUS - 1)) + 1;
  }

  /** Returns a number between 0 and 1, both exclusive. */
  drawFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  drawBoolean(probability: number): boolean {
    return this.drawFraction() < probability;
  }

  /** Returns a number within `spread` of `mean`, more likely near `mean`. */
  drawAround(mean: number, spread: number): number {
    return mean + (this.drawFraction() + this.drawFraction() - 1) * spread;
  }

  drawItem<T>(items: readonly T[]): T {
    return getItemAtFraction(items, this.drawFraction());
  }

  shuffleItems<T>(items: readonly T[]): T[] {
    return items
      .map((item) => ({ item, sortKey: this.drawFraction() }))
      .sort((a, b) => a.sortKey - b.sortKey)
      .map(({ item }) => item);
  }
}

/** Returns the item at relative position `fraction`, from 0 inclusive to 1 exclusive. */
export function getItemAtFraction<T>(items: readonly T[], fraction: number): T {
  const item = items[Math.floor(fraction * items.length)];
  if (item === undefined) {
    throw new RangeError(`No item at fraction ${fraction} of ${items.length} items`);
  }
  return item;
}
