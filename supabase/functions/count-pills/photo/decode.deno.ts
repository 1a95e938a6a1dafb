import { createDecoder, DECODER_WASM } from './decodeJpeg.ts';

export const decode = createDecoder(await Deno.readFile(new URL(import.meta.resolve(DECODER_WASM))));
