import type { Photo } from '../photo/decodeJpeg.ts';
import { Arena } from './arena.ts';
import { kernel } from './kernel.ts';
import { convolve, lasting, loaded, type LoadedLayer } from './layers.ts';
import { inputFor, type View } from './view.ts';
import type { Output, Weights } from './weights.ts';

/** What a network says about each cell of a view. */
export interface Cells {
  columns: number;
  rows: number;
  reader(output: Output): (column: number, row: number) => number;
}

export class Network {
  /** Loaded on first use, since many photos need only one of the networks. */
  private layers?: LoadedLayer[];

  constructor(readonly weights: Weights) {}

  run(photo: Photo, view: View): Cells {
    const { outputs, fractionBits } = this.weights;
    const layers = (this.layers ??= this.weights.layers.map(loaded));
    const arena = new Arena(lasting.top);
    const maps = [inputFor(arena, photo, view, fractionBits)];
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
    const unit = 2 ** -fractionBits;
    return {
      columns: last.width,
      rows: last.height,
      reader(output) {
        const channel = outputs.indexOf(output);
        return (column, row) => values[(last.addressOf(column, row) - last.address) / 2 + channel] * unit;
      },
    };
  }
}
