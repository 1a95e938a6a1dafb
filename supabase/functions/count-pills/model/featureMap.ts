import type { Arena } from './arena.ts';

/** 16-bit values in the kernel's memory, by row, column and channel, inside a border of zeros one cell wide. */
export class FeatureMap {
  readonly rowBytes: number;
  readonly address: number;

  constructor(
    arena: Arena,
    readonly width: number,
    readonly height: number,
    readonly channels: number,
  ) {
    this.rowBytes = (width + 2) * channels * 2;
    this.address = arena.allocate((height + 2) * this.rowBytes);
  }

  addressOf(x: number, y: number): number {
    return this.address + (y + 1) * this.rowBytes + (x + 1) * this.channels * 2;
  }
}
