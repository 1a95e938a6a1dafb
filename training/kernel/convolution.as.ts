/** Eight 32-bit numbers: a group's biases, or its sums for one cell. */
export const SUMS_BYTES: usize = 32;

/** Adds one pair of input channels of one cell to four sums. */
function add(sums: v128, pair: v128, filters: v128): v128 {
  return i32x4.add(sums, i32x4.dot_i16x8_s(pair, filters));
}

/**
 * Stores a group's sums for four cells that lie `step` bytes apart.
 *
 * A cell's inputs are `runs` runs of `runBytes`, a multiple of 8, which start `runStep` bytes apart.
 */
export function multiply(
  sums: usize,
  weights: usize,
  first: usize,
  step: usize,
  runs: usize,
  runBytes: usize,
  runStep: usize,
): void {
  let a0 = i32x4.splat(0);
  let a1 = a0,
    b0 = a0,
    b1 = a0,
    c0 = a0,
    c1 = a0,
    d0 = a0,
    d1 = a0;
  do {
    let at = first;
    const end = at + runBytes;
    do {
      let low = v128.load(weights),
        high = v128.load(weights, 16);
      let pair = v128.load32_splat(at);
      a0 = add(a0, pair, low);
      a1 = add(a1, pair, high);
      pair = v128.load32_splat(at + step);
      b0 = add(b0, pair, low);
      b1 = add(b1, pair, high);
      pair = v128.load32_splat(at + step * 2);
      c0 = add(c0, pair, low);
      c1 = add(c1, pair, high);
      pair = v128.load32_splat(at + step * 3);
      d0 = add(d0, pair, low);
      d1 = add(d1, pair, high);
      // Two pairs a turn halve what the loop itself costs.
      low = v128.load(weights, 32);
      high = v128.load(weights, 48);
      pair = v128.load32_splat(at, 4);
      a0 = add(a0, pair, low);
      a1 = add(a1, pair, high);
      pair = v128.load32_splat(at + step, 4);
      b0 = add(b0, pair, low);
      b1 = add(b1, pair, high);
      pair = v128.load32_splat(at + step * 2, 4);
      c0 = add(c0, pair, low);
      c1 = add(c1, pair, high);
      pair = v128.load32_splat(at + step * 3, 4);
      d0 = add(d0, pair, low);
      d1 = add(d1, pair, high);
      weights += 64;
      at += 8;
    } while (at !== end);
    first += runStep;
  } while (--runs);
  v128.store(sums, a0);
  v128.store(sums, a1, 16);
  v128.store(sums, b0, 32);
  v128.store(sums, b1, 48);
  v128.store(sums, c0, 64);
  v128.store(sums, c1, 80);
  v128.store(sums, d0, 96);
  v128.store(sums, d1, 112);
}

/** Turns a group's sums for one cell into eight channels of a map. */
export function finish(to: usize, sums: usize, biases: usize, shift: i32, addend: usize, least: i32): void {
  const low = i32x4.shr_s(i32x4.add(v128.load(sums), v128.load(biases)), shift);
  const high = i32x4.shr_s(i32x4.add(v128.load(sums, 16), v128.load(biases, 16)), shift);
  const result = i16x8.add_sat_s(i16x8.narrow_i32x4_s(low, high), v128.load(addend));
  v128.store(to, i16x8.max_s(result, i16x8.splat(i16(least))));
}

/**
 * One output row of a convolution, four cells by eight channels at a time. `width` is at least 4.
 *
 * `source` is the top left of the first cell's window. Cell x gets `addend`'s cell x >> addendShift added.
 */
export function convolveRow(
  source: usize,
  sourceRowBytes: usize,
  inputs: usize,
  size: usize,
  stride: usize,
  filters: usize,
  shift: i32,
  least: i32,
  addend: usize,
  addendShift: usize,
  target: usize,
  width: usize,
  outputs: usize,
  scratch: usize,
): void {
  const step = stride * inputs * 2;
  const windowRowBytes = size * inputs * 2;
  const cellBytes = outputs * 2;
  for (let group: usize = 0; group < cellBytes; group += 16) {
    for (let next: usize = 0; next < width; next += 4) {
      const first = min(next, width - 4);
      multiply(
        scratch,
        filters + SUMS_BYTES,
        source + first * step,
        step,
        size,
        windowRowBytes,
        sourceRowBytes,
      );
      for (let x = first, sums = scratch; x < first + 4; x++, sums += SUMS_BYTES) {
        const from = addend + (x >> addendShift) * cellBytes + group;
        finish(target + x * cellBytes + group, sums, filters, shift, from, least);
      }
    }
    filters += SUMS_BYTES + size * windowRowBytes * 8;
  }
}
