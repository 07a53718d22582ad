/** Repeatable choices by xorshift. Training needs millions, which is too many for a hash each. */
export class Chance {
  constructor(private state: number) {}

  between(min: number, max: number): number {
    this.state ^= this.state << 13;
    this.state ^= this.state >>> 17;
    this.state ^= this.state << 5;
    return min + ((this.state >>> 0) / 2 ** 32) * (max - min);
  }

  oneIn(times: number): boolean {
    return this.between(0, times) < 1;
  }

  pick<T>(items: ArrayLike<T>): T {
    return items[Math.floor(this.between(0, items.length))] as T;
  }
}
