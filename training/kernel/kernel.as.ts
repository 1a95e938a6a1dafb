// The counter's inner loops, in AssemblyScript. `npm run build:kernel` compiles them into the function.
//
// A map holds 16-bit fixed-point values by row, column and channel, inside a border of zeros one cell wide.
// Whole numbers are used because one SIMD instruction multiplies eight of them, against four floats.

/** Adds one pair of input channels of one cell to four sums. */
function add(sums: v128, pair: v128, filters: v128): v128 {
  return i32x4.add(sums, i32x4.dot_i16x8_s(pair, filters));
}

function finish(to: usize, low: v128, high: v128, shift: i32, addend: usize, floor: v128): void {
  const result = i16x8.narrow_i32x4_s(i32x4.shr_s(low, shift), i32x4.shr_s(high, shift));
  v128.store(to, i16x8.max_s(i16x8.add_sat_s(result, v128.load(addend)), floor));
}

/**
 * One output row of a convolution, four cells by eight channels at a time. `width` is at least 4.
 *
 * `source` is the top left of the first cell's window. Each group of eight filters is eight 32-bit biases,
 * then the eight filters' weights for each pair of inputs. Cell x gets `addend`'s cell x >> addendShift added.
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
): void {
  const step = stride * inputs * 2;
  const windowRowBytes = size * inputs * 2;
  const cellBytes = outputs * 2;
  for (let group: usize = 0; group < cellBytes; group += 16) {
    for (let next: usize = 0; next < width; next += 4) {
      const x = min(next, width - 4);
      let a0 = v128.load(filters),
        a1 = v128.load(filters, 16);
      let b0 = a0,
        b1 = a1,
        c0 = a0,
        c1 = a1,
        d0 = a0,
        d1 = a1;
      let weights = filters + 32;
      let at = source + x * step;
      let rows = size;
      do {
        const end = at + windowRowBytes;
        do {
          const low = v128.load(weights),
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
          weights += 32;
          at += 4;
        } while (at !== end);
        at += sourceRowBytes - windowRowBytes;
      } while (--rows);
      const to = target + x * cellBytes + group;
      const from = addend + group;
      const floor = i16x8.splat(i16(least));
      finish(to, a0, a1, shift, from + (x >> addendShift) * cellBytes, floor);
      finish(to + cellBytes, b0, b1, shift, from + ((x + 1) >> addendShift) * cellBytes, floor);
      finish(to + cellBytes * 2, c0, c1, shift, from + ((x + 2) >> addendShift) * cellBytes, floor);
      finish(to + cellBytes * 3, d0, d1, shift, from + ((x + 3) >> addendShift) * cellBytes, floor);
    }
    filters += 32 + size * windowRowBytes * 8;
  }
}

/**
 * One row of a resized RGBA picture, as the network's input: each level becomes (level - 128) × gain.
 *
 * A tap is a 32-bit index and a float weight. `rowTaps` blends source rows into `line`, which has room for
 * `sourceWidth` pixels of four floats, and `columnTaps` blends pixels of that line for each output pixel.
 */
export function resampleRow(
  source: usize,
  sourceRowBytes: usize,
  sourceWidth: usize,
  line: usize,
  rowTaps: usize,
  rowTapCount: usize,
  columnTaps: usize,
  columnTapCount: usize,
  gain: f32,
  target: usize,
  width: usize,
): void {
  memory.fill(line, 0, sourceWidth * 16);
  for (let tap = rowTaps; tap < rowTaps + rowTapCount * 8; tap += 8) {
    if (load<f32>(tap, 4) === 0) continue;
    const row = source + load<usize>(tap) * sourceRowBytes;
    const weight = v128.load32_splat(tap, 4);
    for (let x: usize = 0; x < sourceWidth; x++) {
      const levels = i32x4.extend_low_i16x8_u(i16x8.extend_low_i8x16_u(v128.load32_zero(row + x * 4)));
      v128.store(
        line + x * 16,
        f32x4.add(v128.load(line + x * 16), f32x4.mul(f32x4.convert_i32x4_s(levels), weight)),
      );
    }
  }
  for (let x: usize = 0; x < width; x++) {
    let sum = f32x4.splat(-128);
    for (let count = columnTapCount; count > 0; count--, columnTaps += 8) {
      sum = f32x4.add(
        sum,
        f32x4.mul(v128.load(line + load<usize>(columnTaps) * 16), v128.load32_splat(columnTaps, 4)),
      );
    }
    const whole = i32x4.trunc_sat_f32x4_s(f32x4.nearest(f32x4.mul(sum, f32x4.splat(gain))));
    v128.store64_lane(target + x * 8, i16x8.narrow_i32x4_s(whole, whole), 0);
  }
}

const REACH = 3;

/**
 * Fills the fourth channel of an input row with its relief, as `from_levels` in fit/network.py defines it.
 *
 * `first` is the input's first pixel, and `line` has room for `width` + 6 whole numbers of 32 bits.
 */
export function reliefRow(
  first: usize,
  rowBytes: i32,
  width: i32,
  height: i32,
  y: i32,
  gain: f32,
  line: usize,
): void {
  const window = 2 * REACH + 1;
  const sums = line + REACH * 4;
  memory.fill(sums, 0, width * 4);
  for (let near = y - REACH; near <= y + REACH; near++) {
    const row = first + min(max(near, 0), height - 1) * rowBytes;
    for (let x = 0; x < width; x += 4) {
      v128.store(sums + x * 4, i32x4.add(v128.load(sums + x * 4), lightOfFour(row + x * 8)));
    }
  }
  for (let beyond = 1; beyond <= REACH; beyond++) {
    store<i32>(sums - beyond * 4, load<i32>(sums));
    store<i32>(sums + (width - 1 + beyond) * 4, load<i32>(sums + (width - 1) * 4));
  }
  let total = 0;
  for (let x = 0; x < window - 1; x++) total += load<i32>(line + x * 4);
  for (let x = 0; x < width; x++) {
    total += load<i32>(sums + (x + REACH) * 4);
    const pixel = first + y * rowBytes + x * 8;
    const around = f32(total) / f32(window * window);
    const above = f32(i32(load<i16>(pixel)) + load<i16>(pixel, 2) + load<i16>(pixel, 4)) - around;
    const faint = gain * 8 + (around + gain * 3 * 128) / 25;
    store<i16>(pixel, i32(nearest((gain * 3 * 64 * above) / (abs(above) + faint))), 6);
    total -= load<i32>(line + x * 4);
  }
}

/** Red plus green plus blue, of four pixels. */
function lightOfFour(pixels: usize): v128 {
  const colours = i16x8(1, 1, 1, 0, 1, 1, 1, 0);
  const pairs = i16x8.narrow_i32x4_s(
    i32x4.dot_i16x8_s(v128.load(pixels), colours),
    i32x4.dot_i16x8_s(v128.load(pixels, 16), colours),
  );
  return i32x4.extadd_pairwise_i16x8_s(pairs);
}
