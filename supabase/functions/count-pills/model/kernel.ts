import { Buffer } from 'node:buffer';
import { kernelBase64 } from './kernel.generated.ts';

/** The sources in training/kernel explain the arguments. Addresses are offsets into `memory`. */
interface Kernel {
  memory: WebAssembly.Memory;
  convolveRow(
    source: number,
    sourceRowBytes: number,
    inputs: number,
    size: number,
    stride: number,
    filters: number,
    shift: number,
    least: number,
    addend: number,
    addendShift: number,
    target: number,
    width: number,
    outputs: number,
    scratch: number,
  ): void;
  transformFilters(from: number, to: number, inputs: number, outputs: number): void;
  convolveTwoRows(
    source: number,
    sourceRowBytes: number,
    inputs: number,
    filters: number,
    shift: number,
    least: number,
    addend: number,
    nextAddend: number,
    addendShift: number,
    target: number,
    nextTarget: number,
    width: number,
    outputs: number,
    scratch: number,
  ): void;
  resampleRow(
    source: number,
    sourceRowBytes: number,
    sourceWidth: number,
    line: number,
    rowTaps: number,
    rowTapCount: number,
    columnTaps: number,
    columnTapCount: number,
    gain: number,
    target: number,
    width: number,
  ): void;
  reliefRow(
    first: number,
    rowBytes: number,
    width: number,
    height: number,
    y: number,
    gain: number,
    line: number,
  ): void;
}

const compiled = new WebAssembly.Module(new Uint8Array(Buffer.from(kernelBase64, 'base64')));
export const kernel = new WebAssembly.Instance(compiled).exports as unknown as Kernel;
