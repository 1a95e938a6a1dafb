/** A seeded source of random choices: the same seed always gives the same scene. */
export class Random {
  private count = 0;
  private readonly key: number;

  constructor(seed: number) {
    this.key = scramble(seed + 1);
  }

  /** Uniform in [0, 1). The key is mixed in twice so that no seed's stream is a shifted copy of another's. */
  next(): number {
    return scramble(scramble(this.key + Math.imul(this.count++, 0x9e3779b9)) ^ this.key) / 2 ** 32;
  }

  range(low: number, high: number): number {
    return low + (high - low) * this.next();
  }

  around(reach: number): number {
    return this.range(-reach, reach);
  }

  /** Each doubling is equally likely, which suits sizes and counts. */
  scale(low: number, high: number): number {
    return low * (high / low) ** this.next();
  }

  int(low: number, high: number): number {
    return Math.floor(this.range(low, high + 1));
  }

  angle(): number {
    return this.range(0, 2 * Math.PI);
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.int(0, items.length - 1)];
  }

  weighted<Key extends string>(weights: Record<Key, number>): Key {
    const keys = Object.keys(weights) as Key[];
    let left = this.next() * keys.reduce((sum, key) => sum + weights[key], 0);
    return keys.find((key) => (left -= weights[key]) < 0) ?? keys[0];
  }
}

function scramble(value: number): number {
  let bits = Math.imul(value ^ (value >>> 16), 0x85ebca6b);
  bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
  return (bits ^ (bits >>> 16)) >>> 0;
}
