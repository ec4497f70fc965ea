import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

export class SeededRandom {
  private readonly generator;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number {
    return uniformInt(this.generator, min, max);
  }

  pickBoolean(probability: number): boolean {
    return this.pickInteger(0, 9999) < probability * 10_000;
  }

  pickItem<Item>(items: readonly Item[]): Item | undefined {
    return items.length > 0 ? items[this.pickInteger(0, items.length - 1)] : undefined;
  }

  generateId = (): string =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      this.pickInteger(0, 15).toString(16),
    );
}
