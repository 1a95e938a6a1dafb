import decode, { init } from '@jsquash/jpeg/decode.js';
import { CountError } from '../countError.ts';
import { checkJpeg } from './checkJpeg.ts';

/** Upright, four bytes a pixel. */
export interface Photo {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

export type Decoder = (jpeg: Uint8Array) => Promise<Photo>;

/** Deno and Node each read this file their own way. */
export const DECODER_WASM = '@jsquash/jpeg/codec/dec/mozjpeg_dec.wasm';

// The package documents this form of `init`, but its types leave it out.
const initWith = init as (
  module: WebAssembly.Module,
  options: { printErr: (line: string) => void },
) => Promise<void>;

export function createDecoder(wasm: BufferSource): Decoder {
  const module = new WebAssembly.Module(wasm);
  const start = () =>
    initWith(module, {
      // Left alone, the decoder only warns about missing data and paints it grey, which would give a short count.
      printErr: (line) => {
        throw new CountError('damaged_jpeg', `The JPEG cannot be read: ${line}.`);
      },
    });
  void start();
  return async (jpeg) => {
    checkJpeg(jpeg);
    try {
      return (await decode(new Uint8Array(jpeg).buffer, { preserveOrientation: true })) as Photo;
    } catch (error) {
      // A decoder that was stopped halfway never frees what it held.
      await start();
      throw error;
    }
  };
}
