import { getSeededRandom } from '../../apps/server/dev/demo/random';

export type WeightedOptions<Option> = [weight: number, option: Option][];

/** A sequence of choices that depends only on `seed`. */
export class Random {
  private drawCount = 0;

  constructor(private readonly seed: number) {}

  /** Both bounds are inclusive. */
  pickInteger(min: number, max: number): number {
    return min + Math.floor(this.drawFraction() * (max - min + 1));
  }

  pickBoolean(trueProbability = 0.5): boolean {
    return this.drawFraction() < trueProbability;
  }

  pickItem<const Item>(items: readonly Item[]): Item {
    const item = items[this.pickInteger(0, items.length - 1)];
    if (item === undefined) throw new RangeError('items must not be empty');
    return item;
  }

  pickWeighted<const Option>(options: WeightedOptions<Option>): Option {
    const totalWeight = options.reduce((sum, [weight]) => sum + weight, 0);
    let remainingWeight = this.drawFraction() * totalWeight;
    for (const [weight, option] of options) {
      remainingWeight -= weight;
      if (remainingWeight < 0) return option;
    }
    throw new RangeError('options must have a positive weight');
  }

  /** Returns a text that no other call returns. */
  generateText(prefix: string): string {
    return `${prefix} ${this.drawCount++}`;
  }

  private drawFraction(): number {
    return getSeededRandom(this.seed, this.drawCount++);
  }
}
