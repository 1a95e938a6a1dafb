/** The fraction bits of a blended level. */
const BLEND_BITS = 7;

/** Blends source rows into `line`, four pixels at a time, as 16-bit levels. */
function blendRows(
  source: usize,
  rowBytes: usize,
  width: usize,
  line: usize,
  taps: usize,
  tapCount: usize,
): void {
  memory.fill(line, 0, width * 8 + 24);
  for (let tap = taps; tap < taps + tapCount * 8; tap += 8) {
    if (load<f32>(tap, 4) === 0) continue;
    const row = source + load<usize>(tap) * rowBytes;
    const weight = i16x8.splat(i16(nearest(load<f32>(tap, 4) * 32767)));
    for (let at: usize = 0; at < width * 4; at += 16) {
      const to = line + at * 2;
      const first = i16x8.shl(v128.load8x8_u(row + at), BLEND_BITS);
      const second = i16x8.shl(v128.load8x8_u(row + at, 8), BLEND_BITS);
      v128.store(to, i16x8.add(v128.load(to), i16x8.q15mulr_sat_s(first, weight)));
      v128.store(to, i16x8.add(v128.load(to, 16), i16x8.q15mulr_sat_s(second, weight)), 16);
    }
  }
}

/**
 * One row of a resized RGBA picture, as the network's input: each level becomes (level - 128) × gain.
 *
 * A tap is a 32-bit index and a float weight. `rowTaps` blends source rows into `line`, which has room for
 * `sourceWidth` + 3 pixels of 8 bytes, and `columnTaps` blends pixels of that line for each output pixel.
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
  blendRows(source, sourceRowBytes, sourceWidth, line, rowTaps, rowTapCount);
  const scale = f32x4.splat(gain / f32(1 << BLEND_BITS));
  for (let x: usize = 0; x < width; x++) {
    let sum = f32x4.splat(f32(-128 << BLEND_BITS));
    for (let count = columnTapCount; count > 0; count--, columnTaps += 8) {
      const levels = f32x4.convert_i32x4_s(v128.load16x4_u(line + load<usize>(columnTaps) * 8));
      sum = f32x4.add(sum, f32x4.mul(levels, v128.load32_splat(columnTaps, 4)));
    }
    const whole = i32x4.trunc_sat_f32x4_s(f32x4.nearest(f32x4.mul(sum, scale)));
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
  for (let x = 0; x < width; x += 4) {
    let total = i32x4.splat(0);
    for (let near = 0; near < window; near++) total = i32x4.add(total, v128.load(line + (x + near) * 4));
    const pixels = first + y * rowBytes + x * 8;
    const around = f32x4.mul(f32x4.convert_i32x4_s(total), f32x4.splat(1 / f32(window * window)));
    const above = f32x4.sub(f32x4.convert_i32x4_s(lightOfFour(pixels)), around);
    const faint = f32x4.add(
      f32x4.splat(gain * (8 + f32(3 * 128) / 25)),
      f32x4.mul(around, f32x4.splat(0.04)),
    );
    const relief = f32x4.div(
      f32x4.mul(above, f32x4.splat(gain * 3 * 64)),
      f32x4.add(f32x4.abs(above), faint),
    );
    const whole = i32x4.trunc_sat_f32x4_s(f32x4.nearest(relief));
    v128.store16_lane(pixels, whole, 0, 6);
    v128.store16_lane(pixels, whole, 2, 14);
    v128.store16_lane(pixels, whole, 4, 22);
    v128.store16_lane(pixels, whole, 6, 30);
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
