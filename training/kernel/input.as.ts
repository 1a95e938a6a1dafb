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
