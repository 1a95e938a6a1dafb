import type { Arena } from './arena.ts';
import { kernel } from './kernel.ts';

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
    const bytes = new Uint8Array(kernel.memory.buffer);
    bytes.fill(0, this.address, this.addressOf(0, 0));
    for (let y = 1; y < height; y++) bytes.fill(0, this.addressOf(width, y - 1), this.addressOf(0, y));
    bytes.fill(0, this.addressOf(width, height - 1), this.addressOf(-1, height + 1));
  }

  addressOf(x: number, y: number): number {
    return this.address + (y + 1) * this.rowBytes + (x + 1) * this.channels * 2;
  }
}
