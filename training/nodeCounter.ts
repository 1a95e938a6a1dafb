import { readFileSync } from 'node:fs';
import { createCounter } from '../supabase/functions/count-pills/counter';
import { createDecoder, DECODER_WASM } from '../supabase/functions/count-pills/photo/decodeJpeg';

export const decode = createDecoder(readFileSync(require.resolve(DECODER_WASM)));

/** The function's own counter, running in Node. */
export const count = createCounter(decode);
