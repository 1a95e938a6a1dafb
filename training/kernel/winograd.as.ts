// Winograd's F(2 × 2, 3 × 3), after Lavin and Gray (2016). A tile of 2 × 2 cells takes 16 products for each
// input and output channel, where the plain way takes 36. Each transform runs along one axis, then the other.
import { finish, multiply, SUMS_BYTES } from './convolution.as';

const TERMS: usize = 16;
const TILES: usize = 4;
const TERM_SUMS_BYTES = TILES * SUMS_BYTES;

/** Twice one of the four terms of three taps. */
function doubledTerm(term: usize, first: i32, middle: i32, last: i32): i32 {
  if (term === 0) return 2 * first;
  if (term === 3) return 2 * last;
  return first + last + (term === 1 ? middle : -middle);
}

function doubledRowTerm(term: usize, row: usize, tapBytes: usize): i32 {
  return doubledTerm(term, load<i16>(row), load<i16>(row + tapBytes), load<i16>(row + 2 * tapBytes));
}

/** Rewrites groups of 3 × 3 filters as groups of 4 × 4 terms, for `convolveTwoRows`. */
export function transformFilters(from: usize, to: usize, inputs: usize, outputs: usize): void {
  const tapBytes = inputs * 16;
  for (let group: usize = 0; group < outputs; group += 8) {
    memory.copy(to, from, SUMS_BYTES);
    from += SUMS_BYTES;
    to += SUMS_BYTES;
    for (let across: usize = 0; across < 4; across++) {
      for (let at: usize = 0; at < tapBytes; at += 2) {
        const top = doubledRowTerm(across, from + at, tapBytes);
        const middle = doubledRowTerm(across, from + at + 3 * tapBytes, tapBytes);
        const bottom = doubledRowTerm(across, from + at + 6 * tapBytes, tapBytes);
        for (let down: usize = 0; down < 4; down++) {
          const fourfold = doubledTerm(down, top, middle, bottom);
          // Halves round to even, so that the errors do not add up.
          store<i16>(to + (down * 4 + across) * tapBytes + at, (fourfold + 1 + ((fourfold >> 2) & 1)) >> 2);
        }
      }
    }
    from += 9 * tapBytes;
    to += TERMS * tapBytes;
  }
}

function transformFour(from: usize, fromStep: usize, to: usize, toStep: usize): void {
  const a = v128.load(from),
    b = v128.load(from + fromStep),
    c = v128.load(from + fromStep * 2),
    d = v128.load(from + fromStep * 3);
  v128.store(to, i16x8.sub_sat_s(a, c));
  v128.store(to + toStep, i16x8.add_sat_s(b, c));
  v128.store(to + toStep * 2, i16x8.sub_sat_s(c, b));
  v128.store(to + toStep * 3, i16x8.sub_sat_s(b, d));
}

/** The terms of one window of 4 × 4 cells, `termBytes` apart. */
function transformWindow(
  window: usize,
  rowBytes: usize,
  cellBytes: usize,
  to: usize,
  termBytes: usize,
): void {
  for (let row: usize = 0; row < 4; row++) {
    for (let at: usize = 0; at < cellBytes; at += 16)
      transformFour(window + row * rowBytes + at, cellBytes, to + row * 4 * termBytes + at, termBytes);
  }
  for (let column = to; column < to + 4 * termBytes; column += termBytes) {
    for (let at = column; at < column + cellBytes; at += 16)
      transformFour(at, 4 * termBytes, at, 4 * termBytes);
  }
}

/** Folds four runs of sums, each `bytes` long, into the first two. */
function fold(first: usize, bytes: usize): void {
  for (let at = first; at < first + bytes; at += 16) {
    const b = v128.load(at + bytes),
      c = v128.load(at + bytes * 2);
    v128.store(at, i32x4.add(v128.load(at), i32x4.add(b, c)));
    v128.store(at + bytes, i32x4.sub(i32x4.sub(b, c), v128.load(at + bytes * 3)));
  }
}

/**
 * Two output rows of a 3 × 3 convolution with a stride of 1, four tiles by eight channels at a time.
 *
 * The arguments are `convolveRow`'s. `scratch` has room for 2,048 bytes and 128 for each input.
 */
export function convolveTwoRows(
  source: usize,
  sourceRowBytes: usize,
  inputs: usize,
  filters: usize,
  shift: i32,
  least: i32,
  addend: usize,
  nextAddend: usize,
  addendShift: usize,
  target: usize,
  nextTarget: usize,
  width: usize,
  outputs: usize,
  scratch: usize,
): void {
  const inputBytes = inputs * 2;
  const cellBytes = outputs * 2;
  const termBytes = TILES * inputBytes;
  const terms = scratch + TERMS * TERM_SUMS_BYTES;
  for (let first: usize = 0; first < width; first += 2 * TILES) {
    for (let tile: usize = 0; tile < TILES; tile++) {
      const window = source + min(first + 2 * tile, width - 2) * inputBytes;
      transformWindow(window, sourceRowBytes, inputBytes, terms + tile * inputBytes, termBytes);
    }
    let weights = filters;
    for (let group: usize = 0; group < cellBytes; group += 16) {
      const biases = weights;
      weights += SUMS_BYTES;
      for (let term: usize = 0; term < TERMS; term++, weights += inputBytes * 8)
        multiply(
          scratch + term * TERM_SUMS_BYTES,
          weights,
          terms + term * termBytes,
          inputBytes,
          1,
          inputBytes,
          0,
        );
      fold(scratch, 4 * TERM_SUMS_BYTES);
      fold(scratch, TERM_SUMS_BYTES);
      fold(scratch + 4 * TERM_SUMS_BYTES, TERM_SUMS_BYTES);
      for (let cell: usize = 0; cell < 2 * TILES; cell++) {
        const x = min(first + (cell & ~1), width - 2) + (cell & 1);
        const sums = scratch + (cell & 1) * TERM_SUMS_BYTES + (cell >> 1) * SUMS_BYTES;
        const to = x * cellBytes + group;
        const from = (x >> addendShift) * cellBytes + group;
        finish(target + to, sums, biases, shift, addend + from, least);
        finish(nextTarget + to, sums + 4 * TERM_SUMS_BYTES, biases, shift, nextAddend + from, least);
      }
    }
  }
}
