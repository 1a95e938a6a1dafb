/** A rectangle of the photo, in pixels. */
export interface Patch {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Place {
  x: number;
  y: number;
}

export const areaOf = ({ left, top, right, bottom }: Patch) => (right - left) * (bottom - top);

const union = (a: Patch, b: Patch): Patch => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});

/**
 * Rectangles that hold each place with a margin, as far as the photo has room. Two become one wherever that
 * adds no area. Those of earlier places come first.
 */
export function patchesAround(
  places: Place[],
  margin: number,
  photo: { width: number; height: number },
): Patch[] {
  const patches: Patch[] = [];
  for (const { x, y } of places) {
    patches.push({
      left: Math.max(0, Math.floor(x - margin)),
      top: Math.max(0, Math.floor(y - margin)),
      right: Math.min(photo.width, Math.ceil(x + margin)),
      bottom: Math.min(photo.height, Math.ceil(y + margin)),
    });
    for (let changed = patches.length - 1; ;) {
      const patch = patches[changed];
      const other = patches.findIndex(
        (each) => each !== patch && areaOf(union(each, patch)) <= areaOf(each) + areaOf(patch),
      );
      if (other < 0) break;
      const [later] = patches.splice(Math.max(changed, other), 1);
      changed = Math.min(changed, other);
      patches[changed] = union(patches[changed], later);
    }
  }
  return patches;
}

/** Whether a place is at least `margin` inside a patch. The photo's own edges need no margin. */
export function isWellInside(
  { x, y }: Place,
  { left, top, right, bottom }: Patch,
  margin: number,
  photo: { width: number; height: number },
): boolean {
  const within = (at: number, low: number, high: number, length: number) =>
    (low === 0 || at >= low + margin) && (high === length || at <= high - margin);
  return within(x, left, right, photo.width) && within(y, top, bottom, photo.height);
}
