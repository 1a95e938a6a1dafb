import { kernel } from './kernel.ts';

const PAGE_BYTES = 65536;

/** Hands out the kernel's memory above `floor`. That memory never shrinks, so freed gaps are used again. */
export class Arena {
  private blocks: { start: number; end: number }[] = [];

  constructor(private readonly floor: number) {}

  get top(): number {
    return this.blocks.at(-1)?.end ?? this.floor;
  }

  /** The address of that many bytes, which hold whatever was there before. */
  allocate(bytes: number): number {
    const aligned = Math.ceil(bytes / 16) * 16;
    let start = this.floor;
    let index = 0;
    while (index < this.blocks.length && start + aligned > this.blocks[index].start)
      start = this.blocks[index++].end;
    this.blocks.splice(index, 0, { start, end: start + aligned });
    const short = start + aligned - kernel.memory.buffer.byteLength;
    if (short > 0) kernel.memory.grow(Math.ceil(short / PAGE_BYTES));
    return start;
  }

  /** The address of a copy of the data. */
  store(data: ArrayBufferView): number {
    const address = this.allocate(data.byteLength);
    new Uint8Array(kernel.memory.buffer).set(
      new Uint8Array(data.buffer, data.byteOffset, data.byteLength),
      address,
    );
    return address;
  }

  free(address: number): void {
    this.blocks = this.blocks.filter(({ start }) => start !== address);
  }
}
