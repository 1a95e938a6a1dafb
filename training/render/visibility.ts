/** What the bodies in front leave of one. */
export interface Visibility {
  /** The share of it that they hide. */
  covered: number;
  /** From its middle to the middle of the part in view, in pixels. */
  shift: [number, number];
  /** Whether it hides a good part of another body, or is so hidden itself. */
  heaped: boolean;
}

const WELL_COVERED = 0.2;
/** The share of a well-covered body that another must hide to be lying on it. */
const LYING_ON = 0.07;

function middleOf(pixels: number[], width: number): [number, number] {
  const mean = (of: (pixel: number) => number) =>
    pixels.reduce((sum, pixel) => sum + of(pixel), 0) / pixels.length;
  return [mean((pixel) => pixel % width), mean((pixel) => Math.floor(pixel / width))];
}

/** `drawn` lists the pixels that each body took when it was drawn, and `owners` who has each in the end. */
export function visibilities(drawn: number[][], owners: Int16Array, width: number): Visibility[] {
  const heaped = new Set<number>();
  const parts = drawn.map((pixels, body) => {
    const shown = pixels.filter((pixel) => owners[pixel] === body);
    const covered = 1 - shown.length / pixels.length;
    if (covered > WELL_COVERED) {
      heaped.add(body);
      for (const other of new Set(pixels.map((pixel) => owners[pixel]))) {
        const taken = pixels.filter((pixel) => owners[pixel] === other);
        if (taken.length > LYING_ON * pixels.length) heaped.add(other);
      }
    }
    const [from, to] = [middleOf(pixels, width), middleOf(shown.length > 0 ? shown : pixels, width)];
    return { covered, shift: [to[0] - from[0], to[1] - from[1]] as Visibility['shift'] };
  });
  return parts.map((part, body) => ({ ...part, heaped: heaped.has(body) }));
}
