import { sha256 } from '@noble/hashes/sha2.js';

/** Repeatable choices: one seed and purpose always give the same ones. */
export class Random {
  private drawn = 0;

  constructor(
    private readonly seed: number,
    private readonly purpose: string,
  ) {}

  between(min: number, max: number): number {
    const draw = `${this.purpose} ${this.seed} ${this.drawn++}`;
    const { buffer } = sha256(Uint8Array.from(draw, (letter) => letter.charCodeAt(0)));
    return min + (new DataView(buffer).getUint32(0) / 2 ** 32) * (max - min);
  }

  /** A multiple of `step` from `min` to `max`, both included. */
  whole(min: number, max: number, step = 1): number {
    return step * Math.floor(this.between(Math.ceil(min / step), Math.floor(max / step) + 1));
  }

  chance(probability = 0.5): boolean {
    return this.between(0, 1) < probability;
  }

  pick<const T>(items: readonly T[]): T {
    return items[this.whole(0, items.length - 1)] as T;
  }

  /** Some of the items, in their order. */
  some<T>(items: readonly T[], count: number): T[] {
    const kept = [...items];
    while (kept.length > count) kept.splice(this.whole(0, kept.length - 1), 1);
    return kept;
  }

  /** The pattern with a digit for each #. */
  digits(pattern: string): string {
    return pattern.replace(/#/g, () => String(this.whole(0, 9)));
  }
}
