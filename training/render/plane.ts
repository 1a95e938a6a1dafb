import { clamp } from './maths';

/** One channel of a picture. */
export class Plane {
  readonly values: Float32Array;

  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    this.values = new Float32Array(width * height);
  }

  static from(width: number, height: number, valueAt: (x: number, y: number) => number): Plane {
    const plane = new Plane(width, height);
    for (let y = 0; y < height; y++)
      for (let x = 0; x < width; x++) plane.values[y * width + x] = valueAt(x, y);
    return plane;
  }

  /** Bilinear, with the border continued outwards. */
  sample(x: number, y: number): number {
    const { width, values } = this;
    const u = clamp(x, 0, width - 1.001);
    const v = clamp(y, 0, this.height - 1.001);
    const column = u | 0;
    const row = v | 0;
    const at = row * width + column;
    const upper = values[at] + (values[at + 1] - values[at]) * (u - column);
    const lower = values[at + width] + (values[at + width + 1] - values[at + width]) * (u - column);
    return upper + (lower - upper) * (v - row);
  }

  /** An exponential blur run both ways along both axes, so its cost does not depend on the radius. */
  blurred(radius: number): Plane {
    const { width, height } = this;
    const result = new Plane(width, height);
    const { values } = result;
    values.set(this.values);
    const keep = Math.exp(-1.4 / radius);
    for (let start = 0; start < values.length; start += width) {
      for (let i = start + 1; i < start + width; i++) values[i] += (values[i - 1] - values[i]) * keep;
      for (let i = start + width - 2; i >= start; i--) values[i] += (values[i + 1] - values[i]) * keep;
    }
    for (let i = width; i < values.length; i++) values[i] += (values[i - width] - values[i]) * keep;
    for (let i = values.length - width - 1; i >= 0; i--) values[i] += (values[i + width] - values[i]) * keep;
    return result;
  }
}
