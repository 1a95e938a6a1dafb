import { Buffer } from 'node:buffer';
import type { Photo } from '../photo/decodeJpeg.ts';
import { Arena } from './arena.ts';
import { FeatureMap } from './featureMap.ts';
import { kernel } from './kernel.ts';
import { inputFor, type View } from './view.ts';
import { weights } from './weights.generated.ts';
import type { Layer, Output } from './weights.ts';

/** What the network says about each cell of a view. */
export interface Cells {
  columns: number;
  rows: number;
  read(output: Output, column: number, row: number): number;
}

const lasting = new Arena(0);

/** Lays a layer's filters out as the kernel reads them: inputs in pairs, and outputs in eights padded with zeros. */
function loaded(layer: Layer) {
  const outputs = Math.ceil(layer.outputs / 8) * 8;
  const saved = new Int16Array(new Uint8Array(Buffer.from(layer.filters, 'base64')).buffer);
  const filterLength = saved.length / layer.outputs;
  const groupLength = 16 + filterLength * 8;
  const packed = new Int16Array((outputs / 8) * groupLength);
  const biases = new Int32Array(packed.buffer);
  for (let output = 0, next = 0; output < layer.outputs; output++) {
    const group = (output >> 3) * groupLength;
    // Half a unit more turns the kernel's shift into rounding.
    biases[group / 2 + (output & 7)] = layer.biases[output] + 2 ** (layer.shift - 1);
    const start = group + 16 + (output & 7) * 2;
    for (let input = 0; input < filterLength; input++)
      packed[start + (input >> 1) * 16 + (input & 1)] = saved[next++];
  }
  return { ...layer, outputs, filters: lasting.store(packed) };
}

const layers = weights.layers.map(loaded);
const zeroCell = lasting.allocate(2 * Math.max(...layers.map(({ outputs }) => outputs)));
/** A shift that maps every column to the first. */
const SAME_CELL = 31;

function convolve(arena: Arena, layer: (typeof layers)[number], maps: FeatureMap[]): FeatureMap {
  const { inputs, outputs, size, stride } = layer;
  const source = maps[layer.source];
  const target = new FeatureMap(arena, source.width / stride, source.height / stride, outputs);
  const addend = layer.addend === null ? undefined : maps[layer.addend];
  const addendShift = addend ? Math.log2(target.width / addend.width) : SAME_CELL;
  const reach = size >> 1;
  // A row a call, because the engine swaps in its optimised code only between calls.
  for (let y = 0; y < target.height; y++) {
    kernel.convolveRow(
      source.addressOf(-reach, y * stride - reach),
      source.rowBytes,
      inputs,
      size,
      stride,
      layer.filters,
      layer.shift,
      layer.relu ? 0 : -32768,
      addend?.addressOf(0, y >> addendShift) ?? zeroCell,
      addendShift,
      target.addressOf(0, y),
      target.width,
      outputs,
    );
  }
  return target;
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
    read: (output, column, row) =>
      values[(last.addressOf(column, row) - last.address) / 2 + weights.outputs.indexOf(output)] * unit,
  };
}
