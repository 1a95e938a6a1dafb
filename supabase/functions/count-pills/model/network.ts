import type { Photo } from '../photo/decodeJpeg.ts';
import { Arena } from './arena.ts';
import { kernel } from './kernel.ts';
import { convolve, lasting, layers } from './layers.ts';
import { inputFor, type View } from './view.ts';
import { weights } from './weights.generated.ts';
import type { Output } from './weights.ts';

/** What the network says about each cell of a view. */
export interface Cells {
  columns: number;
  rows: number;
  reader(output: Output): (column: number, row: number) => number;
}

export function runNetwork(photo: Photo, view: View): Cells {
  const arena = new Arena(lasting.top);
  const maps = [inputFor(arena, photo, view)];
  layers.forEach((layer, index) => {
    maps.push(convolve(arena, layer, maps));
    const later = layers.slice(index + 1);
    for (const used of [layer.source, layer.addend]) {
      if (used !== null && !later.some(({ source, addend }) => source === used || addend === used))
        arena.free(maps[used].address);
    }
  });
  const last = maps[layers.length];
  const values = new Int16Array(kernel.memory.buffer.slice(last.address, last.addressOf(0, last.height)));
  const unit = 2 ** -weights.fractionBits;
  return {
    columns: last.width,
    rows: last.height,
    reader(output) {
      const channel = weights.outputs.indexOf(output);
      return (column, row) => values[(last.addressOf(column, row) - last.address) / 2 + channel] * unit;
    },
  };
}
