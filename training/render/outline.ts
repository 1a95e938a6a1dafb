import { length, roundedBox, times } from './maths';
import type { Field } from './noise';
import { Plane } from './plane';

/** A convex shape seen from above, about the origin, with its long side along x. */
export interface Outline {
  halfLength: number;
  halfWidth: number;
  /** Half the length of the straight middle, along which a dome keeps its height. */
  ridge: number;
  /** Negative inside. */
  distance: Field;
}

/** With full rounding this is a circle or an oblong. */
export function boxOutline(halfLength: number, halfWidth: number, rounding = 1): Outline {
  const radius = halfWidth * rounding;
  return {
    halfLength,
    halfWidth,
    ridge: halfLength - halfWidth,
    distance: (x, y) => roundedBox(x, y, halfLength, halfWidth, radius),
  };
}

export const ovalOutline = (halfLength: number, halfWidth: number) =>
  tabulated(halfLength, halfWidth, (x, y) => length(x * halfLength, y * halfWidth));

/** A polygon with rounded corners. `taper` widens one end, which makes shields and drops. */
export function polygonOutline(
  halfLength: number,
  halfWidth: number,
  sides: number,
  rounding: number,
  taper = 0,
) {
  const radius = halfWidth * rounding;
  const corners = times(sides, (corner) => {
    const angle = (2 * Math.PI * corner) / sides;
    const across = Math.sin(angle) * Math.min(1, 1 - taper * Math.cos(angle));
    return [(halfLength - radius) * Math.cos(angle), (halfWidth - radius) * across];
  });
  return tabulated(
    halfLength,
    halfWidth,
    (x, y) => radius + Math.max(...corners.map(([u, v]) => u * x + v * y)),
  );
}

const GRID = 48;
const TANGENTS = 120;

/** Turns "how far the shape reaches in each direction" into a table of distances. */
function tabulated(halfLength: number, halfWidth: number, reach: Field): Outline {
  const tangents = times(TANGENTS, (index) => {
    const angle = (2 * Math.PI * index) / TANGENTS;
    return { x: Math.cos(angle), y: Math.sin(angle), offset: reach(Math.cos(angle), Math.sin(angle)) };
  });
  const stepX = (2.2 * halfLength) / GRID;
  const stepY = (2.2 * halfWidth) / GRID;
  const table = Plane.from(GRID + 1, GRID + 1, (column, row) => {
    let distance = -Infinity;
    for (const { x, y, offset } of tangents) {
      const beyond = (column - GRID / 2) * stepX * x + (row - GRID / 2) * stepY * y - offset;
      if (beyond > distance) distance = beyond;
    }
    return distance;
  });
  return {
    halfLength,
    halfWidth,
    ridge: 0,
    distance: (x, y) => table.sample(x / stepX + GRID / 2, y / stepY + GRID / 2),
  };
}
