import { Buffer } from 'node:buffer';
import { Arena } from './arena.ts';
import { FeatureMap } from './featureMap.ts';
import { kernel } from './kernel.ts';
import type { Layer } from './weights.ts';

/** What stays in the kernel's memory between photos. */
export const lasting = new Arena(0);

/** Such layers, which are most of the work, are computed by Winograd's method. */
const isTiled = ({ size, stride }: Pick<Layer, 'size' | 'stride'>) => size === 3 && stride === 1;

/** Lays a layer's filters out as the kernel reads them: inputs in pairs, and outputs in eights padded with zeros. */
export function loaded(layer: Layer) {
  const outputs = Math.ceil(layer.outputs / 8) * 8;
  const saved = new Int8Array(Buffer.from(layer.filters, 'base64'));
  const filterLength = saved.length / layer.outputs;
  const groupLength = 16 + filterLength * 8;
  const packed = new Int16Array((outputs / 8) * groupLength);
  const biases = new Int32Array(packed.buffer);
  for (let output = 0, next = 0; output < layer.outputs; output++) {
    const group = (output >> 3) * groupLength;
    // Half a unit more turns the kernel's shift into rounding.
    biases[group / 2 + (output & 7)] = layer.biases[output] + 2 ** (layer.shift - 1);
    const start = group + 16 + (output & 7) * 2;
    const step = layer.steps[output];
    for (let input = 0; input < filterLength; input++)
      packed[start + (input >> 1) * 16 + (input & 1)] = saved[next++] * step;
  }
  const zeroCell = lasting.store(new Int16Array(outputs));
  const scratch = lasting.allocate(2048 + 128 * layer.inputs);
  const placed = { ...layer, outputs, zeroCell, scratch };
  const plain = lasting.store(packed);
  if (!isTiled(layer)) return { ...placed, filters: plain };
  const transformed = lasting.allocate(outputs * (4 + 32 * layer.inputs));
  kernel.transformFilters(plain, transformed, layer.inputs, outputs);
  lasting.free(plain);
  return { ...placed, filters: transformed };
}

export type LoadedLayer = ReturnType<typeof loaded>;

/** A shift that maps every column to the first. */
const SAME_CELL = 31;

export function convolve(arena: Arena, layer: LoadedLayer, maps: FeatureMap[]): FeatureMap {
  const { inputs, outputs, size, stride, zeroCell, scratch } = layer;
  const source = maps[layer.source];
  const target = new FeatureMap(arena, source.width / stride, source.height / stride, outputs);
  const addend = layer.addend === null ? undefined : maps[layer.addend];
  const addendShift = addend ? Math.log2(target.width / addend.width) : SAME_CELL;
  const addendRow = (y: number) => addend?.addressOf(0, y >> addendShift) ?? zeroCell;
  const least = layer.relu ? 0 : -32768;
  const reach = size >> 1;
  // A row or two a call, because the engine swaps in its optimised code only between calls.
  if (isTiled(layer)) {
    for (let next = 0; next < target.height; next += 2) {
      const y = Math.min(next, target.height - 2);
      kernel.convolveTwoRows(
        source.addressOf(-1, y - 1),
        source.rowBytes,
        inputs,
        layer.filters,
        layer.shift,
        least,
        addendRow(y),
        addendRow(y + 1),
        addendShift,
        target.addressOf(0, y),
        target.addressOf(0, y + 1),
        target.width,
        outputs,
        scratch,
      );
    }
    return target;
  }
  for (let y = 0; y < target.height; y++) {
    kernel.convolveRow(
      source.addressOf(-reach, y * stride - reach),
      source.rowBytes,
      inputs,
      size,
      stride,
      layer.filters,
      layer.shift,
      least,
      addendRow(y),
      addendShift,
      target.addressOf(0, y),
      target.width,
      outputs,
      scratch,
    );
  }
  return target;
}
